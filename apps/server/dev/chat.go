package main

import (
	"context"
	"log/slog"
	"strings"

	"github.com/gofiber/fiber/v3"

	"spindrift/server/internal/push"
	"spindrift/server/test/fakes"
)

// loggingPushGateway logs each notification, and keeps it for the preview's push stand-in.
type loggingPushGateway struct {
	fakes.PushGateway
	logger *slog.Logger
}

func (g *loggingPushGateway) SendNotifications(ctx context.Context, notifications []push.Notification) ([]string, error) {
	for _, notification := range notifications {
		g.logger.InfoContext(ctx, "push", "token", notification.Token, "title", notification.Title, "body", notification.Body)
	}
	return g.PushGateway.SendNotifications(ctx, notifications)
}

// serveNotifications handles GET /dev/push.
func (g *loggingPushGateway) serveNotifications(c fiber.Ctx) error {
	return c.JSON(g.TakeNotifications(c.Query("token")))
}

// copySocketToken moves the preview's token from the query to the Authorization header, which a
// browser cannot set on a WebSocket handshake.
func copySocketToken(c fiber.Ctx) error {
	if token := c.Query("previewToken"); token != "" && strings.EqualFold(c.Get(fiber.HeaderUpgrade), "websocket") {
		c.Request().Header.Set(fiber.HeaderAuthorization, "Bearer "+token)
	}
	return c.Next()
}
