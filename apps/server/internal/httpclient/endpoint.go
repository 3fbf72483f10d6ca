// Package httpclient calls the JSON services that the operator configures.
package httpclient

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"
)

const maxResponseBytes = 1 << 20

// Endpoint is a URL with an optional bearer token. Its errors name the setting, never the URL,
// which may contain a key.
type Endpoint struct {
	settingName string
	url         string
	token       string
	client      *http.Client
}

// NewEndpoint validates address, the value of the setting settingName.
func NewEndpoint(settingName, address, token string, timeout time.Duration) (*Endpoint, error) {
	parsed, err := url.Parse(address)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "https" && parsed.Scheme != "http") {
		return nil, fmt.Errorf("%s must be an absolute http or https URL", settingName)
	}
	return &Endpoint{settingName: settingName, url: address, token: token, client: &http.Client{Timeout: timeout}}, nil
}

// PostJSON sends body and decodes a response with status 200 into result.
func (e *Endpoint) PostJSON(ctx context.Context, body, result any) error {
	content, err := json.Marshal(body)
	if err != nil {
		return fmt.Errorf("encode request to %s: %w", e.settingName, err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, e.url, bytes.NewReader(content))
	if err != nil {
		return fmt.Errorf("build request to %s: %w", e.settingName, err)
	}
	request.Header.Set("Content-Type", "application/json")
	if e.token != "" {
		request.Header.Set("Authorization", "Bearer "+e.token)
	}

	response, err := e.client.Do(request)
	if err != nil {
		// The outer *url.Error repeats the URL.
		return fmt.Errorf("call %s: %w", e.settingName, errors.Unwrap(err))
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("%s returned status %d", e.settingName, response.StatusCode)
	}
	if err := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(result); err != nil {
		return fmt.Errorf("decode response of %s: %w", e.settingName, err)
	}
	return nil
}
