import type { tabs as en } from '../en/tabs';

export const tabs: typeof en = {
  company: 'Biznesi',
  jobs: 'Punë',
  myJobs: 'Të miat',
  post: 'Publiko',
  profile: 'Profili',
};
