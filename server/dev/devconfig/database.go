package devconfig

import (
	"context"
	"fmt"
	"net/url"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"zanat/server/internal/postgres"
)

// EmptyTemplate is the template of a database with no schema.
const EmptyTemplate = "template0"

// ReplaceDatabaseName returns the URL of the database called name on the server of databaseURL.
func ReplaceDatabaseName(databaseURL, name string) (string, error) {
	parsedURL, err := url.Parse(databaseURL)
	if err != nil {
		return "", explainConnectionError(err)
	}
	parsedURL.Path = "/" + name
	return parsedURL.String(), nil
}

// CreateDatabase creates the database of databaseURL as a copy of templateName, unless it exists.
func CreateDatabase(ctx context.Context, databaseURL, templateName string) error {
	return runMaintenance(ctx, databaseURL, func(connection *pgx.Conn, name string) error {
		_, err := connection.Exec(ctx, "CREATE DATABASE "+quoteName(name)+" ENCODING 'UTF8' TEMPLATE "+quoteName(templateName))
		if err != nil && !postgres.HasErrorCode(err, pgerrcode.DuplicateDatabase) {
			return explainConnectionError(err)
		}
		return nil
	})
}

// DropDatabase drops the database of databaseURL and ends the role's connections to it. It avoids
// WITH (FORCE), which fails for a role without superuser rights while autovacuum is connected.
func DropDatabase(ctx context.Context, databaseURL string) error {
	const terminateQuery = "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user"
	return runMaintenance(ctx, databaseURL, func(connection *pgx.Conn, name string) error {
		if _, err := connection.Exec(ctx, terminateQuery, name); err != nil {
			return err
		}
		_, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+quoteName(name))
		return err
	})
}

// OpenMaintenanceConnection connects to the "postgres" database on the server of databaseURL. It
// also returns the name of the database in databaseURL.
func OpenMaintenanceConnection(ctx context.Context, databaseURL string) (*pgx.Conn, string, error) {
	// Unlike pgx.ParseConfig, this does not pass parameters such as pool_max_conns on to PostgreSQL.
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, "", explainConnectionError(err)
	}
	name := poolConfig.ConnConfig.Database

	poolConfig.ConnConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, poolConfig.ConnConfig)
	if err != nil {
		return nil, "", explainConnectionError(err)
	}
	return connection, name, nil
}

func runMaintenance(ctx context.Context, databaseURL string, operation func(connection *pgx.Conn, name string) error) error {
	connection, name, err := OpenMaintenanceConnection(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	return operation(connection, name)
}

func quoteName(name string) string {
	return pgx.Identifier{name}.Sanitize()
}

func explainConnectionError(err error) error {
	return fmt.Errorf("cannot use PostgreSQL: %w\n\n"+
		"Start PostgreSQL and set DATABASE_URL, in the environment or in .env, to a role with CREATEDB. For example:\n"+
		"  DATABASE_URL=postgres://zanat:password@localhost:5432/zanat_dev", err)
}
