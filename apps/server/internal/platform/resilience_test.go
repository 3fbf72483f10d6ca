package platform_test

import (
	"context"
	"log/slog"
	"net/http"
	"testing"

	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/health"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/sessions"
	"spindrift/server/test"
)

func discardLogs(options *test.Options) { options.Logger = slog.New(slog.DiscardHandler) }

func newServerWithoutRedis(t *testing.T) *test.Server {
	return test.NewServer(t, discardLogs, func(options *test.Options) {
		options.Config.RedisURL = "redis://" + test.GetClosedAddress(t)
	})
}

func TestSessionUploadWorksWithoutRedis(t *testing.T) {
	t.Parallel()
	rider := newServerWithoutRedis(t).CreateRider()

	rider.UploadSession(test.KiteTrickID)

	assert.Len(t, rider.GetBag().Entries, 1)
}

func TestSignInFailsClosedWithoutRedis(t *testing.T) {
	t.Parallel()
	client := newServerWithoutRedis(t).NewClient("")

	client.Post("/auth/code", test.JSON{"email": "maya@spindrift.test"}).RequireError(apierror.Unavailable)
}

func TestServerIsReadyWithoutRedis(t *testing.T) {
	t.Parallel()
	client := newServerWithoutRedis(t).NewClient("")

	assert.False(t, test.DecodeBody[health.Readiness](client.Get("/ready")).IsRedisAvailable)
}

func TestServerIsAliveButNotReadyWithoutPostgreSQL(t *testing.T) {
	t.Parallel()
	client := test.NewServer(t, discardLogs, func(options *test.Options) {
		options.Config.DatabaseURL = "postgres://" + test.GetClosedAddress(t)
	}).NewClient("")

	client.Get("/health").RequireSuccess()
	client.Get("/ready").RequireError(apierror.Unavailable)
}

func TestShutdownCompletesRequestsInFlight(t *testing.T) {
	t.Parallel()
	requestStarted, shutdownStarted := make(chan struct{}), make(chan struct{})
	server := test.NewServer(t, func(options *test.Options) {
		options.BeforeServe = func(p *platform.Platform) {
			p.AddBackgroundTask(func(ctx context.Context) error {
				<-ctx.Done()
				close(shutdownStarted)
				return nil
			})
			p.Router.Get("/slow", func(fiber.Ctx) error {
				close(requestStarted)
				<-shutdownStarted
				return p.DB.Exec("SELECT pg_sleep(0.1)").Error
			})
		}
	})
	go func() {
		<-requestStarted
		server.Stop()
	}()

	server.NewClient("").Get("/slow").RequireSuccess()
}

func TestNoAcknowledgedUploadIsLostWhenConnectionsAreCut(t *testing.T) {
	t.Parallel()
	const uploadCount, maxSendCount = 40, 50
	server := test.NewServer(t, discardLogs)
	rider := server.CreateRider()

	test.RunConcurrently(uploadCount, func(index int) bool {
		if index%8 == 0 {
			// Ends the other connections to this test's own database. It can itself be interrupted.
			server.DB.Exec(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
				WHERE datname = current_database() AND pid <> pg_backend_pid()`)
		}
		upload := server.BuildSession(test.KiteTrickID)
		for range maxSendCount {
			if rider.Post("/sessions", upload).Status == http.StatusNoContent {
				return true
			}
		}
		return false
	})

	// A new instance shows what is stored, and has no terminated connection left in its pool.
	reader := server.StartInstance().NewClient(rider.Token)
	require.Len(t, test.PullEntities[sessions.Session](reader, "session"), uploadCount)
	assert.Equal(t, uploadCount, reader.GetBag().Entries[0].LandCount)
}
