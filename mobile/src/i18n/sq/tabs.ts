import type { tabs as en } from '../en/tabs';

export const tabs: typeof en = {
  company: 'Kompania',
  jobs: 'Punë',
  myJobs: 'Të miat',
  post: 'Publiko',
  profile: 'Profili',
};
