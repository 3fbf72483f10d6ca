package clips

import (
	"context"
	"net/http"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"

	"spindrift/server/internal/auth"
	"spindrift/server/internal/httpapi"
	"spindrift/server/internal/media"
	"spindrift/server/internal/moderation"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/user"
	"spindrift/server/internal/userdata"
)

type createClipInput struct {
	Body ClipRequest
}

type clipInput struct {
	ID uuid.UUID `path:"id" format:"uuid"`
}

type trickClipsInput struct {
	TrickID string `path:"trickId" maxLength:"100" pattern:"^[a-z0-9-]+$"`
	Cursor  int64  `query:"cursor" minimum:"0"`
}

type riderClipsInput struct {
	UserID uuid.UUID `path:"userId" format:"uuid"`
	Cursor int64     `query:"cursor" minimum:"0"`
}

// Register adds the clip routes and jobs, and returns the target of clip reports.
func Register(p *platform.Platform, files *media.Store) moderation.Target {
	s := &service{Platform: p, files: files}
	s.registerWriteRoutes()
	s.registerReadRoutes()
	files.RegisterRoute(p, videoRoute, s.createFileFinder(clipRow.getVideoName))
	files.RegisterRoute(p, posterRoute, s.createFileFinder(clipRow.getPosterName))

	p.Jobs.RegisterJob(ProcessJobName, s.processClip)
	p.Jobs.RegisterSweep(SweepName, sweepInterval, s.sweepClips)

	p.UserData.RegisterDeletionStep(s.hideOwnedClips)
	p.UserData.RegisterCount(userdata.ClipCount, countQuery)
	p.UserData.RegisterExportQuery("clips", `
		SELECT id, trick_id AS "trickId", status, duration_s AS "durationS", size_bytes AS "sizeBytes",
			epoch_ms(created_at) AS "createdAt"
		FROM clips WHERE user_id = $1 ORDER BY created_at, id`)
	return s.createModerationTarget()
}

func (s *service) registerWriteRoutes() {
	huma.Register(s.API, huma.Operation{
		OperationID: "createClip", Method: http.MethodPost, Path: "/clips",
		Summary: "Reserve a clip, or get the state of one that the caller has reserved",
	}, func(ctx context.Context, input *createClipInput) (*httpapi.Response[UploadTarget], error) {
		target, err := s.reserveClip(ctx, auth.GetUserID(ctx), input.Body)
		return &httpapi.Response[UploadTarget]{Body: target}, err
	})

	s.Router.Put("/clips/:id/video", s.Auth.RequireToken, s.handleUpload)
	s.API.OpenAPI().AddOperation(&huma.Operation{
		OperationID: "uploadClipVideo", Method: http.MethodPut, Path: "/clips/{id}/video",
		Summary:     "Upload the MP4 or MOV file of a reserved clip, of at most 50 MB",
		Parameters:  []*huma.Param{{Name: "id", In: "path", Required: true, Schema: &huma.Schema{Type: huma.TypeString, Format: "uuid"}}},
		RequestBody: &huma.RequestBody{Required: true, Content: media.DescribeFile("video/mp4")},
		Responses:   map[string]*huma.Response{"204": {Description: "No Content"}},
	})

	huma.Register(s.API, huma.Operation{
		OperationID: "deleteClip", Method: http.MethodDelete, Path: "/clips/{id}",
		Summary: "Delete the caller's clip, in any status",
	}, func(ctx context.Context, input *clipInput) (*struct{}, error) {
		return nil, s.Users.RunWrite(ctx, auth.GetUserID(ctx), func(tx *user.Tx) error { return s.deleteClip(tx, input.ID) })
	})
}

func (s *service) registerReadRoutes() {
	huma.Register(s.API, huma.Operation{
		OperationID: "getClipUsage", Method: http.MethodGet, Path: "/me/clip-usage",
		Summary: "Count the caller's clips against the free limit",
	}, func(ctx context.Context, _ *struct{}) (*httpapi.Response[ClipUsage], error) {
		usage, err := getUsage(s.DB.WithContext(ctx), auth.GetUserID(ctx))
		return &httpapi.Response[ClipUsage]{Body: usage}, err
	})

	huma.Register(s.API, huma.Operation{
		OperationID: "getClip", Method: http.MethodGet, Path: "/clips/{id}",
		Summary: "Get a public clip with its video URL",
	}, func(ctx context.Context, input *clipInput) (*httpapi.Response[PlayableClip], error) {
		clip, err := s.getPlayableClip(ctx, auth.GetUserID(ctx), input.ID)
		return &httpapi.Response[PlayableClip]{Body: clip}, err
	})

	huma.Register(s.API, huma.Operation{
		OperationID: "listTrickClips", Method: http.MethodGet, Path: "/tricks/{trickId}/clips",
		Summary: "List a trick's public clips, newest first",
	}, func(ctx context.Context, input *trickClipsInput) (*httpapi.Response[ClipPage], error) {
		page, err := s.listClips(ctx, auth.GetUserID(ctx), byTrick, input.TrickID, input.Cursor)
		return &httpapi.Response[ClipPage]{Body: page}, err
	})

	huma.Register(s.API, huma.Operation{
		OperationID: "listRiderClips", Method: http.MethodGet, Path: "/riders/{userId}/clips",
		Summary: "List a rider's public clips, newest first",
	}, func(ctx context.Context, input *riderClipsInput) (*httpapi.Response[ClipPage], error) {
		page, err := s.listClips(ctx, auth.GetUserID(ctx), byRider, input.UserID, input.Cursor)
		return &httpapi.Response[ClipPage]{Body: page}, err
	})
}
