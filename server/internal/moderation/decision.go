package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/db"
	"zanat/server/internal/job"
	"zanat/server/internal/validation"
)

// Decision is one action of a moderator.
type Decision struct {
	ModeratorEmail string
	Action         db.ModeratorAction
	// TargetID identifies the job, message, conversation or user that Action names.
	TargetID uuid.UUID
	// Reason is shown to the owner of a hidden job.
	Reason *api.ReportReason `validate:"required_if=Action hide_job,omitnil,validateFn=Valid"`
	Note   string            `validate:"max=500"`
}

// ApplyDecision applies and audits decision. A decision that changes nothing, such as a repeated
// one, is not audited. The caller has authenticated the moderator.
func (s *Service) ApplyDecision(ctx context.Context, decision Decision) (isApplied bool, err error) {
	if err := validation.CheckInput(&decision); err != nil {
		return false, err
	}
	now := s.clock.Now()
	var rowCount int64
	err = s.database.RunInTransaction(ctx, func(queries *db.Queries) (err error) {
		rowCount, err = applyAction(ctx, queries, decision, now)
		if err != nil || rowCount == 0 {
			return err
		}
		return queries.CreateAuditEntry(ctx, db.CreateAuditEntryParams{
			ModeratorEmail: decision.ModeratorEmail,
			Action:         decision.Action,
			TargetID:       decision.TargetID,
			Reason:         (*db.ReportReason)(decision.Reason),
			Note:           decision.Note,
			CreatedAt:      now,
		})
	})
	if err != nil {
		return false, fmt.Errorf("apply %s to %s: %w", decision.Action, decision.TargetID, err)
	}
	return rowCount > 0, nil
}

// applyAction and the functions below it return the number of changed target rows.
func applyAction(ctx context.Context, queries *db.Queries, decision Decision, now time.Time) (int64, error) {
	id := decision.TargetID
	switch decision.Action {
	case db.ModeratorActionHideJob:
		return hideJob(ctx, queries, id, db.ReportReason(*decision.Reason), now)
	case db.ModeratorActionRestoreJob:
		return restoreJob(ctx, queries, id, now)
	case db.ModeratorActionDismissJobReports:
		return resolveReports(ctx, queries, db.ReportTargetKindJob, id, now)
	case db.ModeratorActionHideMessage:
		return hideMessage(ctx, queries, id, now)
	case db.ModeratorActionRestoreMessage:
		return queries.RestoreMessage(ctx, id)
	case db.ModeratorActionDismissMessageReports:
		return resolveReports(ctx, queries, db.ReportTargetKindMessage, id, now)
	case db.ModeratorActionCloseConversation:
		return queries.CloseReportedOrBlockedConversation(ctx, db.CloseReportedOrBlockedConversationParams{ID: id, Now: now})
	case db.ModeratorActionSuspendAccount:
		return suspendAccount(ctx, queries, id, now)
	case db.ModeratorActionReinstateAccount:
		return reinstateAccount(ctx, queries, id, now)
	default:
		return 0, apierror.NewInvalidField("action", "enum")
	}
}

func resolveReports(
	ctx context.Context, queries *db.Queries, kind db.ReportTargetKind, targetID uuid.UUID, now time.Time,
) (int64, error) {
	return queries.ResolveReports(ctx, db.ResolveReportsParams{TargetKind: kind, TargetID: targetID, Now: now})
}

func hideJob(ctx context.Context, queries *db.Queries, id uuid.UUID, reason db.ReportReason, now time.Time) (int64, error) {
	jobCount, err := queries.HideJob(ctx, db.HideJobParams{ID: id, Reason: reason})
	if err != nil {
		return 0, err
	}
	reportCount, err := resolveReports(ctx, queries, db.ReportTargetKindJob, id, now)
	return jobCount + reportCount, err
}

// restoreJob leaves the job of a suspended owner hidden until the owner is reinstated.
func restoreJob(ctx context.Context, queries *db.Queries, id uuid.UUID, now time.Time) (int64, error) {
	hiddenJob, err := queries.GetPublishedJob(ctx, db.GetPublishedJobParams{ID: id, Now: now})
	if err != nil {
		return 0, err
	}
	if err := queries.LockUser(ctx, hiddenJob.EmployerID); err != nil {
		return 0, err
	}
	rowCount, err := queries.ClearHiddenReason(ctx, id)
	if err != nil || rowCount == 0 {
		return 0, err
	}
	return rowCount, job.RestoreHidden(ctx, queries, hiddenJob.EmployerID, now)
}

func hideMessage(ctx context.Context, queries *db.Queries, id uuid.UUID, now time.Time) (int64, error) {
	messageCount, err := queries.HideReportedMessage(ctx, db.HideReportedMessageParams{ID: id, Now: now})
	if err != nil {
		return 0, err
	}
	reportCount, err := resolveReports(ctx, queries, db.ReportTargetKindMessage, id, now)
	return messageCount + reportCount, err
}

// suspendAccount hides the account's jobs, so that no job query has to join users.
func suspendAccount(ctx context.Context, queries *db.Queries, userID uuid.UUID, now time.Time) (int64, error) {
	rowCount, err := queries.SuspendUser(ctx, db.SuspendUserParams{ID: userID, Now: now})
	if err != nil || rowCount == 0 {
		return 0, err
	}
	if err := queries.DeleteUserSessions(ctx, userID); err != nil {
		return 0, err
	}
	return rowCount, queries.HideEmployerJobs(ctx, userID)
}

func reinstateAccount(ctx context.Context, queries *db.Queries, userID uuid.UUID, now time.Time) (int64, error) {
	rowCount, err := queries.ReinstateUser(ctx, userID)
	if err != nil || rowCount == 0 {
		return 0, err
	}
	return rowCount, job.RestoreHidden(ctx, queries, userID, now)
}
