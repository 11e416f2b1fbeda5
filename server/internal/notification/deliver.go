package notification

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"zanat/server/internal/api"
	"zanat/server/internal/clock"
	"zanat/server/internal/db"
	"zanat/server/internal/push"
)

const (
	deliveryBatchSize = 1000
	// Shorter than the first lease in ClaimNotifications, so that two replicas never send one batch.
	deliveryTimeout    = 25 * time.Second
	maxNotificationAge = 3 * clock.Day
)

// DeliverNotifications hands every due notification to the push gateway. A batch that fails stays
// claimed until its retry time.
func (s *Service) DeliverNotifications(ctx context.Context) error {
	for {
		rows, err := s.database.ClaimNotifications(ctx, db.ClaimNotificationsParams{
			Now:      s.clock.Now(),
			RowLimit: deliveryBatchSize,
		})
		if err != nil || len(rows) == 0 {
			return err
		}
		if err := s.deliverBatch(ctx, rows); err != nil {
			return fmt.Errorf("deliver %d notifications: %w", len(rows), err)
		}
	}
}

// DeleteStaleNotifications deletes the notifications that no device took within maxNotificationAge.
func (s *Service) DeleteStaleNotifications(ctx context.Context) error {
	return s.database.DeleteStaleNotifications(ctx, s.clock.Now().Add(-maxNotificationAge))
}

// deliverBatch completes during a shutdown, because a batch that is sent and not deleted is sent again.
func (s *Service) deliverBatch(ctx context.Context, rows []db.ClaimNotificationsRow) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), deliveryTimeout)
	defer cancel()

	if messages := buildMessages(ctx, rows); len(messages) > 0 {
		if err := s.gateway.Send(ctx, messages); err != nil {
			return err
		}
	}
	ids := lo.Map(rows, func(row db.ClaimNotificationsRow, _ int) uuid.UUID { return row.ID })
	return s.database.DeleteNotifications(ctx, ids)
}

// buildMessages omits the notifications that their recipients turned off. It also omits one that
// cannot be decoded, which would otherwise fail its batch on every retry.
func buildMessages(ctx context.Context, rows []db.ClaimNotificationsRow) []push.Message {
	var messages []push.Message
	for _, row := range rows {
		content := api.Push{ID: row.ID, CreatedAt: row.CreatedAt}
		if err := json.Unmarshal(row.Payload, &content.Payload); err != nil {
			slog.ErrorContext(ctx, "notification payload is invalid", "notification_id", row.ID, "error", err)
			continue
		}
		if isKindEnabled(content.Payload.Kind, row.User) {
			content.Title, content.Body = composeText(content.Payload, row.User.Locale)
			messages = append(messages, push.Message{RecipientID: row.User.ID, SenderID: row.SenderID, Content: content})
		}
	}
	return messages
}

func isKindEnabled(kind api.NotificationKind, recipient db.User) bool {
	switch kind {
	case api.NotificationKindAlertMatch:
		return recipient.NotifyNewJobs
	case api.NotificationKindMessage:
		return recipient.NotifyMessages
	default:
		return recipient.NotifyApplications
	}
}
