package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/auth"
	"zanat/server/internal/db"
	"zanat/server/internal/job"
	"zanat/server/internal/session"
)

// DeleteCurrentUser deletes the caller's account.
func (s *Service) DeleteCurrentUser(
	ctx context.Context, request api.DeleteCurrentUserRequestObject,
) (api.DeleteCurrentUserResponseObject, error) {
	if err := s.deleteAccount(ctx, session.GetUserID(ctx), lo.FromPtr(request.Params.CloseOpenJobs)); err != nil {
		return nil, fmt.Errorf("delete account: %w", err)
	}
	return api.DeleteCurrentUser204Response{}, nil
}

// DeleteAccountByPhone closes the open jobs of the account with phone and deletes it. It returns
// pgx.ErrNoRows if there is none. The caller has verified a code that was sent to phone.
func (s *Service) DeleteAccountByPhone(ctx context.Context, phone string) error {
	user, err := s.database.GetUserByPhone(ctx, phone)
	if err != nil {
		return err
	}
	const shouldCloseJobs = true
	return s.deleteAccount(ctx, user.ID, shouldCloseJobs)
}

func (s *Service) deleteAccount(ctx context.Context, userID uuid.UUID, shouldCloseJobs bool) error {
	now := s.clock.Now()
	return s.database.RunInTransaction(ctx, func(queries *db.Queries) error {
		user, err := queries.LockExistingUser(ctx, userID)
		if err != nil {
			return err
		}
		openJobIDs, err := lockJobsAndListOpen(ctx, queries, userID, now)
		if err != nil {
			return err
		}
		if len(openJobIDs) > 0 && !shouldCloseJobs {
			return apierror.New(api.ErrorCodeOpenJobsExist, "the account has %d open jobs; pass close_open_jobs", len(openJobIDs))
		}
		if err := closeJobs(ctx, queries, openJobIDs, now); err != nil {
			return err
		}
		if err := erasePersonalData(ctx, queries, userID); err != nil {
			return err
		}
		if err := eraseInterviews(ctx, queries, userID, now); err != nil {
			return err
		}
		if err := queries.IncrementConversationRevisions(ctx, userID); err != nil {
			return err
		}
		if err := auth.ResetNumber(ctx, queries, *user.Phone); err != nil {
			return err
		}
		// This is last because changing the unique phone blocks every insert that refers to the user,
		// which would deadlock with a transaction that holds one of the rows above.
		return queries.MarkUserDeleted(ctx, db.MarkUserDeletedParams{
			ID:          userID,
			Now:         now,
			RepeatUntil: now.Add(erasureRepeatPeriod),
		})
	})
}

// lockJobsAndListOpen locks every job of employerID, so that none opens before the transaction ends.
func lockJobsAndListOpen(ctx context.Context, queries *db.Queries, employerID uuid.UUID, now time.Time) ([]uuid.UUID, error) {
	rows, err := queries.LockEmployerJobs(ctx, db.LockEmployerJobsParams{EmployerID: employerID, Now: now})
	return lo.FilterMap(rows, func(row db.LockEmployerJobsRow, _ int) (uuid.UUID, bool) {
		return row.ID, row.State == db.JobStateOpen
	}), err
}

func closeJobs(ctx context.Context, queries *db.Queries, jobIDs []uuid.UUID, now time.Time) error {
	for _, jobID := range jobIDs {
		lockedJob, err := queries.LockJob(ctx, db.LockJobParams{ID: jobID, Now: now})
		if err != nil {
			return err
		}
		if err := job.Close(ctx, queries, lockedJob, db.CloseReasonManual, now); err != nil {
			return err
		}
	}
	return nil
}
