package job

import (
	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/db"
)

// The refusals that applications, chat and reports share with this package.
var (
	ErrOwnJob      = apierror.New(api.ErrorCodeOwnJob, "the job belongs to the caller")
	ErrUnavailable = apierror.New(api.ErrorCodeJobUnavailable, "the job is no longer available")
	ErrUserBlocked = apierror.New(api.ErrorCodeUserBlocked, "a block exists between the seeker and the employer")
)

func newStateError(action string, state db.JobState) error {
	return apierror.New(api.ErrorCodeInvalidJobState, "cannot %s a job in state %s", action, state)
}
