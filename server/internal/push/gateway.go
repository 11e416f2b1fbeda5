// Package push delivers notifications to devices without a push vendor.
package push

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"zanat/server/internal/api"
	"zanat/server/internal/db"
	"zanat/server/internal/postgres"
	"zanat/server/internal/realtime"
	"zanat/server/internal/session"
)

// Message is one notification for all devices of one user.
type Message struct {
	RecipientID uuid.UUID `json:"recipient_id"`
	// SenderID is the user whose name or text is in Content, if any.
	SenderID *uuid.UUID `json:"sender_id"`
	Content  api.Push   `json:"content"`
}

// Gateway carries notifications to devices.
type Gateway interface {
	// Register binds deviceToken to owner until that session ends or another user registers the token.
	Register(ctx context.Context, deviceToken uuid.UUID, owner session.Session) error
	// Send accepts all of messages or none. After an error it is called again with the same ids.
	Send(ctx context.Context, messages []Message) error
}

type queueGateway struct {
	database *postgres.Database
}

// NewQueueGateway returns the Gateway that keeps a queue for each device in database, and signals
// the recipient's sockets so that a connected device fetches its queue at once.
func NewQueueGateway(database *postgres.Database) Gateway {
	return queueGateway{database: database}
}

func (g queueGateway) Register(ctx context.Context, deviceToken uuid.UUID, owner session.Session) error {
	binding := db.UpsertDeviceTokenParams{Token: deviceToken, UserID: owner.UserID, SessionID: owner.ID}
	return g.database.RunInTransaction(ctx, func(queries *db.Queries) error {
		// The lock orders this registration with a sign-out and with the session's other registrations.
		sessionCount, err := queries.LockSession(ctx, owner.ID)
		if err != nil || sessionCount == 0 {
			return err
		}
		if err := queries.DeleteReplacedDeviceTokens(ctx, db.DeleteReplacedDeviceTokensParams(binding)); err != nil {
			return err
		}
		return queries.UpsertDeviceToken(ctx, binding)
	})
}

func (g queueGateway) Send(ctx context.Context, messages []Message) error {
	encodedMessages, err := json.Marshal(messages)
	if err != nil {
		return fmt.Errorf("encode %d push messages: %w", len(messages), err)
	}
	return g.database.RunInTransaction(ctx, func(queries *db.Queries) error {
		recipientIDs, err := queries.QueuePushes(ctx, encodedMessages)
		if err != nil {
			return err
		}
		return realtime.Publish(ctx, queries, realtime.Signal{Type: realtime.SignalPushQueued, UserIDs: recipientIDs})
	})
}
