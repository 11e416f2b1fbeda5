package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5/stdlib"

	"zanat/server/internal/db"
	"zanat/server/migrations"
	"zanat/server/referencedata"
)

// Migrate applies the pending migrations and stores the reference data. Replicas may call it
// concurrently, because golang-migrate holds an advisory lock.
func (d *Database) Migrate(ctx context.Context) error {
	if err := d.RunMigrator((*migrate.Migrate).Up); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return d.RunInTransaction(ctx, func(queries *db.Queries) error {
		return storeReferenceData(ctx, queries)
	})
}

// RunMigrator calls operation with a migrator for the embedded migrations.
func (d *Database) RunMigrator(operation func(*migrate.Migrate) error) error {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	driver, err := migratepgx.WithInstance(stdlib.OpenDBFromPool(d.Pool), &migratepgx.Config{})
	if err != nil {
		return err
	}
	defer driver.Close()

	migrator, err := migrate.NewWithInstance("iofs", source, "pgx", driver)
	if err != nil {
		return err
	}
	if err := operation(migrator); !errors.Is(err, migrate.ErrNoChange) {
		return err
	}
	return nil
}

func storeReferenceData(ctx context.Context, queries *db.Queries) error {
	for _, city := range referencedata.Cities {
		if err := queries.UpsertCity(ctx, db.UpsertCityParams(city)); err != nil {
			return fmt.Errorf("store city %d: %w", city.ID, err)
		}
	}
	for _, trade := range referencedata.Trades {
		if err := queries.UpsertTrade(ctx, db.UpsertTradeParams(trade)); err != nil {
			return fmt.Errorf("store trade %d: %w", trade.ID, err)
		}
	}
	return nil
}
