package chat

import (
	"context"
	"time"

	"github.com/google/uuid"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/db"
	"zanat/server/internal/job"
	"zanat/server/internal/session"
)

// checkCanSend applies every rule for a message from the caller about lockedJob and seekerID.
func checkCanSend(ctx context.Context, queries *db.Queries, lockedJob db.LockJobRow, seekerID uuid.UUID, now time.Time) error {
	conversation, err := LoadWritableConversation(ctx, queries, lockedJob, seekerID)
	if err != nil {
		return err
	}
	if conversation.LastMessage == nil {
		if err := checkConversationLimit(ctx, queries, now); err != nil {
			return err
		}
	}
	return checkMessageLimit(ctx, queries, now)
}

// LoadWritableConversation returns the conversation of lockedJob and seekerID, or the reason why the
// caller may not write in it. It applies no rate limit.
func LoadWritableConversation(
	ctx context.Context, queries *db.Queries, lockedJob db.LockJobRow, seekerID uuid.UUID,
) (api.Conversation, error) {
	conversation, err := loadConversation(ctx, queries, lockedJob.ID, seekerID)
	if err != nil {
		return conversation, err
	}
	if conversation.LastMessage == nil {
		if err := checkCanStart(ctx, queries, lockedJob, seekerID); err != nil {
			return conversation, err
		}
	}
	return conversation, checkIsOpen(conversation.State)
}

// checkCanStart expects the caller to be seekerID or the employer of conversationJob.
func checkCanStart(ctx context.Context, queries *db.Queries, conversationJob db.LockJobRow, seekerID uuid.UUID) error {
	application, err := queries.GetApplicationByJobAndSeeker(ctx, db.GetApplicationByJobAndSeekerParams{
		JobID:    conversationJob.ID,
		SeekerID: seekerID,
	})
	// A hire usually closes the job, and the hired seeker must still reach the employer.
	isHired := err == nil && application.Stage == db.ApplicationStatusHired
	switch {
	case session.GetUserID(ctx) == seekerID && !isHired:
		return job.CheckOpenToSeeker(ctx, queries, conversationJob, seekerID)
	case err != nil:
		return err
	case application.WithdrawnAt != nil:
		return apierror.New(api.ErrorCodeApplicationWithdrawn, "application %s is withdrawn", application.ID)
	case conversationJob.State == db.JobStateHidden:
		return job.ErrUnavailable
	default:
		return nil
	}
}

func checkIsOpen(state api.ConversationState) error {
	switch state {
	case api.ConversationStateOpen:
		return nil
	case api.ConversationStateBlockedByCaller, api.ConversationStateBlockedByCounterpart:
		return job.ErrUserBlocked
	default:
		return apierror.New(api.ErrorCodeConversationClosed, "the conversation's state is %s", state)
	}
}
