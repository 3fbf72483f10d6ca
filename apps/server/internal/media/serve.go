package media

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"net/http"
	"strconv"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/httpapi"
	"spindrift/server/internal/platform"
)

const (
	signatureLength = 16
	lookupTimeout   = 10 * time.Second
)

var errInvalidURL = apierror.New(apierror.Forbidden, "URL is expired or its signature is invalid")

// Route is one kind of file that is served by signed URL.
type Route struct {
	OperationID string
	Summary     string
	// Prefix is the URL path before the file's id.
	Prefix      string
	ContentType string
	// MinLifetime is how long a new URL is valid at least. It is valid for at most twice as long.
	MinLifetime time.Duration
}

// FindFile returns the path of the file with id. It runs on every request, so that hiding or
// deleting takes effect on URLs that are already issued.
type FindFile func(ctx context.Context, id uuid.UUID) (string, error)

// SignURL returns a URL relative to the API's address. It stays the same within a period of
// route.MinLifetime, so a refreshed list does not reload its images.
func (s *Store) SignURL(route Route, id string) string {
	expiresAt := s.clock.Now().Truncate(route.MinLifetime).Add(2 * route.MinLifetime)
	key := urlKey{prefix: route.Prefix, id: id, expiresAtMs: expiresAt.UnixMilli()}
	url, isCached := s.signedURLs.Peek(key)
	if !isCached {
		url = s.buildSignedURL(key)
		s.signedURLs.Add(key, url)
	}
	return url
}

// urlKey is everything that a signed URL depends on.
type urlKey struct {
	prefix, id  string
	expiresAtMs int64
}

func (s *Store) buildSignedURL(key urlKey) string {
	url := key.prefix + key.id + "?expires=" + strconv.FormatInt(key.expiresAtMs, 10)
	mac := hmac.New(sha256.New, s.signingKey)
	mac.Write([]byte(url))
	return url + "&signature=" + base64.RawURLEncoding.EncodeToString(mac.Sum(nil)[:signatureLength])
}

func (s *Store) isValidURL(c fiber.Ctx, route Route) bool {
	expected := s.buildSignedURL(urlKey{prefix: route.Prefix, id: c.Params("id"), expiresAtMs: fiber.Query[int64](c, "expires")})
	actual := route.Prefix + c.Params("id") + "?expires=" + c.Query("expires") + "&signature=" + c.Query("signature")
	return hmac.Equal([]byte(expected), []byte(actual)) && s.clock.Now().UnixMilli() < fiber.Query[int64](c, "expires")
}

// RegisterRoute serves the files of route, with range requests.
func (s *Store) RegisterRoute(p *platform.Platform, route Route, findFile FindFile) {
	p.API.OpenAPI().AddOperation(describeRoute(route))
	p.Router.Get(route.Prefix+":id", func(c fiber.Ctx) error {
		id, err := uuid.Parse(c.Params("id"))
		if err != nil || !s.isValidURL(c, route) {
			return errInvalidURL
		}
		ctx, cancel := context.WithTimeout(c.Context(), lookupTimeout)
		defer cancel()
		path, err := findFile(ctx, id)
		if err != nil {
			return err
		}
		// A negative CacheDuration keeps no handle of a file that may be deleted.
		if err := c.SendFile(path, fiber.SendFile{ByteRange: true, CacheDuration: -1}); err != nil {
			return err
		}
		c.Set(fiber.HeaderCacheControl, "private, no-cache")
		c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
		return nil
	})
}

func describeRoute(route Route) *huma.Operation {
	text := &huma.Schema{Type: huma.TypeString}
	return &huma.Operation{
		OperationID: route.OperationID, Summary: route.Summary, Security: httpapi.Public,
		Method: http.MethodGet, Path: route.Prefix + "{id}",
		Parameters: []*huma.Param{
			{Name: "id", In: "path", Required: true, Schema: text},
			{Name: "expires", In: "query", Required: true, Schema: text},
			{Name: "signature", In: "query", Required: true, Schema: text},
		},
		Responses: map[string]*huma.Response{
			"200": {Description: "The file, or with status 206 a range of it", Content: DescribeFile(route.ContentType)},
		},
	}
}

// DescribeFile returns the OpenAPI content of a binary body.
func DescribeFile(contentType string) map[string]*huma.MediaType {
	return map[string]*huma.MediaType{contentType: {Schema: &huma.Schema{Type: huma.TypeString, Format: "binary"}}}
}
