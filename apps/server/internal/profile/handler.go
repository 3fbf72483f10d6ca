package profile

import (
	"context"
	"net/http"

	"github.com/danielgtaylor/huma/v2"

	"spindrift/server/internal/auth"
	"spindrift/server/internal/httpapi"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/user"
)

type updateProfileInput struct {
	Body ProfileUpdate
}

// Register adds GET and PUT /me.
func Register(p *platform.Platform) {
	huma.Register(p.API, huma.Operation{
		OperationID: "getProfile", Method: http.MethodGet, Path: "/me",
		Summary: "Get the caller's profile",
	}, func(ctx context.Context, _ *struct{}) (*httpapi.Response[user.Profile], error) {
		return &httpapi.Response[user.Profile]{Body: p.Users.BuildProfile(&auth.GetPrincipal(ctx).User)}, nil
	})

	huma.Register(p.API, huma.Operation{
		OperationID: "updateProfile", Method: http.MethodPut, Path: "/me",
		Summary: "Change the given fields of the caller's profile",
	}, func(ctx context.Context, input *updateProfileInput) (*httpapi.Response[user.Profile], error) {
		profile, err := UpdateProfile(ctx, p.Users, auth.GetUserID(ctx), input.Body)
		return &httpapi.Response[user.Profile]{Body: profile}, err
	})
}
