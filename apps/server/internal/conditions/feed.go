package conditions

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"

	"spindrift/server/internal/clock"
	"spindrift/server/internal/config"
)

const maxFeedResponseBytes = 1 << 20

type feedClient struct {
	settings config.Forecast
	clock    clock.Clock
	http     *http.Client
}

// NewFeedClient returns the Provider for the operator's feed, or nil when settings.URL is empty.
// docs/forecast-feed.md describes the format.
func NewFeedClient(settings config.Forecast, clock clock.Clock) (Provider, error) {
	if settings.URL == "" {
		return nil, nil
	}
	address, err := url.Parse(settings.URL)
	if err != nil || address.Host == "" || (address.Scheme != "https" && address.Scheme != "http") {
		return nil, errors.New("FORECAST_URL must be an absolute http or https URL")
	}
	if settings.Timeout <= 0 || settings.Timeout >= loadTimeout {
		return nil, fmt.Errorf("FORECAST_TIMEOUT must be above 0 and below %s, but is %s", loadTimeout, settings.Timeout)
	}
	return &feedClient{settings: settings, clock: clock, http: &http.Client{Timeout: settings.Timeout}}, nil
}

func (c *feedClient) FetchForecast(ctx context.Context, location ForecastLocation) (Forecast, error) {
	body, err := json.Marshal(location)
	if err != nil {
		return Forecast{}, fmt.Errorf("encode forecast request: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.settings.URL, bytes.NewReader(body))
	if err != nil {
		return Forecast{}, fmt.Errorf("build forecast request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")
	if c.settings.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.settings.Token)
	}

	response, err := c.http.Do(request)
	if err != nil {
		// The outer *url.Error repeats FORECAST_URL, which may contain a key.
		return Forecast{}, fmt.Errorf("call forecast feed: %w", errors.Unwrap(err))
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return Forecast{}, fmt.Errorf("forecast feed returned status %d", response.StatusCode)
	}

	var content feedResponse
	if err := json.NewDecoder(io.LimitReader(response.Body, maxFeedResponseBytes)).Decode(&content); err != nil {
		return Forecast{}, fmt.Errorf("decode forecast feed response: %w", err)
	}
	return content.convertToForecast(c.clock.Now())
}
