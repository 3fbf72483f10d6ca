package deletion

import (
	"context"
	"net/http"
	"time"

	"github.com/danielgtaylor/huma/v2"

	"spindrift/server/internal/auth"
	"spindrift/server/internal/httpapi"
	"spindrift/server/internal/platform"
)

// The names of this feature's job and of the sweep that runs the purges whose job was lost.
const (
	PurgeJob   = "deletion:purge"
	PurgeSweep = "deletion:purge-pending"
)

// Register adds the deletion routes, the purge job and its sweep.
func Register(p *platform.Platform) {
	s := &service{Platform: p}
	registerCoreCounts(&p.UserData)
	p.Jobs.RegisterJob(PurgeJob, s.purgeUser)
	p.Jobs.RegisterSweep(PurgeSweep, 10*time.Minute, s.purgePendingUsers)

	huma.Register(p.API, huma.Operation{
		OperationID: "countAccountData", Method: http.MethodGet, Path: "/me/data-counts",
		Summary: "Count what deleting the account removes",
	}, func(ctx context.Context, _ *struct{}) (*httpapi.Response[DataCounts], error) {
		counts, err := s.countData(ctx, auth.GetUserID(ctx))
		return &httpapi.Response[DataCounts]{Body: counts}, err
	})

	huma.Register(p.API, huma.Operation{
		OperationID: "deleteAccount", Method: http.MethodDelete, Path: "/me",
		Summary:     "Delete the account",
		Description: "From then on every token of the account, in a repeated call too, gets 401 account_deleted.",
	}, func(ctx context.Context, _ *struct{}) (*struct{}, error) {
		return nil, s.deleteAccount(ctx, auth.GetUserID(ctx))
	})
}
