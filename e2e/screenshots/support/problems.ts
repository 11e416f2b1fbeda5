import type { Problem } from '../../../mobile/src/api/schema';

// The server sends these only after 30 to 100 requests by one user.

export const RATE_LIMIT_PROBLEM: Problem = {
  title: 'Too Many Requests',
  status: 429,
  code: 'rate_limited',
  detail: 'the daily limit is reached',
  retry_after_seconds: 12 * 60 * 60,
};

export const OPEN_JOB_LIMIT_PROBLEM: Problem = {
  title: 'Conflict',
  status: 409,
  code: 'open_job_limit_reached',
  detail: 'the company has 50 open jobs',
};
