import type { NotificationPayload } from '../api/schema';
import { getNotificationTarget } from './target';

it.each<[string, Omit<NotificationPayload, 'role'>]>([
  ['JobDetail', { kind: 'alert_match', alert_id: 'alert', job_id: 'job', count: 1 }],
  ['AlertResults', { kind: 'alert_match', alert_id: 'alert', count: 3 }],
  ['ApplicationDetail', { kind: 'stage_change', job_id: 'job', application_id: 'application' }],
  ['ApplicationDetail', { kind: 'job_closed', job_id: 'job', application_id: 'application' }],
  ['ApplicantBoard', { kind: 'new_applicant', job_id: 'job' }],
  ['EmployerTabs', { kind: 'job_expiring', job_id: 'job' }],
  ['Chat', { kind: 'message', job_id: 'job', seeker_id: 'seeker' }],
])('opens %s for %j', (expected, payload) => {
  expect(getNotificationTarget({ ...payload, role: 'seeker' })?.name).toBe(expected);
});

it.each([
  ['ApplicationDetail', 'seeker'],
  ['ApplicantDetail', 'employer'],
] as const)('opens %s for the interview of the %s', (expected, role) => {
  const actual = getNotificationTarget({ kind: 'interview', role, application_id: 'application' });

  expect(actual).toEqual({ name: expected, params: { applicationId: 'application' } });
});
