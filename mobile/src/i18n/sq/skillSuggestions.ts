import type { skillSuggestions as en } from '../en/skillSuggestions';

export const skillSuggestions: typeof en = {
  general: [
    'Punë në grup',
    'Shërbim ndaj klientit',
    'Komunikim',
    'Arkë',
    'Patentë B',
    'Kompjuter',
    'Punë me turne',
    'Organizim',
  ],
  byTrade: [
    ['Shërbim në tavolinë', 'Gatim tradicional', 'Pica', 'Zgarë', 'Higjienë ushqimore'],
    ['Ekspres', 'Latte art', 'Kokteje', 'Arkë'],
    ['Shitje', 'Arkë', 'Rregullim vitrine', 'Inventar'],
    ['Patentë B', 'Patentë C', 'Motor', 'Njohje e qytetit'],
    ['Rezervime', 'Check-in dhe check-out', 'Pastrim dhomash', 'Mikpritje'],
    ['Prerje flokësh', 'Lyerje flokësh', 'Manikyr', 'Grim', 'Masazh'],
    ['Muraturë', 'Shtrim pllakash', 'Punime elektrike', 'Hidraulikë', 'Saldim'],
    ['Pirun ngritës', 'Inventar', 'Paketim', 'Ngarkim-shkarkim'],
    ['Shitje me telefon', 'Asistencë teknike', 'CRM', 'Trajtim ankesash'],
    ['Excel', 'Kontabilitet', 'Listëpagesa', 'Faturim', 'Deklarata tatimore'],
  ],
};
