// Command dev runs the real server with stand-ins for external services, and with demo riders.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/cors"

	"spindrift/server/internal/app"
	"spindrift/server/internal/auth"
	"spindrift/server/internal/clock"
	"spindrift/server/internal/database"
	"spindrift/server/test/localenv"
)

func main() {
	if err := runServer(context.Background()); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	settings, err := localenv.LoadConfig()
	if err != nil {
		return err
	}
	databaseName, err := ensureDatabase(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	// Servers on different databases must not take each other's jobs.
	settings.RedisNamespace = databaseName
	logger := slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	mailbox := &loggingMailbox{logger: logger}
	forecast := &simulatedForecast{}
	pushGateway := &loggingPushGateway{logger: logger}
	providers, err := startIdentityProviders()
	if err != nil {
		return err
	}

	// The browser preview has another origin. Phones do not use CORS.
	allowPreview := cors.New(cors.Config{ExposeHeaders: []string{auth.RenewedTokenHeader, fiber.HeaderRetryAfter}, MaxAge: 7200})
	p, err := app.New(settings, clock.System{}, logger, app.Adapters{
		Mailer:   mailbox,
		Forecast: forecast,
		Receipts: trustingVerifier{},
		Push:     pushGateway,

		IdentityProviders: providers.listSettings(),
	}, copySocketToken, allowPreview)
	if err != nil {
		return err
	}
	defer p.Close()
	if err := p.Redis.Ping(ctx).Err(); err != nil {
		return fmt.Errorf("start Redis or set REDIS_URL: %w", err)
	}
	if err := database.Migrate(ctx, p.Pool); err != nil {
		return err
	}

	p.Router.Get("/dev/mail", mailbox.serveCode)
	p.Router.Get("/dev/push", pushGateway.serveNotifications)
	p.Router.Put("/dev/forecast", forecast.handleOverride(p.DB))
	p.Router.Post("/dev/id-tokens", providers.serveIDToken)
	p.Router.Get("/dev/video", serveVideo)
	p.Router.Post("/dev/riders", handleCreateRider(p))
	if err := seedDemoRiders(ctx, p); err != nil {
		return err
	}
	if err := seedDemoClips(ctx, p); err != nil {
		return err
	}
	return app.ServeUntilSignal(ctx, p)
}

// ensureDatabase creates the database of databaseURL if it is missing, and returns its name.
func ensureDatabase(ctx context.Context, databaseURL string) (string, error) {
	name, err := localenv.GetDatabaseName(databaseURL)
	if err != nil {
		return "", err
	}
	admin, err := localenv.ConnectAdmin(ctx, databaseURL)
	if err != nil {
		return "", err
	}
	defer admin.Close(ctx)
	return name, admin.EnsureDatabase(ctx, name, "template1")
}
