import type { safety as en } from '../en/safety';

export const safety: typeof en = {
  neverPay: 'Mos paguaj kurrë për një punë.',
  appeal: 'Nëse mendon se është gabim, na shkruaj në adresën që gjen te kushtet.',
  message: 'Mesazhi',
  shareMessage: 'Kopjo ose shpërndaj tekstin',
  report: {
    title: { job: 'Raporto këtë punë', message: 'Raporto këtë mesazh' },
    anyMessage: 'Raporto një mesazh',
    chooseMessage: 'Cilin mesazh?',
    reason: 'Çfarë nuk shkon?',
    reasonRequired: 'Zgjidh një arsye.',
    reasons: {
      scam: 'Duket si mashtrim',
      asks_for_money: 'Kërkon para',
      discrimination: 'Diskriminon',
      harassment: 'Ngacmon ose kërcënon',
      wrong_pay: 'Paga nuk është e vërtetë',
      already_filled: 'Vendi është plotësuar',
      other: 'Diçka tjetër',
    },
    note: 'Detaje (jo të detyrueshme)',
    notePlaceholder: 'Na trego çfarë ndodhi',
    send: 'Dërgo raportimin',
    dailyLimit: 'Ke arritur kufirin ditor të raportimeve. Provo përsëri nesër.',
    thanksTitle: 'Faleminderit',
    thanksMessage:
      'Një moderator do ta shqyrtojë raportimin. Palës tjetër nuk i tregojmë kush e dërgoi.',
  },
  block: {
    company: 'Blloko këtë biznes',
    seeker: 'Blloko këtë person',
    question: 'Të bllokohet {{name}}?',
    companyEffect:
      'Punët e këtij biznesi nuk do të të dalin më në listë, në kërkim dhe në njoftime. Nuk do të mund të aplikosh apo të shkëmbesh mesazhe me të. Mund ta zhbllokosh te Cilësimet.',
    seekerEffect:
      'Nuk do të mund të shkëmbeni mesazhe dhe ky person nuk do të aplikojë dot në punët e tua. Mund ta zhbllokosh te Cilësimet.',
    confirm: 'Blloko',
    done: '{{name}} u bllokua',
  },
  unblock: { action: 'Zhblloko', namedAction: 'Zhblloko: {{name}}', done: '{{name}} u zhbllokua' },
  blocked: {
    title: 'Të bllokuarit',
    since: 'Që nga {{date}}',
    emptyTitle: 'Nuk ke bllokuar askënd',
    emptyMessage: 'Nëse dikush të shqetëson, bllokoje nga menyja e bisedës ose e punës.',
  },
};
