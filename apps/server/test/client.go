package test

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/apierror"
)

// Without keep-alive, a graceful shutdown has no idle connection to wait for.
var httpClient = &http.Client{Timeout: time.Minute, Transport: &http.Transport{DisableKeepAlives: true}}

// JSON is a request body literal.
type JSON = map[string]any

// Client calls one server instance with a bearer token, or with none if Token is empty.
type Client struct {
	UserID uuid.UUID
	Email  string
	Token  string

	server *Server
}

// NewClient returns a client that sends token.
func (s *Server) NewClient(token string) *Client { return &Client{Token: token, server: s} }

// CreateRider creates a user and returns a signed-in client.
func (s *Server) CreateRider() *Client {
	s.t.Helper()
	email := uuid.NewString() + "@spindrift.test"
	userID, err := s.Users.FindOrCreateUser(s.t.Context(), &email)
	require.NoError(s.t, err)
	result, err := s.Tokens.IssueToken(s.t.Context(), userID)
	require.NoError(s.t, err)
	return &Client{UserID: userID, Email: email, Token: result.Token, server: s}
}

// SetUserColumn writes a column of the rider's users row, such as paid_until or is_moderator.
func (c *Client) SetUserColumn(column string, value any) {
	c.server.t.Helper()
	require.NoError(c.server.t, c.server.DB.Table("users").Where("id = ?", c.UserID).Update(column, value).Error)
}

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c *Client) Post(path string, body any) Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c *Client) Put(path string, body any) Response { return c.Send(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends a request. A []byte body is sent unchanged, and any other non-nil body as JSON.
func (c *Client) Send(method, path string, body any) Response {
	t := c.server.t
	t.Helper()
	content, isRaw := body.([]byte)
	if !isRaw && body != nil {
		var err error
		content, err = json.Marshal(body)
		require.NoError(t, err)
	}
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, bytes.NewReader(content))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := httpClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, t: t}
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "response body: %s", r.Body)
}

// RequireError fails the test unless the response is the API error with the expected code.
func (r Response) RequireError(expected apierror.Code) apierror.Error {
	r.t.Helper()
	var actual apierror.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &actual), "status %d, response body: %s", r.Status, r.Body)
	require.Equal(r.t, expected, actual.Code, "response body: %s", r.Body)
	require.Equal(r.t, actual.GetStatus(), r.Status)
	return actual
}

// DecodeBody requires a successful response and returns its JSON body.
func DecodeBody[T any](response Response) T {
	response.t.Helper()
	response.RequireSuccess()
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// CountStatuses returns the number of responses with each status.
func CountStatuses(responses []Response) map[int]int {
	countByStatus := map[int]int{}
	for _, response := range responses {
		countByStatus[response.Status]++
	}
	return countByStatus
}
