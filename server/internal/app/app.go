// Package app composes the services into the server that every entry point runs.
package app

import (
	"context"
	"log/slog"
	"net/http"

	"github.com/go-chi/chi/v5"
	"gocloud.dev/blob"
	"golang.org/x/sync/errgroup"

	"zanat/server/internal/auth"
	"zanat/server/internal/clock"
	"zanat/server/internal/config"
	"zanat/server/internal/httpserver"
	"zanat/server/internal/mail"
	"zanat/server/internal/media"
	"zanat/server/internal/metrics"
	"zanat/server/internal/postgres"
	"zanat/server/internal/push"
	"zanat/server/internal/realtime"
)

// Dependencies are the parts that differ between production, development and tests.
type Dependencies struct {
	Clock        clock.Clock
	SmsSender    auth.SmsSender
	Mailer       mail.Mailer
	GenerateCode auth.CodeGenerator
	// NewPushGateway is a constructor because the gateway keeps its queues in the database that New opens.
	NewPushGateway func(*postgres.Database) push.Gateway
}

// App is one server instance.
type App struct {
	// Handler serves the public listener. An entry point may wrap it before calling Run.
	Handler http.Handler
	// MetricsHandler serves the metrics listener.
	MetricsHandler http.Handler

	settings config.Server
	database *postgres.Database
	bucket   *blob.Bucket
	hub      *realtime.Hub
	tasks    []task
}

// New opens and migrates the database and builds the server. The caller must call Close.
func New(ctx context.Context, settings config.Server, dependencies Dependencies) (*App, error) {
	database, err := postgres.Open(ctx, settings.Database.URL)
	if err != nil {
		return nil, err
	}
	bucket, err := media.OpenBucket(ctx, settings.Media.BucketURL)
	if err != nil {
		database.Close()
		return nil, err
	}

	app := &App{settings: settings, database: database, bucket: bucket}
	if err := app.startServices(ctx, dependencies); err != nil {
		app.closeStorage()
		return nil, err
	}
	return app, nil
}

// Run serves requests and runs the scheduled tasks until ctx is done, then drains both.
func (a *App) Run(ctx context.Context) error {
	slog.InfoContext(ctx, "server starting", "address", a.settings.HTTPAddress)
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return httpserver.Serve(ctx, a.settings.HTTPAddress, a.Handler) })
	group.Go(func() error { return httpserver.Serve(ctx, a.settings.MetricsAddress, a.MetricsHandler) })
	group.Go(func() error {
		runScheduler(ctx, a.tasks)
		return nil
	})
	return group.Wait()
}

// Close closes the sockets and releases the bucket and the database connections.
func (a *App) Close() {
	a.hub.Close()
	a.closeStorage()
}

func (a *App) startServices(ctx context.Context, dependencies Dependencies) (err error) {
	if err := a.database.Migrate(ctx); err != nil {
		return err
	}
	services := newServices(a.database, a.bucket, a.settings, dependencies)
	if err := services.RefreshAlertQueries(ctx); err != nil {
		return err
	}
	a.hub, err = realtime.StartHub(ctx, realtime.Options{
		ConnectionConfig: a.database.Pool.Config().ConnConfig,
		Authenticator:    services.authService,
		Chat:             services.chatService,
	})
	if err != nil {
		return err
	}

	a.tasks = listTasks(services)
	a.setHandlers(services, dependencies.Clock)
	return nil
}

func (a *App) setHandlers(services services, clock clock.Clock) {
	metricsRegistry := metrics.NewRegistry(a.database, clock, a.hub.CountSockets)
	a.MetricsHandler = metricsRegistry.Handler
	a.Handler = httpserver.NewRouter(httpserver.Options{
		Operations:     services,
		Authenticator:  services.authService,
		SocketHandler:  a.hub,
		ServeMedia:     services.ServeMedia,
		MountPages:     func(router chi.Router) { mountPages(router, services, a.database, clock, a.settings.Website) },
		CheckReadiness: a.database.Pool.Ping,
		RecordRequest:  metricsRegistry.RecordRequest,
		TrustedProxies: a.settings.TrustedProxies,
	})
}

func (a *App) closeStorage() {
	a.bucket.Close()
	a.database.Close()
}
