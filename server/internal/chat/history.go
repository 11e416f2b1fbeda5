package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"zanat/server/internal/api"
	"zanat/server/internal/db"
	"zanat/server/internal/realtime"
	"zanat/server/internal/session"
)

const messagePageSize = 50

// ListMessages returns one page of a conversation of the caller.
func (s *Service) ListMessages(
	ctx context.Context, request api.ListMessagesRequestObject,
) (api.ListMessagesResponseObject, error) {
	conversation, err := s.getOwnConversation(ctx, request.ConversationID)
	if err != nil {
		return nil, err
	}
	pageEnd := getPageEnd(request.Params, conversation.LastSequenceNumber)
	rows, err := s.database.ListMessagesInRange(ctx, db.ListMessagesInRangeParams{
		ConversationID:      conversation.ID,
		FirstSequenceNumber: pageEnd - messagePageSize + 1,
		LastSequenceNumber:  pageEnd,
	})
	if err != nil {
		return nil, fmt.Errorf("list the messages of conversation %s: %w", conversation.ID, err)
	}
	messages, err := loadMessages(ctx, s.database.Queries, rows)
	return api.ListMessages200JSONResponse{Items: messages}, err
}

// getPageEnd returns the last sequence number of a page. The numbers have no gaps, so a page is a range.
func getPageEnd(params api.ListMessagesParams, lastSequenceNumber int) int {
	switch {
	case params.After != nil:
		return *params.After + messagePageSize
	case params.Before != nil:
		return min(*params.Before-1, lastSequenceNumber)
	default:
		return lastSequenceNumber
	}
}

// MarkMessagesRead implements realtime.Chat. No device is notified of those messages afterwards.
func (s *Service) MarkMessagesRead(ctx context.Context, frame api.MessageReadFrame) error {
	conversation, err := s.getOwnConversation(ctx, frame.ConversationID)
	if err != nil {
		return err
	}
	readerID := session.GetUserID(ctx)
	return s.database.RunInTransaction(ctx, func(queries *db.Queries) error {
		messageIDs, err := queries.MarkMessagesRead(ctx, db.MarkMessagesReadParams{
			ConversationID: conversation.ID,
			ReaderID:       readerID,
			SequenceNumber: frame.SequenceNumber,
			Now:            s.clock.Now(),
		})
		if err != nil || len(messageIDs) == 0 {
			return err
		}
		err = queries.DeleteMessageNotifications(ctx, db.DeleteMessageNotificationsParams{RecipientID: readerID, IDs: messageIDs})
		if err != nil {
			return err
		}
		return realtime.Publish(ctx, queries, buildSignal(realtime.SignalMessageRead, conversation))
	})
}

func (s *Service) getOwnConversation(ctx context.Context, id uuid.UUID) (db.Conversation, error) {
	conversation, err := s.database.GetConversation(ctx, db.GetConversationParams{ID: id, UserID: session.GetUserID(ctx)})
	if err != nil {
		return conversation, fmt.Errorf("get conversation %s: %w", id, err)
	}
	return conversation, nil
}
