// Package localenv holds the settings and database administration that development, tests and
// benchmarks share.
package localenv

import (
	"context"
	"fmt"
	"maps"
	"net/url"
	"os"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5"

	"spindrift/server/internal/config"
)

// LoadConfig reads the environment over local defaults, whose rate limits suit automated runs.
func LoadConfig() (config.Config, error) {
	environment := map[string]string{
		"DATABASE_URL":            "postgres://postgres@127.0.0.1:5432/spindrift_dev?sslmode=disable",
		"DATABASE_POOL_SIZE":      "6",
		"MEDIA_DIRECTORY":         "../../.cache/media",
		"REDIS_URL":               "redis://127.0.0.1:6379/0",
		"SECRET_KEY":              "local-development-only-secret-key",
		"SIGN_IN_CODES_PER_EMAIL": "1000",
		"SIGN_IN_CODES_PER_IP":    "100000",
		"CREW_JOINS_PER_IP":       "100000",
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	return config.Parse(environment)
}

// GetDatabaseName returns the database that databaseURL selects.
func GetDatabaseName(databaseURL string) (string, error) {
	parsed, err := url.Parse(databaseURL)
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	return strings.TrimPrefix(parsed.Path, "/"), nil
}

// ReplaceDatabaseName returns the URL of another database on the same server.
func ReplaceDatabaseName(databaseURL, name string) (string, error) {
	parsed, err := url.Parse(databaseURL)
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	parsed.Path = "/" + name
	return parsed.String(), nil
}

// Admin is a connection to a PostgreSQL server's maintenance database.
type Admin struct {
	*pgx.Conn
}

// ConnectAdmin connects to the server of databaseURL.
func ConnectAdmin(ctx context.Context, databaseURL string) (Admin, error) {
	adminURL, err := ReplaceDatabaseName(databaseURL, "postgres")
	if err != nil {
		return Admin{}, err
	}
	connection, err := pgx.Connect(ctx, adminURL)
	if err != nil {
		return Admin{}, fmt.Errorf("start PostgreSQL or set DATABASE_URL: %w", err)
	}
	return Admin{connection}, nil
}

// EnsureDatabase creates the database from template unless it exists.
func (a Admin) EnsureDatabase(ctx context.Context, name, template string) error {
	var exists bool
	if err := a.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists); err != nil || exists {
		return err
	}
	_, err := a.Exec(ctx, "CREATE DATABASE "+quoteIdentifier(name)+" TEMPLATE "+quoteIdentifier(template))
	return err
}

// DropDatabase disconnects the database's clients and drops it.
func (a Admin) DropDatabase(ctx context.Context, name string) error {
	_, err := a.Exec(ctx, "DROP DATABASE "+quoteIdentifier(name)+" WITH (FORCE)")
	return err
}

func quoteIdentifier(name string) string { return pgx.Identifier{name}.Sanitize() }
