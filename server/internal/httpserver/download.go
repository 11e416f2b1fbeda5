package httpserver

import (
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"zanat/server/internal/session"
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
	router = router.With(limitTransfer, resolveOptionalSession(authenticator), middleware.SetHeader("Cache-Control", "no-store"))
	router.Get("/media/{key}", downloadMedia)
}
