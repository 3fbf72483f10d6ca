package httpapi_test

import (
	"context"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/danielgtaylor/huma/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/httpapi"
)

// testPeer is the remote address of requests sent through fiber.App.Test.
const testPeer = "0.0.0.0"

func resolveNetwork(t *testing.T, trustedProxies []string, forwardedFor string) string {
	router := httpapi.NewRouter(slog.New(slog.DiscardHandler), trustedProxies)
	huma.Get(httpapi.NewAPI(router), "/", func(_ context.Context, input *struct{ httpapi.Client }) (*httpapi.Response[[]byte], error) {
		return &httpapi.Response[[]byte]{Body: []byte(input.Network)}, nil
	})
	request := httptest.NewRequest(http.MethodGet, "/", nil)
	request.Header.Set("X-Forwarded-For", forwardedFor)

	response, err := router.Test(request)
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return string(body)
}

func TestForwardedForIsIgnoredFromAnUntrustedPeer(t *testing.T) {
	assert.Equal(t, testPeer, resolveNetwork(t, nil, "192.0.2.1"))
}

func TestClientIsTheAddressThatTheTrustedProxyAppended(t *testing.T) {
	assert.Equal(t, "192.0.2.2", resolveNetwork(t, []string{testPeer}, "192.0.2.1, 192.0.2.2"))
}

func TestIPv6ClientsAreGroupedBySubnet(t *testing.T) {
	assert.Equal(t, "2001:db8:0:1::/64", resolveNetwork(t, []string{testPeer}, "2001:db8:0:1::5"))
}
