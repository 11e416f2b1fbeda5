export const tabs = {
  company: 'Company',
  jobs: 'Jobs',
  myJobs: 'My jobs',
  post: 'Post',
  profile: 'Profile',
};
