package httpserver

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"net/http"
	"strconv"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
)

// writeError responds with problem details. It is the only function that logs a failed request.
func writeError(writer http.ResponseWriter, request *http.Request, err error) {
	problem := apierror.BuildProblem(err)
	if problem.Status >= http.StatusInternalServerError && !errors.Is(err, context.Canceled) {
		slog.ErrorContext(request.Context(), "request failed", "route", getRoute(request), "error", err)
	}
	if problem.RetryAfterSeconds != nil {
		writer.Header().Set("Retry-After", strconv.Itoa(*problem.RetryAfterSeconds))
	}
	writer.Header().Set("Content-Type", "application/problem+json")
	writer.WriteHeader(problem.Status)
	// A write fails only when the client has disconnected.
	_ = json.NewEncoder(writer).Encode(problem)
}

// writeDecodingError responds to a body or a parameter that the generated code could not parse.
func writeDecodingError(writer http.ResponseWriter, request *http.Request, err error) {
	writeError(writer, request, apierror.New(api.ErrorCodeMalformedRequest, "%v", err))
}
