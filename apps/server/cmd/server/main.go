// Command server is the production entry point.
package main

import (
	"context"
	"errors"
	"log/slog"
	"os"

	"github.com/caarlos0/env/v11"

	"spindrift/server/internal/app"
	"spindrift/server/internal/clock"
	"spindrift/server/internal/conditions"
	"spindrift/server/internal/config"
	"spindrift/server/internal/database"
	"spindrift/server/internal/mail"
	"spindrift/server/internal/media"
	"spindrift/server/internal/push"
	"spindrift/server/internal/socialsignin"
	"spindrift/server/internal/subscription"
	"spindrift/server/internal/video"
)

func main() {
	if err := runServer(context.Background()); err != nil {
		slog.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	if err := errors.Join(media.CheckDirectory(settings.MediaDirectory), video.CheckCommands()); err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	mailer, err := mail.NewSMTPSender(settings.SMTP, nil)
	if err != nil {
		return err
	}
	forecast, err := conditions.NewFeedClient(settings.Forecast, clock.System{})
	if err != nil {
		return err
	}
	pushGateway, err := push.NewGatewayClient(settings.PushGateway)
	if err != nil {
		return err
	}
	identityProviders, err := socialsignin.ListProviders(settings, clock.System{})
	if err != nil {
		return err
	}
	if len(settings.AppleClientIDs) > 0 && settings.Apple.PrivateKey == "" {
		logger.WarnContext(ctx, "APPLE_PRIVATE_KEY_FILE is not set, so account deletion revokes no Sign in with Apple token")
	}

	p, err := app.New(settings, clock.System{}, logger, app.Adapters{
		Mailer:   mailer,
		Forecast: forecast,
		Receipts: subscription.RefusingVerifier{},
		Push:     pushGateway,

		IdentityProviders: identityProviders,
	})
	if err != nil {
		return err
	}
	defer p.Close()
	if err := database.Migrate(ctx, p.Pool); err != nil {
		return err
	}
	return app.ServeUntilSignal(ctx, p)
}
