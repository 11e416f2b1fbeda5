import type { Application, ApplicationStatus, JobCard } from '../api/schema';

/** The stages of a successful application, in order. */
export const PROGRESS_STAGES = ['applied', 'shortlisted', 'interview', 'hired'] as const;

/**
 * Counts the PROGRESS_STAGES up to the furthest one reached, including skipped ones. For a
 * rejected application that stage is known only from its events.
 */
export function countReachedStages({
  stage,
  events,
}: Pick<Application, 'stage' | 'events'>): number {
  const reachedNames = new Set([stage, ...events.map((event) => event.kind)]);
  return Math.max(
    ...PROGRESS_STAGES.map((name, index) => (reachedNames.has(name) ? index + 1 : 1)),
  );
}

/** Whether the application still awaits a decision, and can therefore be withdrawn. */
export function isApplicationPending({ status }: Pick<Application, 'status'>): boolean {
  return status === 'applied' || status === 'shortlisted' || status === 'interview';
}

/** Whether the job was closed or hidden while the application awaits a decision. */
export function isPendingOnClosedJob(application: Application): boolean {
  return isApplicationPending(application) && application.job.state !== 'open';
}

/** A hire usually closes the job, and the hired seeker can still write. */
export function canMessageEmployer(job: JobCard, status: ApplicationStatus | undefined): boolean {
  return job.state === 'open' || (job.state === 'closed' && status === 'hired');
}
