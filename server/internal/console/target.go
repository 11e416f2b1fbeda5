package console

import (
	"context"
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"

	"zanat/server/internal/db"
	"zanat/server/internal/pagination"
	"zanat/server/internal/webpage"
)

// contextMessageCount is how many messages a moderator reads on each side of a reported one.
const contextMessageCount = 10

// review is what the pages of a job and of a message have in common.
type review struct {
	Reports []db.ListTargetReportsRow
	Author  db.GetAccountSummaryRow
	History []db.ListAuditEntriesRow
}

func (r review) HasOpenReports() bool {
	return slices.ContainsFunc(r.Reports, func(report db.ListTargetReportsRow) bool { return report.ResolvedAt == nil })
}

type jobPage struct {
	Job    db.GetPublishedJobRow
	Media  []db.ListJobMediaRow
	Review review
}

type messagePage struct {
	Message db.GetReportedMessageRow
	Context []db.ListContextMessagesRow
	Review  review
}

func (c console) showJob(writer http.ResponseWriter, request *http.Request) error {
	ctx := request.Context()
	jobID, err := webpage.ParsePathID(request)
	if err != nil {
		return err
	}
	var page jobPage
	if page.Job, err = c.Database.GetPublishedJob(ctx, db.GetPublishedJobParams{ID: jobID, Now: c.Clock.Now()}); err != nil {
		return fmt.Errorf("get job %s: %w", jobID, err)
	}
	if page.Media, err = c.Database.ListJobMedia(ctx, jobID); err != nil {
		return fmt.Errorf("list media of job %s: %w", jobID, err)
	}
	if page.Review, err = c.loadReview(ctx, db.ReportTargetKindJob, jobID, page.Job.EmployerID); err != nil {
		return err
	}
	return c.site.Render(writer, request, http.StatusOK, "job", page)
}

func (c console) showMessage(writer http.ResponseWriter, request *http.Request) error {
	ctx := request.Context()
	messageID, err := webpage.ParsePathID(request)
	if err != nil {
		return err
	}
	message, err := c.Database.GetReportedMessage(ctx, messageID)
	if err != nil {
		return fmt.Errorf("get message %s: %w", messageID, err)
	}
	page := messagePage{Message: message}
	page.Context, err = c.Database.ListContextMessages(ctx, db.ListContextMessagesParams{
		ConversationID:      message.ConversationID,
		FirstSequenceNumber: message.SequenceNumber - contextMessageCount,
		LastSequenceNumber:  message.SequenceNumber + contextMessageCount,
	})
	if err != nil {
		return fmt.Errorf("list context of message %s: %w", messageID, err)
	}
	page.Review, err = c.loadReview(ctx, db.ReportTargetKindMessage, messageID, message.SenderID, message.ConversationID)
	if err != nil {
		return err
	}
	return c.site.Render(writer, request, http.StatusOK, "message", page)
}

// loadReview returns a review whose history covers the target, its author and relatedIDs.
func (c console) loadReview(
	ctx context.Context, kind db.ReportTargetKind, targetID, authorID uuid.UUID, relatedIDs ...uuid.UUID,
) (review, error) {
	reports, err := c.Database.ListTargetReports(ctx, db.ListTargetReportsParams{TargetKind: kind, TargetID: targetID})
	if err != nil {
		return review{}, fmt.Errorf("list reports of %s %s: %w", kind, targetID, err)
	}
	author, err := c.Database.GetAccountSummary(ctx, authorID)
	if err != nil {
		return review{}, fmt.Errorf("get account %s: %w", authorID, err)
	}
	history, err := c.Database.ListAuditEntries(ctx, db.ListAuditEntriesParams{
		TargetIDs: append(relatedIDs, targetID, authorID),
		RowLimit:  pagination.PageSize,
	})
	if err != nil {
		return review{}, fmt.Errorf("list history of %s %s: %w", kind, targetID, err)
	}
	return review{Reports: reports, Author: author, History: history}, nil
}
