// Package servertest runs the real server for one test, on a database of its own.
package servertest

import (
	"maps"
	"net/http/httptest"
	"net/url"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"zanat/server/dev/apiclient"
	"zanat/server/dev/devconfig"
	"zanat/server/dev/fake"
	"zanat/server/dev/faults"
	"zanat/server/internal/app"
	"zanat/server/internal/auth"
	"zanat/server/internal/clock"
	"zanat/server/internal/config"
)

// StartTime is where each server's clock starts, so no test depends on the date or the machine's speed.
var StartTime = time.Date(2030, time.January, 15, 12, 0, 0, 0, clock.AlbaniaZone)

// Server is a running server with its fakes. Scheduled tasks run only through RunTasks.
type Server struct {
	// Anonymous calls the server without a token.
	Anonymous Client
	Clock     *fake.Clock
	Sms       *fake.SmsSender
	Mailer    *fake.Mailer
	Push      *fake.PushGateway
	Settings  config.Server

	app       *app.App
	userCount *atomic.Int64
}

// Start runs a server until the test ends. The test fails if a response violates openapi.yaml.
func Start(t testing.TB) *Server {
	t.Helper()
	return StartWithEnvironment(t, nil)
}

// StartWithEnvironment is Start with some environment variables overridden.
func StartWithEnvironment(t testing.TB, overrides map[string]string) *Server {
	t.Helper()
	acquireServerSlot(t)
	return startOnDatabase(t, CreateMigratedDatabase(t), overrides)
}

// StartWithDatabaseProxy starts a server that reaches its database through the returned proxy.
func StartWithDatabaseProxy(t testing.TB) (*Server, *faults.DatabaseProxy) {
	t.Helper()
	acquireServerSlot(t)
	proxy := faults.StartDatabaseProxy(t, CreateMigratedDatabase(t))
	return startOnDatabase(t, proxy.URL, nil), proxy
}

func startOnDatabase(t testing.TB, databaseURL string, overrides map[string]string) *Server {
	t.Helper()
	environment := devconfig.GetEnvironment()
	environment["DATABASE_URL"] = addPoolParameters(t, databaseURL)
	environment["MEDIA_BUCKET_URL"] = (&url.URL{Scheme: "file", Path: t.TempDir()}).String()
	maps.Copy(environment, overrides)
	settings, err := config.Load[config.Server](environment)
	require.NoError(t, err)

	prototype := Server{
		Clock:     fake.NewSteppingClock(StartTime),
		Sms:       &fake.SmsSender{},
		Mailer:    &fake.Mailer{},
		Push:      &fake.PushGateway{},
		Settings:  settings,
		userCount: &atomic.Int64{},
	}
	return prototype.StartReplica(t)
}

// StartReplica runs another server instance with the same database and fakes.
func (s *Server) StartReplica(t testing.TB) *Server {
	t.Helper()
	instance, err := app.New(t.Context(), s.Settings, app.Dependencies{
		Clock:          s.Clock,
		SmsSender:      s.Sms,
		Mailer:         s.Mailer,
		GenerateCode:   auth.GenerateRandomCode,
		NewPushGateway: s.Push.WrapQueueGateway,
	})
	require.NoError(t, err)
	t.Cleanup(instance.Close)
	listener := httptest.NewServer(instance.Handler)
	t.Cleanup(listener.Close)

	replica := *s
	replica.app = instance
	replica.Anonymous = Client{API: apiclient.Client{HTTPClient: listener.Client(), BaseURL: listener.URL}}
	return &replica
}

// RunTasks runs every scheduled task once.
func (s *Server) RunTasks(t testing.TB) {
	t.Helper()
	require.NoError(t, s.TryTasks(t))
}

// TryTasks is RunTasks for tasks that may fail.
func (s *Server) TryTasks(t testing.TB) error {
	t.Helper()
	return s.app.RunTasks(t.Context())
}

// Stop shuts the server down before the test ends.
func (s *Server) Stop() {
	s.app.Close()
}
