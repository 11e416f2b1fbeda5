import type { application as en } from '../en/application';

export const application: typeof en = {
  title: 'Aplikimi yt',
  stageProgress: 'Hapi {{step}} nga {{total}}',
  cvOpened: 'Punëdhënësi e pa CV-në {{time}}',
  jobClosedTitle: 'Kjo punë u mbyll',
  jobClosedMessage: 'Punëdhënësi ende mund të të përgjigjet, por ndërkohë vazhdo kërkimin.',
  notSent: 'Nuk u dërgua',
  review: 'Hap aplikimin',
  history: 'Ecuria',
  note: 'Shënimi yt',
  sentCv: 'CV-ja që dërgove',
  statusMessage: {
    applied: 'Aplikimi yt është te punëdhënësi.',
    shortlisted: 'Punëdhënësi të përzgjodhi. Hapi tjetër mund të jetë intervista.',
    interview: 'Punëdhënësi dëshiron të të takojë.',
    hired: 'Urime, puna është e jotja!',
    rejected: 'Këtë herë nuk eci. Punë të reja shtohen çdo ditë.',
    withdrawn: 'Punëdhënësi nuk i sheh më CV-në dhe shënimin tënd.',
  },
  events: {
    applied: 'Aplikove',
    viewed: 'Punëdhënësi e pa CV-në',
    shortlisted: 'U përzgjodhe',
    interview: 'Kalove në intervistë',
    hired: 'U punësove',
    rejected: 'Aplikimi nuk u pranua',
    withdrawn: 'E tërhoqe aplikimin',
    job_closed: 'Puna u mbyll',
  },
  cancel: {
    action: 'Mos e dërgo',
    title: 'Të hiqet ky aplikim?',
    message: 'Nuk është dërguar ende. Mund të aplikosh përsëri për sa kohë puna është e hapur.',
    confirm: 'Hiqe',
  },
  withdraw: {
    action: 'Tërhiq aplikimin',
    title: 'Të tërhiqet aplikimi?',
    message:
      '{{company}} nuk do ta shohë më CV-në tënde. Nuk do të mund të aplikosh përsëri për këtë punë.',
    confirm: 'Tërhiqe',
    cancel: 'Mbaje',
    done: 'Aplikimi u tërhoq',
    alreadyDecided: 'Punëdhënësi ka vendosur tashmë për këtë aplikim.',
  },
};
