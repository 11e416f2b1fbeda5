import type { interview as en } from '../en/interview';

export const interview: typeof en = {
  invitation: 'Ftesë për intervistë',
  preview: 'Intervistë: {{time}}',
  ownPreview: 'Ftesa jote: {{time}}',
  schedule: 'Cakto orën',
  reschedule: 'Ndrysho orën',
  status: {
    pending: 'Pret përgjigje',
    unanswered: 'Pa përgjigje',
    confirmed: 'Konfirmuar',
    declined: 'Nuk u pranua',
    superseded: 'Zëvendësuar',
    cancelled: 'Anuluar',
  },
  answer: {
    confirmed: 'Konfirmo',
    declined: 'Nuk mundem',
  },
  answered: {
    confirmed: 'E konfirmove intervistën',
    declined: 'E njoftuam punëdhënësin që nuk vjen dot',
  },
  form: {
    inviteTitle: 'Fto në intervistë',
    rescheduleTitle: 'Ndrysho intervistën',
    explanation:
      '{{name}} e merr ftesën në bisedë dhe mund ta konfirmojë. Të dy merrni një kujtesë 2 orë përpara.',
    date: 'Data',
    time: 'Ora',
    timeZoneHint: 'Sipas orës së Shqipërisë',
    location: 'Vendi',
    locationPlaceholder: 'Adresa ose pika e takimit',
    locationRequired: 'Shkruaj vendin e intervistës.',
    send: 'Dërgo ftesën',
    skip: 'Caktoje orën më vonë',
    sent: 'Ftesa u dërgua',
    nonexistentTime: 'Atë natë ora kalon nga 02:00 në 03:00. Zgjidh një orë tjetër.',
    tooDistant: 'Zgjidh një datë brenda një viti.',
  },
};
