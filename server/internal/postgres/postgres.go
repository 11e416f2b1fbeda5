// Package postgres opens, migrates and runs transactions on the database.
package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"zanat/server/internal/db"
)

const maxTransactionAttempts = 3

// Database runs the generated queries on a connection pool.
type Database struct {
	*db.Queries

	Pool *pgxpool.Pool
}

// Open connects to the database at databaseURL.
func Open(ctx context.Context, databaseURL string) (*Database, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	// PostgreSQL compiles a query whose estimated cost is high, which takes longer than any request's query runs.
	poolConfig.ConnConfig.RuntimeParams["jit"] = "off"
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create the pool for DATABASE_URL: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	return &Database{Queries: db.New(pool), Pool: pool}, nil
}

// RunInTransaction commits if operation returns nil, and rolls back otherwise. Two statements that
// each lock several rows can deadlock, and operation then runs again, so it must only use queries.
func (d *Database) RunInTransaction(ctx context.Context, operation func(*db.Queries) error) (err error) {
	for range maxTransactionAttempts {
		err = pgx.BeginFunc(ctx, d.Pool, func(transaction pgx.Tx) error { return operation(d.WithTx(transaction)) })
		if !HasErrorCode(err, pgerrcode.DeadlockDetected) {
			break
		}
	}
	return err
}

// RunInBatches calls processBatch, each time in a new transaction, until it reports 0 rows.
func (d *Database) RunInBatches(ctx context.Context, processBatch func(*db.Queries) (rowCount int, err error)) error {
	for {
		var rowCount int
		err := d.RunInTransaction(ctx, func(queries *db.Queries) (err error) {
			rowCount, err = processBatch(queries)
			return err
		})
		if err != nil || rowCount == 0 {
			return err
		}
	}
}

// Close releases every connection.
func (d *Database) Close() {
	d.Pool.Close()
}

// HasErrorCode reports whether err is an error from PostgreSQL with the SQLSTATE code.
func HasErrorCode(err error, code string) bool {
	databaseError, isDatabaseError := errors.AsType[*pgconn.PgError](err)
	return isDatabaseError && databaseError.Code == code
}
