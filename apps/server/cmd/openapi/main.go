// Command openapi writes openapi.yaml in the working directory. It needs no database.
package main

import (
	"log/slog"
	"os"

	"spindrift/server/internal/app"
	"spindrift/server/internal/clock"
	"spindrift/server/internal/config"
)

func main() {
	if err := writeOpenAPI(); err != nil {
		slog.Error("OpenAPI generation failed", "error", err)
		os.Exit(1)
	}
}

func writeOpenAPI() error {
	// The addresses are parsed, but never connected to.
	settings := config.Config{DatabaseURL: "postgres://localhost", RedisURL: "redis://localhost"}
	p, err := app.New(settings, clock.System{}, slog.Default(), app.Adapters{})
	if err != nil {
		return err
	}
	defer p.Close()
	document, err := p.API.OpenAPI().YAML()
	if err != nil {
		return err
	}
	return os.WriteFile("openapi.yaml", document, 0o644) //nolint:gosec // A committed source file.
}
