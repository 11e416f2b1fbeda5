package httpserver

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"reflect"
	"runtime/debug"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"zanat/server/internal/api"
	"zanat/server/internal/validation"
)

const (
	// The largest valid body is a job with 10,000 characters that are all escaped as surrogate pairs.
	maxBodyBytes   = 256 << 10
	requestTimeout = 15 * time.Second
)

// getRoute returns the method and the route pattern. Unlike the URL, it holds no personal data.
func getRoute(request *http.Request) string {
	return request.Method + " " + chi.RouteContext(request.Context()).RoutePattern()
}

func resolveClientIP(trustedProxies []string) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	return middleware.ClientIPFromXFF(trustedProxies...)
}

func logRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		startTime := time.Now()
		recorder := middleware.NewWrapResponseWriter(writer, request.ProtoMajor)
		next.ServeHTTP(recorder, request)
		slog.DebugContext(request.Context(), "request served",
			"route", getRoute(request), "status", recorder.Status(), "duration", time.Since(startTime))
	})
}

func recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		defer func() {
			if value := recover(); value != nil {
				writeError(writer, request, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(writer, request)
	})
}

func limitRequest(next http.Handler) http.Handler {
	uploadHandler := limitUpload(next)
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if getRoute(request) == uploadRoute {
			uploadHandler.ServeHTTP(writer, request)
			return
		}
		ctx, cancel := context.WithTimeout(request.Context(), requestTimeout)
		defer cancel()
		http.MaxBytesHandler(next, maxBodyBytes).ServeHTTP(writer, request.WithContext(ctx))
	})
}

// validateRequest normalizes and validates the body and the parameters of every operation.
func validateRequest(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(ctx context.Context, writer http.ResponseWriter, request *http.Request, requestObject any) (any, error) {
		// The generated code passes the struct by value, and normalizing it needs a pointer.
		pointer := reflect.New(reflect.TypeOf(requestObject))
		pointer.Elem().Set(reflect.ValueOf(requestObject))
		if err := validation.CheckInput(pointer.Interface()); err != nil {
			return nil, err
		}
		return next(ctx, writer, request, pointer.Elem().Interface())
	}
}
