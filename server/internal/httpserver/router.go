// Package httpserver routes HTTP requests to the services and applies the shared middleware.
package httpserver

import (
	"compress/gzip"
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/session"
)

// RequestRecorder receives the route pattern and the outcome of every request.
type RequestRecorder func(route string, status int, duration time.Duration)

// Options holds what the router serves.
type Options struct {
	Operations    api.StrictServerInterface
	Authenticator session.Authenticator
	// SocketHandler serves the WebSocket, which authenticates with its first frame.
	SocketHandler http.Handler
	ServeMedia    MediaHandler
	// MountPages adds the HTML routes, which do their own authentication.
	MountPages     func(chi.Router)
	CheckReadiness func(context.Context) error
	RecordRequest  RequestRecorder
	// TrustedProxies lists the CIDR prefixes whose X-Forwarded-For header names the client.
	TrustedProxies []string
}

// NewRouter returns the handler of the public listener.
func NewRouter(options Options) http.Handler {
	router := chi.NewRouter()
	router.Use(resolveClientIP(options.TrustedProxies), observeRequests(options.RecordRequest), recoverPanics)
	router.Use(middleware.Compress(gzip.DefaultCompression), middleware.SetHeader("X-Content-Type-Options", "nosniff"))
	router.Use(middleware.StripSlashes, middleware.GetHead)

	router.NotFound(func(writer http.ResponseWriter, request *http.Request) {
		writeError(writer, request, apierror.New(api.ErrorCodeNotFound, "no route matches the path"))
	})
	router.MethodNotAllowed(func(writer http.ResponseWriter, request *http.Request) {
		writeError(writer, request, apierror.New(api.ErrorCodeMethodNotAllowed, "the route does not accept this method"))
	})
	mountProbes(router, options.CheckReadiness)
	mountDownloads(router, options.Authenticator, options.ServeMedia)
	router.Method(http.MethodGet, "/ws", options.SocketHandler)
	router.With(limitPageRequest).Group(options.MountPages)
	router.Group(func(apiRouter chi.Router) {
		apiRouter.Use(limitRequest, requireSession(options.Authenticator), middleware.SetHeader("Cache-Control", "no-store"))
		mountOperations(apiRouter, options.Operations)
	})
	return router
}

func mountProbes(router chi.Router, checkReadiness func(context.Context) error) {
	router.Get("/healthz", func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(http.StatusNoContent) })
	router.With(limitRequest).Get("/readyz", func(writer http.ResponseWriter, request *http.Request) {
		if err := checkReadiness(request.Context()); err != nil {
			unavailable := apierror.New(api.ErrorCodeServiceUnavailable, "the database is unreachable")
			writeError(writer, request, errors.Join(unavailable, err))
			return
		}
		writer.WriteHeader(http.StatusNoContent)
	})
}

func mountOperations(router chi.Router, operations api.StrictServerInterface) {
	handler := api.NewStrictHandlerWithOptions(
		operations,
		[]api.StrictMiddlewareFunc{validateRequest},
		api.StrictHTTPServerOptions{
			RequestErrorHandlerFunc:  writeDecodingError,
			ResponseErrorHandlerFunc: writeError,
		},
	)
	api.HandlerWithOptions(handler, api.ChiServerOptions{BaseRouter: router, ErrorHandlerFunc: writeDecodingError})
}
