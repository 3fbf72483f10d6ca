// Package app wires the features to the platform. Every entry point builds the server with New.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/gofiber/fiber/v3"

	"spindrift/server/internal/clock"
	"spindrift/server/internal/config"
	"spindrift/server/internal/platform"
)

// New returns the platform with every feature registered. It opens no connection.
// middleware runs before every route.
func New(
	settings config.Config, clock clock.Clock, logger *slog.Logger, adapters Adapters, middleware ...fiber.Handler,
) (*platform.Platform, error) {
	p, err := platform.New(settings, clock, logger)
	if err != nil {
		return nil, err
	}
	for _, handler := range middleware {
		p.Router.Use(handler)
	}
	registerFeatures(p, adapters)
	return p, nil
}

// ServeUntilSignal serves on the configured port until SIGINT or SIGTERM.
func ServeUntilSignal(ctx context.Context, p *platform.Platform) error {
	ctx, stop := signal.NotifyContext(ctx, os.Interrupt, syscall.SIGTERM)
	defer stop()
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", fmt.Sprintf(":%d", p.Config.Port))
	if err != nil {
		return fmt.Errorf("listen on PORT %d: %w", p.Config.Port, err)
	}
	p.Logger.InfoContext(ctx, "server is listening", "port", p.Config.Port)
	return p.Serve(ctx, listener)
}
