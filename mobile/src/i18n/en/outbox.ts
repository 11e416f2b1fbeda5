export const outbox = {
  waitingUntil: 'Waiting until {{time}}',
  rateLimit: {
    application: 'You’ve reached today’s application limit. We’ll send this one later.',
    job: 'You’ve reached today’s upload limit. We’ll send this job later.',
    message: 'You’ve reached your messaging limit. We’ll send this later.',
  },
};
