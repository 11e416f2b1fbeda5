import type { NotificationPayload } from '../api/schema';
import type { RootStackParamList } from '../navigation/routes';

type Target = {
  [Name in keyof RootStackParamList]: { name: Name; params: RootStackParamList[Name] };
}[keyof RootStackParamList];

/** The screen that a tap opens. A kind from a newer server has none, and only opens the app. */
export function getNotificationTarget(payload: NotificationPayload): Target | undefined {
  const {
    job_id: jobId,
    seeker_id: seekerId,
    application_id: applicationId,
    alert_id: alertId,
  } = payload;

  switch (payload.kind) {
    case 'alert_match':
      if (jobId) {
        return { name: 'JobDetail', params: { jobId } };
      }
      return alertId ? { name: 'AlertResults', params: { alertId } } : undefined;
    case 'interview': {
      const name = payload.role === 'employer' ? 'ApplicantDetail' : 'ApplicationDetail';
      return applicationId ? { name, params: { applicationId } } : undefined;
    }
    case 'job_closed':
    case 'stage_change':
      return applicationId ? { name: 'ApplicationDetail', params: { applicationId } } : undefined;
    case 'job_expiring':
      return { name: 'EmployerTabs', params: { screen: 'EmployerJobs' } };
    case 'message':
      return jobId && seekerId ? { name: 'Chat', params: { jobId, seekerId } } : undefined;
    case 'new_applicant':
      return jobId ? { name: 'ApplicantBoard', params: { jobId } } : undefined;
  }
}
