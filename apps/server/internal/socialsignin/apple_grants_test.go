package socialsignin_test

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/auth"
	"spindrift/server/internal/deletion"
	"spindrift/server/internal/socialsignin"
	"spindrift/server/test"
	"spindrift/server/test/fakes"
)

const appleSubject = "apple-subject"

type appleFixture struct {
	*test.Server
	t        *testing.T
	provider *fakes.IdentityProvider
	apple    *fakes.AppleAPI
}

func createAppleFixture(t *testing.T) appleFixture {
	t.Parallel()
	provider, err := fakes.StartIdentityProvider(socialsignin.Apple, &fakes.Clock{})
	require.NoError(t, err)
	t.Cleanup(provider.Close)
	return appleFixture{Server: test.NewServer(t, withProvider(provider.Provider)), t: t, provider: provider, apple: provider.AppleAPI}
}

func withProvider(provider socialsignin.Provider) func(options *test.Options) {
	return func(options *test.Options) { options.Adapters.IdentityProviders = []socialsignin.Provider{provider} }
}

// restartWithClient replaces the server by one on the same data that calls Apple with client.
func (f appleFixture) restartWithClient(client *socialsignin.AppleClient) appleFixture {
	f.Stop()
	provider := f.provider.Provider
	provider.AppleClient = client
	f.Server = f.StartInstance(withProvider(provider))
	return f
}

// issueCode uses the second client id, so that a call with the first one would be refused.
func (f appleFixture) issueCode(subject string) string {
	return f.apple.IssueCode(subject, f.provider.ClientIDs[1])
}

func (f appleFixture) signIn(subject, code string) *test.Client {
	idToken := f.CreateIDToken(f.provider, test.JSON{"sub": subject, "aud": f.provider.ClientIDs[1]})
	body := socialsignin.SocialSignIn{Provider: socialsignin.Apple, IDToken: idToken, AuthorizationCode: code}
	return f.NewClient(test.DecodeBody[auth.SignInResult](f.NewClient("").Post("/auth/social", body)).Token)
}

func (f appleFixture) signInAndWaitForExchange(subject string) *test.Client {
	rider := f.signIn(subject, f.issueCode(subject))
	f.waitUntil(func() bool { return f.countGrants("encrypted_code IS NOT NULL") == 0 })
	require.NotEmpty(f.t, f.apple.ListRefreshTokens(subject))
	return rider
}

// deleteDuringOutage returns once the revocation job has failed and Apple is available again.
func (f appleFixture) deleteDuringOutage(rider *test.Client) {
	f.apple.IsDown.Store(true)
	rider.Delete("/me").RequireSuccess()
	f.waitForRefusals(1)
	f.apple.IsDown.Store(false)
}

func (f appleFixture) countGrants(condition string) int64 {
	var grantCount int64
	assert.NoError(f.t, f.DB.Table("apple_grants").Where(condition).Count(&grantCount).Error)
	return grantCount
}

func (f appleFixture) runSweep(sweepName string) {
	require.NoError(f.t, f.Jobs.RunJob(f.t.Context(), sweepName, ""))
}

func (f appleFixture) waitUntil(condition func() bool) {
	f.t.Helper()
	require.Eventually(f.t, condition, time.Minute, 20*time.Millisecond)
}

func (f appleFixture) waitForRefusals(count int64) {
	f.waitUntil(func() bool { return f.apple.RefusedCount.Load() >= count })
}

func (f appleFixture) waitForRevocation(subject string) {
	f.t.Helper()
	f.waitUntil(func() bool { return len(f.apple.ListRefreshTokens(subject)) == 0 })
}

func TestDeletionRevokesOnlyTheRidersAppleGrant(t *testing.T) {
	f := createAppleFixture(t)
	rider := f.signInAndWaitForExchange(appleSubject)
	f.signInAndWaitForExchange("other-subject")

	rider.Delete("/me").RequireSuccess()

	f.waitForRevocation(appleSubject)
	f.runSweep(socialsignin.AppleGrantSweep)
	assert.NotEmpty(t, f.apple.ListRefreshTokens("other-subject"))
}

func TestRevokedAppleGrantIsDeleted(t *testing.T) {
	f := createAppleFixture(t)

	f.signInAndWaitForExchange(appleSubject).Delete("/me").RequireSuccess()

	f.waitUntil(func() bool { return f.countGrants("true") == 0 })
}

func TestAppleRefreshTokenIsStoredEncrypted(t *testing.T) {
	f := createAppleFixture(t)

	f.signInAndWaitForExchange(appleSubject)

	var stored []byte
	require.NoError(t, f.DB.Raw("SELECT encrypted_refresh_token FROM apple_grants").Row().Scan(&stored))
	require.NotEmpty(t, stored)
	assert.NotContains(t, string(stored), f.apple.ListRefreshTokens(appleSubject)[0])
}

func TestSignInAndDeletionDoNotWaitForApple(t *testing.T) {
	f := createAppleFixture(t)
	requestStarted, mayRespond := make(chan struct{}, 10), make(chan struct{})
	stalledApple := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) {
		requestStarted <- struct{}{}
		<-mayRespond
	}))
	defer stalledApple.Close()
	defer close(mayRespond)
	client, err := socialsignin.NewAppleClient(stalledApple.URL, f.apple.Settings, f.Clock)
	require.NoError(t, err)
	f = f.restartWithClient(client)
	f.signIn(appleSubject, "first-code")
	<-requestStarted

	actual := f.signIn(appleSubject, "second-code").Delete("/me")

	assert.Equal(t, http.StatusNoContent, actual.Status)
}

func TestFailedRevocationIsRepeatedAfterThePurge(t *testing.T) {
	f := createAppleFixture(t)
	f.deleteDuringOutage(f.signInAndWaitForExchange(appleSubject))
	f.runSweep(deletion.PurgeSweep)

	f.runSweep(socialsignin.AppleGrantSweep)

	assert.Empty(t, f.apple.ListRefreshTokens(appleSubject))
}

func TestCodeThatIsPendingAtTheDeletionIsExchangedAndRevoked(t *testing.T) {
	f := createAppleFixture(t)
	f.apple.IsDown.Store(true)
	f.signIn(appleSubject, f.issueCode(appleSubject)).Delete("/me").RequireSuccess()
	f.waitForRefusals(2)
	f.apple.IsDown.Store(false)

	f.runSweep(socialsignin.AppleGrantSweep)

	assert.Equal(t, []string{appleSubject}, f.apple.ListRevokedSubjects())
}

func TestExpiredCodeLeavesTheEarlierTokenToRevoke(t *testing.T) {
	f := createAppleFixture(t)
	f.signInAndWaitForExchange(appleSubject)
	rider := f.signIn(appleSubject, "unknown-code")
	f.Clock.Advance(5 * time.Minute)

	rider.Delete("/me").RequireSuccess()

	f.waitForRevocation(appleSubject)
}

func TestSigningUpAgainCancelsAPendingRevocation(t *testing.T) {
	f := createAppleFixture(t)
	f.deleteDuringOutage(f.signInAndWaitForExchange(appleSubject))

	f.signInAndWaitForExchange(appleSubject)

	f.runSweep(socialsignin.AppleGrantSweep)
	assert.Empty(t, f.apple.ListRevokedSubjects())
}

func TestAccountThatSignedUpAgainWithoutACodeInheritsTheGrant(t *testing.T) {
	f := createAppleFixture(t)
	f.deleteDuringOutage(f.signInAndWaitForExchange(appleSubject))
	rider := f.signIn(appleSubject, "")
	f.runSweep(socialsignin.AppleGrantSweep)
	require.Empty(t, f.apple.ListRevokedSubjects())

	rider.Delete("/me").RequireSuccess()

	f.waitForRevocation(appleSubject)
}

func TestGrantThatCannotBeRevokedIsDeletedAfterFourteenDays(t *testing.T) {
	f := createAppleFixture(t)
	rider := f.signInAndWaitForExchange(appleSubject)
	f.apple.IsDown.Store(true)
	rider.Delete("/me").RequireSuccess()
	f.Clock.Advance(14 * 24 * time.Hour)

	f.runSweep(socialsignin.AppleGrantSweep)

	assert.Zero(t, f.countGrants("true"))
}

func TestCodeIsIgnoredWithoutAPrivateKey(t *testing.T) {
	f := createAppleFixture(t).restartWithClient(nil)

	f.signIn(appleSubject, f.issueCode(appleSubject))

	assert.Zero(t, f.countGrants("true"))
}

func TestRiderWhoSignedInWithoutACodeCanBeDeleted(t *testing.T) {
	rider := createAppleFixture(t).signIn(appleSubject, "")

	rider.Delete("/me").RequireSuccess()

	rider.Get("/me").RequireError(apierror.AccountDeleted)
}
