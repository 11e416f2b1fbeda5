package alert

import (
	"context"
	"fmt"
	"time"

	"zanat/server/internal/db"
)

// ProcessAlerts matches the newly published jobs against the alerts, then fires the alerts that are due.
func (s *Service) ProcessAlerts(ctx context.Context) error {
	if err := s.runExclusiveBatches(ctx, matchQueuedJobs); err != nil {
		return fmt.Errorf("match jobs: %w", err)
	}
	if err := s.runExclusiveBatches(ctx, fireDueAlerts); err != nil {
		return fmt.Errorf("fire alerts: %w", err)
	}
	return nil
}

// runExclusiveBatches runs one batch at a time across all replicas. The daily limit and the single
// notification per user and job both rely on each batch seeing the result of the previous one.
func (s *Service) runExclusiveBatches(
	ctx context.Context, processBatch func(context.Context, *db.Queries, time.Time) (rowCount int, err error),
) error {
	return s.database.RunInBatches(ctx, func(queries *db.Queries) (int, error) {
		if err := queries.LockAlertProcessing(ctx); err != nil {
			return 0, err
		}
		return processBatch(ctx, queries, s.clock.Now())
	})
}
