package main

import (
	"context"
	"log/slog"

	"github.com/gofiber/fiber/v3"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/mail"
	"spindrift/server/internal/signin"
	"spindrift/server/test/fakes"
)

// loggingMailbox logs each email instead of sending it.
type loggingMailbox struct {
	fakes.Mailbox
	logger *slog.Logger
}

// SendMessage logs at the warning level, so that codes stay visible when request logs are off.
func (m *loggingMailbox) SendMessage(ctx context.Context, message mail.Message) error {
	m.logger.WarnContext(ctx, "email logged, not sent", "to", message.To, "subject", message.Subject)
	return m.Mailbox.SendMessage(ctx, message)
}

// serveCode handles GET /dev/mail?email=.
func (m *loggingMailbox) serveCode(c fiber.Ctx) error {
	email, err := signin.NormalizeEmail(c.Query("email"))
	if err != nil {
		return err
	}
	code := m.GetCode(email)
	if code == "" {
		return apierror.New(apierror.NotFound, "no code was sent to %s", email)
	}
	return c.JSON(fiber.Map{"code": code})
}
