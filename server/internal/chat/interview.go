package chat

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"zanat/server/internal/api"
	"zanat/server/internal/db"
)

// AppendInvitation stores the message of an interview invitation from the caller, who owns lockedJob.
// The daily limit of new conversations does not apply, so an employer can invite every applicant.
func AppendInvitation(
	ctx context.Context, queries *db.Queries, lockedJob db.LockJobRow, seekerID uuid.UUID, location string, now time.Time,
) (db.Message, error) {
	if _, err := LoadWritableConversation(ctx, queries, lockedJob, seekerID); err != nil {
		return db.Message{}, err
	}
	if err := checkMessageLimit(ctx, queries, now); err != nil {
		return db.Message{}, err
	}
	return appendMessage(ctx, queries, messageInput{
		ID:       uuid.New(),
		Job:      lockedJob,
		SeekerID: seekerID,
		SenderID: lockedJob.EmployerID,
		Kind:     db.MessageKindInterview,
		Body:     location,
	}, now)
}

// BuildInterview converts an interviews row and its message to what a participant may read.
func BuildInterview(row db.Interview, message db.Message) api.Interview {
	return api.Interview{
		ID:       row.ID,
		StartsAt: row.StartsAt,
		Location: buildMessage(message).Body,
		Status:   api.InterviewStatus(row.Status),
	}
}

// loadMessages converts rows, and adds the interview to each invitation that is not hidden.
func loadMessages(ctx context.Context, queries *db.Queries, rows []db.Message) ([]api.Message, error) {
	messages := lo.Map(rows, func(row db.Message, _ int) api.Message { return buildMessage(row) })
	interviewIDs := lo.FilterMap(rows, func(row db.Message, _ int) (uuid.UUID, bool) {
		return row.ID, row.Kind == db.MessageKindInterview && row.HiddenAt == nil
	})
	if len(interviewIDs) == 0 {
		return messages, nil
	}
	interviews, err := queries.ListInterviewsByID(ctx, interviewIDs)
	if err != nil {
		return nil, fmt.Errorf("list interviews: %w", err)
	}
	interviewsByID := lo.KeyBy(interviews, func(interview db.Interview) uuid.UUID { return interview.ID })
	for index, row := range rows {
		if interview, isInvitation := interviewsByID[row.ID]; isInvitation {
			messages[index].Interview = new(BuildInterview(interview, row))
		}
	}
	return messages, nil
}
