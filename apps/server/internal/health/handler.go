// Package health serves the liveness and readiness probes.
package health

import (
	"context"
	"net/http"
	"time"

	"github.com/danielgtaylor/huma/v2"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/httpapi"
	"spindrift/server/internal/platform"
)

const pingTimeout = 2 * time.Second

// Readiness is the state of a server that can reach PostgreSQL.
type Readiness struct {
	IsRedisAvailable bool `json:"isRedisAvailable" doc:"Sync and session upload work without Redis."`
}

// Register adds the probes.
func Register(p *platform.Platform) {
	huma.Register(p.API, huma.Operation{
		OperationID: "getHealth", Method: http.MethodGet, Path: "/health", Security: httpapi.Public,
		Summary: "Check that the process is running", DefaultStatus: http.StatusOK,
	}, func(context.Context, *struct{}) (*struct{}, error) { return nil, nil })

	huma.Register(p.API, huma.Operation{
		OperationID: "getReadiness", Method: http.MethodGet, Path: "/ready", Security: httpapi.Public,
		Summary: "Check that the server can reach PostgreSQL",
	}, func(ctx context.Context, _ *struct{}) (*httpapi.Response[Readiness], error) {
		ctx, cancel := context.WithTimeout(ctx, pingTimeout)
		defer cancel()
		if err := p.Pool.PingContext(ctx); err != nil {
			p.Logger.WarnContext(ctx, "database ping failed", "error", err)
			return nil, apierror.New(apierror.Unavailable, "database is unavailable")
		}
		return &httpapi.Response[Readiness]{Body: Readiness{IsRedisAvailable: p.Redis.Ping(ctx).Err() == nil}}, nil
	})
}
