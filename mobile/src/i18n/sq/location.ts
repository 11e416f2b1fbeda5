import type { location as en } from '../en/location';

export const location: typeof en = {
  title: 'Vendndodhja',
  nearMe: 'Afër meje',
  current: 'Vendndodhja: {{city}}',
  sheetTitle: 'Punë afër teje',
  origin: {
    device: 'Distancat maten nga vendi ku je. Punëdhënësit nuk e shohin kurrë vendndodhjen tënde.',
    profile:
      'Distancat maten nga qendra e qytetit në CV-në tënde ({{city}}). Përdor vendndodhjen që të shohësh çfarë ke më afër. Punëdhënësit nuk e shohin kurrë ku je.',
    none: 'Përdor vendndodhjen ose zgjidh qytetin që të shohësh punët më të afërta. Punëdhënësit nuk e shohin kurrë vendndodhjen tënde.',
  },
  permission: {
    granted: 'Lejohet kur përdor aplikacionin',
    requestable: 'Joaktive. Prek për ta lejuar',
    blocked: 'Joaktive. Lejoje te cilësimet e telefonit',
  },
  allow: 'Lejo',
  useMyLocation: 'Përdor vendndodhjen',
  update: 'Përditëso vendndodhjen',
  chooseCity: 'Zgjidh qytetin',
  locating: 'Po të gjejmë…',
  denied: 'Zanat nuk ka leje të përdorë vendndodhjen tënde.',
  blocked: 'Vendndodhja është joaktive për Zanat. Lejoje te cilësimet e telefonit.',
  unavailable: 'Nuk të gjetëm dot. Kontrollo nëse vendndodhja është aktive.',
  map: {
    label: 'Harta',
    open: 'Hap në hartë',
    openFailed: 'Nuk hapëm dot një aplikacion hartash.',
    approximate: 'Vendndodhje e përafërt',
  },
  point: {
    label: 'Pika në hartë (jo e detyrueshme)',
    hint: 'U tregon kandidatëve sa larg e kanë punën.',
    choose: 'Zgjidh në hartë',
    title: 'Shëno vendin e punës',
    instruction: 'Prek hartën aty ku ndodhet puna.',
    confirm: 'Përdor këtë pikë',
    marked: 'Vendi i punës u shënua',
    fromCentre: '{{distance}} nga qendra e qytetit',
    remove: 'Hiq pikën në hartë',
    tooFar: 'Zgjidh një pikë brenda {{distanceKm}} km nga qyteti i punës.',
  },
};
