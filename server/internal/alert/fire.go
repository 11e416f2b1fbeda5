package alert

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"zanat/server/internal/api"
	"zanat/server/internal/clock"
	"zanat/server/internal/db"
	"zanat/server/internal/notification"
)

type alertMatch = db.TakeAlertMatchesRow

// fireDueAlerts announces the pending matches of a batch of due alerts. An alert that has nothing
// left to announce uses none of its daily firings.
func fireDueAlerts(ctx context.Context, queries *db.Queries, now time.Time) (int, error) {
	dueAlertIDs, err := queries.ClaimDueAlerts(ctx, now)
	if err != nil || len(dueAlertIDs) == 0 {
		return 0, err
	}
	matches, err := takeMatches(ctx, queries, dueAlertIDs, now)
	if err != nil {
		return 0, err
	}
	matchesByAlertID := lo.GroupBy(matches, func(match alertMatch) uuid.UUID { return match.AlertID })

	firings := db.RecordAlertFiringsParams{AlertIDs: lo.Keys(matchesByAlertID), DayStart: clock.GetDayStart(now), Now: now}
	if err := queries.RecordAlertFirings(ctx, firings); err != nil {
		return 0, err
	}
	return len(dueAlertIDs), notification.Enqueue(ctx, queries, now, lo.MapToSlice(matchesByAlertID, buildNotification)...)
}

// takeMatches returns each job once per user, and removes it from all of that user's alerts.
func takeMatches(ctx context.Context, queries *db.Queries, alertIDs []uuid.UUID, now time.Time) ([]alertMatch, error) {
	matches, err := queries.TakeAlertMatches(ctx, db.TakeAlertMatchesParams{AlertIDs: alertIDs, Now: now})
	if err != nil {
		return nil, err
	}
	matches = lo.UniqBy(matches, func(match alertMatch) [2]uuid.UUID { return [2]uuid.UUID{match.UserID, match.JobID} })
	return matches, queries.DeleteAnnouncedMatches(ctx, db.DeleteAnnouncedMatchesParams{
		UserIDs: lo.Map(matches, func(match alertMatch, _ int) uuid.UUID { return match.UserID }),
		JobIDs:  lo.Map(matches, func(match alertMatch, _ int) uuid.UUID { return match.JobID }),
	})
}

func buildNotification(alertID uuid.UUID, matches []alertMatch) notification.Notification {
	first := matches[0]
	result := notification.Notification{
		RecipientID: first.UserID,
		Payload: api.NotificationPayload{
			Kind:    api.NotificationKindAlertMatch,
			Role:    api.RoleSeeker,
			AlertID: &alertID,
			Count:   new(len(matches)),
		},
	}
	if len(matches) == 1 {
		result.SenderID = &first.EmployerID
		result.Payload.JobID = &first.JobID
		result.Payload.JobTitle = &first.JobTitle
		result.Payload.SenderName = &first.CompanyName
	}
	return result
}
