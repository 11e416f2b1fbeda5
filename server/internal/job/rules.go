package job

import (
	"fmt"
	"time"
	"unicode/utf8"

	"github.com/samber/lo"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/clock"
	"zanat/server/internal/db"
)

const (
	openPeriod         = 30 * clock.Day
	expiryNoticePeriod = 3 * clock.Day
	// Reopening a younger job keeps published_at, so closing and reopening cannot lift it in the feed.
	minRepublishAge = 14 * clock.Day

	minTitleLength        = 3
	minDescriptionLength  = 30
	maxOpenJobsPerCompany = 50
	maxMapPointDistanceKm = 50
	maxPhotoCount         = 8
	maxVideoCount         = 1
)

// checkPublishable reports every publish requirement that job does not meet.
func checkPublishable(job db.LockJobRow) error {
	var fieldErrors []api.FieldError
	if utf8.RuneCountInString(job.Title) < minTitleLength {
		fieldErrors = append(fieldErrors, api.FieldError{Field: "title", Rule: fmt.Sprintf("min=%d", minTitleLength)})
	}
	if utf8.RuneCountInString(job.Description) < minDescriptionLength {
		fieldErrors = append(fieldErrors, api.FieldError{Field: "description", Rule: fmt.Sprintf("min=%d", minDescriptionLength)})
	}
	needsPayFigures := !job.Negotiable || job.PayMin != nil || job.PayMax != nil
	if needsPayFigures && job.PayMin == nil {
		fieldErrors = append(fieldErrors, api.FieldError{Field: "pay_min", Rule: "required"})
	}
	if needsPayFigures && job.PayMax == nil {
		fieldErrors = append(fieldErrors, api.FieldError{Field: "pay_max", Rule: "required"})
	}
	return apierror.JoinFieldErrors(fieldErrors)
}

func checkPayOrder(input api.JobInput) error {
	if input.PayMin != nil && input.PayMax != nil && *input.PayMin > *input.PayMax {
		return apierror.NewInvalidField("pay_min", "ltefield=pay_max")
	}
	return nil
}

func checkMediaCounts(uploads []db.Upload) error {
	photoCount := lo.CountBy(uploads, isPhoto)
	if photoCount > maxPhotoCount {
		return apierror.NewInvalidField("media_keys", fmt.Sprintf("max_photos=%d", maxPhotoCount))
	}
	if len(uploads)-photoCount > maxVideoCount {
		return apierror.NewInvalidField("media_keys", fmt.Sprintf("max_videos=%d", maxVideoCount))
	}
	return nil
}

func isPhoto(upload db.Upload) bool {
	return upload.Kind == db.MediaKindPhoto
}

func isExpiring(state db.JobState, expiresAt *time.Time, now time.Time) bool {
	return state == db.JobStateOpen && expiresAt.Sub(now) <= expiryNoticePeriod
}

func computePublishedAt(previous *time.Time, now time.Time) time.Time {
	if previous != nil && now.Sub(*previous) < minRepublishAge {
		return *previous
	}
	return now
}

// resolveCloseReason covers an expired job that the scheduled task has not closed yet.
func resolveCloseReason(state db.JobState, storedReason *db.CloseReason) *api.CloseReason {
	if state != db.JobStateClosed {
		return nil
	}
	return new(api.CloseReason(lo.FromPtrOr(storedReason, db.CloseReasonExpired)))
}
