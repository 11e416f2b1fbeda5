// Command dev runs the server for development, with demo data and fakes for the outside services.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/go-chi/cors"
	"golang.org/x/sync/errgroup"

	"zanat/server/dev/devconfig"
	"zanat/server/dev/fake"
	"zanat/server/dev/seed"
	"zanat/server/internal/app"
	"zanat/server/internal/config"
	"zanat/server/internal/httpserver"
	"zanat/server/internal/media"
)

type devSettings struct {
	Server         config.Server
	ControlAddress string `env:"DEV_CONTROL_ADDRESS" envDefault:"127.0.0.1:8090"`
	ShouldSeed     bool   `env:"DEV_SEED" envDefault:"true"`
	// ShouldDropDatabase drops the database on exit, for a server that an end-to-end test starts.
	ShouldDropDatabase bool `env:"DEV_DROP_DATABASE"`
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runOnDatabase(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runOnDatabase(ctx context.Context) error {
	settings, err := config.Load[devSettings](devconfig.GetEnvironment())
	if err != nil {
		return err
	}
	databaseURL := settings.Server.Database.URL
	if err := devconfig.CreateDatabase(ctx, databaseURL, devconfig.EmptyTemplate); err != nil {
		return err
	}
	err = runServer(ctx, settings)
	if settings.ShouldDropDatabase {
		return errors.Join(err, devconfig.DropDatabase(context.WithoutCancel(ctx), databaseURL))
	}
	return err
}

func runServer(ctx context.Context, settings devSettings) error {
	if err := media.CheckVideoTools(settings.Server.Media); err != nil {
		slog.WarnContext(ctx, "video is unavailable, and video uploads get 503", "error", err)
	}
	if settings.ShouldSeed {
		// An interrupted seed would leave a partial data set that the next start takes for complete.
		if err := seed.Run(context.WithoutCancel(ctx), settings.Server); err != nil {
			return err
		}
		slog.InfoContext(ctx, "test logins", "seeker", seed.SeekerPhone, "employer", seed.EmployerPhone,
			"moderator", seed.ModeratorPhone, "code", seed.TestLoginCode)
	}

	control := controlServer{clock: &fake.Clock{}, sms: &fake.SmsSender{Logger: slog.Default()}, push: &fake.PushGateway{}}
	server, err := app.New(ctx, settings.Server, app.Dependencies{
		Clock:          control.clock,
		SmsSender:      control.sms,
		Mailer:         &fake.Mailer{Logger: slog.Default()},
		GenerateCode:   seed.GenerateCode,
		NewPushGateway: control.push.WrapQueueGateway,
	})
	if err != nil {
		return err
	}
	defer server.Close()
	if err := seed.AddModerator(ctx, settings.Server.Database.URL); err != nil {
		return err
	}
	control.app = server
	// The browser preview runs on another origin. Phones need no CORS.
	server.Handler = cors.AllowAll().Handler(server.Handler)

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return httpserver.Serve(ctx, settings.ControlAddress, control.newRouter()) })
	group.Go(func() error { return server.Run(ctx) })
	return group.Wait()
}
