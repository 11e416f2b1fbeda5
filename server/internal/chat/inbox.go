package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"zanat/server/internal/api"
	"zanat/server/internal/db"
	"zanat/server/internal/pagination"
	"zanat/server/internal/session"
)

// ListConversations lists the inbox of one of the caller's roles.
func (s *Service) ListConversations(
	ctx context.Context, request api.ListConversationsRequestObject,
) (api.ListConversationsResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.Cursor, pagination.FirstKey)
	if err != nil {
		return nil, err
	}
	rows, err := s.listInboxRows(ctx, request.Params.Role, cursor)
	if err != nil {
		return nil, fmt.Errorf("list the %s inbox: %w", request.Params.Role, err)
	}
	rows, nextCursor := pagination.SplitPage(rows, func(row db.Conversation) pagination.Key {
		return pagination.Key{Time: row.LastMessageAt, ID: row.ID}
	})
	jobIDs, seekerIDs := lo.UnzipBy2(rows, func(row db.Conversation) (uuid.UUID, uuid.UUID) { return row.JobID, row.SeekerID })
	conversations, err := loadConversations(ctx, s.database.Queries, jobIDs, seekerIDs)
	return api.ListConversations200JSONResponse{Items: conversations, NextCursor: nextCursor}, err
}

func (s *Service) listInboxRows(ctx context.Context, role api.Role, cursor pagination.Key) ([]db.Conversation, error) {
	params := db.ListSeekerConversationsParams{
		UserID:     session.GetUserID(ctx),
		CursorTime: cursor.Time,
		CursorID:   cursor.ID,
		RowLimit:   pagination.RowLimit,
	}
	if role == api.RoleEmployer {
		return s.database.ListEmployerConversations(ctx, db.ListEmployerConversationsParams(params))
	}
	return s.database.ListSeekerConversations(ctx, params)
}

// GetConversation returns a conversation of the caller. For one without messages, it fails with the
// error that a first message would get.
func (s *Service) GetConversation(
	ctx context.Context, request api.GetConversationRequestObject,
) (api.GetConversationResponseObject, error) {
	conversation, err := loadConversation(ctx, s.database.Queries, request.JobID, request.SeekerID)
	if err != nil {
		return nil, fmt.Errorf("get the conversation of job %s: %w", request.JobID, err)
	}
	if conversation.LastMessage == nil {
		conversationJob, err := s.database.LockJob(ctx, db.LockJobParams{ID: request.JobID, Now: s.clock.Now()})
		if err != nil {
			return nil, fmt.Errorf("get job %s: %w", request.JobID, err)
		}
		if err := checkCanStart(ctx, s.database.Queries, conversationJob, request.SeekerID); err != nil {
			return nil, err
		}
	}
	return api.GetConversation200JSONResponse(conversation), nil
}

// GetUnreadCounts counts the conversations with unread messages in each of the caller's inboxes.
func (s *Service) GetUnreadCounts(
	ctx context.Context, _ api.GetUnreadCountsRequestObject,
) (api.GetUnreadCountsResponseObject, error) {
	counts, err := s.database.CountUnreadConversations(ctx, session.GetUserID(ctx))
	if err != nil {
		return nil, fmt.Errorf("count unread conversations: %w", err)
	}
	return api.GetUnreadCounts200JSONResponse{Seeker: counts.Seeker, Employer: counts.Employer}, nil
}
