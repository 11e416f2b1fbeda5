export const interview = {
  invitation: 'Interview invitation',
  preview: 'Interview invitation: {{time}}',
  schedule: 'Set a time',
  reschedule: 'Reschedule',
  status: {
    pending: 'Waiting for an answer',
    unanswered: 'Not answered',
    confirmed: 'Confirmed',
    declined: 'Declined',
    superseded: 'Rescheduled',
    cancelled: 'Cancelled',
  },
  answer: {
    confirmed: 'Confirm',
    declined: 'I can’t come',
  },
  answered: {
    confirmed: 'You confirmed the interview',
    declined: 'We told the employer that you can’t come',
  },
  form: {
    inviteTitle: 'Invite to an interview',
    rescheduleTitle: 'Reschedule the interview',
    explanation:
      '{{name}} gets the invitation in the chat and can confirm it. You both get a reminder 2 hours before.',
    date: 'Date',
    time: 'Time',
    timeZoneHint: 'Local time in Albania',
    location: 'Location',
    locationPlaceholder: 'Address or meeting point',
    locationRequired: 'Enter where the interview is.',
    send: 'Send invitation',
    skip: 'Set the time later',
    sent: 'Invitation sent',
    nonexistentTime: 'The clocks jump from 02:00 to 03:00 that night. Choose another time.',
    tooDistant: 'Choose a date within a year.',
  },
};
