package apierror

import (
	"errors"
	"math"
	"net/http"

	"github.com/jackc/pgx/v5"

	"zanat/server/internal/api"
)

var statusByCode = map[api.ErrorCode]int{
	api.ErrorCodeAccountSuspended:     http.StatusForbidden,
	api.ErrorCodeAlertLimitReached:    http.StatusConflict,
	api.ErrorCodeApplicationWithdrawn: http.StatusConflict,
	api.ErrorCodeBodyTooLarge:         http.StatusRequestEntityTooLarge,
	api.ErrorCodeCodeExpired:          http.StatusBadRequest,
	api.ErrorCodeCodeIncorrect:        http.StatusBadRequest,
	api.ErrorCodeCompanyRequired:      http.StatusConflict,
	api.ErrorCodeConversationClosed:   http.StatusConflict,
	api.ErrorCodeCvIncomplete:         http.StatusConflict,
	api.ErrorCodeFileDamaged:          http.StatusUnprocessableEntity,
	api.ErrorCodeFileEmpty:            http.StatusUnprocessableEntity,
	api.ErrorCodeFileUnsupported:      http.StatusUnsupportedMediaType,
	api.ErrorCodeIDConflict:           http.StatusConflict,
	api.ErrorCodeInternalError:        http.StatusInternalServerError,
	api.ErrorCodeInterviewInPast:      http.StatusUnprocessableEntity,
	api.ErrorCodeInterviewOutdated:    http.StatusConflict,
	api.ErrorCodeInvalidCursor:        http.StatusBadRequest,
	api.ErrorCodeInvalidJobState:      http.StatusConflict,
	api.ErrorCodeInvalidStageChange:   http.StatusConflict,
	api.ErrorCodeJobClosed:            http.StatusConflict,
	api.ErrorCodeJobUnavailable:       http.StatusGone,
	api.ErrorCodeMalformedRequest:     http.StatusBadRequest,
	api.ErrorCodeMethodNotAllowed:     http.StatusMethodNotAllowed,
	api.ErrorCodeNotFound:             http.StatusNotFound,
	api.ErrorCodeOpenJobLimitReached:  http.StatusConflict,
	api.ErrorCodeOpenJobsExist:        http.StatusConflict,
	api.ErrorCodeOpeningsFilled:       http.StatusConflict,
	api.ErrorCodeOwnJob:               http.StatusForbidden,
	api.ErrorCodePhotoTooLarge:        http.StatusUnprocessableEntity,
	api.ErrorCodeRateLimited:          http.StatusTooManyRequests,
	api.ErrorCodeServiceUnavailable:   http.StatusServiceUnavailable,
	api.ErrorCodeSignInLocked:         http.StatusTooManyRequests,
	api.ErrorCodeSmsUnavailable:       http.StatusServiceUnavailable,
	api.ErrorCodeUnauthenticated:      http.StatusUnauthorized,
	api.ErrorCodeUploadInterrupted:    http.StatusRequestTimeout,
	api.ErrorCodeUserBlocked:          http.StatusForbidden,
	api.ErrorCodeValidationFailed:     http.StatusUnprocessableEntity,
	api.ErrorCodeVideoTooLarge:        http.StatusRequestEntityTooLarge,
	api.ErrorCodeVideoTooLong:         http.StatusUnprocessableEntity,
	api.ErrorCodeVideoUnavailable:     http.StatusServiceUnavailable,
}

// BuildProblem converts any error to the problem details that the client receives.
func BuildProblem(err error) api.Problem {
	apiError := classifyError(err)
	status := statusByCode[apiError.Code]
	problem := api.Problem{Title: http.StatusText(status), Status: status, Code: apiError.Code, Detail: apiError.Detail}
	if len(apiError.FieldErrors) > 0 {
		problem.FieldErrors = &apiError.FieldErrors
	}
	if apiError.RetryAfter > 0 {
		problem.RetryAfterSeconds = new(int(math.Ceil(apiError.RetryAfter.Seconds())))
	}
	return problem
}

func classifyError(err error) *Error {
	var apiError *Error
	switch {
	case errors.As(err, &apiError):
		return apiError
	case errors.Is(err, pgx.ErrNoRows):
		// Ownership is a SQL predicate, so another user's row is indistinguishable from a missing one.
		return ErrNotFound
	case isTransient(err):
		return &Error{Code: api.ErrorCodeServiceUnavailable, Detail: "the server is temporarily unavailable"}
	default:
		return &Error{Code: api.ErrorCodeInternalError, Detail: "an unexpected error occurred"}
	}
}
