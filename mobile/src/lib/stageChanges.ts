import {
  stageValues,
  type Application,
  type ApplicationStatus,
  type Stage,
  type StatusCounts,
} from '../api/schema';

/** No application moves back to `applied`. */
export type TargetStage = Exclude<Stage, 'applied'>;

const TARGET_STAGES_BY_STATUS: Record<ApplicationStatus, TargetStage[]> = {
  applied: ['shortlisted', 'interview', 'hired', 'rejected'],
  shortlisted: ['interview', 'hired', 'rejected'],
  interview: ['hired', 'rejected'],
  hired: ['rejected'],
  rejected: [],
  withdrawn: [],
};

/** Returns the stages to which every one of `applications` can move, in process order. */
export function listTargetStages(applications: Application[]): TargetStage[] {
  if (applications.length === 0) {
    return [];
  }
  return TARGET_STAGES_BY_STATUS.applied.filter((stage) =>
    applications.every((application) => canMoveToStage(application, stage)),
  );
}

/** The application of a deleted user can only be rejected, which clears it from the board. */
function canMoveToStage(application: Application, stage: TargetStage): boolean {
  if (application.seeker_name === undefined && stage !== 'rejected') {
    return false;
  }
  return TARGET_STAGES_BY_STATUS[application.status].includes(stage);
}

export function isNewApplication(application: Application): boolean {
  return application.status === 'applied' && application.viewed_at === undefined;
}

/** Withdrawn applications do not count. */
export function countApplicants(counts: StatusCounts): number {
  return stageValues.reduce((total, stage) => total + counts[stage], 0);
}
