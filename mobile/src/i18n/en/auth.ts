export const auth = {
  phone: {
    title: 'Find work near you',
    subtitle: 'Sign in with your phone number. No password, and always free.',
    label: 'Phone number',
    sendFailed: 'The code wasn’t sent',
    sendCode: 'Send code',
  },
  code: {
    title: 'Enter the code',
    sentTo: 'We sent it by SMS to {{phone}}.',
    changeNumber: 'Change number',
    label: '6-digit code',
    checking: 'Checking the code',
    checkFailed: 'We couldn’t check the code',
    resend: 'Send a new code',
    resendIn: 'You can ask for a new code in {{duration}}.',
    resent: 'We sent you a new code.',
    locked: 'You entered the wrong code 5 times.',
  },
  rateLimited: 'Too many codes were requested.',
  retryIn: 'Try again in <bold>{{duration}}</bold>.',
  role: {
    title: 'What are you looking for?',
    subtitle: 'You can change this any time in Settings.',
    seeker: { title: 'I’m looking for work', description: 'Make your CV once, apply anywhere' },
    employer: { title: 'I’m hiring', description: 'Post a job in a minute' },
  },
};
