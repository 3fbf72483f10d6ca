package socialsignin_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/auth"
	"spindrift/server/internal/socialsignin"
	"spindrift/server/internal/user"
	"spindrift/server/test"
	"spindrift/server/test/fakes"
)

type fixture struct {
	*test.Server
	google *fakes.IdentityProvider
}

func createFixture(t *testing.T) fixture {
	server, google := test.NewServerWithGoogle(t)
	return fixture{Server: server, google: google}
}

// createToken returns a valid token with a verified email, except for overrides.
func (f fixture) createToken(overrides test.JSON) string {
	claims := test.JSON{"sub": "subject-1", "email": "rider@example.com", "email_verified": true}
	maps.Copy(claims, overrides)
	return f.CreateIDToken(f.google, claims)
}

func (f fixture) signIn(overrides test.JSON) auth.SignInResult {
	return test.DecodeBody[auth.SignInResult](f.SubmitIDToken(f.createToken(overrides)))
}

func TestValidTokenSignsInToANewAccount(t *testing.T) {
	f := createFixture(t)

	result := f.signIn(nil)

	assert.Equal(t, "rider@example.com", test.DecodeBody[user.Profile](f.NewClient(result.Token).Get("/me")).Email)
}

func TestEveryConfiguredClientIDIsAccepted(t *testing.T) {
	f := createFixture(t)

	for _, clientID := range f.google.ClientIDs {
		assert.NotEmpty(t, f.signIn(test.JSON{"aud": clientID}).Token)
	}
}

func TestInvalidClaimsAreRefused(t *testing.T) {
	f := createFixture(t)

	for name, claims := range map[string]test.JSON{
		"wrong audience": {"aud": "another-app"},
		"wrong issuer":   {"iss": "https://other.spindrift.test"},
		"expired":        {"exp": f.Clock.Now().Add(-time.Second).Unix()},
		"unknown nonce":  {"nonce": "made-up"},
		"no nonce":       {"nonce": nil},
		"no subject":     {"sub": nil},
	} {
		t.Log(name)
		f.SubmitIDToken(f.createToken(claims)).RequireError(socialsignin.InvalidIDToken)
	}
}

func TestTokenSignedWithAnotherKeyIsRefused(t *testing.T) {
	f := createFixture(t)
	otherKey, err := fakes.StartIdentityProvider(socialsignin.Google, f.Clock)
	require.NoError(t, err)
	defer otherKey.Close()

	f.SubmitIDToken(f.CreateIDToken(otherKey, test.JSON{"sub": "subject-1"})).RequireError(socialsignin.InvalidIDToken)
}

func TestTextThatIsNoTokenIsRefused(t *testing.T) {
	createFixture(t).SubmitIDToken("not a token").RequireError(socialsignin.InvalidIDToken)
}

func TestReplayedTokenIsRefused(t *testing.T) {
	f := createFixture(t)
	token := f.createToken(nil)

	responses := test.RunConcurrently(4, func(int) test.Response { return f.SubmitIDToken(token) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 3}, test.CountStatuses(responses))
}

func TestNonceExpiresAfterTenMinutes(t *testing.T) {
	f := createFixture(t)
	token := f.createToken(nil)

	f.Clock.Advance(10 * time.Minute)

	f.SubmitIDToken(token).RequireError(socialsignin.InvalidIDToken)
}

func TestSweepDeletesOnlyExpiredNonces(t *testing.T) {
	f := createFixture(t)
	f.createToken(nil)
	f.Clock.Advance(10 * time.Minute)
	f.createToken(nil)

	require.NoError(t, f.Jobs.RunJob(t.Context(), socialsignin.ExpireNoncesSweep, ""))

	var rowCount int64
	require.NoError(t, f.DB.Table("sign_in_nonces").Count(&rowCount).Error)
	assert.EqualValues(t, 1, rowCount)
}

func TestVerifiedEmailLinksToItsAccount(t *testing.T) {
	f := createFixture(t)

	for _, isVerified := range []any{true, "true"} {
		rider := f.CreateRider()
		actual := f.signIn(test.JSON{"sub": rider.UserID, "email": rider.Email, "email_verified": isVerified})
		assert.Equal(t, rider.UserID, actual.Profile.ID)
	}
}

func TestUnverifiedEmailCreatesAnAccountWithoutIt(t *testing.T) {
	f := createFixture(t)

	for _, isVerified := range []any{false, "false", nil} {
		rider := f.CreateRider()
		actual := f.signIn(test.JSON{"sub": rider.UserID, "email": rider.Email, "email_verified": isVerified})
		assert.NotEqual(t, rider.UserID, actual.Profile.ID)
		assert.Empty(t, actual.Profile.Email)
	}
}

func TestIdentityKeepsItsAccountWhenItsEmailChanges(t *testing.T) {
	f := createFixture(t)
	expected := f.signIn(nil).Profile.ID

	assert.Equal(t, expected, f.signIn(test.JSON{"email": f.CreateRider().Email}).Profile.ID)
}

func TestConcurrentFirstSignInsCreateOneAccount(t *testing.T) {
	f := createFixture(t)

	results := test.RunConcurrently(4, func(int) auth.SignInResult { return f.signIn(test.JSON{"email": nil}) })

	for _, actual := range results {
		assert.Equal(t, results[0].Profile.ID, actual.Profile.ID)
	}
}

func TestIdentityOfADeletedAccountStartsANewOne(t *testing.T) {
	f := createFixture(t)
	deleted := f.signIn(nil)
	f.NewClient(deleted.Token).Delete("/me").RequireSuccess()

	assert.NotEqual(t, deleted.Profile.ID, f.signIn(nil).Profile.ID)
}

func TestOnlyProvidersWithAClientIDAreListed(t *testing.T) {
	server := test.NewServer(t, func(options *test.Options) {
		options.Adapters.IdentityProviders = []socialsignin.Provider{
			{Name: socialsignin.Apple}, {Name: socialsignin.Google, ClientIDs: []string{"ios-client"}},
		}
	})

	actual := test.DecodeBody[socialsignin.IdentityProviders](server.NewClient("").Get("/auth/providers"))

	assert.Equal(t, []socialsignin.ProviderName{socialsignin.Google}, actual.Providers)
}

func TestUnconfiguredProviderIsRefused(t *testing.T) {
	f := createFixture(t)
	body := socialsignin.SocialSignIn{Provider: socialsignin.Apple, IDToken: f.createToken(nil)}

	f.NewClient("").Post("/auth/social", body).RequireError(apierror.NotFound)
}
