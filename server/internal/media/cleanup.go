package media

import (
	"context"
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

func (s *Service) deleteDueFiles(ctx context.Context, now time.Time) error {
	for {
		keys, err := s.database.ClaimFileDeletions(ctx, db.ClaimFileDeletionsParams{
			Now:       now,
			RetryAt:   now.Add(deletionRetryDelay),
			BatchSize: cleanupBatchSize,
		})
		if err != nil || len(keys) == 0 {
			return err
		}
		for _, key := range keys {
			if err := s.deleteFiles(ctx, key); err != nil {
				return err
			}
			if err := s.database.CompleteFileDeletion(ctx, key); err != nil {
				return err
			}
		}
	}
}
