package chat

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/db"
	"zanat/server/internal/notification"
	"zanat/server/internal/realtime"
	"zanat/server/internal/session"
)

const maxPreviewLength = 140

// messageInput is a message for the conversation of Job and SeekerID.
type messageInput struct {
	ID uuid.UUID
	// Job must be locked by the caller's transaction.
	Job      db.LockJobRow
	SeekerID uuid.UUID
	SenderID uuid.UUID
	Kind     db.MessageKind
	Body     string
}

// SendMessage implements realtime.Chat. A repeated frame returns the stored message and notifies no one.
func (s *Service) SendMessage(ctx context.Context, frame api.MessageSendFrame) (api.Message, error) {
	now := s.clock.Now()
	message := messageInput{
		ID:       frame.ID,
		SeekerID: frame.SeekerID,
		SenderID: session.GetUserID(ctx),
		Kind:     db.MessageKindText,
		Body:     frame.Body,
	}
	var row db.Message
	err := s.database.RunInTransaction(ctx, func(queries *db.Queries) (err error) {
		if err := queries.LockUser(ctx, message.SenderID); err != nil {
			return err
		}
		row, err = queries.GetSentMessage(ctx, db.GetSentMessageParams{
			ID:             message.ID,
			ConversationID: getConversationID(frame.JobID, frame.SeekerID),
			SenderID:       message.SenderID,
		})
		if !errors.Is(err, pgx.ErrNoRows) {
			return err
		}
		if message.Job, err = queries.LockJob(ctx, db.LockJobParams{ID: frame.JobID, Now: now}); err != nil {
			return err
		}
		if err := checkCanSend(ctx, queries, message.Job, message.SeekerID, now); err != nil {
			return err
		}
		if row, err = appendMessage(ctx, queries, message, now); err != nil {
			return err
		}
		return notifyRecipient(ctx, queries, message, now)
	})
	if err != nil {
		return api.Message{}, fmt.Errorf("send message %s: %w", frame.ID, err)
	}
	return buildMessage(row), nil
}

// appendMessage stores message in the caller's transaction, starts its conversation if necessary, and
// reports it to the sockets of both participants. Authorizing it (see LoadWritableConversation) and
// queueing a notification are left to the caller.
func appendMessage(ctx context.Context, queries *db.Queries, message messageInput, now time.Time) (db.Message, error) {
	if message.SenderID == message.Job.EmployerID {
		answer := db.MarkApplicationAnsweredParams{JobID: message.Job.ID, SeekerID: message.SeekerID, Now: now}
		if err := queries.MarkApplicationAnswered(ctx, answer); err != nil {
			return db.Message{}, err
		}
	}
	conversation, err := queries.AdvanceConversation(ctx, db.AdvanceConversationParams{
		ID:         getConversationID(message.Job.ID, message.SeekerID),
		JobID:      message.Job.ID,
		SeekerID:   message.SeekerID,
		EmployerID: message.Job.EmployerID,
		SenderID:   message.SenderID,
		Now:        now,
	})
	if err != nil {
		return db.Message{}, err
	}
	row, err := queries.CreateMessage(ctx, db.CreateMessageParams{
		ID:             message.ID,
		ConversationID: conversation.ID,
		SequenceNumber: conversation.LastSequenceNumber,
		SenderID:       message.SenderID,
		Kind:           message.Kind,
		Body:           message.Body,
		SentAt:         conversation.LastMessageAt,
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return row, apierror.New(api.ErrorCodeIDConflict, "id %s belongs to another message", message.ID)
	}
	if err != nil {
		return row, err
	}
	signal := buildSignal(realtime.SignalMessageNew, conversation)
	signal.MessageID = row.ID
	return row, realtime.Publish(ctx, queries, signal)
}

func notifyRecipient(ctx context.Context, queries *db.Queries, message messageInput, now time.Time) error {
	recipientID, role, senderName := message.SeekerID, api.RoleSeeker, &message.Job.CompanyName
	if message.SenderID == message.SeekerID {
		seekerName, err := queries.GetSeekerName(ctx, message.SeekerID)
		if err != nil {
			return err
		}
		recipientID, role, senderName = message.Job.EmployerID, api.RoleEmployer, seekerName
	}
	return notification.Enqueue(ctx, queries, now, notification.Notification{
		RecipientID: recipientID,
		SenderID:    &message.SenderID,
		Payload: api.NotificationPayload{
			Kind:           api.NotificationKindMessage,
			Role:           role,
			JobID:          &message.Job.ID,
			SeekerID:       &message.SeekerID,
			SenderName:     senderName,
			MessageID:      &message.ID,
			MessagePreview: new(buildPreview(message.Body)),
		},
	})
}

// buildPreview returns the start of body on one line.
func buildPreview(body string) string {
	characters := []rune(strings.Join(strings.Fields(body), " "))
	if len(characters) <= maxPreviewLength {
		return string(characters)
	}
	return string(characters[:maxPreviewLength]) + "…"
}
