package postgres_test

import (
	"testing"

	"github.com/golang-migrate/migrate/v4"
	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
	"zanat/server/internal/postgres"
)

func TestMigrationsApplyAgainAfterRollback(t *testing.T) {
	t.Parallel()
	database, err := postgres.Open(t.Context(), servertest.CreateMigratedDatabase(t))
	require.NoError(t, err)
	t.Cleanup(database.Close)

	require.NoError(t, database.RunMigrator((*migrate.Migrate).Down))

	require.NoError(t, database.Migrate(t.Context()))
}

func TestRestartKeepsStoredData(t *testing.T) {
	t.Parallel()
	fixture := servertest.StartWithApplication(t)

	seeker := fixture.Server.StartReplica(t).SignIn(t, fixture.Seeker.Phone)

	require.Equal(t, fixture.Application, seeker.GetApplication(t, fixture.Application.ID))
}
