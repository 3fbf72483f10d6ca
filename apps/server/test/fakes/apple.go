package fakes

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"errors"
	"maps"
	"net/http"
	"slices"
	"sync"
	"sync/atomic"

	"github.com/golang-jwt/jwt/v5"

	"spindrift/server/internal/clock"
	"spindrift/server/internal/config"
)

// appleAuthorization is one rider's authorization of one app.
type appleAuthorization struct{ subject, clientID string }

// AppleAPI stands in for the token and revocation endpoints of the Sign in with Apple REST API.
type AppleAPI struct {
	// Settings are the only ones whose client secret it accepts.
	Settings config.Apple
	// IsDown makes every request fail with 503, and RefusedCount counts those requests.
	IsDown       atomic.Bool
	RefusedCount atomic.Int64

	publicKey *ecdsa.PublicKey
	clock     clock.Clock

	mutex           sync.Mutex
	codes           map[string]appleAuthorization
	refreshTokens   map[string]appleAuthorization
	revokedSubjects []string
}

// NewAppleAPI returns an API with a new developer key.
func NewAppleAPI(clock clock.Clock) (*AppleAPI, error) {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	if err != nil {
		return nil, err
	}
	keyBytes, err := x509.MarshalPKCS8PrivateKey(key)
	if err != nil {
		return nil, err
	}
	privateKey := pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: keyBytes})
	return &AppleAPI{
		Settings:  config.Apple{TeamID: "TEAM123456", KeyID: "KEY1234567", PrivateKey: string(privateKey)},
		publicKey: &key.PublicKey, clock: clock,
		codes: map[string]appleAuthorization{}, refreshTokens: map[string]appleAuthorization{},
	}, nil
}

// IssueCode returns a single-use authorization code, as the system's sign-in sheet does.
func (a *AppleAPI) IssueCode(subject, clientID string) string {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	code := rand.Text()
	a.codes[code] = appleAuthorization{subject: subject, clientID: clientID}
	return code
}

// ListRefreshTokens returns the tokens of subject that have not been revoked.
func (a *AppleAPI) ListRefreshTokens(subject string) []string {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	var tokens []string
	for token, authorization := range a.refreshTokens {
		if authorization.subject == subject {
			tokens = append(tokens, token)
		}
	}
	return tokens
}

// ListRevokedSubjects returns the subject of each revocation, oldest first.
func (a *AppleAPI) ListRevokedSubjects() []string {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	return slices.Clone(a.revokedSubjects)
}

// ServeHTTP handles POST /auth/token and POST /auth/revoke.
func (a *AppleAPI) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	switch {
	case a.IsDown.Load():
		a.RefusedCount.Add(1)
		writer.WriteHeader(http.StatusServiceUnavailable)
	case a.verifyClientSecret(request) != nil:
		writeAppleError(writer, "invalid_client")
	case request.URL.Path == "/auth/token" && request.PostFormValue("grant_type") == "authorization_code":
		a.exchangeCode(writer, request)
	case request.URL.Path == "/auth/revoke" && request.PostFormValue("token_type_hint") == "refresh_token":
		a.revokeToken(request)
	default:
		writeAppleError(writer, "invalid_request")
	}
}

func (a *AppleAPI) verifyClientSecret(request *http.Request) error {
	getKey := func(token *jwt.Token) (any, error) {
		if token.Header["kid"] != a.Settings.KeyID {
			return nil, errors.New("header kid is unknown")
		}
		return a.publicKey, nil
	}
	_, err := jwt.Parse(request.PostFormValue("client_secret"), getKey,
		jwt.WithValidMethods([]string{"ES256"}), jwt.WithTimeFunc(a.clock.Now), jwt.WithExpirationRequired(), jwt.WithIssuedAt(),
		jwt.WithIssuer(a.Settings.TeamID), jwt.WithSubject(request.PostFormValue("client_id")), jwt.WithAudience("https://appleid.apple.com"))
	return err
}

func (a *AppleAPI) exchangeCode(writer http.ResponseWriter, request *http.Request) {
	code := request.PostFormValue("code")
	authorization, isKnown := a.codes[code]
	if !isKnown || authorization.clientID != request.PostFormValue("client_id") {
		writeAppleError(writer, "invalid_grant")
		return
	}
	delete(a.codes, code)
	refreshToken := rand.Text()
	a.refreshTokens[refreshToken] = authorization
	writeJSON(writer, http.StatusOK, map[string]any{
		"access_token": rand.Text(), "token_type": "Bearer", "expires_in": 3600, "refresh_token": refreshToken,
	})
}

// revokeToken ends the whole authorization. An unknown token succeeds too.
func (a *AppleAPI) revokeToken(request *http.Request) {
	revoked := a.refreshTokens[request.PostFormValue("token")]
	if revoked.clientID == request.PostFormValue("client_id") {
		maps.DeleteFunc(a.refreshTokens, func(_ string, other appleAuthorization) bool { return other == revoked })
		a.revokedSubjects = append(a.revokedSubjects, revoked.subject)
	}
}

func writeAppleError(writer http.ResponseWriter, code string) {
	writeJSON(writer, http.StatusBadRequest, map[string]any{"error": code})
}

func writeJSON(writer http.ResponseWriter, status int, body map[string]any) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(status)
	_ = json.NewEncoder(writer).Encode(body) // A failed write is the client's error to report.
}
