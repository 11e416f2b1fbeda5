// Command server is the production entry point of the Zanat server.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"zanat/server/internal/app"
	"zanat/server/internal/auth"
	"zanat/server/internal/clock"
	"zanat/server/internal/config"
	"zanat/server/internal/mail"
	"zanat/server/internal/media"
	"zanat/server/internal/postgres"
	"zanat/server/internal/push"
	"zanat/server/internal/sms"
)

var errUsage = errors.New(`usage:
  server serve                       apply the pending migrations, then serve requests
  server migrate                     apply the pending migrations and exit
  server moderator add PHONE EMAIL   let PHONE sign in to the console, and send report digests to EMAIL
  server moderator remove PHONE      remove a moderator and end their sessions`)

type productionSettings struct {
	Server   config.Server
	Kannel   config.Kannel
	SMTP     config.SMTP
	LogLevel slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:], env.ToMap(os.Environ()))
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string, environment map[string]string) error {
	if len(arguments) == 0 {
		return errUsage
	}
	switch arguments[0] {
	case "serve":
		return runServer(ctx, environment)
	case "migrate":
		return runDatabaseCommand(ctx, environment, func(database *postgres.Database) error { return database.Migrate(ctx) })
	case "moderator":
		return runModeratorCommand(ctx, arguments[1:], environment)
	default:
		return errUsage
	}
}

func runServer(ctx context.Context, environment map[string]string) error {
	settings, err := config.Load[productionSettings](environment)
	if err := errors.Join(err, media.CheckVideoTools(settings.Server.Media)); err != nil {
		return err
	}
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})))

	server, err := app.New(ctx, settings.Server, app.Dependencies{
		Clock:          clock.System{},
		SmsSender:      sms.NewKannelSender(settings.Kannel),
		Mailer:         mail.NewSMTPMailer(settings.SMTP),
		GenerateCode:   auth.GenerateRandomCode,
		NewPushGateway: push.NewQueueGateway,
	})
	if err != nil {
		return err
	}
	defer server.Close()
	return server.Run(ctx)
}

func runDatabaseCommand(ctx context.Context, environment map[string]string, operation func(*postgres.Database) error) error {
	settings, err := config.Load[config.Database](environment)
	if err != nil {
		return err
	}
	database, err := postgres.Open(ctx, settings.URL)
	if err != nil {
		return err
	}
	defer database.Close()
	return operation(database)
}
