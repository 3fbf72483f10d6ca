package localenv

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"strings"

	"github.com/redis/go-redis/v9"

	"spindrift/server/internal/config"
	"spindrift/server/internal/database"
	"spindrift/server/migrations"
)

// CreateIsolatedConfig returns settings with a new migrated database, Redis namespace and media
// directory, and a function that deletes them.
func CreateIsolatedConfig(ctx context.Context) (config.Config, func() error, error) {
	settings, err := LoadConfig()
	if err != nil {
		return settings, nil, err
	}
	admin, err := ConnectAdmin(ctx, settings.DatabaseURL)
	if err != nil {
		return settings, nil, err
	}
	defer admin.Close(ctx)

	template, err := ensureTemplate(ctx, admin, settings.DatabaseURL)
	if err != nil {
		return settings, nil, err
	}
	name := "spindrift_test_" + strings.ToLower(rand.Text())
	if err := admin.EnsureDatabase(ctx, name, template); err != nil {
		return settings, nil, fmt.Errorf("create database %s: %w", name, err)
	}
	settings.RedisNamespace = name
	settings.MediaDirectory = filepath.Join(os.TempDir(), name)
	settings.DatabaseURL, err = ReplaceDatabaseName(settings.DatabaseURL, name)

	cleanupCtx := context.WithoutCancel(ctx)
	return settings, func() error {
		return errors.Join(
			dropDatabase(cleanupCtx, settings.DatabaseURL, name),
			deleteNamespace(cleanupCtx, settings.RedisURL, name),
			os.RemoveAll(settings.MediaDirectory))
	}, err
}

// ensureTemplate returns a migrated database that is named after the content of the migrations.
func ensureTemplate(ctx context.Context, admin Admin, databaseURL string) (string, error) {
	digest := sha256.New()
	paths, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	for _, path := range paths {
		content, err := migrations.Files.ReadFile(path)
		if err != nil {
			return "", err
		}
		digest.Write(append(content, path...))
	}
	name := fmt.Sprintf("spindrift_template_%x", digest.Sum(nil)[:6])

	// Test packages run in parallel, and a template cannot be copied while it has a connection.
	// Closing admin releases the lock.
	if _, err := admin.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
		return "", fmt.Errorf("lock template %s: %w", name, err)
	}
	var isComplete bool
	const completeQuery = "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1 AND NOT datallowconn)"
	if err := admin.QueryRow(ctx, completeQuery, name).Scan(&isComplete); err != nil || isComplete {
		return name, err
	}
	if err := admin.EnsureDatabase(ctx, name, "template1"); err != nil {
		return "", fmt.Errorf("create template %s: %w", name, err)
	}
	if err := migrateDatabase(ctx, databaseURL, name); err != nil {
		return "", err
	}
	_, err = admin.Exec(ctx, "ALTER DATABASE "+quoteIdentifier(name)+" ALLOW_CONNECTIONS false")
	return name, err
}

func migrateDatabase(ctx context.Context, databaseURL, name string) error {
	url, err := ReplaceDatabaseName(databaseURL, name)
	if err != nil {
		return err
	}
	_, pool, err := database.Open(url, 2)
	if err != nil {
		return err
	}
	defer pool.Close()
	return database.Migrate(ctx, pool)
}

func dropDatabase(ctx context.Context, databaseURL, name string) error {
	admin, err := ConnectAdmin(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer admin.Close(ctx)
	return admin.DropDatabase(ctx, name)
}

// deleteNamespace deletes the server's own keys and those of its asynq queue.
func deleteNamespace(ctx context.Context, redisURL, namespace string) error {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return err
	}
	client := redis.NewClient(options)
	defer client.Close()
	keys, err := client.Keys(ctx, "*"+namespace+"*").Result()
	if err != nil || len(keys) == 0 {
		return err
	}
	return errors.Join(client.Del(ctx, keys...).Err(), client.SRem(ctx, "asynq:queues", namespace).Err())
}
