export const privacy = {
  pages: { privacy: 'Privacy policy', terms: 'Terms of use' },
  notice: {
    introduction: 'By continuing you accept the',
    terms: 'Terms',
    conjunction: 'and',
    privacy: 'Privacy policy',
  },
  export: { title: 'Download my data', fileName: 'Zanat-my-data.json' },
  deletion: {
    title: 'Delete account',
    warningTitle: 'This can’t be undone',
    warning: 'If you sign in with this number again, you start with an empty account.',
    erased: 'What we erase',
    retained: 'What remains',
    categories: {
      account: { title: 'Your number and settings', detail: 'And your Zanat data on this phone' },
      cv: { title: 'Your CV and photo', detail: 'Also the copies and notes you sent to employers' },
      activity: { title: 'Saved jobs and alerts', detail: 'And the history of jobs you viewed' },
      company: { title: 'Your company and its jobs', detail: 'With their photos and videos' },
      messages: { title: 'Messages you sent', detail: 'Your name becomes “Deleted user”' },
      applications: {
        title: 'Your applications',
        detail: 'The stage and dates, without your name',
      },
      reports: { title: 'Reports', detail: 'Kept for a year after review, without your name' },
    },
    keepCopy: 'Want a copy first?',
    action: 'Delete my account',
    confirmation: {
      title: 'Delete your account?',
      message: 'Your data is erased right away, and your photos and videos within a day.',
      confirm: 'Delete permanently',
    },
    openJobs: {
      title: 'You still have open jobs',
      message: 'They must be closed before the account is deleted. We can close them all now.',
      confirm: 'Close jobs and delete',
    },
    done: 'Your account was deleted',
  },
};
