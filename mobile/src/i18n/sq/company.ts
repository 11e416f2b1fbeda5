import type { company as en } from '../en/company';

export const company: typeof en = {
  title: 'Biznesi',
  joined: 'U regjistrua në {{month}}',
  replyRate: 'Shkalla e përgjigjes',
  replyTime: 'Koha e përgjigjes',
  hiredHere: 'Punësime',
  openJobs: 'Punë të hapura',
  noOpenJobs: 'Për momentin nuk ka punë të hapura',
  editProfile: 'Ndrysho profilin',
  missing: {
    title: 'Krijo më parë profilin e biznesit',
    message: 'Kandidatët e shohin emrin e tij në çdo punë që publikon. Zgjat vetëm një minutë.',
    action: 'Krijo profilin',
  },
  form: {
    setupTitle: 'Biznesi yt',
    editTitle: 'Ndrysho profilin',
    introduction: 'Kandidatët i shohin këto të dhëna në çdo punë që publikon.',
    name: 'Emri i biznesit',
    namePlaceholder: 'Emri që ke në tabelë',
    nameError: 'Shkruaj emrin e biznesit.',
    trade: 'Zanati',
    tradeError: 'Zgjidh zanatin për të cilin punëson më shpesh.',
    city: 'Qyteti',
    cityError: 'Zgjidh një qytet.',
    about: 'Rreth biznesit (jo e detyrueshme)',
    aboutPlaceholder: 'Me çfarë merreni dhe si është të punosh me ju',
    saved: 'Biznesi u ruajt',
  },
};
