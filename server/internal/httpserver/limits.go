package httpserver

import (
	"context"
	"io"
	"net/http"
	"time"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/media"
)

const (
	uploadRoute       = "POST /media"
	consoleMediaRoute = "GET /console/media/{key}"
	// The allowance above the file is for the multipart headers and the other fields.
	maxUploadBodyBytes = media.MaxFileBytes + 64<<10
	uploadIdleTimeout  = time.Minute
	requestTimeout     = 15 * time.Second
)

// limitRequest bounds the duration and the body size of a request.
func limitRequest(next http.Handler) http.Handler {
	uploadHandler := limitUpload(next)
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if getRoute(request) == uploadRoute {
			uploadHandler.ServeHTTP(writer, request)
			return
		}
		body, err := bufferBody(writer, request)
		if err != nil {
			writeError(writer, request, err)
			return
		}
		ctx, cancel := context.WithTimeout(request.Context(), requestTimeout)
		defer cancel()
		request = request.WithContext(ctx)
		request.Body = body
		next.ServeHTTP(writer, request)
	})
}

// limitPageRequest is limitRequest, except that the console's media downloads get limitTransfer.
func limitPageRequest(next http.Handler) http.Handler {
	pageHandler, mediaHandler := limitRequest(next), limitTransfer(next)
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if getRoute(request) == consoleMediaRoute {
			mediaHandler.ServeHTTP(writer, request)
			return
		}
		pageHandler.ServeHTTP(writer, request)
	})
}

// limitTransfer replaces the request timeout and the server's write timeout with media.TransferTimeout.
func limitTransfer(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		deadline := time.Now().Add(media.TransferTimeout)
		// The write deadline is later, so that the response to a timeout can still be sent.
		if err := http.NewResponseController(writer).SetWriteDeadline(deadline.Add(writeTimeout)); err != nil {
			writeError(writer, request, err)
			return
		}
		ctx, cancel := context.WithDeadline(request.Context(), deadline)
		defer cancel()
		next.ServeHTTP(writer, request.WithContext(ctx))
	})
}

func limitUpload(next http.Handler) http.Handler {
	return limitTransfer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		request.Body = uploadBody{
			ReadCloser: http.MaxBytesReader(writer, request.Body, maxUploadBodyBytes),
			controller: http.NewResponseController(writer),
			deadline:   time.Now().Add(media.TransferTimeout),
		}
		next.ServeHTTP(writer, request)
	}))
}

// uploadBody extends the read deadline for as long as data arrives, and reports failures as API errors.
type uploadBody struct {
	io.ReadCloser

	controller *http.ResponseController
	deadline   time.Time
}

func (b uploadBody) Read(buffer []byte) (int, error) {
	readTimeout := min(uploadIdleTimeout, time.Until(b.deadline))
	if err := b.controller.SetReadDeadline(time.Now().Add(readTimeout)); err != nil {
		return 0, apierror.New(api.ErrorCodeUploadInterrupted, "the connection is closed")
	}
	byteCount, err := b.ReadCloser.Read(buffer)
	return byteCount, classifyBodyError(err)
}
