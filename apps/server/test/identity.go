package test

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/require"

	"spindrift/server/internal/socialsignin"
	"spindrift/server/test/fakes"
)

// NewServerWithGoogle starts a server whose only social provider is a local stand-in for Google.
func NewServerWithGoogle(t testing.TB, configure ...func(options *Options)) (*Server, *fakes.IdentityProvider) {
	t.Helper()
	google, err := fakes.StartIdentityProvider(socialsignin.Google, &fakes.Clock{})
	require.NoError(t, err)
	t.Cleanup(google.Close)
	addProvider := func(options *Options) { options.Adapters.IdentityProviders = []socialsignin.Provider{google.Provider} }
	return NewServer(t, append(configure, addProvider)...), google
}

// CreateIDToken returns a token of provider with a new nonce from the server, unless claims has one.
func (s *Server) CreateIDToken(provider *fakes.IdentityProvider, claims JSON) string {
	s.t.Helper()
	allClaims := JSON{"nonce": DecodeBody[socialsignin.SignInNonce](s.NewClient("").Post("/auth/nonce", nil)).Nonce}
	maps.Copy(allClaims, claims)
	token, err := provider.SignIDToken(allClaims)
	require.NoError(s.t, err)
	return token
}

// SubmitIDToken signs in with Google.
func (s *Server) SubmitIDToken(idToken string) Response {
	return s.NewClient("").Post("/auth/social", socialsignin.SocialSignIn{Provider: socialsignin.Google, IDToken: idToken})
}
