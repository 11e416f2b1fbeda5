// Package seed fills an empty development database with demo data. It calls the real API on a
// server whose clock it sets back, so the data obeys every rule and its dates are relative to now.
package seed

import (
	"context"
	"embed"
	"fmt"
	"net/http/httptest"
	"time"

	"github.com/google/uuid"

	"zanat/server/dev/apiclient"
	"zanat/server/dev/fake"
	"zanat/server/internal/api"
	"zanat/server/internal/app"
	"zanat/server/internal/config"
	"zanat/server/internal/postgres"
	"zanat/server/internal/push"
)

//go:embed data
var dataFiles embed.FS

type account struct {
	client apiclient.Client
	userID uuid.UUID
}

// seeder keeps the first error in err and skips every later request, so the steps read as a script.
type seeder struct {
	anonymous apiclient.Client
	clock     *fake.Clock
	sms       *fake.SmsSender
	err       error

	// The first element of seekers is the seeker test login.
	seekers     []seededSeeker
	jobs        []seededJob
	jobsByTitle map[string]seededJob
}

// Run seeds the database in settings, unless it already has a user.
func Run(ctx context.Context, settings config.Server) error {
	s := &seeder{clock: &fake.Clock{}, sms: &fake.SmsSender{}, jobsByTitle: map[string]seededJob{}}
	server, err := app.New(ctx, settings, app.Dependencies{
		Clock:          s.clock,
		SmsSender:      s.sms,
		Mailer:         &fake.Mailer{},
		GenerateCode:   GenerateCode,
		NewPushGateway: push.NewQueueGateway,
	})
	if err != nil {
		return err
	}
	defer server.Close()
	if isSeeded, err := hasUsers(ctx, settings.Database.URL); err != nil || isSeeded {
		return err
	}
	listener := httptest.NewServer(server.Handler)
	defer listener.Close()
	s.anonymous = apiclient.Client{HTTPClient: listener.Client(), BaseURL: listener.URL}

	steps := []func(context.Context){
		s.createCompanies,
		func(ctx context.Context) { s.createMedia(ctx, settings.Media) },
		s.createSeekers,
		s.createApplications,
		s.createConversations,
		s.createSavedJobs,
		s.createAlerts,
		s.createInterviews,
		s.createReports,
	}
	for _, runStep := range steps {
		if runStep(ctx); s.err != nil {
			return fmt.Errorf("seed the database (drop it before the next start, since it is partly filled): %w", s.err)
		}
	}
	s.clock.Set(time.Now())
	return server.RunTasks(ctx)
}

func hasUsers(ctx context.Context, databaseURL string) (exists bool, err error) {
	database, err := postgres.Open(ctx, databaseURL)
	if err != nil {
		return false, err
	}
	defer database.Close()
	err = database.Pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM users)").Scan(&exists)
	return exists, err
}

// setAge dates the following requests ageHours before now.
func (s *seeder) setAge(ageHours int) {
	s.clock.Set(time.Now().Add(-time.Duration(ageHours) * time.Hour))
}

func (s *seeder) call(ctx context.Context, caller account, route string, body, result any) {
	if s.err == nil {
		s.err = caller.client.Call(ctx, route, body, result)
	}
}

func (s *seeder) createAccount(ctx context.Context, phone string, role api.Role) account {
	const accountAgeHours = 80 * 24
	s.setAge(accountAgeHours)
	created := account{client: s.anonymous}
	if s.err == nil {
		var user api.User
		user, s.err = created.client.SignIn(ctx, phone, s.sms.GetLastCode)
		created.userID = user.ID
	}
	s.call(ctx, created, "PATCH /me", api.UserUpdate{Roles: &[]api.Role{role}}, nil)
	return created
}
