// Package export streams all of a user's data as one JSON document.
package export

import (
	"context"
	"io"
	"net/http"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/danielgtaylor/huma/v2/adapters/humafiber"
	"github.com/gofiber/fiber/v3"
	"golang.org/x/sync/semaphore"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/auth"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/ratelimit"
	"spindrift/server/internal/user"
)

const (
	streamTimeout = 10 * time.Minute
	// A slow download can hold a database connection, so exports get a quarter of the pool.
	poolShareDivisor = 4
)

var exportRule = ratelimit.Rule{Name: "exports", Limit: 10, Window: time.Hour}

type handler struct {
	*platform.Platform
	slots *semaphore.Weighted
}

// Register adds GET /me/export.
func Register(p *platform.Platform) {
	registerCoreSections(&p.UserData)
	h := &handler{Platform: p, slots: semaphore.NewWeighted(int64(max(1, p.Config.DatabasePoolSize/poolShareDivisor)))}

	huma.Register(p.API, huma.Operation{
		OperationID: "exportAccountData", Method: http.MethodGet, Path: "/me/export",
		Summary: "Download all of the caller's data",
		Responses: map[string]*huma.Response{"200": {
			Description: "formatVersion, exportedAt, profile and one array for each kind of data. " +
				"A failure during the transfer aborts the connection.",
			Content: map[string]*huma.MediaType{
				fiber.MIMEApplicationJSON: {Schema: &huma.Schema{Type: huma.TypeObject, AdditionalProperties: true}},
			},
		}},
	}, h.startExport)
}

func (h *handler) startExport(ctx context.Context, _ *struct{}) (*huma.StreamResponse, error) {
	account := auth.GetPrincipal(ctx).User
	if err := h.Limiter.CountRequest(ctx, exportRule, account.ID.String()); err != nil {
		return nil, err
	}
	if !h.slots.TryAcquire(1) {
		return nil, apierror.New(apierror.Unavailable, "too many exports are running")
	}
	reader, writer := io.Pipe()
	// The stream outlives the handler, whose context is cancelled when it returns.
	go h.streamDocument(context.WithoutCancel(ctx), &account, writer)

	return &huma.StreamResponse{Body: func(response huma.Context) {
		response.SetHeader(fiber.HeaderContentType, fiber.MIMEApplicationJSON)
		// fasthttp closes reader when the response ends or the client disconnects.
		humafiber.Unwrap(response).Response().SetBodyStream(reader, -1)
	}}, nil
}

// streamDocument passes a failure to the pipe, so that the client cannot take a partial document
// for a complete one.
func (h *handler) streamDocument(ctx context.Context, account *user.User, writer *io.PipeWriter) {
	ctx, cancel := context.WithTimeout(ctx, streamTimeout)
	defer cancel()
	err := writeDocument(ctx, h.Platform, account, writer)
	if err != nil {
		h.Logger.WarnContext(ctx, "export was not completed", "error", err)
	}
	h.slots.Release(1)
	writer.CloseWithError(err)
}
