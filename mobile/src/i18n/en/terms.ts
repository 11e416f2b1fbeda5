/** Names of API enum values that several features show. */
export const terms = {
  jobType: { full: 'Full time', part: 'Part time', seasonal: 'Seasonal' },
  benefit: {
    accommodation: 'Accommodation',
    meals: 'Meals',
    transport: 'Transport',
    insurance: 'Insurance',
  },
  applicationStatus: {
    applied: 'Applied',
    shortlisted: 'Shortlisted',
    interview: 'Interview',
    hired: 'Hired',
    rejected: 'Rejected',
    withdrawn: 'Withdrawn',
  },
  deletedUser: 'Deleted user',
};
