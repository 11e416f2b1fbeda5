package application

import (
	"context"
	"time"

	"zanat/server/internal/api"
	"zanat/server/internal/db"
	"zanat/server/internal/notification"
)

const reminderLeadTime = 2 * time.Hour

// SendInterviewReminders notifies both participants once, reminderLeadTime before their interview.
func (s *Service) SendInterviewReminders(ctx context.Context) error {
	now := s.clock.Now()
	return s.database.RunInBatches(ctx, func(queries *db.Queries) (int, error) {
		dueIDs, err := queries.ClaimInterviewReminders(ctx, now)
		if err != nil || len(dueIDs) == 0 {
			return 0, err
		}
		rows, err := queries.ListInterviewsToRemind(ctx, db.ListInterviewsToRemindParams{IDs: dueIDs, Now: now})
		if err != nil {
			return 0, err
		}
		var reminders []notification.Notification
		for _, row := range rows {
			reminders = append(reminders, buildReminders(row)...)
		}
		return len(dueIDs), notification.Enqueue(ctx, queries, now, reminders...)
	})
}

// getReminderTime returns nil if the reminder would arrive together with the invitation.
func getReminderTime(startsAt, now time.Time) *time.Time {
	if remindAt := startsAt.Add(-reminderLeadTime); remindAt.After(now) {
		return &remindAt
	}
	return nil
}

func buildReminders(row db.ListInterviewsToRemindRow) []notification.Notification {
	seekerPayload := api.NotificationPayload{
		Kind:          api.NotificationKindInterview,
		Role:          api.RoleSeeker,
		JobID:         &row.JobID,
		JobTitle:      &row.JobTitle,
		SenderName:    &row.CompanyName,
		ApplicationID: &row.ApplicationID,
		Interview:     &api.InterviewNotice{Event: api.InterviewEventReminder, StartsAt: row.StartsAt},
	}
	employerPayload := seekerPayload
	employerPayload.Role, employerPayload.SenderName = api.RoleEmployer, &row.SeekerName
	return []notification.Notification{
		{RecipientID: row.SeekerID, SenderID: &row.EmployerID, Payload: seekerPayload},
		{RecipientID: row.EmployerID, SenderID: &row.SeekerID, Payload: employerPayload},
	}
}
