// Package chat manages the conversations between a job's employer and a seeker.
package chat

import (
	"context"

	"github.com/google/uuid"

	"zanat/server/internal/api"
	"zanat/server/internal/clock"
	"zanat/server/internal/db"
	"zanat/server/internal/postgres"
	"zanat/server/internal/realtime"
)

// Service implements the chat operations and realtime.Chat.
type Service struct {
	database *postgres.Database
	clock    clock.Clock
}

// NewService returns the chat service.
func NewService(database *postgres.Database, clock clock.Clock) *Service {
	return &Service{database: database, clock: clock}
}

// LoadChatEvent implements realtime.Chat.
func (s *Service) LoadChatEvent(ctx context.Context, signal realtime.Signal) (any, error) {
	conversation, err := loadConversation(ctx, s.database.Queries, signal.JobID, signal.SeekerID)
	if err != nil {
		return nil, err
	}
	if signal.Type != realtime.SignalMessageNew {
		return api.ConversationEvent{Type: api.ConversationEventType(signal.Type), Conversation: conversation}, nil
	}
	row, err := s.database.GetMessage(ctx, signal.MessageID)
	if err != nil {
		return nil, err
	}
	messages, err := loadMessages(ctx, s.database.Queries, []db.Message{row})
	if err != nil {
		return nil, err
	}
	return api.MessageNewEvent{
		Type:         api.MessageNewEventTypeMessageNew,
		Message:      messages[0],
		Conversation: conversation,
	}, nil
}

func buildSignal(signalType realtime.SignalType, conversation db.Conversation) realtime.Signal {
	return realtime.Signal{
		Type:     signalType,
		UserIDs:  []uuid.UUID{conversation.SeekerID, conversation.EmployerID},
		JobID:    conversation.JobID,
		SeekerID: conversation.SeekerID,
	}
}

func getConversationID(jobID, seekerID uuid.UUID) uuid.UUID {
	return uuid.NewSHA1(jobID, seekerID[:])
}
