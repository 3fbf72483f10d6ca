package conditions

import (
	"context"
	"net/http"
	"time"

	"github.com/danielgtaylor/huma/v2"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/auth"
	"spindrift/server/internal/httpapi"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/ratelimit"
)

// SweepName is the job that deletes expired snapshots.
const SweepName = "conditions:expire"

var requestRule = ratelimit.Rule{Name: "conditions", Limit: 1000, Window: time.Hour}

type getConditionsInput struct {
	Body ForecastLocation
}

// Register adds the conditions route. With a nil provider, it answers 503.
func Register(p *platform.Platform, provider Provider) {
	forecasts := &service{db: p.DB, clock: p.Clock, logger: p.Logger, provider: provider}
	p.Jobs.RegisterSweep(SweepName, time.Hour, forecasts.deleteExpiredSnapshots)

	huma.Register(p.API, huma.Operation{
		OperationID: "getConditions", Method: http.MethodPost, Path: "/conditions",
		Summary:     "Get the hourly forecast for a position",
		Description: "A POST keeps the position out of URLs, and so out of proxy logs and crash reports.",
	}, func(ctx context.Context, input *getConditionsInput) (*httpapi.Response[ConditionsSnapshot], error) {
		if provider == nil {
			return nil, apierror.New(apierror.Unavailable, "no forecast feed is configured")
		}
		if err := p.Limiter.CountRequest(ctx, requestRule, auth.GetUserID(ctx).String()); err != nil {
			return nil, err
		}
		snapshot, err := forecasts.getSnapshot(ctx, input.Body)
		if err != nil {
			return nil, err
		}
		return &httpapi.Response[ConditionsSnapshot]{Body: snapshot}, nil
	})
}
