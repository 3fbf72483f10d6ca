package apierror

import (
	"maps"
	"net/http"
	"slices"

	"github.com/danielgtaylor/huma/v2"
)

// Code is the stable identifier on which clients branch.
type Code string

var statusByCode = map[Code]int{}

// The codes that several features share. A feature defines its own codes with DefineCode.
var (
	InvalidRequest       = DefineCode("invalid_request", http.StatusBadRequest)
	UnknownTrick         = DefineCode("unknown_trick", http.StatusBadRequest)
	Unauthorized         = DefineCode("unauthorized", http.StatusUnauthorized)
	AccountDeleted       = DefineCode("account_deleted", http.StatusUnauthorized)
	Forbidden            = DefineCode("forbidden", http.StatusForbidden)
	FreeLimitReached     = DefineCode("free_limit_reached", http.StatusForbidden)
	SubscriptionRequired = DefineCode("subscription_required", http.StatusForbidden)
	NotFound             = DefineCode("not_found", http.StatusNotFound)
	PayloadTooLarge      = DefineCode("payload_too_large", http.StatusRequestEntityTooLarge)
	RateLimited          = DefineCode("rate_limited", http.StatusTooManyRequests)
	Internal             = DefineCode("internal", http.StatusInternalServerError)
	Unavailable          = DefineCode("unavailable", http.StatusServiceUnavailable)
)

// DefineCode maps a code to its HTTP status and adds it to the OpenAPI enum.
// It must be called in a package-level variable declaration.
func DefineCode(code Code, status int) Code {
	statusByCode[code] = status
	return code
}

// Schema lists every defined code.
func (Code) Schema(huma.Registry) *huma.Schema {
	schema := &huma.Schema{Type: huma.TypeString}
	for _, code := range slices.Sorted(maps.Keys(statusByCode)) {
		schema.Enum = append(schema.Enum, string(code))
	}
	return schema
}
