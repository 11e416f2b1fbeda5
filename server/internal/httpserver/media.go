package httpserver

import (
	"context"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/media"
	"zanat/server/internal/session"
)

const (
	uploadRoute       = "POST /media"
	consoleMediaRoute = "GET /console/media/{key}"
	// The allowance above the file is for the multipart headers and the other fields.
	maxUploadBodyBytes = media.MaxFileBytes + 64<<10
	uploadIdleTimeout  = time.Minute
)

// MediaHandler writes the media with key, or returns an error before it writes anything.
type MediaHandler func(writer http.ResponseWriter, request *http.Request, key string) error

// mountDownloads adds the one operation that is not generated: a range response needs the *http.Request,
// which a strict handler does not receive.
func mountDownloads(router chi.Router, authenticator session.Authenticator, serveMedia MediaHandler) {
	downloadMedia := func(writer http.ResponseWriter, request *http.Request) {
		if err := serveMedia(writer, request, chi.URLParam(request, "key")); err != nil {
			writeError(writer, request, err)
		}
	}
	router = router.With(limitTransfer, authenticateOptionally(authenticator), middleware.SetHeader("Cache-Control", "no-store"))
	router.Get("/media/{key}", downloadMedia)
	router.Head("/media/{key}", downloadMedia)
}

// authenticateOptionally treats a caller without a valid token as anonymous, so public media still loads.
func authenticateOptionally(authenticator session.Authenticator) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
			token := strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer ")
			callerSession, err := authenticator.AuthenticateToken(request.Context(), token)
			if err != nil && apierror.BuildProblem(err).Code != api.ErrorCodeUnauthenticated {
				writeError(writer, request, err)
				return
			}
			next.ServeHTTP(writer, request.WithContext(session.NewContext(request.Context(), callerSession)))
		})
	}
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
		if err := http.NewResponseController(writer).SetWriteDeadline(deadline); err != nil {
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
