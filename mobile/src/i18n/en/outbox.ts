export const outbox = {
  waitingUntil: 'Waiting until {{time}}',
  rateLimit: {
    application: 'You’ve reached today’s limit of applications. We’ll send this one later.',
    job: 'You’ve reached today’s limit of photos and videos. We’ll send this job later.',
    message: 'You’ve reached the limit of messages or new conversations. We’ll send this later.',
  },
};
