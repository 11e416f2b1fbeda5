package notification

import (
	"context"
	"encoding/json"
	"fmt"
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
		rows, err := s.database.ClaimNotifications(
			ctx,
			db.ClaimNotificationsParams{Now: s.clock.Now(), RowLimit: deliveryBatchSize},
		)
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

func (s *Service) deliverBatch(ctx context.Context, rows []db.ClaimNotificationsRow) error {
	ctx, cancel := context.WithTimeout(ctx, deliveryTimeout)
	defer cancel()
	messages, err := buildMessages(rows)
	if err != nil {
		return err
	}
	if len(messages) > 0 {
		if err := s.gateway.Send(ctx, messages); err != nil {
			return err
		}
	}
	return s.database.DeleteNotifications(
		ctx,
		lo.Map(rows, func(row db.ClaimNotificationsRow, _ int) uuid.UUID { return row.ID }),
	)
}

// buildMessages omits the notifications that their recipients turned off.
func buildMessages(rows []db.ClaimNotificationsRow) ([]push.Message, error) {
	var messages []push.Message
	for _, row := range rows {
		content := api.Push{ID: row.ID, CreatedAt: row.CreatedAt}
		if err := json.Unmarshal(row.Payload, &content.Payload); err != nil {
			return nil, fmt.Errorf("decode notification %s: %w", row.ID, err)
		}
		if isKindEnabled(content.Payload.Kind, row.User) {
			content.Title, content.Body = composeText(content.Payload, row.User.Locale)
			messages = append(messages, push.Message{RecipientID: row.User.ID, SenderID: row.SenderID, Content: content})
		}
	}
	return messages, nil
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
