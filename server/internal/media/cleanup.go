package media

import (
	"context"
	"errors"
	"fmt"
	"time"

	"zanat/server/internal/clock"
	"zanat/server/internal/db"
)

const (
	unattachedLifetime = 7 * clock.Day
	deletionRetryDelay = time.Hour
	cleanupBatchSize   = 500
)

// DeleteUnusedMedia deletes the unattached uploads that are 7 days old or belong to a deleted account,
// and the files of uploads that never completed.
func (s *Service) DeleteUnusedMedia(ctx context.Context) error {
	now := s.clock.Now()
	err := s.database.RunInBatches(ctx, func(queries *db.Queries) (int, error) {
		rowCount, err := queries.DeleteUnusedUploads(ctx, db.DeleteUnusedUploadsParams{
			CreatedBefore: now.Add(-unattachedLifetime),
			BatchSize:     cleanupBatchSize,
			Now:           now,
		})
		return int(rowCount), err
	})
	if err != nil {
		return fmt.Errorf("delete unused uploads: %w", err)
	}
	return s.deleteDueFiles(ctx, now)
}

// deleteDueFiles continues after a key that fails, and returns the last such failure.
func (s *Service) deleteDueFiles(ctx context.Context, now time.Time) error {
	var lastFailure error
	for {
		keys, err := s.database.ClaimFileDeletions(ctx, db.ClaimFileDeletionsParams{
			Now:       now,
			RetryAt:   now.Add(deletionRetryDelay),
			BatchSize: cleanupBatchSize,
		})
		if err != nil || len(keys) == 0 {
			return errors.Join(lastFailure, err)
		}
		for _, key := range keys {
			if err := s.completeDeletion(ctx, key); err != nil {
				lastFailure = err
			}
		}
	}
}

func (s *Service) completeDeletion(ctx context.Context, key string) error {
	if err := s.deleteFiles(ctx, key); err != nil {
		return err
	}
	return s.database.CompleteFileDeletion(ctx, key)
}
