import type { applicants as en } from '../en/applicants';

export const applicants: typeof en = {
  title: 'Kandidatët',
  acrossJobs: 'Nga të gjitha punët e tua',
  detailTitle: 'Kandidati',
  loadFailed: 'Nuk i ngarkuam dot kandidatët',
  statusFilter: 'Faza',
  new: 'Pa parë',
  firstJob: 'Puna e parë',
  select: 'Zgjidh',
  selectAll: 'Zgjidh të gjithë',
  deselectAll: 'Hiq zgjedhjen',
  selected_one: '{{count}} i zgjedhur',
  selected_other: '{{count}} të zgjedhur',
  selectionLimit: 'Mund të kalosh deri në {{limit}} kandidatë njëherësh.',
  changeStage: 'Ndrysho fazën',
  applied: 'Aplikoi {{time}}',
  note: 'Shënimi i kandidatit',
  withdrawn: 'Ky kandidat e tërhoqi aplikimin, ndaj CV-ja nuk shihet më.',
  deleted: 'Ky person e ka fshirë llogarinë, bashkë me CV-në.',
  empty: {
    applied: 'Nuk ke aplikime për të parë',
    shortlisted: 'Nuk ke përzgjedhur askënd',
    interview: 'Askush nuk është në fazën e intervistës',
    hired: 'Ende nuk ke punësuar askënd',
    rejected: 'Nuk ke refuzuar askënd',
    withdrawn: 'Askush nuk është tërhequr',
    noApplicants: 'Ende asnjë kandidat',
    noApplicantsMessage: 'Do të shfaqen këtu sapo të aplikojnë.',
    showStatus: 'Shko te “{{status}}”',
  },
  moveTo: {
    shortlisted: 'Përzgjidh',
    interview: 'Intervisto',
    hired: 'Punëso',
    rejected: 'Refuzo',
  },
  moved: {
    shortlisted: 'Përzgjodhe: {{subject}}',
    interview: 'Kalove në intervistë: {{subject}}',
    hired: 'Punësove: {{subject}}',
    rejected: 'Refuzove: {{subject}}',
  },
  confirmation: {
    hired: {
      title: 'Konfirmo punësimin: {{subject}}',
      message: 'Njoftimi dërgohet menjëherë. Puna mbyllet kur plotësohet vendi i fundit.',
    },
    rejected: {
      title: 'Konfirmo refuzimin: {{subject}}',
      message:
        'Dërgojmë një njoftim, që askush të mos mbetet në pritje. Ky veprim nuk kthehet mbrapsht.',
    },
  },
};
