// Package realtime serves the WebSocket and carries events to a user's sockets on every replica.
package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"zanat/server/internal/api"
	"zanat/server/internal/db"
)

// A NOTIFY payload must stay under 8,000 bytes, and an id takes 39.
const maxUserCountPerPayload = 150

// SignalType is the type of the event that a Signal causes.
type SignalType string

// The signal types. Database triggers publish SignalConversationUpdated and SignalSessionRevoked.
const (
	SignalConversationUpdated SignalType = "conversation:updated"
	SignalMessageNew          SignalType = "message:new"
	SignalMessageRead         SignalType = "message:read"
	SignalPushQueued          SignalType = "push:queued"
	SignalRefresh             SignalType = "refresh"
	SignalSessionRevoked      SignalType = "session:revoked"
)

// Signal names an event by ids. The replica that holds a socket loads the event's content.
type Signal struct {
	Type      SignalType           `json:"type"`
	UserIDs   []uuid.UUID          `json:"user_ids"`
	SessionID uuid.UUID            `json:"session_id,omitzero"`
	JobID     uuid.UUID            `json:"job_id,omitzero"`
	SeekerID  uuid.UUID            `json:"seeker_id,omitzero"`
	MessageID uuid.UUID            `json:"message_id,omitzero"`
	Kind      api.NotificationKind `json:"kind,omitzero"`
}

// Publish sends signal to every socket of signal.UserIDs when the caller's transaction commits.
func Publish(ctx context.Context, queries *db.Queries, signal Signal) error {
	for userIDs := range slices.Chunk(lo.Uniq(signal.UserIDs), maxUserCountPerPayload) {
		signal.UserIDs = userIDs
		payload, err := json.Marshal(signal)
		if err != nil {
			return fmt.Errorf("encode %s signal: %w", signal.Type, err)
		}
		if err := queries.PublishSignal(ctx, string(payload)); err != nil {
			return fmt.Errorf("publish %s signal: %w", signal.Type, err)
		}
	}
	return nil
}
