package signin_test

import (
	"context"
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/auth"
	"spindrift/server/internal/mail"
	"spindrift/server/internal/signin"
	"spindrift/server/test"
)

const (
	email = "maya@spindrift.test"
	// wrongCode has seven digits, so it never matches.
	wrongCode = "0000000"
)

func requestCode(server *test.Server, email string) test.Response {
	return server.NewClient("").Post("/auth/code", test.JSON{"email": email})
}

func receiveCode(server *test.Server) string {
	requestCode(server, email).RequireSuccess()
	return server.Mailbox.GetCode(email)
}

func verifyCode(server *test.Server, code string) test.Response {
	return server.NewClient("").Post("/auth/verify", test.JSON{"email": email, "code": code})
}

func TestFirstSignInCreatesAnAccountWithDefaults(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)

	result := test.DecodeBody[auth.SignInResult](verifyCode(server, receiveCode(server)))

	assert.JSONEq(t, `{
		"id": "`+result.Profile.ID.String()+`", "email": "maya@spindrift.test", "displayName": "Rider",
		"avatarUrl": null, "sports": [], "homeSpotId": null, "travelMode": false, "units": "metric",
		"isOnboarded": false, "notifyCrewMessages": true, "showMessagePreviews": true,
		"isPaid": false, "paidUntil": null, "createdAt": 1781524800000
	}`, string(server.NewClient(result.Token).Get("/me").Body))
}

func TestSecondSignInReturnsTheSameAccount(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)

	first := test.DecodeBody[auth.SignInResult](verifyCode(server, receiveCode(server)))
	second := test.DecodeBody[auth.SignInResult](verifyCode(server, receiveCode(server)))

	assert.Equal(t, first.Profile, second.Profile)
}

func TestTypedEmailAndPastedCodeAreNormalised(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	requestCode(server, "  Maya@Spindrift.TEST ").RequireSuccess()
	code := server.Mailbox.GetCode(email)

	verifyCode(server, code[:3]+" "+code[3:]+"\n").RequireSuccess()
}

func TestInvalidEmailIsRefused(t *testing.T) {
	for _, input := range []string{
		"", "maya", "maya@spindrift", "Maya <maya@spindrift.test>", "a@spindrift.test, b@spindrift.test",
		"maya@spindrift.test\r\nBcc: b@spindrift.test",
	} {
		_, err := signin.NormalizeEmail(input)
		assert.True(t, apierror.HasCode(err, apierror.InvalidRequest), input)
	}
}

func TestResponsesDoNotRevealWhetherAnAccountExists(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	listResponses := func(email string) []any {
		sent := requestCode(server, email)
		verified := server.NewClient("").Post("/auth/verify", test.JSON{"email": email, "code": wrongCode})
		return []any{sent.Status, sent.Body, verified.Status, verified.Body}
	}

	assert.Equal(t, listResponses(server.CreateRider().Email), listResponses(email))
}

func TestCodeIsSingleUseUnderConcurrency(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	code := receiveCode(server)

	responses := test.RunConcurrently(5, func(int) test.Response { return verifyCode(server, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 4}, test.CountStatuses(responses))
}

func TestFifthAttemptCanSucceed(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	code := receiveCode(server)
	for range 4 {
		verifyCode(server, wrongCode).RequireError(signin.InvalidCode)
	}

	verifyCode(server, code).RequireSuccess()
}

func TestConcurrentGuessesGetFiveAttempts(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	code := receiveCode(server)

	responses := test.RunConcurrently(20, func(int) test.Response { return verifyCode(server, wrongCode) })

	assert.Equal(t, map[int]int{http.StatusBadRequest: 5, http.StatusTooManyRequests: 15}, test.CountStatuses(responses))
	verifyCode(server, code).RequireError(signin.TooManyAttempts)
}

func TestNewCodeResetsTheAttemptCount(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	receiveCode(server)
	for range 5 {
		verifyCode(server, wrongCode)
	}

	verifyCode(server, receiveCode(server)).RequireSuccess()
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	code := receiveCode(server)

	server.Clock.Advance(10 * time.Minute)

	verifyCode(server, code).RequireError(signin.CodeExpired)
}

func TestSweepDeletesOnlyExpiredCodes(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	requestCode(server, "earlier@spindrift.test").RequireSuccess()
	server.Clock.Advance(10 * time.Minute)
	receiveCode(server)

	require.NoError(t, server.Jobs.RunJob(t.Context(), signin.ExpireCodesSweep, ""))

	var rowCount int64
	require.NoError(t, server.DB.Table("sign_in_codes").Count(&rowCount).Error)
	assert.EqualValues(t, 1, rowCount)
}

func TestStoredHashDependsOnTheSecretKey(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	otherInstance := server.StartInstance(func(options *test.Options) { options.Config.SecretKey = "another key" })

	verifyCode(otherInstance, receiveCode(server)).RequireError(signin.CodeExpired)
}

func TestCodesAreRateLimitedPerEmailUntilTheWindowEnds(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t, func(options *test.Options) { options.Config.SignInCodesPerEmail = 1 })
	receiveCode(server)

	response := requestCode(server, email)

	response.RequireError(apierror.RateLimited)
	assert.Equal(t, "3601", response.Header.Get("Retry-After"))
	server.Clock.Advance(time.Hour)
	requestCode(server, email).RequireSuccess()
}

func TestCodesAreRateLimitedPerIP(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t, func(options *test.Options) { options.Config.SignInCodesPerIP = 1 })
	receiveCode(server)

	requestCode(server, "other@spindrift.test").RequireError(apierror.RateLimited)
}

type failingMailer struct{}

func (failingMailer) SendMessage(context.Context, mail.Message) error {
	return errors.New("relay is down")
}

func TestMailFailureIsReported(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t, func(options *test.Options) { options.Adapters.Mailer = failingMailer{} })

	requestCode(server, email).RequireError(apierror.Unavailable)
}
