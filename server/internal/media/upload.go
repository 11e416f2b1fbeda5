package media

import (
	"context"
	"errors"
	"fmt"
	"os"
	"slices"
	"time"

	"github.com/gabriel-vasile/mimetype"
	"github.com/jackc/pgx/v5"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/clock"
	"zanat/server/internal/db"
	"zanat/server/internal/ratelimit"
	"zanat/server/internal/session"
)

const (
	// TransferTimeout limits one upload or download. It lets MaxFileBytes through at 256 kbit/s.
	TransferTimeout     = 30 * time.Minute
	maxDailyUploadCount = 500
)

var acceptedTypesByKind = map[api.MediaKind][]string{
	api.MediaKindPhoto: {"image/jpeg", "image/png"},
	api.MediaKindVideo: {"video/mp4", "video/quicktime", "video/x-m4v", "video/3gpp"},
}

// UploadMedia stores a photo or a video without its metadata. Repeating an id returns the stored upload.
func (s *Service) UploadMedia(ctx context.Context, request api.UploadMediaRequestObject) (api.UploadMediaResponseObject, error) {
	directoryPath, err := os.MkdirTemp("", "zanat-upload-")
	if err != nil {
		return nil, fmt.Errorf("create work directory: %w", err)
	}
	defer os.RemoveAll(directoryPath)
	directory := workDirectory(directoryPath)

	form, err := readUploadForm(request.Body, directory.getInputPath())
	if err != nil {
		return nil, fmt.Errorf("read upload form: %w", err)
	}
	upload, err := s.getOrCreateUpload(ctx, form, directory)
	if err != nil {
		return nil, fmt.Errorf("store upload %s: %w", form.clientID, err)
	}
	return api.UploadMedia200JSONResponse{Key: upload.Key, Kind: api.MediaKind(upload.Kind), DurationS: upload.DurationS}, nil
}

func (s *Service) getOrCreateUpload(ctx context.Context, form uploadForm, directory workDirectory) (db.Upload, error) {
	identity := db.GetUploadByClientIDParams{OwnerID: session.GetUserID(ctx), ClientID: form.clientID}
	if upload, err := s.database.GetUploadByClientID(ctx, identity); !errors.Is(err, pgx.ErrNoRows) {
		return upload, err
	}
	if err := s.checkDailyLimit(ctx); err != nil {
		return db.Upload{}, err
	}
	durationS, err := s.createVariants(ctx, form.kind, directory)
	if err != nil {
		return db.Upload{}, err
	}
	if err := s.storeUpload(ctx, form, directory, durationS); err != nil {
		return db.Upload{}, err
	}
	return s.database.GetUploadByClientID(ctx, identity)
}

func (s *Service) checkDailyLimit(ctx context.Context) error {
	now := s.clock.Now()
	uploadCount, err := s.database.CountRecentUploads(ctx, db.CountRecentUploadsParams{
		OwnerID: session.GetUserID(ctx),
		Since:   clock.GetDayStart(now),
	})
	if err != nil {
		return err
	}
	return ratelimit.CheckDailyCount(uploadCount, maxDailyUploadCount, "uploads", now)
}

// createVariants checks the input file and writes every variant of its kind into directory.
func (s *Service) createVariants(ctx context.Context, kind api.MediaKind, directory workDirectory) (durationS *int, err error) {
	detectedType, err := mimetype.DetectFile(directory.getInputPath())
	if err != nil {
		return nil, err
	}
	if acceptedTypes := acceptedTypesByKind[kind]; !slices.ContainsFunc(acceptedTypes, detectedType.Is) {
		return nil, apierror.New(api.ErrorCodeFileUnsupported, "the file is %s, not one of %v", detectedType, acceptedTypes)
	}
	if kind == api.MediaKindPhoto {
		return nil, s.photos.createVariants(ctx, directory)
	}
	videoDurationS, err := s.videos.createVariants(ctx, directory)
	return &videoDurationS, err
}

// storeUpload schedules the files' deletion before it writes them, and CreateUpload cancels that
// deletion. A failure or a crash between the two therefore leaves nothing in the bucket for good.
func (s *Service) storeUpload(ctx context.Context, form uploadForm, directory workDirectory, durationS *int) error {
	key, now := generateKey(form.kind), s.clock.Now()
	deletion := db.ScheduleFileDeletionParams{Key: key, DueAt: now.Add(2 * TransferTimeout)}
	if err := s.database.ScheduleFileDeletion(ctx, deletion); err != nil {
		return err
	}
	if err := s.writeFiles(ctx, key, directory); err != nil {
		return err
	}
	return s.database.CreateUpload(ctx, db.CreateUploadParams{
		Key:       key,
		OwnerID:   session.GetUserID(ctx),
		ClientID:  form.clientID,
		Kind:      db.MediaKind(form.kind),
		DurationS: durationS,
		CreatedAt: now,
	})
}
