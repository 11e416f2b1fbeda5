package servertest

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"zanat/server/dev/devconfig"
	"zanat/server/internal/postgres"
	"zanat/server/migrations"
)

var (
	baseDatabaseURL = devconfig.GetEnvironment()["DATABASE_URL"]
	getTemplateName = sync.OnceValues(createTemplate)
)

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

// createTemplate migrates the database that every test copies.
func createTemplate() (string, error) {
	ctx := context.Background()
	templateName, err := computeTemplateName()
	if err != nil {
		return "", err
	}
	templateURL, err := devconfig.ReplaceDatabaseName(baseDatabaseURL, templateName)
	if err != nil {
		return "", err
	}
	return templateName, devconfig.UseMaintenanceConnection(ctx, templateURL, func(connection *pgx.Conn, _ string) error {
		// `go test` runs packages as concurrent processes. The lock ends with the connection.
		if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", templateName); err != nil {
			return err
		}
		return migrateTemplate(ctx, templateURL)
	})
}

func migrateTemplate(ctx context.Context, templateURL string) error {
	if err := devconfig.CreateDatabase(ctx, templateURL, devconfig.EmptyTemplate); err != nil {
		return err
	}
	database, err := postgres.Open(ctx, templateURL)
	if err != nil {
		return err
	}
	defer database.Close()
	return database.Migrate(ctx)
}

// computeTemplateName changes with the migrations, and with DATABASE_URL because only the role that
// owns a database may copy it.
func computeTemplateName() (string, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	hash.Write([]byte(baseDatabaseURL))
	for _, fileName := range fileNames {
		content, err := migrations.Files.ReadFile(fileName)
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return fmt.Sprintf("zanat_template_%.6x", hash.Sum(nil)), nil
}

// ExecuteSQL runs statement on the server's database.
func (s *Server) ExecuteSQL(t testing.TB, statement string, arguments ...any) {
	t.Helper()
	_, err := s.OpenDatabase(t).Pool.Exec(t.Context(), statement, arguments...)
	require.NoError(t, err)
}
