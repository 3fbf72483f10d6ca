package conditions

import (
	"context"
	"fmt"

	"spindrift/server/internal/clock"
	"spindrift/server/internal/config"
	"spindrift/server/internal/httpclient"
)

type feedClient struct {
	endpoint *httpclient.Endpoint
	clock    clock.Clock
}

// NewFeedClient returns the Provider for the operator's feed, or nil when settings.URL is empty.
// docs/forecast-feed.md describes the format.
func NewFeedClient(settings config.Forecast, clock clock.Clock) (Provider, error) {
	if settings.URL == "" {
		return nil, nil
	}
	endpoint, err := httpclient.NewEndpoint("FORECAST_URL", settings.URL, settings.Token, settings.Timeout)
	if err != nil {
		return nil, err
	}
	if settings.Timeout <= 0 || settings.Timeout >= loadTimeout {
		return nil, fmt.Errorf("FORECAST_TIMEOUT must be above 0 and below %s, but is %s", loadTimeout, settings.Timeout)
	}
	return &feedClient{endpoint: endpoint, clock: clock}, nil
}

func (c *feedClient) FetchForecast(ctx context.Context, location ForecastLocation) (Forecast, error) {
	var content feedResponse
	if err := c.endpoint.PostJSON(ctx, location, &content); err != nil {
		return Forecast{}, err
	}
	return content.convertToForecast(c.clock.Now())
}
