package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"zanat/server/internal/db"
)

// erasureRepeatPeriod exceeds the duration of any request.
const erasureRepeatPeriod = 30 * time.Minute

// RepeatRecentErasures erases what requests and tasks that were in progress during a deletion have
// written since. A failure for one user does not stop the others.
func (s *Service) RepeatRecentErasures(ctx context.Context) error {
	userIDs, err := s.database.ListRecentErasures(ctx)
	if err != nil {
		return err
	}

	var errs []error
	for _, userID := range userIDs {
		if err := s.repeatErasure(ctx, userID); err != nil {
			errs = append(errs, fmt.Errorf("erase user %s: %w", userID, err))
		}
	}
	return errors.Join(errs...)
}

func (s *Service) repeatErasure(ctx context.Context, userID uuid.UUID) error {
	now := s.clock.Now()
	return s.database.RunInTransaction(ctx, func(queries *db.Queries) error {
		if err := queries.LockUser(ctx, userID); err != nil {
			return err
		}
		if err := erasePersonalData(ctx, queries, userID); err != nil {
			return err
		}
		return queries.DeleteFinishedErasure(ctx, db.DeleteFinishedErasureParams{UserID: userID, Now: now})
	})
}

// erasePersonalData is idempotent. It detaches the user's uploads, which the media cleanup then deletes.
func erasePersonalData(ctx context.Context, queries *db.Queries, userID uuid.UUID) error {
	if err := queries.EraseEmployerData(ctx, userID); err != nil {
		return err
	}
	if err := queries.EraseSeekerData(ctx, userID); err != nil {
		return err
	}
	return queries.EraseAccountData(ctx, userID)
}

// eraseInterviews cancels the user's upcoming interviews and erases the locations that they entered.
// The transaction holds their jobs and applications, so no invitation can commit after it.
func eraseInterviews(ctx context.Context, queries *db.Queries, userID uuid.UUID, now time.Time) error {
	applicationIDs, err := queries.ListInterviewStageApplicationIDs(ctx, userID)
	if err != nil {
		return err
	}
	err = queries.CancelUpcomingInterviews(ctx, db.CancelUpcomingInterviewsParams{ApplicationIDs: applicationIDs, Now: now})
	if err != nil {
		return err
	}
	return queries.EraseInterviewLocations(ctx, userID)
}
