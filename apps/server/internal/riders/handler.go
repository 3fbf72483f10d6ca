package riders

import (
	"context"
	"net/http"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"

	"spindrift/server/internal/auth"
	"spindrift/server/internal/httpapi"
	"spindrift/server/internal/media"
	"spindrift/server/internal/platform"
)

type getRiderInput struct {
	UserID uuid.UUID `path:"userId" format:"uuid"`
}

type saveAvatarInput struct {
	RawBody []byte `contentType:"image/jpeg"`
}

// Register adds the public profile and the avatar routes.
func Register(p *platform.Platform, files *media.Store) {
	s := &service{Platform: p, files: files}
	p.Users.SignAvatarURL = func(avatarKey string) string { return files.SignURL(avatarRoute, avatarKey) }
	files.RegisterRoute(p, avatarRoute, s.findAvatarFile)

	huma.Register(p.API, huma.Operation{
		OperationID: "getRider", Method: http.MethodGet, Path: "/riders/{userId}",
		Summary: "Get a rider's public profile",
	}, func(ctx context.Context, input *getRiderInput) (*httpapi.Response[RiderProfile], error) {
		profile, err := s.getProfile(ctx, input.UserID)
		return &httpapi.Response[RiderProfile]{Body: profile}, err
	})

	huma.Register(p.API, huma.Operation{
		OperationID: "saveAvatar", Method: http.MethodPut, Path: "/me/avatar",
		Summary:      "Replace the caller's avatar with a JPEG of at most 1024 x 1024 pixels",
		MaxBodyBytes: maxAvatarBytes, BodyReadTimeout: time.Minute,
	}, func(ctx context.Context, input *saveAvatarInput) (*struct{}, error) {
		return nil, s.saveAvatar(ctx, auth.GetUserID(ctx), input.RawBody)
	})

	huma.Register(p.API, huma.Operation{
		OperationID: "deleteAvatar", Method: http.MethodDelete, Path: "/me/avatar",
		Summary: "Delete the caller's avatar",
	}, func(ctx context.Context, _ *struct{}) (*struct{}, error) {
		return nil, p.Users.RunWrite(ctx, auth.GetUserID(ctx), s.deleteAvatar)
	})
}
