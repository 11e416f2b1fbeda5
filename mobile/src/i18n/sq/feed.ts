import type { feed as en } from '../en/feed';

export const feed: typeof en = {
  title: 'Punë për ty',
  allTrades: 'Për ty',
  loadFailed: 'Nuk i ngarkuam dot punët',
  emptyTitle: 'Ende asnjë punë e përshtatshme — zgjero filtrat.',
  emptyMessage: 'Punë të reja shtohen çdo ditë. Mund të të lajmërojmë kur të dalë një për\u00A0ty.',
  showAllTrades: 'Shiko të gjitha zanatet',
  refresh: 'Rifresko',
};
