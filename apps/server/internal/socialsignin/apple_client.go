package socialsignin

import (
	"context"
	"crypto/ecdsa"
	"crypto/elliptic"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"

	"spindrift/server/internal/clock"
	"spindrift/server/internal/config"
)

const (
	appleRequestTimeout  = 10 * time.Second
	clientSecretLifetime = 10 * time.Minute
	maxErrorBodyBytes    = 256
)

// AppleClient calls the Sign in with Apple REST API.
type AppleClient struct {
	baseURL    string
	settings   config.Apple
	privateKey *ecdsa.PrivateKey
	clock      clock.Clock
	httpClient *http.Client
}

// NewAppleClient validates settings. It returns nil when they have no private key.
func NewAppleClient(baseURL string, settings config.Apple, clock clock.Clock) (*AppleClient, error) {
	if settings.PrivateKey == "" {
		return nil, nil
	}
	if settings.TeamID == "" || settings.KeyID == "" {
		return nil, errors.New("APPLE_TEAM_ID and APPLE_KEY_ID must be set with APPLE_PRIVATE_KEY_FILE")
	}
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(settings.PrivateKey))
	if err != nil || privateKey.Curve != elliptic.P256() {
		return nil, errors.New("APPLE_PRIVATE_KEY_FILE must hold a P-256 private key in PEM format")
	}
	return &AppleClient{
		baseURL: baseURL, settings: settings, privateKey: privateKey, clock: clock,
		httpClient: &http.Client{Timeout: appleRequestTimeout},
	}, nil
}

// exchangeCode returns the refresh token of a single-use authorization code.
func (c *AppleClient) exchangeCode(ctx context.Context, clientID, code string) (string, error) {
	clientSecret, err := c.signClientSecret(clientID)
	if err != nil {
		return "", err
	}
	client := oauth2.Config{
		ClientID: clientID, ClientSecret: clientSecret,
		Endpoint: oauth2.Endpoint{TokenURL: c.baseURL + "/auth/token", AuthStyle: oauth2.AuthStyleInParams},
	}
	token, err := client.Exchange(context.WithValue(ctx, oauth2.HTTPClient, c.httpClient), code)
	if err != nil {
		return "", fmt.Errorf("exchange Apple authorization code: %w", err)
	}
	if token.RefreshToken == "" {
		return "", errors.New("exchange Apple authorization code: response has no refresh_token")
	}
	return token.RefreshToken, nil
}

// revokeToken is idempotent: Apple also answers 200 for a token that is already invalid.
func (c *AppleClient) revokeToken(ctx context.Context, clientID, refreshToken string) error {
	clientSecret, err := c.signClientSecret(clientID)
	if err != nil {
		return err
	}
	form := url.Values{
		"client_id": {clientID}, "client_secret": {clientSecret},
		"token": {refreshToken}, "token_type_hint": {"refresh_token"},
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.baseURL+"/auth/revoke", strings.NewReader(form.Encode()))
	if err != nil {
		return fmt.Errorf("build Apple revocation request: %w", err)
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := c.httpClient.Do(request)
	if err != nil {
		return fmt.Errorf("revoke Apple refresh token: %w", err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		body, _ := io.ReadAll(io.LimitReader(response.Body, maxErrorBodyBytes))
		return fmt.Errorf("revoke Apple refresh token: status %d, body %q", response.StatusCode, body)
	}
	return nil
}

func (c *AppleClient) signClientSecret(clientID string) (string, error) {
	now := c.clock.Now()
	// RegisteredClaims would encode aud as an array, and Apple documents a string.
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": c.settings.TeamID, "sub": clientID, "aud": appleURL,
		"iat": now.Unix(), "exp": now.Add(clientSecretLifetime).Unix(),
	})
	token.Header["kid"] = c.settings.KeyID
	clientSecret, err := token.SignedString(c.privateKey)
	if err != nil {
		return "", fmt.Errorf("sign Apple client secret: %w", err)
	}
	return clientSecret, nil
}
