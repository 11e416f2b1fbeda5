package servertest

import (
	"context"
	"crypto/rand"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"zanat/server/dev/devconfig"
	"zanat/server/internal/postgres"
)

var baseDatabaseURL = devconfig.GetEnvironment()["DATABASE_URL"]

// CreateMigratedDatabase returns the URL of a new database that is dropped when the test ends.
func CreateMigratedDatabase(t testing.TB) string {
	t.Helper()
	templateName, err := getTemplateName()
	require.NoError(t, err)
	databaseURL, err := devconfig.ReplaceDatabaseName(baseDatabaseURL, "zanat_test_"+strings.ToLower(rand.Text()))
	require.NoError(t, err)

	require.NoError(t, devconfig.CreateDatabase(t.Context(), databaseURL, templateName))
	t.Cleanup(func() { require.NoError(t, devconfig.DropDatabase(context.Background(), databaseURL)) })
	return databaseURL
}

// OpenDatabase connects to the server's database, for state that the API cannot set or show.
func (s *Server) OpenDatabase(t testing.TB) *postgres.Database {
	t.Helper()
	database, err := postgres.Open(t.Context(), s.Settings.Database.URL)
	require.NoError(t, err)
	t.Cleanup(database.Close)
	return database
}

// ExecuteSQL runs statement on the server's database.
func (s *Server) ExecuteSQL(t testing.TB, statement string, arguments ...any) {
	t.Helper()
	_, err := s.OpenDatabase(t).Pool.Exec(t.Context(), statement, arguments...)
	require.NoError(t, err)
}

// DumpDatabase returns the rows of every table as text, by table name.
func (s *Server) DumpDatabase(t testing.TB) map[string]string {
	t.Helper()
	pool := s.OpenDatabase(t).Pool
	var tableNames []string
	const tableQuery = "SELECT array_agg(tablename::text) FROM pg_tables WHERE schemaname = 'public'"
	require.NoError(t, pool.QueryRow(t.Context(), tableQuery).Scan(&tableNames))

	dump := map[string]string{}
	for _, tableName := range tableNames {
		const rowQuery = `SELECT coalesce(string_agg(item::text, E'\n' ORDER BY item::text), '') FROM %q AS item`
		var content string
		require.NoError(t, pool.QueryRow(t.Context(), fmt.Sprintf(rowQuery, tableName)).Scan(&content))
		dump[tableName] = content
	}
	return dump
}
