// Package apierror defines the one error type that clients receive.
// Any other error becomes a 500 whose cause is only logged.
package apierror

import (
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"time"
)

// Error is the body of every error response.
type Error struct {
	Code    Code          `json:"code"`
	Message string        `json:"message"`
	Details []ErrorDetail `json:"details,omitempty"`

	// RetryAfter is sent as the Retry-After header when it is positive.
	RetryAfter time.Duration `json:"-"`
}

// ErrorDetail identifies one invalid input value.
type ErrorDetail struct {
	Location string `json:"location" example:"body.name"`
	Message  string `json:"message"`
}

// New returns an error whose formatted message is sent to the client.
func New(code Code, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// HasCode reports whether err wraps an Error with the given code.
func HasCode(err error, code Code) bool {
	apiError, isAPIError := errors.AsType[*Error](err)
	return isAPIError && apiError.Code == code
}

func (e *Error) Error() string { return string(e.Code) + ": " + e.Message }

// GetStatus implements huma.StatusError.
func (e *Error) GetStatus() int { return statusByCode[e.Code] }

// GetHeaders implements huma.HeadersError.
func (e *Error) GetHeaders() http.Header {
	if e.RetryAfter <= 0 {
		return nil
	}
	return http.Header{"Retry-After": {strconv.Itoa(int(e.RetryAfter.Seconds()) + 1)}}
}
