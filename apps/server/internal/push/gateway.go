package push

import (
	"context"
	"time"

	"spindrift/server/internal/config"
	"spindrift/server/internal/httpclient"
)

const gatewayTimeout = 10 * time.Second

type gatewayClient struct {
	endpoint *httpclient.Endpoint
}

// NewGatewayClient returns the Sender for the operator's gateway, or nil when settings.URL is empty.
// docs/push-gateway.md describes the format.
func NewGatewayClient(settings config.PushGateway) (Sender, error) {
	if settings.URL == "" {
		return nil, nil
	}
	endpoint, err := httpclient.NewEndpoint("PUSH_GATEWAY_URL", settings.URL, settings.Token, gatewayTimeout)
	if err != nil {
		return nil, err
	}
	return gatewayClient{endpoint: endpoint}, nil
}

func (c gatewayClient) SendNotifications(ctx context.Context, notifications []Notification) ([]string, error) {
	var response struct {
		InvalidTokens []string `json:"invalidTokens"`
	}
	err := c.endpoint.PostJSON(ctx, map[string]any{"notifications": notifications}, &response)
	return response.InvalidTokens, err
}
