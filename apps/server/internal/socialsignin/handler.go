package socialsignin

import (
	"context"
	"net/http"

	"github.com/danielgtaylor/huma/v2"

	"spindrift/server/internal/auth"
	"spindrift/server/internal/httpapi"
	"spindrift/server/internal/platform"
)

// ExpireNoncesSweep deletes the nonces of abandoned sign-ins.
const ExpireNoncesSweep = "socialsignin:expire-nonces"

// IdentityProviders lists the configured providers.
type IdentityProviders struct {
	Providers []ProviderName `json:"providers" enum:"apple,google"`
}

// SignInNonce is the value that the provider must copy into the ID token.
type SignInNonce struct {
	Nonce string `json:"nonce"`
}

// SocialSignIn is an ID token whose nonce came from POST /auth/nonce.
type SocialSignIn struct {
	Provider          ProviderName `json:"provider" enum:"apple,google"`
	IDToken           string       `json:"idToken" minLength:"1" maxLength:"8192"`
	AuthorizationCode string       `json:"authorizationCode,omitempty" maxLength:"2048" doc:"Apple's code from the same sign-in. Account deletion needs it to revoke the authorization."`
}

type createNonceInput struct {
	httpapi.Client
}

type signInInput struct {
	httpapi.Client
	Body SocialSignIn
}

// Register adds the social sign-in routes for the providers that have a client id.
func Register(p *platform.Platform, providers []Provider) {
	s := &service{Platform: p, verifiers: map[ProviderName]*providerVerifier{}, appleGrants: registerAppleGrants(p, providers)}
	configured := IdentityProviders{Providers: []ProviderName{}}
	for _, provider := range providers {
		if len(provider.ClientIDs) > 0 {
			s.verifiers[provider.Name] = newProviderVerifier(provider, p.Clock)
			configured.Providers = append(configured.Providers, provider.Name)
		}
	}
	p.Jobs.RegisterSweep(ExpireNoncesSweep, nonceLifetime, s.deleteExpiredNonces)
	p.UserData.RegisterDeletionStep(s.detachIdentities)
	p.UserData.RegisterExportQuery("socialIdentities",
		"SELECT issuer, subject FROM social_identities WHERE user_id = $1 ORDER BY issuer, subject")

	huma.Register(p.API, huma.Operation{
		OperationID: "listIdentityProviders", Method: http.MethodGet, Path: "/auth/providers", Security: httpapi.Public,
		Summary: "List the configured social sign-in providers",
	}, func(context.Context, *struct{}) (*httpapi.Response[IdentityProviders], error) {
		return &httpapi.Response[IdentityProviders]{Body: configured}, nil
	})

	huma.Register(p.API, huma.Operation{
		OperationID: "createNonce", Method: http.MethodPost, Path: "/auth/nonce", Security: httpapi.Public,
		Summary: "Create a single-use nonce for a social sign-in",
	}, func(ctx context.Context, input *createNonceInput) (*httpapi.Response[SignInNonce], error) {
		nonce, err := s.createNonce(ctx, input.Network)
		return &httpapi.Response[SignInNonce]{Body: SignInNonce{Nonce: nonce}}, err
	})

	huma.Register(p.API, huma.Operation{
		OperationID: "verifyIdToken", Method: http.MethodPost, Path: "/auth/social", Security: httpapi.Public,
		Summary: "Exchange a provider's ID token for a token",
	}, func(ctx context.Context, input *signInInput) (*httpapi.Response[auth.SignInResult], error) {
		result, err := s.signIn(ctx, input.Body, input.Network)
		return &httpapi.Response[auth.SignInResult]{Body: result}, err
	})
}
