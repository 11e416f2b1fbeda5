package servertest

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"
)

// ScrapeMetrics returns the server's metrics in Prometheus's text format.
func (s *Server) ScrapeMetrics(t testing.TB) string {
	t.Helper()
	recorder := httptest.NewRecorder()
	s.app.MetricsHandler.ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/metrics", nil))
	require.Equal(t, http.StatusOK, recorder.Code)
	return recorder.Body.String()
}
