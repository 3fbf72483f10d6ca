// Package httpapi configures Fiber and huma: middleware, error responses and OpenAPI conventions.
package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"log/slog"
	"regexp"
	"time"

	"github.com/bytedance/sonic"
	"github.com/danielgtaylor/huma/v2"
	"github.com/danielgtaylor/huma/v2/adapters/humafiber"
	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/recover"
)

const (
	bearerScheme = "bearer"

	// The transfer timeouts allow a 50 MB clip on a slow mobile connection.
	transferTimeout = 10 * time.Minute
	idleTimeout     = 2 * time.Minute

	// writeBufferSize lets one system call send a page of a list.
	writeBufferSize = 16 << 10
)

// Public is the Security value of an operation that needs no token.
var Public = []map[string][]string{}

// IsPublic reports whether operation overrides the default bearer requirement.
func IsPublic(operation *huma.Operation) bool {
	return operation.Security != nil && len(operation.Security) == 0
}

// NewRouter returns a Fiber app with the production middleware.
func NewRouter(logger *slog.Logger, trustedProxies []string) *fiber.App {
	router := fiber.New(fiber.Config{
		Immutable:                    true,
		StreamRequestBody:            true,
		DisablePreParseMultipartForm: true,
		WriteBufferSize:              writeBufferSize,
		ReadTimeout:                  transferTimeout,
		WriteTimeout:                 transferTimeout,
		IdleTimeout:                  idleTimeout,
		ErrorHandler:                 WriteError,
		TrustProxy:                   true,
		TrustProxyConfig:             fiber.TrustProxyConfig{Proxies: trustedProxies},
		ProxyHeader:                  fiber.HeaderXForwardedFor,
		EnableIPValidation:           true,
	})
	router.Use(logRequests(logger), recover.New(recover.Config{PanicHandler: convertPanic}), rejectNULInURL)
	return router
}

// NewAPI returns the huma API on router. Operations need a bearer token unless they are Public.
func NewAPI(router *fiber.App) huma.API {
	config := huma.DefaultConfig("Spindrift API", "1.0.0")
	config.Info.Description = "Times are epoch milliseconds. A renewed token is returned in the X-Renewed-Token header."
	config.CreateHooks = nil
	config.DocsPath, config.OpenAPIPath, config.SchemasPath = "", "", ""
	config.Components.SecuritySchemes = map[string]*huma.SecurityScheme{
		bearerScheme: {Type: "http", Scheme: "bearer", BearerFormat: "JWT"},
	}
	config.Security = []map[string][]string{{bearerScheme: {}}}
	format := huma.Format{Marshal: marshalJSON, Unmarshal: unmarshalJSON}
	config.Formats = map[string]huma.Format{"application/json": format, "json": format}

	api := humafiber.New(router, config)
	api.UseMiddleware(limitHandlerDuration, forbidCaching)
	return api
}

// responseEncoder is about three times as fast as encoding/json. Like it, it replaces invalid UTF-8.
var responseEncoder = sonic.Config{ValidateString: true}.Froze()

func marshalJSON(writer io.Writer, value any) error {
	return responseEncoder.NewEncoder(writer).Encode(value)
}

var (
	// nulEscape matches \u0000 whose backslash is not itself escaped.
	nulEscape = regexp.MustCompile(`[^\\](\\\\)*\\u0000`)
	errNUL    = errors.New("text must not contain the NUL character")
)

// unmarshalJSON refuses U+0000, which PostgreSQL cannot store in text.
func unmarshalJSON(data []byte, target any) error {
	if bytes.Contains(data, []byte(`\u0000`)) && nulEscape.Match(data) {
		return errNUL
	}
	return json.Unmarshal(data, target)
}
