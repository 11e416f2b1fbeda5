// Package apierror defines the errors that the API reports to clients.
package apierror

import (
	"fmt"
	"strings"
	"time"

	"zanat/server/internal/api"
)

// ErrNotFound reports a missing resource, and equally one that the caller may not know of.
var ErrNotFound = &Error{Code: api.ErrorCodeNotFound, Detail: "the resource does not exist"}

// Error is a failure whose code and detail are safe to send to the client.
type Error struct {
	Code        api.ErrorCode
	Detail      string
	FieldErrors []api.FieldError
	RetryAfter  time.Duration
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}

// New returns an error with a formatted detail.
func New(code api.ErrorCode, format string, arguments ...any) error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, arguments...)}
}

// NewRetryable returns an error that tells the client to wait for retryAfter.
func NewRetryable(code api.ErrorCode, retryAfter time.Duration, format string, arguments ...any) error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, arguments...), RetryAfter: retryAfter}
}

// NewInvalidField returns a validation error for one field that violates rule.
func NewInvalidField(field, rule string) error {
	return JoinFieldErrors([]api.FieldError{{Field: field, Rule: rule}})
}

// JoinFieldErrors returns one validation error for all of fieldErrors, or nil if there are none.
func JoinFieldErrors(fieldErrors []api.FieldError) error {
	if len(fieldErrors) == 0 {
		return nil
	}
	violations := make([]string, len(fieldErrors))
	for index, fieldError := range fieldErrors {
		violations[index] = fieldError.Field + " violates " + fieldError.Rule
	}
	return &Error{Code: api.ErrorCodeValidationFailed, Detail: strings.Join(violations, "; "), FieldErrors: fieldErrors}
}
