package httpserver

import (
	"bytes"
	"errors"
	"io"
	"net/http"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
)

// The largest valid body is a job with 10,000 characters that are all escaped as surrogate pairs.
const maxBodyBytes = 256 << 10

// bufferBody reads the whole body before a parser does, because a parser reports an interrupted
// transfer as malformed content, and the app discards an item that is refused.
func bufferBody(writer http.ResponseWriter, request *http.Request) (io.ReadCloser, error) {
	content, err := io.ReadAll(http.MaxBytesReader(writer, request.Body, maxBodyBytes))
	return io.NopCloser(bytes.NewReader(content)), classifyBodyError(err)
}

// classifyBodyError converts a failed read of a request body to an API error.
func classifyBodyError(err error) error {
	var sizeError *http.MaxBytesError
	switch {
	case err == nil, errors.Is(err, io.EOF):
		return err
	case errors.As(err, &sizeError):
		return apierror.New(api.ErrorCodeBodyTooLarge, "the body exceeds %d bytes", sizeError.Limit)
	default:
		return apierror.New(api.ErrorCodeUploadInterrupted, "the connection stalled or closed before the body ended")
	}
}
