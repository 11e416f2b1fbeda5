import type { auth as en } from '../en/auth';

export const auth: typeof en = {
  phone: {
    title: 'Gjej punë afër teje',
    subtitle: 'Hyr me numrin e telefonit. Pa fjalëkalim, gjithmonë\u00A0falas.',
    label: 'Numri i telefonit',
    sendFailed: 'Kodi nuk u dërgua',
    sendCode: 'Dërgo kodin',
  },
  code: {
    title: 'Shkruaj kodin',
    sentTo: 'E dërguam me SMS te {{phone}}.',
    changeNumber: 'Ndrysho numrin',
    label: 'Kodi me 6 shifra',
    checking: 'Po kontrollojmë kodin',
    checkFailed: 'Nuk e kontrolluam dot kodin',
    resend: 'Dërgo kod të ri',
    resendIn: 'Mund të kërkosh një kod të ri pas {{duration}}.',
    resent: 'Të dërguam një kod të ri.',
    locked: 'Kodi u shkrua gabim 5 herë.',
  },
  rateLimited: 'Janë kërkuar shumë kode.',
  retryIn: 'Provo përsëri pas <bold>{{duration}}</bold>.',
  role: {
    title: 'Çfarë po kërkon?',
    subtitle: 'Mund ta ndryshosh kurdo te Cilësimet.',
    seeker: { title: 'Kërkoj punë', description: 'Krijo CV-në një herë, apliko kudo' },
    employer: { title: 'Kërkoj punonjës', description: 'Publiko një punë në një minutë' },
  },
};
