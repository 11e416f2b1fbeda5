// Package media stores, serves and deletes uploaded photos and videos.
package media

import (
	"gocloud.dev/blob"

	"zanat/server/internal/clock"
	"zanat/server/internal/config"
	"zanat/server/internal/postgres"
)

// Service implements the media operations.
type Service struct {
	database *postgres.Database
	clock    clock.Clock
	bucket   *blob.Bucket
	photos   photoProcessor
	videos   videoProcessor
}

// NewService returns a Service that keeps its files in bucket.
func NewService(database *postgres.Database, clock clock.Clock, bucket *blob.Bucket, settings config.Media) *Service {
	return &Service{
		database: database,
		clock:    clock,
		bucket:   bucket,
		photos:   newPhotoProcessor(),
		videos:   newVideoProcessor(settings),
	}
}
