import type { chat as en } from '../en/chat';

export const chat: typeof en = {
  inbox: {
    title: 'Mesazhe',
    unreadTab: 'Mesazhe, {{count}} pa lexuar',
    unreadCount: '{{count}} pa lexuar',
    ownPreview: 'Ti: {{text}}',
    loadFailed: 'Nuk i ngarkuam dot mesazhet',
    emptyTitle: 'Ende asnjë mesazh',
    empty: {
      seeker: {
        message: 'Zgjidh një punë dhe pyete punëdhënësin për çfarë të duhet.',
        action: 'Shiko punët',
      },
      employer: {
        message: 'Shkruaji një kandidati ose përgjigju këtu pyetjeve për punët e tua.',
        action: 'Shiko punët e tua',
      },
    },
  },
  message: 'Mesazh',
  messageRecipient: 'Dërgo mesazh: {{name}}',
  unnamedSeeker: 'Punëkërkues',
  hiddenJob: 'Punë e hequr',
  hiddenMessage: 'Mesazhi u hoq nga një moderator',
  openJob: 'Hap punën',
  openApplicant: 'Hap aplikimin',
  noConnection: 'Nuk ka lidhje',
  emptyTitle: 'Nis bisedën',
  empty: {
    seeker: 'Pyet për orarin, pagën ose datën e fillimit. Mos paguaj kurrë për një punë.',
    employer: 'Prezantohu ose propozo një orar për të folur.',
  },
  olderFailed: 'Nuk i ngarkuam dot mesazhet e mëparshme.',
  placeholder: 'Shkruaj një mesazh',
  send: 'Dërgo',
  unavailable: 'Nuk mund ta nisësh këtë bisedë',
  refusedTitle: 'Mesazhi yt nuk u dërgua',
  editRefused: 'Ndrysho mesazhin',
  status: {
    waiting: 'Në pritje të lidhjes',
    rateLimited: 'U arrit kufiri',
    sending: 'Po dërgohet',
    refused: 'Nuk u dërgua',
    sent: 'U dërgua',
    read: 'U lexua',
  },
  state: {
    closed: 'Një moderator e mbylli këtë bisedë.',
    blocked_by_caller: 'E ke bllokuar këtë llogari.',
    blocked_by_counterpart: 'Nuk mund të përgjigjesh në këtë bisedë.',
    counterpart_deleted: 'Kjo llogari është fshirë, ndaj nuk mund të përgjigjesh.',
  },
};
