package goals

import (
	"context"
	"net/http"

	"github.com/danielgtaylor/huma/v2"

	"spindrift/server/internal/auth"
	"spindrift/server/internal/catalog"
	"spindrift/server/internal/changefeed"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/user"
)

type saveGoalInput struct {
	Sport catalog.Sport `path:"sport"`
	Body  struct {
		TrickID string `json:"trickId"`
	}
}

type deleteGoalInput struct {
	Sport catalog.Sport `path:"sport"`
}

// Register adds the goal routes.
func Register(p *platform.Platform) {
	changefeed.DescribeKind[Goal](p.API, changeKind)

	huma.Register(p.API, huma.Operation{
		OperationID: "saveGoal", Method: http.MethodPut, Path: "/goals/{sport}",
		Summary: "Pin a sport's goal trick",
	}, func(ctx context.Context, input *saveGoalInput) (*struct{}, error) {
		return nil, SaveGoal(ctx, p, Goal{UserID: auth.GetUserID(ctx), Sport: input.Sport, TrickID: input.Body.TrickID})
	})

	huma.Register(p.API, huma.Operation{
		OperationID: "deleteGoal", Method: http.MethodDelete, Path: "/goals/{sport}",
		Summary: "Unpin a sport's goal trick",
	}, func(ctx context.Context, input *deleteGoalInput) (*struct{}, error) {
		return nil, p.Users.RunWrite(ctx, auth.GetUserID(ctx), func(tx *user.Tx) error {
			return deleteGoal(tx, input.Sport)
		})
	})
}
