package push_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/config"
	"spindrift/server/internal/push"
)

func sendThroughGateway(t *testing.T, handler http.HandlerFunc) ([]string, error) {
	gateway := httptest.NewServer(handler)
	defer gateway.Close()
	sender, err := push.NewGatewayClient(config.PushGateway{URL: gateway.URL, Token: "gateway-token"})
	require.NoError(t, err)
	return sender.SendNotifications(t.Context(), []push.Notification{{
		PushDevice: push.PushDevice{Platform: "ios", Token: "a1"},
		ID:         "m1", Title: "Crew", Body: "Hello", Data: map[string]string{"crewId": "c1"},
	}})
}

func TestGatewayExchangeHasTheDocumentedFormat(t *testing.T) {
	invalidTokens, err := sendThroughGateway(t, func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		assert.Equal(t, "Bearer gateway-token", request.Header.Get("Authorization"))
		assert.JSONEq(t, `{"notifications": [
			{"platform": "ios", "token": "a1", "id": "m1", "title": "Crew", "body": "Hello", "data": {"crewId": "c1"}}
		]}`, string(body))
		_, _ = io.WriteString(writer, `{"invalidTokens": ["a1"]}`)
	})

	require.NoError(t, err)
	assert.Equal(t, []string{"a1"}, invalidTokens)
}

func TestGatewayFailureIsAnError(t *testing.T) {
	_, err := sendThroughGateway(t, func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(http.StatusBadGateway) })

	require.ErrorContains(t, err, "status 502")
}

func TestPushIsOffWithoutAGatewayURL(t *testing.T) {
	sender, err := push.NewGatewayClient(config.PushGateway{})

	require.NoError(t, err)
	assert.Nil(t, sender)
}

func TestRelativeGatewayURLIsRefused(t *testing.T) {
	_, err := push.NewGatewayClient(config.PushGateway{URL: "/push"})

	require.ErrorContains(t, err, "PUSH_GATEWAY_URL")
}
