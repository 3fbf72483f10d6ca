package auth

import (
	"context"
	"net/http"
	"strings"

	"github.com/danielgtaylor/huma/v2"
	"github.com/danielgtaylor/huma/v2/adapters/humafiber"
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"spindrift/server/internal/httpapi"
	"spindrift/server/internal/ratelimit"
)

// RenewedTokenHeader is the response header that carries a renewed token.
const RenewedTokenHeader = "X-Renewed-Token"

type principalKey struct{}

// GetPrincipal returns the caller of an authenticated route. It panics on a public route.
func GetPrincipal(ctx context.Context) *Principal {
	return ctx.Value(principalKey{}).(*Principal)
}

// GetUserID returns the id of the caller of an authenticated route.
func GetUserID(ctx context.Context) uuid.UUID { return GetPrincipal(ctx).User.ID }

// GetBearerToken returns the token in the request's Authorization header.
func GetBearerToken(c fiber.Ctx) string {
	return strings.TrimPrefix(c.Get(fiber.HeaderAuthorization), "Bearer ")
}

// Middleware authenticates requests, renews tokens and limits each user's write rate.
type Middleware struct {
	Tokens    *Tokens
	Limiter   *ratelimit.Limiter
	WriteRule ratelimit.Rule
}

// HandleOperation is the huma middleware. It covers every operation that is not httpapi.Public.
func (m *Middleware) HandleOperation(ctx huma.Context, next func(huma.Context)) {
	if httpapi.IsPublic(ctx.Operation()) {
		next(ctx)
		return
	}
	c := humafiber.Unwrap(ctx)
	principal, err := m.authenticateRequest(ctx.Context(), c)
	if err != nil {
		_ = httpapi.WriteError(c, err) // Encoding an apierror.Error cannot fail.
		return
	}
	next(huma.WithValue(ctx, principalKey{}, principal))
}

// RequireToken is the middleware for a plain Fiber route, whose handler calls GetPrincipal(c.Context()).
func (m *Middleware) RequireToken(c fiber.Ctx) error {
	principal, err := m.authenticateRequest(c.Context(), c)
	if err != nil {
		return err
	}
	c.SetContext(context.WithValue(c.Context(), principalKey{}, principal))
	return c.Next()
}

func (m *Middleware) authenticateRequest(ctx context.Context, c fiber.Ctx) (*Principal, error) {
	principal, err := m.Tokens.Authenticate(ctx, GetBearerToken(c))
	if err != nil {
		return nil, err
	}
	if c.Method() != http.MethodGet {
		if err := m.Limiter.CountRequest(ctx, m.WriteRule, principal.User.ID.String()); err != nil {
			return nil, err
		}
	}
	if m.Tokens.isRenewalDue(principal) {
		token, err := m.Tokens.renewToken(ctx, principal)
		if err != nil {
			return nil, err
		}
		c.Set(RenewedTokenHeader, token)
	}
	return principal, nil
}
