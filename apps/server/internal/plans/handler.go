package plans

import (
	"context"
	"net/http"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"

	"spindrift/server/internal/auth"
	"spindrift/server/internal/changefeed"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/user"
)

type savePlanInput struct {
	ID   uuid.UUID `path:"id" format:"uuid"`
	Body PlanFields
}

type deletePlanInput struct {
	ID uuid.UUID `path:"id" format:"uuid"`
}

// Register adds the plan routes.
func Register(p *platform.Platform) {
	changefeed.DescribeKind[Plan](p.API, changeKind)

	huma.Register(p.API, huma.Operation{
		OperationID: "savePlan", Method: http.MethodPut, Path: "/plans/{id}",
		Summary: "Create or replace a plan",
	}, func(ctx context.Context, input *savePlanInput) (*struct{}, error) {
		return nil, SavePlan(ctx, p, Plan{UserID: auth.GetUserID(ctx), ID: input.ID, PlanFields: input.Body})
	})

	huma.Register(p.API, huma.Operation{
		OperationID: "deletePlan", Method: http.MethodDelete, Path: "/plans/{id}",
		Summary: "Delete a plan",
	}, func(ctx context.Context, input *deletePlanInput) (*struct{}, error) {
		return nil, p.Users.RunWrite(ctx, auth.GetUserID(ctx), func(tx *user.Tx) error {
			return deletePlan(tx, input.ID)
		})
	})
}
