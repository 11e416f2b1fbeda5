export const feed = {
  title: 'Jobs for you',
  allTrades: 'For you',
  loadFailed: 'We couldn’t load the jobs',
  emptyTitle: 'No jobs match yet — widen your filters.',
  emptyMessage: 'New jobs arrive every day. We can tell you when one fits.',
  showAllTrades: 'Show all trades',
  refresh: 'Refresh',
};
