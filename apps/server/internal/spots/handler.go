package spots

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

type saveSpotInput struct {
	ID   uuid.UUID `path:"id" format:"uuid"`
	Body SpotFields
}

type deleteSpotInput struct {
	ID uuid.UUID `path:"id" format:"uuid"`
}

// Register adds the spot routes.
func Register(p *platform.Platform, detachSessions SessionDetacher) {
	changefeed.DescribeKind[Spot](p.API, changeKind)

	huma.Register(p.API, huma.Operation{
		OperationID: "saveSpot", Method: http.MethodPut, Path: "/spots/{id}",
		Summary: "Create or replace a spot",
	}, func(ctx context.Context, input *saveSpotInput) (*struct{}, error) {
		return nil, SaveSpot(ctx, p.Users, Spot{UserID: auth.GetUserID(ctx), ID: input.ID, SpotFields: input.Body})
	})

	huma.Register(p.API, huma.Operation{
		OperationID: "deleteSpot", Method: http.MethodDelete, Path: "/spots/{id}",
		Summary: "Delete a spot, and clear it from the profile and from sessions",
	}, func(ctx context.Context, input *deleteSpotInput) (*struct{}, error) {
		return nil, p.Users.RunWrite(ctx, auth.GetUserID(ctx), func(tx *user.Tx) error {
			return deleteSpot(tx, input.ID, detachSessions)
		})
	})
}
