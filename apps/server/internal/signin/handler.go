package signin

import (
	"context"
	"net/http"
	"time"

	"github.com/danielgtaylor/huma/v2"

	"spindrift/server/internal/auth"
	"spindrift/server/internal/httpapi"
	"spindrift/server/internal/mail"
	"spindrift/server/internal/platform"
)

// The names of this feature's sweeps.
const (
	ExpireCodesSweep        = "signin:expire-codes"
	ExpireAuthSessionsSweep = "signin:expire-auth-sessions"
)

type sendCodeInput struct {
	httpapi.Client
	Body struct {
		Email string `json:"email" maxLength:"320"`
	}
}

type verifyCodeInput struct {
	httpapi.Client
	Body struct {
		Email string `json:"email" maxLength:"320"`
		Code  string `json:"code" maxLength:"32" doc:"Six digits. Spaces and hyphens are ignored."`
	}
}

// Register adds the sign-in routes and sweeps.
func Register(p *platform.Platform, mailer mail.Sender) {
	s := &service{Platform: p, mailer: mailer, hashKey: p.Config.DeriveKey("sign-in-code")}
	p.Jobs.RegisterSweep(ExpireCodesSweep, time.Minute, s.deleteExpiredCodes)
	p.Jobs.RegisterSweep(ExpireAuthSessionsSweep, time.Hour, p.Tokens.DeleteExpiredSessions)

	huma.Register(p.API, huma.Operation{
		OperationID: "sendCode", Method: http.MethodPost, Path: "/auth/code", Security: httpapi.Public,
		Summary: "Send a sign-in code by email",
	}, func(ctx context.Context, input *sendCodeInput) (*struct{}, error) {
		return nil, s.sendCode(ctx, input.Body.Email, input.Network)
	})

	huma.Register(p.API, huma.Operation{
		OperationID: "verifyCode", Method: http.MethodPost, Path: "/auth/verify", Security: httpapi.Public,
		Summary: "Exchange a sign-in code for a token",
	}, func(ctx context.Context, input *verifyCodeInput) (*httpapi.Response[auth.SignInResult], error) {
		result, err := s.verifyCode(ctx, input.Body.Email, input.Body.Code, input.Network)
		return &httpapi.Response[auth.SignInResult]{Body: result}, err
	})

	huma.Register(p.API, huma.Operation{
		OperationID: "signOut", Method: http.MethodPost, Path: "/auth/sign-out",
		Summary: "Revoke this device's tokens",
	}, func(ctx context.Context, _ *struct{}) (*struct{}, error) {
		return nil, p.Tokens.RevokeTokens(ctx, auth.GetPrincipal(ctx).AuthSessionID)
	})
}
