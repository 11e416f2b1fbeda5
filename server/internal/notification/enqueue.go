// Package notification queues notifications inside the transactions that cause them.
package notification

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"zanat/server/internal/api"
	"zanat/server/internal/db"
)

// Notification is one event to report to one user.
type Notification struct {
	RecipientID uuid.UUID
	// SenderID is the user whose name or text is in Payload, if any.
	SenderID *uuid.UUID
	Payload  api.NotificationPayload
}

// Enqueue stores notifications in the caller's transaction, so they exist only if it commits.
func Enqueue(ctx context.Context, queries *db.Queries, now time.Time, notifications ...Notification) error {
	rows := make([]db.CreateNotificationsParams, len(notifications))
	for index, notification := range notifications {
		payload, err := json.Marshal(notification.Payload)
		if err != nil {
			return fmt.Errorf("encode %s notification: %w", notification.Payload.Kind, err)
		}
		rows[index] = db.CreateNotificationsParams{
			RecipientID: notification.RecipientID,
			SenderID:    notification.SenderID,
			Payload:     payload,
			CreatedAt:   now,
		}
	}
	_, err := queries.CreateNotifications(ctx, rows)
	return err
}
