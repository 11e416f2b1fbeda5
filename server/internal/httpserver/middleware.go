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

// getRoute returns the method and the route pattern. Unlike the request line, it holds no personal
// data, and a client cannot choose its text.
func getRoute(request *http.Request) string {
	pattern := chi.RouteContext(request.Context()).RoutePattern()
	if pattern == "" {
		return "unmatched"
	}
	return request.Method + " " + pattern
}

func resolveClientIP(trustedProxies []string) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	return middleware.ClientIPFromXFF(trustedProxies...)
}

func observeRequests(recordRequest RequestRecorder) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
			startTime := time.Now()
			response := middleware.NewWrapResponseWriter(writer, request.ProtoMajor)
			next.ServeHTTP(response, request)
			route, duration := getRoute(request), time.Since(startTime)
			recordRequest(route, response.Status(), duration)
			slog.DebugContext(request.Context(), "request served",
				"route", route, "status", response.Status(), "duration", duration)
		})
	}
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
