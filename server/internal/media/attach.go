package media

import (
	"context"

	"zanat/server/internal/apierror"
	"zanat/server/internal/db"
	"zanat/server/internal/session"
)

// LockOwnUploads returns the caller's uploads in the order of keys, locked against deletion. An
// unknown key or another user's key is a validation error of field.
func LockOwnUploads(ctx context.Context, queries *db.Queries, field string, keys []string) ([]db.Upload, error) {
	uploads, err := queries.LockOwnedUploads(ctx, db.LockOwnedUploadsParams{OwnerID: session.GetUserID(ctx), Keys: keys})
	if err != nil {
		return nil, err
	}
	if len(uploads) != len(keys) {
		return nil, apierror.NewInvalidField(field, "own_upload")
	}
	return uploads, nil
}

// LockOwnPhoto is LockOwnUploads for a field that holds one optional photo.
func LockOwnPhoto(ctx context.Context, queries *db.Queries, field string, key *string) error {
	if key == nil {
		return nil
	}
	uploads, err := LockOwnUploads(ctx, queries, field, []string{*key})
	if err != nil {
		return err
	}
	if uploads[0].Kind != db.MediaKindPhoto {
		return apierror.NewInvalidField(field, "photo")
	}
	return nil
}
