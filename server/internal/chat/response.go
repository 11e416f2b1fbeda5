package chat

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"zanat/server/internal/api"
	"zanat/server/internal/db"
	"zanat/server/internal/session"
)

// buildMessage converts a messages row to what a participant may read.
func buildMessage(row db.Message) api.Message {
	message := api.Message{
		ID:             row.ID,
		ConversationID: row.ConversationID,
		SequenceNumber: row.SequenceNumber,
		SenderID:       row.SenderID,
		Kind:           api.MessageKind(row.Kind),
		IsHidden:       row.HiddenAt != nil,
		SentAt:         row.SentAt,
		ReadAt:         row.ReadAt,
	}
	if !message.IsHidden {
		message.Body = row.Body
	}
	return message
}

// loadConversation returns pgx.ErrNoRows unless the caller is seekerID or the job's employer.
func loadConversation(ctx context.Context, queries *db.Queries, jobID, seekerID uuid.UUID) (api.Conversation, error) {
	conversations, err := loadConversations(ctx, queries, []uuid.UUID{jobID}, []uuid.UUID{seekerID})
	if err != nil {
		return api.Conversation{}, err
	}
	if len(conversations) == 0 {
		return api.Conversation{}, pgx.ErrNoRows
	}
	return conversations[0], nil
}

// loadConversations returns the caller's view of the conversation of each jobIDs[i] and seekerIDs[i].
func loadConversations(ctx context.Context, queries *db.Queries, jobIDs, seekerIDs []uuid.UUID) ([]api.Conversation, error) {
	rows, err := queries.ListConversationDetails(ctx, db.ListConversationDetailsParams{
		UserID:    session.GetUserID(ctx),
		JobIDs:    jobIDs,
		SeekerIDs: seekerIDs,
	})
	if err != nil {
		return nil, err
	}
	lastMessageIDs := lo.Map(
		rows,
		func(row db.ListConversationDetailsRow, _ int) uuid.UUID { return lo.FromPtr(row.LastMessageID) },
	)
	lastMessageRows, err := queries.ListMessagesByID(ctx, lastMessageIDs)
	if err != nil {
		return nil, err
	}
	lastMessages, err := loadMessages(ctx, queries, lastMessageRows)
	if err != nil {
		return nil, err
	}
	lastMessagesByConversationID := lo.KeyBy(lastMessages, func(message api.Message) uuid.UUID { return message.ConversationID })

	conversations := make([]api.Conversation, len(rows))
	for index, row := range rows {
		conversation := buildConversation(row)
		if lastMessage, isStarted := lastMessagesByConversationID[conversation.ID]; isStarted {
			conversation.LastMessage = &lastMessage
		}
		conversations[index] = conversation
	}
	return conversations, nil
}

func buildConversation(row db.ListConversationDetailsRow) api.Conversation {
	conversation := api.Conversation{
		ID:                            getConversationID(row.JobID, row.SeekerID),
		JobID:                         row.JobID,
		SeekerID:                      row.SeekerID,
		ApplicationID:                 row.ApplicationID,
		Role:                          api.RoleSeeker,
		Counterpart:                   buildCounterpart(row),
		State:                         getConversationState(row),
		Revision:                      row.Revision,
		UnreadCount:                   row.UnreadCount,
		CounterpartReadSequenceNumber: row.CounterpartReadSequenceNumber,
	}
	if row.CounterpartID == row.SeekerID {
		conversation.Role = api.RoleEmployer
	}
	if row.JobState != db.JobStateHidden {
		conversation.JobTitle = &row.JobTitle
	}
	return conversation
}

func buildCounterpart(row db.ListConversationDetailsRow) api.Counterpart {
	switch {
	case row.CounterpartDeletedAt != nil:
		return api.Counterpart{UserID: row.CounterpartID, IsDeleted: true}
	case row.CounterpartID == row.SeekerID:
		return api.Counterpart{UserID: row.CounterpartID, Name: row.FullName, ImageKey: row.PhotoKey}
	default:
		return api.Counterpart{UserID: row.CounterpartID, Name: &row.CompanyName, ImageKey: row.LogoKey}
	}
}

func getConversationState(row db.ListConversationDetailsRow) api.ConversationState {
	switch {
	case row.ClosedAt != nil:
		return api.ConversationStateClosed
	case row.CounterpartDeletedAt != nil:
		return api.ConversationStateCounterpartDeleted
	case row.IsBlockedByCaller:
		return api.ConversationStateBlockedByCaller
	case row.IsBlockedByCounterpart:
		return api.ConversationStateBlockedByCounterpart
	default:
		return api.ConversationStateOpen
	}
}
