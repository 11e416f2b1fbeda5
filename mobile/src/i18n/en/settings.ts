export const settings = {
  title: 'Settings',
  switchTo: {
    seeker: { title: 'Switch to job seeker', description: 'Look for work with the same account' },
    employer: { title: 'Switch to employer', description: 'Post jobs with the same account' },
  },
  language: 'Language',
  appearance: { title: 'Appearance', system: 'Same as the phone', light: 'Light', dark: 'Dark' },
  about: {
    title: 'About Zanat',
    summary: 'Privacy, terms, version',
    version: 'Version {{version}}',
    description: 'Jobs from all over Albania in one place, free for job seekers and employers.',
    credits: 'Credits',
    cityData: 'City coordinates',
    cityDataSource: 'Adapted from GeoNames',
    cityDataLicense: 'Data licence',
  },
  signOut: {
    title: 'Sign out',
    question: 'Sign out of Zanat?',
    message: 'Your account stays as it is. You can sign in again with an SMS code.',
    unsentWarning_one: '{{count}} item hasn’t been sent yet. If you sign out now, it will be lost.',
    unsentWarning_other:
      '{{count}} items haven’t been sent yet. If you sign out now, they will be lost.',
  },
};
