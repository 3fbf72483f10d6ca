package socialsignin

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"

	"spindrift/server/internal/clock"
	"spindrift/server/internal/config"
	"spindrift/server/internal/signin"
)

const (
	keyFetchTimeout = 10 * time.Second
	appleURL        = "https://appleid.apple.com"
)

// ProviderName identifies a provider in the API.
type ProviderName string

// The supported providers.
const (
	Google ProviderName = "google"
	Apple  ProviderName = "apple"
)

// Provider is an OpenID Connect provider. Without ClientIDs it is not offered.
type Provider struct {
	Name      ProviderName
	Issuer    string
	KeysURL   string
	ClientIDs []string
	// AppleClient is nil for Google, and for Apple without a private key.
	AppleClient *AppleClient
}

// ListProviders returns Google and Apple with the client ids of settings.
func ListProviders(settings config.Config, clock clock.Clock) ([]Provider, error) {
	appleClient, err := NewAppleClient(appleURL, settings.Apple, clock)
	if err != nil {
		return nil, err
	}
	return []Provider{
		{Name: Apple, Issuer: appleURL, KeysURL: appleURL + "/auth/keys", ClientIDs: settings.AppleClientIDs, AppleClient: appleClient},
		{Name: Google, Issuer: "https://accounts.google.com", KeysURL: "https://www.googleapis.com/oauth2/v3/certs", ClientIDs: settings.GoogleClientIDs},
	}, nil
}

// identity is the verified content of an ID token.
type identity struct {
	issuer, subject, clientID, nonce string
	// email is nil unless the provider has verified it.
	email *string
}

type providerVerifier struct {
	issuer string
	// go-oidc accepts one audience per verifier.
	audienceVerifiers []*oidc.IDTokenVerifier
}

// newProviderVerifier fetches no key until the first token is verified.
func newProviderVerifier(provider Provider, clock clock.Clock) *providerVerifier {
	keyContext := oidc.ClientContext(context.Background(), &http.Client{Timeout: keyFetchTimeout})
	keys := oidc.NewRemoteKeySet(keyContext, provider.KeysURL)
	verifier := &providerVerifier{issuer: provider.Issuer}
	for _, clientID := range provider.ClientIDs {
		verifier.audienceVerifiers = append(verifier.audienceVerifiers,
			oidc.NewVerifier(provider.Issuer, keys, &oidc.Config{ClientID: clientID, Now: clock.Now}))
	}
	return verifier
}

// verifyToken checks the signature, issuer, audience and expiry, but not the nonce.
func (v *providerVerifier) verifyToken(ctx context.Context, rawToken string) (identity, error) {
	var failures error
	for _, verifier := range v.audienceVerifiers {
		token, err := verifier.Verify(ctx, rawToken)
		if err == nil {
			return v.readIdentity(token)
		}
		failures = errors.Join(failures, err)
	}
	return identity{}, failures
}

func (v *providerVerifier) readIdentity(token *oidc.IDToken) (identity, error) {
	var claims struct {
		Email string `json:"email"`
		// Apple sends a boolean or a string.
		EmailVerified any `json:"email_verified"`
	}
	if err := token.Claims(&claims); err != nil {
		return identity{}, fmt.Errorf("decode claims: %w", err)
	}
	if token.Subject == "" {
		return identity{}, errors.New("claim sub is empty")
	}
	// Google has two spellings of its issuer, so the configured one is the key.
	result := identity{issuer: v.issuer, subject: token.Subject, clientID: token.Audience[0], nonce: token.Nonce}
	email, err := signin.NormalizeEmail(claims.Email)
	if err == nil && (claims.EmailVerified == true || claims.EmailVerified == "true") {
		result.email = &email
	}
	return result, nil
}
