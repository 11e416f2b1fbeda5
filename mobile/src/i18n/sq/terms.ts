import type { terms as en } from '../en/terms';

export const terms: typeof en = {
  jobType: { full: 'Kohë e plotë', part: 'Kohë e pjesshme', seasonal: 'Sezonale' },
  benefit: {
    accommodation: 'Fjetje',
    meals: 'Ushqim',
    transport: 'Transport',
    insurance: 'Sigurime',
  },
  applicationStatus: {
    applied: 'Aplikuar',
    shortlisted: 'Përzgjedhur',
    interview: 'Intervistë',
    hired: 'Punësuar',
    rejected: 'Refuzuar',
    withdrawn: 'Tërhequr',
  },
  deletedUser: 'Përdorues i fshirë',
};
