// Package test starts the real server on loopback, with its own database and Redis namespace.
package test

import (
	"context"
	"log/slog"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/app"
	"spindrift/server/internal/config"
	"spindrift/server/internal/platform"
	"spindrift/server/test/fakes"
	"spindrift/server/test/localenv"
)

const poolSize = 4

// Options is what a test can change before the server starts.
type Options struct {
	Config   config.Config
	Adapters app.Adapters
	Logger   *slog.Logger
	// BeforeServe can add routes, jobs or background tasks.
	BeforeServe func(p *platform.Platform)
}

// Server is a running server instance.
type Server struct {
	*platform.Platform
	URL      string
	Clock    *fakes.Clock
	Mailbox  *fakes.Mailbox
	Forecast *fakes.Forecast
	Store    *fakes.Store
	Push     *fakes.PushGateway
	// Stop shuts the instance down gracefully. The test's cleanup calls it too.
	Stop func()

	t       testing.TB
	options Options
}

// NewServer starts a server on an empty, migrated database.
func NewServer(t testing.TB, configure ...func(options *Options)) *Server {
	t.Helper()
	settings, cleanUp, err := localenv.CreateIsolatedConfig(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, cleanUp()) })
	settings.DatabasePoolSize = poolSize

	server := &Server{t: t, Clock: &fakes.Clock{}, Mailbox: &fakes.Mailbox{}, Store: &fakes.Store{}, Push: &fakes.PushGateway{}}
	server.Forecast = &fakes.Forecast{Clock: server.Clock}
	server.options = Options{
		Config: settings,
		Logger: slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		Adapters: app.Adapters{
			Mailer:   server.Mailbox,
			Forecast: server.Forecast,
			Receipts: server.Store,
			Push:     server.Push,
		},
	}
	return server.StartInstance(configure...)
}

// StartInstance starts another instance with the same database, Redis namespace, clock and adapters.
func (s *Server) StartInstance(configure ...func(options *Options)) *Server {
	s.t.Helper()
	instance := *s
	for _, apply := range configure {
		apply(&instance.options)
	}
	options := instance.options
	p, err := app.New(options.Config, s.Clock, options.Logger, options.Adapters)
	require.NoError(s.t, err)
	if options.BeforeServe != nil {
		options.BeforeServe(p)
	}
	listener, err := new(net.ListenConfig).Listen(s.t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(s.t, err)

	ctx, cancel := context.WithCancel(context.Background())
	serveResult := make(chan error)
	go func() { serveResult <- p.Serve(ctx, listener) }()
	instance.Platform = p
	instance.URL = "http://" + listener.Addr().String()
	instance.Stop = sync.OnceFunc(func() {
		cancel()
		assert.NoError(s.t, <-serveResult)
		assert.NoError(s.t, p.Close())
	})
	s.t.Cleanup(instance.Stop)
	return &instance
}

// GetClosedAddress returns a loopback host:port that refuses connections.
func GetClosedAddress(t testing.TB) string {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	return listener.Addr().String()
}

// RunConcurrently calls run count times in parallel and returns the results by index.
func RunConcurrently[T any](count int, run func(index int) T) []T {
	results := make([]T, count)
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() { results[index] = run(index) })
	}
	group.Wait()
	return results
}
