package notification

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"zanat/server/internal/api"
	"zanat/server/internal/db"
	"zanat/server/internal/realtime"
)

// Notification is one event to report to one user.
type Notification struct {
	RecipientID uuid.UUID
	// SenderID is the user whose name or text is in Payload, if any.
	SenderID *uuid.UUID
	Payload  api.NotificationPayload
}

// Enqueue stores notifications in the caller's transaction, so they exist only if it commits. It
// also refreshes the recipients' open screens, whatever their notification settings.
func Enqueue(ctx context.Context, queries *db.Queries, now time.Time, notifications ...Notification) error {
	rows := make([]db.CreateNotificationsParams, len(notifications))
	recipientIDsByKind := map[api.NotificationKind][]uuid.UUID{}
	for index, notification := range notifications {
		kind := notification.Payload.Kind
		recipientIDsByKind[kind] = append(recipientIDsByKind[kind], notification.RecipientID)
		payload, err := json.Marshal(notification.Payload)
		if err != nil {
			return fmt.Errorf("encode %s notification: %w", kind, err)
		}
		rows[index] = db.CreateNotificationsParams{
			RecipientID: notification.RecipientID,
			SenderID:    notification.SenderID,
			Payload:     payload,
			CreatedAt:   now,
		}
	}
	// A message reaches open screens as its own event.
	delete(recipientIDsByKind, api.NotificationKindMessage)
	for kind, recipientIDs := range recipientIDsByKind {
		if err := RequestRefresh(ctx, queries, kind, recipientIDs...); err != nil {
			return err
		}
	}
	_, err := queries.CreateNotifications(ctx, rows)
	return err
}

// RequestRefresh makes the connected devices of userIDs reload the data behind kind, without a notification.
func RequestRefresh(ctx context.Context, queries *db.Queries, kind api.NotificationKind, userIDs ...uuid.UUID) error {
	return realtime.Publish(ctx, queries, realtime.Signal{Type: realtime.SignalRefresh, UserIDs: userIDs, Kind: kind})
}
