import type { apply as en } from '../en/apply';

export const apply: typeof en = {
  title: 'Apliko',
  cvLabel: 'CV-ja që dërgon',
  editCv: 'Ndrysho CV-në',
  noteLabel: 'Shënim për punëdhënësin (jo i detyrueshëm)',
  notePlaceholder: 'Trego pse të përshtatet puna dhe kur mund të fillosh.',
  submit: 'Dërgo aplikimin',
  sentTitle: 'Aplikimi u dërgua',
  sentMessage: '{{company}} e mori CV-në tënde. Ecurinë e aplikimit e ndjek te “Punët e mia”.',
  waitingMessage: 'Aplikimi është ruajtur në këtë telefon. Do ta dërgojmë sapo të jetë e mundur.',
  existingTitle: 'Ke aplikuar tashmë',
  existingMessage: 'Për çdo punë aplikon vetëm një herë. Kjo është gjendja e aplikimit tënd.',
  viewApplications: 'Shiko aplikimet e mia',
  findMoreJobs: 'Vazhdo kërkimin',
};
