package application

import (
	"context"
	"time"

	"zanat/server/internal/api"
	"zanat/server/internal/db"
	"zanat/server/internal/notification"
)

const minAnnouncementInterval = 30 * time.Minute

// AnnounceNewApplicants notifies employers of new applicants, at most once per job in
// minAnnouncementInterval. Applicants who arrive in between are counted in the next notification.
func (s *Service) AnnounceNewApplicants(ctx context.Context) error {
	now := s.clock.Now()
	return s.database.RunInBatches(ctx, func(queries *db.Queries) (int, error) {
		jobs, err := queries.ClaimJobsWithUnannouncedApplications(ctx, now.Add(-minAnnouncementInterval))
		if err != nil {
			return 0, err
		}
		for _, claimedJob := range jobs {
			if err := announceJobApplicants(ctx, queries, claimedJob, now); err != nil {
				return 0, err
			}
		}
		return len(jobs), nil
	})
}

func announceJobApplicants(
	ctx context.Context, queries *db.Queries, claimedJob db.ClaimJobsWithUnannouncedApplicationsRow, now time.Time,
) error {
	newApplicantCount, err := queries.MarkApplicationsAnnounced(ctx, claimedJob.ID)
	if err != nil || newApplicantCount == 0 {
		return err
	}
	err = queries.RecordApplicantAnnouncement(ctx, db.RecordApplicantAnnouncementParams{
		ID:  claimedJob.ID,
		Now: now,
	})
	if err != nil {
		return err
	}
	return notification.Enqueue(ctx, queries, now, notification.Notification{
		RecipientID: claimedJob.EmployerID,
		Payload: api.NotificationPayload{
			Kind:     api.NotificationKindNewApplicant,
			Role:     api.RoleEmployer,
			JobID:    &claimedJob.ID,
			JobTitle: &claimedJob.Title,
			Count:    &newApplicantCount,
		},
	})
}
