package devconfig

import (
	"context"
	"errors"
	"fmt"
	"net/url"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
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
	return UseMaintenanceConnection(ctx, databaseURL, func(connection *pgx.Conn, quotedName string) error {
		quotedTemplate := pgx.Identifier{templateName}.Sanitize()
		_, err := connection.Exec(ctx, "CREATE DATABASE "+quotedName+" ENCODING 'UTF8' TEMPLATE "+quotedTemplate)
		if databaseError, ok := errors.AsType[*pgconn.PgError](err); ok && databaseError.Code == pgerrcode.DuplicateDatabase {
			return nil
		}
		if err != nil {
			return explainConnectionError(err)
		}
		return nil
	})
}

// DropDatabase drops the database of databaseURL and ends its connections.
func DropDatabase(ctx context.Context, databaseURL string) error {
	return UseMaintenanceConnection(ctx, databaseURL, func(connection *pgx.Conn, quotedName string) error {
		_, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+quotedName+" WITH (FORCE)")
		return err
	})
}

// UseMaintenanceConnection calls operation with a connection to the "postgres" database on the
// server of databaseURL, and with the quoted name of the database in databaseURL.
func UseMaintenanceConnection(ctx context.Context, databaseURL string, operation func(*pgx.Conn, string) error) error {
	// Unlike pgx.ParseConfig, this does not pass parameters such as pool_max_conns on to PostgreSQL.
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return explainConnectionError(err)
	}
	connectionConfig := poolConfig.ConnConfig
	quotedName := pgx.Identifier{connectionConfig.Database}.Sanitize()
	connectionConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return explainConnectionError(err)
	}
	defer connection.Close(ctx)
	return operation(connection, quotedName)
}

func explainConnectionError(err error) error {
	return fmt.Errorf("cannot use PostgreSQL: %w\n\n"+
		"Start PostgreSQL and set DATABASE_URL, in the environment or in .env, to a role with CREATEDB. For example:\n"+
		"  DATABASE_URL=postgres://zanat:password@localhost:5432/zanat_dev", err)
}
