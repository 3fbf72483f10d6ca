package auth_test

import (
	"slices"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/auth"
	"spindrift/server/internal/signin"
	"spindrift/server/internal/user"
	"spindrift/server/test"
)

func renewToken(t *testing.T, server *test.Server, rider *test.Client) *test.Client {
	server.Clock.Advance(auth.RenewalAge)
	token := rider.Get("/me").Header.Get(auth.RenewedTokenHeader)
	require.NotEmpty(t, token)
	return server.NewClient(token)
}

func TestRecentTokenIsNotRenewed(t *testing.T) {
	t.Parallel()
	assert.Empty(t, test.NewServer(t).CreateRider().Get("/me").Header.Get(auth.RenewedTokenHeader))
}

func TestTokenExpires(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider := server.CreateRider()

	server.Clock.Advance(auth.TokenLifetime)

	rider.Get("/me").RequireError(apierror.Unauthorized)
}

func TestRenewedTokenOutlivesTheOriginal(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	renewed := renewToken(t, server, server.CreateRider())

	server.Clock.Advance(auth.TokenLifetime - time.Hour)
	require.NoError(t, server.Jobs.RunJob(t.Context(), signin.ExpireAuthSessionsSweep, ""))

	renewed.Get("/me").RequireSuccess()
}

func TestSignOutRevokesEveryTokenOfTheDevice(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	original := server.CreateRider()
	renewed := renewToken(t, server, original)

	renewed.Post("/auth/sign-out", nil).RequireSuccess()

	original.Get("/me").RequireError(apierror.Unauthorized)
	renewed.Get("/me").RequireError(apierror.Unauthorized)
}

func TestSignOutKeepsOtherDevicesSignedIn(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider := server.CreateRider()
	otherDevice, err := server.Tokens.IssueToken(t.Context(), rider.UserID)
	require.NoError(t, err)

	rider.Post("/auth/sign-out", nil).RequireSuccess()

	server.NewClient(otherDevice.Token).Get("/me").RequireSuccess()
}

func TestConcurrentRequestsAreEachCheckedWithTheirOwnToken(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	first, second, signedOut, deleted := server.CreateRider(), server.CreateRider(), server.CreateRider(), server.CreateRider()
	signedOut.Post("/auth/sign-out", nil).RequireSuccess()
	deleted.Delete("/me").RequireSuccess()
	riders := []*test.Client{first, deleted, second, signedOut}

	responses := test.RunConcurrently(100, func(index int) test.Response { return riders[index%len(riders)].Get("/me") })

	for round := range slices.Chunk(responses, len(riders)) {
		assert.Equal(t, first.UserID, test.DecodeBody[user.Profile](round[0]).ID)
		round[1].RequireError(apierror.AccountDeleted)
		assert.Equal(t, second.UserID, test.DecodeBody[user.Profile](round[2]).ID)
		round[3].RequireError(apierror.Unauthorized)
	}
}

func TestTokenWithoutTheServersSignatureIsRefused(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	parsed, _, err := jwt.NewParser().ParseUnverified(server.CreateRider().Token, jwt.MapClaims{})
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("another key"),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		token, err := jwt.NewWithClaims(method, parsed.Claims).SignedString(key)
		require.NoError(t, err)
		server.NewClient(token).Get("/me").RequireError(apierror.Unauthorized)
	}
}

func TestExpiredTokenOfAPurgedUserReportsAccountDeleted(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider := server.CreateRider()

	require.NoError(t, server.DB.Delete(&user.User{ID: rider.UserID}).Error)
	server.Clock.Advance(auth.TokenLifetime)

	rider.Get("/me").RequireError(apierror.AccountDeleted)
}

func TestWriteInFlightIsRefusedAfterDeletion(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider := server.CreateRider()
	rider.SetUserColumn("deleted_at", server.Clock.Now())

	err := server.Users.RunWrite(t.Context(), rider.UserID, func(*user.Tx) error { return nil })

	assert.ErrorIs(t, err, user.ErrDeleted)
}

func TestWritesAreRateLimitedPerUser(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t, func(options *test.Options) { options.Config.WritesPerUser = 1 })
	rider := server.CreateRider()
	rider.Delete("/goals/kite").RequireSuccess()

	rider.Delete("/goals/kite").RequireError(apierror.RateLimited)

	rider.Get("/me").RequireSuccess()
	server.CreateRider().Delete("/goals/kite").RequireSuccess()
}
