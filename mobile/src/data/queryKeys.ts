/**
 * The first element of each resource's query keys. A query appends its parameters, as in
 * `[...queryKeys.job, jobId]`, and the key alone matches every query of that resource.
 *
 * Keep the device position out of keys: it changes between launches, so the stored result would
 * not be found offline.
 */
export const queryKeys = {
  account: ['account'],
  alerts: ['alerts'],
  application: ['application'],
  blocks: ['blocks'],
  company: ['company'],
  companyJobs: ['companyJobs'],
  conversation: ['conversation'],
  cvPhoto: ['cvPhoto'],
  employerJobs: ['employerJobs'],
  feed: ['feed'],
  hiringSummary: ['hiringSummary'],
  inbox: ['inbox'],
  job: ['job'],
  jobApplications: ['jobApplications'],
  ownApplications: ['ownApplications'],
  ownCompany: ['ownCompany'],
  profile: ['profile'],
  receivedApplications: ['receivedApplications'],
  recentSearches: ['recentSearches'],
  savedJobs: ['savedJobs'],
  search: ['search'],
  statusCounts: ['statusCounts'],
  unreadCounts: ['unreadCounts'],
} as const;

/** The resources whose pages hold `JobCard` items. */
export const JOB_CARD_LIST_KEYS = [
  queryKeys.companyJobs,
  queryKeys.feed,
  queryKeys.savedJobs,
  queryKeys.search,
];

/** The resources that show jobs to a seeker. */
export const JOB_KEYS = [...JOB_CARD_LIST_KEYS, queryKeys.job];

/** The resources whose pages hold the applications that the user received. */
export const APPLICANT_LIST_KEYS = [queryKeys.jobApplications, queryKeys.receivedApplications];
