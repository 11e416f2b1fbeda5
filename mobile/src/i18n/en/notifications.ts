export const notifications = {
  title: 'Notifications',
  channelName: 'Jobs, applications and messages',
  off: 'Off',
  allow: 'Turn on notifications',
  notNow: 'Not now',
  notAllowed: 'Zanat can’t show notifications on this phone until you allow them.',
  deliveryNote:
    'Notifications arrive right away while Zanat is open. When it’s closed, they may be delayed.',
  topics: {
    new_jobs: { title: 'New jobs', description: 'Jobs that match your alerts' },
    applications: {
      title: 'Applications',
      description: 'Status changes, new applicants and jobs that close',
    },
    messages: { title: 'Messages', description: 'From employers and applicants' },
  },
  prompt: {
    alert: {
      title: 'Hear about new jobs first',
      message: 'Turn on notifications and we’ll tell you when a new job matches this search.',
    },
    application: {
      title: 'Don’t miss the reply',
      message:
        'Turn on notifications and we’ll tell you when the employer answers or writes to you.',
    },
    post: {
      title: 'Don’t miss an applicant',
      message: 'Turn on notifications and we’ll tell you when someone applies or writes to you.',
    },
  },
};
