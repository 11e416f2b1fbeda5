import type { EmployerJob, JobState } from '../api/schema';

export type JobAction = 'view' | 'share' | 'edit' | 'duplicate' | 'close' | 'reopen' | 'delete';

export type JobActionTarget = Pick<
  EmployerJob,
  'id' | 'title' | 'state' | 'openings' | 'hired_count'
>;

/** What the owner can do with a job in each state, in menu order. */
export const JOB_ACTIONS_BY_STATE: Record<JobState, JobAction[]> = {
  draft: ['edit', 'duplicate', 'delete'],
  open: ['view', 'share', 'edit', 'duplicate', 'close'],
  closed: ['reopen', 'view', 'edit', 'duplicate'],
  hidden: ['view'],
};

/** A job can be reopened only while it has an opening. */
export function hasFreeOpening(job: JobActionTarget): boolean {
  return job.openings > job.hired_count;
}
