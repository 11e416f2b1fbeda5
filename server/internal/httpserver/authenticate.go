package httpserver

import (
	"net/http"
	"strings"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/session"
)

// publicRoutes lists the operations with `security: []` in openapi.yaml. All others need a session.
var publicRoutes = map[string]bool{
	"POST /auth/code":   true,
	"POST /auth/verify": true,
}

func requireSession(authenticator session.Authenticator) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
			if publicRoutes[getRoute(request)] {
				next.ServeHTTP(writer, request)
				return
			}
			callerSession, err := authenticator.AuthenticateToken(request.Context(), getBearerToken(request))
			if err != nil {
				writeError(writer, request, err)
				return
			}
			next.ServeHTTP(writer, request.WithContext(session.NewContext(request.Context(), callerSession)))
		})
	}
}

// resolveOptionalSession treats a caller without a valid token as anonymous, so public media still loads.
func resolveOptionalSession(authenticator session.Authenticator) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
			callerSession, err := authenticator.AuthenticateToken(request.Context(), getBearerToken(request))
			if err != nil && apierror.BuildProblem(err).Code != api.ErrorCodeUnauthenticated {
				writeError(writer, request, err)
				return
			}
			next.ServeHTTP(writer, request.WithContext(session.NewContext(request.Context(), callerSession)))
		})
	}
}

func getBearerToken(request *http.Request) string {
	return strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer ")
}
