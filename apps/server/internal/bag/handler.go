package bag

import (
	"context"
	"net/http"

	"github.com/danielgtaylor/huma/v2"

	"spindrift/server/internal/auth"
	"spindrift/server/internal/catalog"
	"spindrift/server/internal/changefeed"
	"spindrift/server/internal/httpapi"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/user"
)

// Bag is a user's entries with their total.
type Bag struct {
	Entries []BagEntry `json:"entries"`
	Points  float64    `json:"points"`
	Level   int        `json:"level"`
}

type saveMarkInput struct {
	TrickID string `path:"trickId"`
	Body    MarkFields
}

type deleteMarkInput struct {
	TrickID string `path:"trickId" pattern:"^[a-z0-9-]+$"`
}

// Register adds the bag and mark routes.
func Register(p *platform.Platform) {
	changefeed.DescribeKind[TrickMark](p.API, markKind)

	huma.Register(p.API, huma.Operation{
		OperationID: "getBag", Method: http.MethodGet, Path: "/bag",
		Summary: "Get the caller's bag, points and level",
	}, func(ctx context.Context, _ *struct{}) (*httpapi.Response[Bag], error) {
		entries, err := listEntries(ctx, p.Reader, auth.GetUserID(ctx))
		points := ComputePoints(entries, catalog.GetBand)
		return &httpapi.Response[Bag]{Body: Bag{Entries: entries, Points: points, Level: ComputeLevel(points)}}, err
	})

	huma.Register(p.API, huma.Operation{
		OperationID: "saveMark", Method: http.MethodPut, Path: "/marks/{trickId}",
		Summary: "Mark a trick as landed",
	}, func(ctx context.Context, input *saveMarkInput) (*struct{}, error) {
		return nil, SaveMark(ctx, p, TrickMark{UserID: auth.GetUserID(ctx), TrickID: input.TrickID, MarkFields: input.Body})
	})

	huma.Register(p.API, huma.Operation{
		OperationID: "deleteMark", Method: http.MethodDelete, Path: "/marks/{trickId}",
		Summary: "Remove a trick's mark",
	}, func(ctx context.Context, input *deleteMarkInput) (*struct{}, error) {
		return nil, p.Users.RunWrite(ctx, auth.GetUserID(ctx), func(tx *user.Tx) error {
			return deleteMark(tx, input.TrickID)
		})
	})
}
