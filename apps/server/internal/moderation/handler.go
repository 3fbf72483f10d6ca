package moderation

import (
	"context"
	"maps"
	"net/http"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"

	"spindrift/server/internal/auth"
	"spindrift/server/internal/httpapi"
	"spindrift/server/internal/platform"
)

// ReportResolution is a moderator's decision.
type ReportResolution struct {
	Status string `json:"status" enum:"hidden,dismissed"`
}

type createReportInput struct {
	Body ReportFields
}

type resolveReportInput struct {
	ID   uuid.UUID `path:"id" format:"uuid"`
	Body ReportResolution
}

type blockInput struct {
	UserID uuid.UUID `path:"userId" format:"uuid"`
}

// Register adds the report, block and staff routes.
func Register(p *platform.Platform, targets Targets) {
	s := &service{Platform: p, targets: Targets{UserTarget: createUserTarget(p.Users)}}
	maps.Copy(s.targets, targets)
	s.reportsQuery = buildReportsQuery(s.targets)
	registerUserData(p)

	huma.Register(p.API, huma.Operation{
		OperationID: "createReport", Method: http.MethodPost, Path: "/reports",
		Summary: "Report a clip, a message or a rider",
	}, func(ctx context.Context, input *createReportInput) (*struct{}, error) {
		return nil, s.createReport(ctx, &auth.GetPrincipal(ctx).User, input.Body)
	})

	huma.Register(p.API, huma.Operation{
		OperationID: "listReports", Method: http.MethodGet, Path: "/staff/reports",
		Summary: "List reports with their content (moderators only)",
	}, func(ctx context.Context, input *ReportRange) (*httpapi.Response[ReportPage], error) {
		page, err := s.listReports(ctx, &auth.GetPrincipal(ctx).User, *input)
		return &httpapi.Response[ReportPage]{Body: page}, err
	})

	huma.Register(p.API, huma.Operation{
		OperationID: "resolveReport", Method: http.MethodPatch, Path: "/staff/reports/{id}",
		Summary: "Hide a report's target or dismiss its reports (moderators only)",
	}, func(ctx context.Context, input *resolveReportInput) (*struct{}, error) {
		return nil, s.resolveReport(ctx, &auth.GetPrincipal(ctx).User, input.ID, input.Body.Status)
	})

	huma.Register(p.API, huma.Operation{
		OperationID: "listBlocks", Method: http.MethodGet, Path: "/blocks",
		Summary: "List the riders whom the caller has blocked",
	}, func(ctx context.Context, _ *struct{}) (*httpapi.Response[BlockList], error) {
		list, err := s.listBlocks(ctx, auth.GetUserID(ctx))
		return &httpapi.Response[BlockList]{Body: list}, err
	})

	huma.Register(p.API, huma.Operation{
		OperationID: "blockRider", Method: http.MethodPut, Path: "/blocks/{userId}",
		Summary: "Block a rider",
	}, func(ctx context.Context, input *blockInput) (*struct{}, error) {
		return nil, s.blockRider(ctx, &auth.GetPrincipal(ctx).User, input.UserID)
	})

	huma.Register(p.API, huma.Operation{
		OperationID: "unblockRider", Method: http.MethodDelete, Path: "/blocks/{userId}",
		Summary: "Unblock a rider",
	}, func(ctx context.Context, input *blockInput) (*struct{}, error) {
		return nil, s.unblockRider(ctx, auth.GetUserID(ctx), input.UserID)
	})
}
