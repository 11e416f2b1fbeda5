import type { myJobs as en } from '../en/myJobs';

export const myJobs: typeof en = {
  title: 'Punët e mia',
  segments: { applications: 'Aplikimet', saved: 'Të ruajtura', alerts: 'Njoftimet' },
  browseJobs: 'Shiko punët',
  applications: {
    loadFailed: 'Nuk i ngarkuam dot aplikimet',
    emptyTitle: 'Ende asnjë aplikim',
    emptyMessage: 'Apliko dhe ndiq çdo hap këtu.',
  },
  saved: {
    loadFailed: 'Nuk i ngarkuam dot punët e ruajtura',
    emptyTitle: 'Ende asnjë punë e ruajtur',
    emptyMessage: 'Punët që ruan do t’i gjesh këtu.',
  },
};
