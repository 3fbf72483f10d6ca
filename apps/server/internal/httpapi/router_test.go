package httpapi_test

import (
	"bytes"
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"strings"
	"testing"

	"github.com/danielgtaylor/huma/v2"
	"github.com/stretchr/testify/assert"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/user"
	"spindrift/server/test"
)

func TestBadInputGetsAShortClientError(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()
	manyFields := test.JSON{}
	for index := range 1000 {
		manyFields[strings.Repeat("x", 500)+fmt.Sprint(index)] = index
	}

	for name, body := range map[string]any{
		"malformed JSON":    []byte(`{"displayName":`),
		"empty body":        nil,
		"wrong type":        test.JSON{"travelMode": strings.Repeat("x", 100_000)},
		"NUL character":     test.JSON{"displayName": "Ma\x00ya"},
		"many extra fields": manyFields,
	} {
		response := rider.Put("/me", body)

		response.RequireError(apierror.InvalidRequest)
		assert.Less(t, len(response.Body), 2000, name)
	}
}

func TestEscapedBackslashIsNotANULCharacter(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()

	actual := test.DecodeBody[user.Profile](rider.Put("/me", test.JSON{"displayName": `\u0000`}))

	assert.Equal(t, `\u0000`, actual.DisplayName)
}

func TestNULCharacterInURLIsRefused(t *testing.T) {
	t.Parallel()
	test.NewServer(t).CreateRider().Get("/me?name=%00").RequireError(apierror.InvalidRequest)
}

func TestOversizedBodyIsRefused(t *testing.T) {
	t.Parallel()
	body := test.JSON{"displayName": strings.Repeat("x", 1<<20)}
	test.NewServer(t).CreateRider().Put("/me", body).RequireError(apierror.PayloadTooLarge)
}

func TestResponseMustNotBeCached(t *testing.T) {
	t.Parallel()

	response := test.NewServer(t).CreateRider().Get("/sync")

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestUnknownRouteHasTheErrorFormat(t *testing.T) {
	t.Parallel()
	test.NewServer(t).NewClient("").Get("/unknown").RequireError(apierror.NotFound)
}

// newFailingServer adds GET /fail, which runs fail, and logs to logs.
func newFailingServer(t *testing.T, logs *bytes.Buffer, fail func(p *platform.Platform) error) *test.Server {
	return test.NewServer(t, func(options *test.Options) {
		options.Logger = slog.New(slog.NewJSONHandler(logs, nil))
		options.BeforeServe = func(p *platform.Platform) {
			huma.Get(p.API, "/fail", func(context.Context, *struct{}) (*struct{}, error) { return nil, fail(p) })
		}
	})
}

func TestInternalFailureIsLoggedButNotRevealed(t *testing.T) {
	for name, fail := range map[string]func(p *platform.Platform) error{
		"panic":          func(*platform.Platform) error { panic("private_cause") },
		"database error": func(p *platform.Platform) error { return p.DB.Exec("SELECT private_cause").Error },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			var logs bytes.Buffer
			server := newFailingServer(t, &logs, fail)

			response := server.CreateRider().Get("/fail")

			assert.Equal(t, http.StatusInternalServerError, response.Status)
			assert.JSONEq(t, `{"code":"internal","message":"internal server error"}`, string(response.Body))
			server.NewClient("").Get("/health").RequireSuccess()
			server.Stop()
			assert.Contains(t, logs.String(), "private_cause")
		})
	}
}

func TestRequestLogHoldsNoEmailTokenOrCoordinates(t *testing.T) {
	t.Parallel()
	var logs bytes.Buffer
	server := test.NewServer(t, func(options *test.Options) { options.Logger = slog.New(slog.NewJSONHandler(&logs, nil)) })
	rider := server.CreateRider()

	rider.Post("/auth/code?lat=36.0265123", test.JSON{"email": rider.Email}).RequireSuccess()
	server.Stop()

	assert.Contains(t, logs.String(), "/auth/code")
	for _, secret := range []string{rider.Email, rider.Token, "36.0265123"} {
		assert.NotContains(t, logs.String(), secret)
	}
}
