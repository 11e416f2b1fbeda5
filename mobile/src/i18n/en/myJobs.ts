export const myJobs = {
  title: 'My jobs',
  segments: { applications: 'Applications', saved: 'Saved', alerts: 'Alerts' },
  browseJobs: 'Browse jobs',
  applications: {
    loadFailed: 'We couldn’t load your applications',
    emptyTitle: 'No applications yet',
    emptyMessage: 'Apply to a job and follow each step here.',
  },
  saved: {
    loadFailed: 'We couldn’t load your saved jobs',
    emptyTitle: 'No saved jobs yet',
    emptyMessage: 'Tap the bookmark on a job to keep it for later.',
  },
};
