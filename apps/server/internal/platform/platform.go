// Package platform assembles the infrastructure on which features register themselves.
package platform

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"runtime/debug"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/gofiber/fiber/v3"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"spindrift/server/internal/auth"
	"spindrift/server/internal/clock"
	"spindrift/server/internal/config"
	"spindrift/server/internal/database"
	"spindrift/server/internal/httpapi"
	"spindrift/server/internal/jobs"
	"spindrift/server/internal/ratelimit"
	"spindrift/server/internal/user"
	"spindrift/server/internal/userdata"
)

const (
	shutdownTimeout = 20 * time.Second
	// defaultGCPercent trades memory for speed. The heap is so small that at Go's default of 100 the
	// collector takes a tenth of the time.
	defaultGCPercent = 400
)

// Platform is what every feature can use.
type Platform struct {
	Config config.Config
	Clock  clock.Clock
	Logger *slog.Logger

	DB *gorm.DB
	// Pool is the connection pool under DB.
	Pool *sql.DB
	// Reader runs the queries of lists on Pool.
	Reader *database.Reader
	// Redis keys and channels start with Config.RedisNamespace and a colon.
	Redis   *redis.Client
	Limiter *ratelimit.Limiter
	Jobs    *jobs.Queue

	Users  *user.Store
	Tokens *auth.Tokens
	Auth   *auth.Middleware
	// UserData joins a feature to account deletion and the data export.
	UserData userdata.Registry

	Router *fiber.App
	API    huma.API

	backgroundTasks []func(ctx context.Context) error
}

// New returns a Platform without routes. It opens no connection until one is used.
func New(settings config.Config, clock clock.Clock, logger *slog.Logger) (*Platform, error) {
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	redisOptions.ContextTimeoutEnabled = true
	// One quick retry replaces a stale connection without delaying requests during an outage.
	redisOptions.MaxRetries, redisOptions.DialerRetries = 1, 1

	p := &Platform{Config: settings, Clock: clock, Logger: logger, Redis: redis.NewClient(redisOptions)}
	if p.DB, p.Pool, err = database.Open(settings.DatabaseURL, settings.DatabasePoolSize); err != nil {
		return nil, err
	}
	p.Reader = database.NewReader(p.Pool, settings.DatabasePoolSize)
	if p.Jobs, err = jobs.New(settings.RedisURL, settings.RedisNamespace, logger); err != nil {
		return nil, err
	}
	p.Limiter = ratelimit.New(p.Redis, settings.RedisNamespace, clock, logger)
	p.Users = user.NewStore(p.DB, clock)
	p.Tokens = auth.NewTokens(p.DB, p.Pool, p.Users, clock, settings.DeriveKey("bearer-token"))
	p.Auth = &auth.Middleware{
		Tokens:    p.Tokens,
		Limiter:   p.Limiter,
		WriteRule: ratelimit.Rule{Name: "writes", Limit: settings.WritesPerUser, Window: time.Minute},
	}
	p.Router = httpapi.NewRouter(logger, settings.TrustedProxies)
	p.API = httpapi.NewAPI(p.Router)
	p.API.UseMiddleware(p.Auth.HandleOperation)
	p.AddBackgroundTask(p.Jobs.RunWorkers)
	return p, nil
}

// AddBackgroundTask makes Serve run task, which must return when its context is cancelled.
// A task that returns an error stops the server.
func (p *Platform) AddBackgroundTask(task func(ctx context.Context) error) {
	p.backgroundTasks = append(p.backgroundTasks, task)
}

// Serve handles requests and runs the background tasks until ctx is cancelled. It then waits for
// the requests in flight and the tasks.
func (p *Platform) Serve(ctx context.Context, listener net.Listener) error {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	group, ctx := errgroup.WithContext(ctx)
	for _, task := range p.backgroundTasks {
		group.Go(func() error { return task(ctx) })
	}
	group.Go(func() error {
		return p.Router.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true})
	})
	group.Go(func() error {
		<-ctx.Done()
		err := p.Router.ShutdownWithTimeout(shutdownTimeout)
		_ = listener.Close() // Still open only when ctx was cancelled before Fiber started to accept.
		return err
	})
	return group.Wait()
}

// Close releases the PostgreSQL and Redis connections.
func (p *Platform) Close() error {
	return errors.Join(p.Jobs.Close(), p.Redis.Close(), p.Pool.Close())
}
