package httpapi

import (
	"bytes"
	"context"
	"fmt"
	"log/slog"
	"net/netip"
	"runtime/debug"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/danielgtaylor/huma/v2/adapters/humafiber"
	"github.com/gofiber/fiber/v3"

	"spindrift/server/internal/apierror"
)

const (
	handlerTimeout = 30 * time.Second
	ipv6SubnetBits = 64
)

// logRequests logs the route pattern instead of the URL, which can hold coordinates or signatures.
func logRequests(logger *slog.Logger) fiber.Handler {
	return func(c fiber.Ctx) error {
		startedAt := time.Now()
		err := c.Next()
		if err != nil {
			err = WriteError(c, err)
		}
		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("method", c.Method()),
			slog.String("route", c.Route().Path),
			slog.Int("status", c.Response().StatusCode()),
			slog.Int64("durationUs", time.Since(startedAt).Microseconds()),
		}
		if cause, hasCause := c.Locals(errorCauseKey{}).(error); hasCause {
			level = slog.LevelError
			attributes = append(attributes, slog.Any("error", cause))
		}
		logger.LogAttrs(context.Background(), level, "request", attributes...)
		return err
	}
}

func convertPanic(_ fiber.Ctx, value any) error {
	return fmt.Errorf("panic: %v\n%s", value, debug.Stack())
}

func rejectNULInURL(c fiber.Ctx) error {
	if bytes.Contains(c.Request().Header.RequestURI(), []byte("%00")) {
		return apierror.New(apierror.InvalidRequest, "URL must not contain the NUL character")
	}
	return c.Next()
}

// limitHandlerDuration sets a deadline, because Fiber's context is never cancelled.
func limitHandlerDuration(ctx huma.Context, next func(huma.Context)) {
	timeoutCtx, cancel := context.WithTimeout(ctx.Context(), handlerTimeout+ctx.Operation().BodyReadTimeout)
	defer cancel()
	next(huma.WithContext(ctx, timeoutCtx))
}

// forbidCaching keeps responses out of the phone's HTTP disk cache, which outlives account deletion.
func forbidCaching(ctx huma.Context, next func(huma.Context)) {
	ctx.SetHeader(fiber.HeaderCacheControl, "no-store")
	next(ctx)
}

// Client is embedded in an operation's input to receive the caller's address.
type Client struct {
	// Network is the IPv4 address or the IPv6 /64 subnet, for use as a rate limit subject.
	Network string
}

// Resolve implements huma.Resolver.
func (c *Client) Resolve(ctx huma.Context) []error {
	c.Network = humafiber.Unwrap(ctx).IP()
	if address, err := netip.ParseAddr(c.Network); err == nil && address.Unmap().Is6() {
		c.Network = netip.PrefixFrom(address, ipv6SubnetBits).Masked().String()
	}
	return nil
}
