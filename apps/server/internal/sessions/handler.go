package sessions

import (
	"context"
	"net/http"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"

	"spindrift/server/internal/auth"
	"spindrift/server/internal/changefeed"
	"spindrift/server/internal/httpapi"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/user"
)

const (
	// maxUploadBytes holds track.MaxPointCount points whose numbers have 17 digits.
	maxUploadBytes    = 20 << 20
	uploadReadTimeout = 5 * time.Minute
)

type createSessionInput struct {
	Body SessionUpload
}

type sessionInput struct {
	ID uuid.UUID `path:"id" format:"uuid"`
}

type updateSessionInput struct {
	ID   uuid.UUID `path:"id" format:"uuid"`
	Body SessionUpdate
}

type saveAttemptInput struct {
	SessionID uuid.UUID `path:"id" format:"uuid"`
	AttemptID uuid.UUID `path:"attemptId" format:"uuid"`
	Body      AttemptFields
}

type deleteAttemptInput struct {
	SessionID uuid.UUID `path:"id" format:"uuid"`
	AttemptID uuid.UUID `path:"attemptId" format:"uuid"`
}

// Register adds the session, track and attempt routes.
func Register(p *platform.Platform) {
	changefeed.DescribeKind[Session](p.API, sessionKind)
	changefeed.DescribeKind[Attempt](p.API, attemptKind)

	huma.Register(p.API, huma.Operation{
		OperationID: "createSession", Method: http.MethodPost, Path: "/sessions",
		Summary:      "Upload a session; a stored or deleted id is ignored",
		MaxBodyBytes: maxUploadBytes, BodyReadTimeout: uploadReadTimeout,
	}, func(ctx context.Context, input *createSessionInput) (*struct{}, error) {
		return nil, CreateSession(ctx, p, auth.GetUserID(ctx), input.Body)
	})

	huma.Register(p.API, huma.Operation{
		OperationID: "updateSession", Method: http.MethodPatch, Path: "/sessions/{id}",
		Summary: "Change the given fields of a session",
	}, func(ctx context.Context, input *updateSessionInput) (*struct{}, error) {
		return nil, p.Users.RunWrite(ctx, auth.GetUserID(ctx), func(tx *user.Tx) error {
			return editSession(tx, input.ID, func(session Session) error { return updateSession(tx, session, input.Body) })
		})
	})

	huma.Register(p.API, huma.Operation{
		OperationID: "deleteSession", Method: http.MethodDelete, Path: "/sessions/{id}",
		Summary: "Delete a session with its track and attempts",
	}, func(ctx context.Context, input *sessionInput) (*struct{}, error) {
		return nil, p.Users.RunWrite(ctx, auth.GetUserID(ctx), func(tx *user.Tx) error {
			return deleteSession(tx, input.ID)
		})
	})

	huma.Register(p.API, huma.Operation{
		OperationID: "getTrack", Method: http.MethodGet, Path: "/sessions/{id}/track",
		Summary: "Get a session's track",
	}, func(ctx context.Context, input *sessionInput) (*httpapi.Response[Track], error) {
		points, err := ReadTrack(p.DB.WithContext(ctx), auth.GetUserID(ctx), input.ID)
		return &httpapi.Response[Track]{Body: Track{Points: points}}, err
	})

	huma.Register(p.API, huma.Operation{
		OperationID: "saveAttempt", Method: http.MethodPut, Path: "/sessions/{id}/attempts/{attemptId}",
		Summary: "Add or correct an attempt",
	}, func(ctx context.Context, input *saveAttemptInput) (*struct{}, error) {
		return nil, p.Users.RunWrite(ctx, auth.GetUserID(ctx), func(tx *user.Tx) error {
			return editSession(tx, input.SessionID, func(session Session) error {
				return saveAttempt(tx, session, input.AttemptID, input.Body)
			})
		})
	})

	huma.Register(p.API, huma.Operation{
		OperationID: "deleteAttempt", Method: http.MethodDelete, Path: "/sessions/{id}/attempts/{attemptId}",
		Summary: "Delete an attempt",
	}, func(ctx context.Context, input *deleteAttemptInput) (*struct{}, error) {
		return nil, p.Users.RunWrite(ctx, auth.GetUserID(ctx), func(tx *user.Tx) error {
			return deleteAttempt(tx, input.SessionID, input.AttemptID)
		})
	})
}
