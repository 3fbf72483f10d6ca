package fakes

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/json"
	"maps"
	"net/http"
	"net/http/httptest"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/coreos/go-oidc/v3/oidc/oidctest"

	"spindrift/server/internal/clock"
	"spindrift/server/internal/socialsignin"
)

const (
	keyID      = "signing-key"
	rsaKeyBits = 2048
)

// IdentityProvider is an OpenID Connect provider on loopback that signs any claims.
type IdentityProvider struct {
	socialsignin.Provider
	// AppleAPI is nil for another provider.
	AppleAPI *AppleAPI
	// Close stops its HTTP server.
	Close func()

	key   *rsa.PrivateKey
	clock clock.Clock
}

// StartIdentityProvider starts a provider with a new key and two client ids.
func StartIdentityProvider(name socialsignin.ProviderName, clock clock.Clock) (*IdentityProvider, error) {
	key, err := rsa.GenerateKey(rand.Reader, rsaKeyBits)
	if err != nil {
		return nil, err
	}
	mux := http.NewServeMux()
	mux.Handle("/keys", &oidctest.Server{PublicKeys: []oidctest.PublicKey{{PublicKey: key.Public(), KeyID: keyID, Algorithm: oidc.RS256}}})
	server := httptest.NewServer(mux)
	settings := socialsignin.Provider{
		// The issuer omits the port, so that stored identities still match after a restart.
		Name: name, Issuer: "https://" + string(name) + ".spindrift.test",
		KeysURL: server.URL + "/keys", ClientIDs: []string{"ios-client", "android-client"},
	}
	provider := &IdentityProvider{Provider: settings, Close: server.Close, key: key, clock: clock}
	if name == socialsignin.Apple {
		if err := provider.addAppleAPI(mux, server.URL); err != nil {
			server.Close()
			return nil, err
		}
	}
	return provider, nil
}

func (p *IdentityProvider) addAppleAPI(mux *http.ServeMux, baseURL string) (err error) {
	if p.AppleAPI, err = NewAppleAPI(p.clock); err != nil {
		return err
	}
	mux.Handle("POST /auth/", p.AppleAPI)
	p.AppleClient, err = socialsignin.NewAppleClient(baseURL, p.AppleAPI.Settings, p.clock)
	return err
}

// SignIDToken returns a token for the first client id that is valid for an hour. claims override that.
func (p *IdentityProvider) SignIDToken(claims map[string]any) (string, error) {
	allClaims := map[string]any{"iss": p.Issuer, "aud": p.ClientIDs[0], "exp": p.clock.Now().Add(time.Hour).Unix()}
	maps.Copy(allClaims, claims)
	payload, err := json.Marshal(allClaims)
	if err != nil {
		return "", err
	}
	return oidctest.SignIDToken(p.key, keyID, oidc.RS256, string(payload)), nil
}
