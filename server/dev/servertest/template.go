package servertest

import (
	"context"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"sync"

	"github.com/jackc/pgx/v5"

	"zanat/server/dev/devconfig"
	"zanat/server/internal/postgres"
	"zanat/server/migrations"
)

var getTemplateName = sync.OnceValues(getOrCreateTemplate)

// getOrCreateTemplate returns the name of the migrated database that every test copies.
func getOrCreateTemplate() (string, error) {
	ctx := context.Background()
	name, err := computeTemplateName()
	if err != nil {
		return "", err
	}
	connection, _, err := devconfig.OpenMaintenanceConnection(ctx, baseDatabaseURL)
	if err != nil {
		return "", err
	}
	defer connection.Close(ctx)

	// `go test` runs packages as concurrent processes. The lock ends with the connection.
	if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
		return "", err
	}
	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil || exists {
		return name, err
	}
	return name, createTemplate(ctx, connection, name)
}

// createTemplate migrates under another name, so that nothing ever connects to the template.
// PostgreSQL refuses to copy a database that has a connection.
func createTemplate(ctx context.Context, connection *pgx.Conn, name string) error {
	temporaryName := name + "_incomplete"
	temporaryURL, err := devconfig.ReplaceDatabaseName(baseDatabaseURL, temporaryName)
	if err != nil {
		return err
	}
	if err := devconfig.DropDatabase(ctx, temporaryURL); err != nil {
		return err
	}
	if err := devconfig.CreateDatabase(ctx, temporaryURL, devconfig.EmptyTemplate); err != nil {
		return err
	}
	if err := migrateDatabase(ctx, temporaryURL); err != nil {
		return err
	}
	_, err = connection.Exec(ctx, fmt.Sprintf("ALTER DATABASE %s RENAME TO %s", temporaryName, name))
	return err
}

func migrateDatabase(ctx context.Context, databaseURL string) error {
	database, err := postgres.Open(ctx, databaseURL)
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
