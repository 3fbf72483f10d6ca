package crews

import (
	"context"
	"net/http"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"

	"spindrift/server/internal/auth"
	"spindrift/server/internal/catalog"
	"spindrift/server/internal/httpapi"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/userdata"
)

// CrewFields describes a new crew.
type CrewFields struct {
	Name string `json:"name" maxLength:"200" doc:"2 to 30 characters after trimming."`
}

// CrewInvite holds a code as the rider typed it.
type CrewInvite struct {
	Code string `json:"code" maxLength:"32" doc:"Case, spaces and hyphens are ignored."`
}

// JoinResult identifies the joined crew.
type JoinResult struct {
	CrewID uuid.UUID `json:"crewId" format:"uuid"`
}

// CrewPath is embedded in the input of a route under /crews/{crewId}.
type CrewPath struct {
	CrewID uuid.UUID `path:"crewId" format:"uuid"`
}

type createCrewInput struct {
	CrewPath
	Body CrewFields
}

type joinCrewInput struct {
	httpapi.Client
	Body CrewInvite
}

type removeMemberInput struct {
	CrewPath
	UserID uuid.UUID `path:"userId" format:"uuid"`
}

type updateMembershipInput struct {
	CrewPath
	Body MembershipUpdate
}

type leaderboardInput struct {
	CrewPath
	Sport catalog.Sport `query:"sport"`
}

// Register adds the crew routes, and the crews' part of account deletion and export.
func Register(p *platform.Platform) {
	s := &service{Platform: p}
	p.UserData.RegisterDeletionStep(s.leaveAllCrews)
	p.UserData.RegisterCount(userdata.CrewCount, "SELECT count(*) FROM crew_members WHERE user_id = $1")
	p.UserData.RegisterExportQuery("crews", `
		SELECT crews.id, name, owner_id = $1 AS "isOwner", is_muted AS "isMuted", epoch_ms(joined_at) AS "joinedAt"
		FROM crew_members JOIN crews ON crews.id = crew_id WHERE user_id = $1 ORDER BY join_order`)

	huma.Register(p.API, huma.Operation{
		OperationID: "listCrews", Method: http.MethodGet, Path: "/crews",
		Summary: "List the caller's crews with their last message and unread count",
	}, func(ctx context.Context, _ *struct{}) (*httpapi.Response[CrewList], error) {
		list, err := s.listCrews(ctx, auth.GetUserID(ctx))
		return &httpapi.Response[CrewList]{Body: list}, err
	})

	huma.Register(p.API, huma.Operation{
		OperationID: "createCrew", Method: http.MethodPut, Path: "/crews/{crewId}",
		Summary: "Create a crew that the caller owns",
	}, func(ctx context.Context, input *createCrewInput) (*struct{}, error) {
		return nil, s.createCrew(ctx, auth.GetUserID(ctx), input.CrewID, input.Body.Name)
	})

	huma.Register(p.API, huma.Operation{
		OperationID: "deleteCrew", Method: http.MethodDelete, Path: "/crews/{crewId}",
		Summary: "Delete a crew and its messages (owner only)",
	}, func(ctx context.Context, input *CrewPath) (*struct{}, error) {
		return nil, s.deleteCrew(ctx, auth.GetUserID(ctx), input.CrewID)
	})

	huma.Register(p.API, huma.Operation{
		OperationID: "joinCrew", Method: http.MethodPost, Path: "/crews/join",
		Summary: "Join the crew that has an invite code",
	}, func(ctx context.Context, input *joinCrewInput) (*httpapi.Response[JoinResult], error) {
		crewID, err := s.joinCrew(ctx, auth.GetUserID(ctx), input.Body.Code, input.Network)
		return &httpapi.Response[JoinResult]{Body: JoinResult{CrewID: crewID}}, err
	})

	huma.Register(p.API, huma.Operation{
		OperationID: "listMembers", Method: http.MethodGet, Path: "/crews/{crewId}/members",
		Summary: "List a crew's members",
	}, func(ctx context.Context, input *CrewPath) (*httpapi.Response[MemberList], error) {
		list, err := s.listMembers(ctx, auth.GetUserID(ctx), input.CrewID)
		return &httpapi.Response[MemberList]{Body: list}, err
	})

	huma.Register(p.API, huma.Operation{
		OperationID: "removeMember", Method: http.MethodDelete, Path: "/crews/{crewId}/members/{userId}",
		Summary: "Leave a crew, or remove another member (owner only)",
	}, func(ctx context.Context, input *removeMemberInput) (*struct{}, error) {
		return nil, s.removeMember(ctx, auth.GetUserID(ctx), input.CrewID, input.UserID)
	})

	huma.Register(p.API, huma.Operation{
		OperationID: "updateMembership", Method: http.MethodPatch, Path: "/crews/{crewId}/membership",
		Summary: "Mute a crew or mark its messages as read",
	}, func(ctx context.Context, input *updateMembershipInput) (*struct{}, error) {
		return nil, s.updateMembership(ctx, auth.GetUserID(ctx), input.CrewID, input.Body)
	})

	huma.Register(p.API, huma.Operation{
		OperationID: "getLeaderboard", Method: http.MethodGet, Path: "/crews/{crewId}/leaderboard",
		Summary: "Rank a crew's members by the tricks that they landed in the last 30 days",
	}, func(ctx context.Context, input *leaderboardInput) (*httpapi.Response[Leaderboard], error) {
		leaderboard, err := s.getLeaderboard(ctx, auth.GetUserID(ctx), input.CrewID, input.Sport)
		return &httpapi.Response[Leaderboard]{Body: leaderboard}, err
	})
}
