// Package database opens and migrates PostgreSQL.
package database

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"spindrift/server/migrations"
)

const (
	maxConnectionLifetime = 30 * time.Minute
	// insertBatchSize keeps a bulk insert below PostgreSQL's limit of 65,535 parameters.
	insertBatchSize = 1000
)

// Open returns GORM and its connection pool. It connects on first use. url can also be a name from
// pgx's stdlib.RegisterConnConfig.
func Open(url string, poolSize int) (*gorm.DB, *sql.DB, error) {
	poolConnector, err := newConnector(url)
	if err != nil {
		return nil, nil, fmt.Errorf("open DATABASE_URL: %w", err)
	}
	pool := sql.OpenDB(poolConnector)
	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's log can contain parameter values. Errors are logged with their request or job.
		Logger:                 logger.Discard,
		DisableAutomaticPing:   true,
		SkipDefaultTransaction: true,
		TranslateError:         true,
		CreateBatchSize:        insertBatchSize,
	})
	if err != nil {
		return nil, nil, fmt.Errorf("open GORM: %w", err)
	}
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	pool.SetConnMaxLifetime(maxConnectionLifetime)
	return db, pool, nil
}

// Migrate applies pending migrations under an advisory lock, so instances can start concurrently.
func Migrate(ctx context.Context, pool *sql.DB) error {
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
