package job

import (
	"context"

	"zanat/server/internal/api"
	"zanat/server/internal/db"
	"zanat/server/internal/notification"
)

// CloseExpiredJobs stores the closed state of jobs past expires_at and notifies their applicants.
func (s *Service) CloseExpiredJobs(ctx context.Context) error {
	now := s.clock.Now()
	return s.database.RunInBatches(ctx, func(queries *db.Queries) (int, error) {
		jobIDs, err := queries.ClaimExpiredJobs(ctx, now)
		if err != nil {
			return 0, err
		}
		for _, jobID := range jobIDs {
			job, err := queries.LockJob(ctx, db.LockJobParams{ID: jobID, Now: now})
			if err != nil {
				return 0, err
			}
			if err := Close(ctx, queries, job, db.CloseReasonExpired, now); err != nil {
				return 0, err
			}
		}
		return len(jobIDs), nil
	})
}

// AnnounceExpiringJobs notifies employers, once per open period, that a job is about to expire.
func (s *Service) AnnounceExpiringJobs(ctx context.Context) error {
	now := s.clock.Now()
	return s.database.RunInBatches(ctx, func(queries *db.Queries) (int, error) {
		jobs, err := queries.ClaimExpiringJobs(ctx, db.ClaimExpiringJobsParams{Now: now, ExpiresBy: now.Add(expiryNoticePeriod)})
		if err != nil {
			return 0, err
		}
		notifications := make([]notification.Notification, len(jobs))
		for index, job := range jobs {
			notifications[index] = notification.Notification{
				RecipientID: job.EmployerID,
				Payload: api.NotificationPayload{
					Kind:     api.NotificationKindJobExpiring,
					Role:     api.RoleEmployer,
					JobID:    &job.ID,
					JobTitle: &job.Title,
				},
			}
		}
		return len(jobs), notification.Enqueue(ctx, queries, now, notifications...)
	})
}
