package deletion

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"spindrift/server/internal/userdata"
)

// DataCount is the number of items of one kind.
type DataCount struct {
	Kind  userdata.CountKind `json:"kind" enum:"sessions,cards,spots,plans,clips,crews"`
	Count int                `json:"count"`
}

// DataCounts is what an account holds.
type DataCounts struct {
	Counts []DataCount `json:"counts"`
}

func registerCoreCounts(registry *userdata.Registry) {
	registry.RegisterCount(userdata.CardCount, "SELECT count(*) FROM bag_entries WHERE user_id = $1")
	registry.RegisterCount(userdata.SessionCount, "SELECT count(*) FROM sessions WHERE user_id = $1")
	registry.RegisterCount(userdata.SpotCount, "SELECT count(*) FROM spots WHERE user_id = $1")
	registry.RegisterCount(userdata.PlanCount, "SELECT count(*) FROM plans WHERE user_id = $1")
}

func (s *service) countData(ctx context.Context, userID uuid.UUID) (DataCounts, error) {
	counts := make([]DataCount, len(s.UserData.Counts))
	for index, count := range s.UserData.Counts {
		counts[index].Kind = count.Kind
		if err := s.Pool.QueryRowContext(ctx, count.Query, userID).Scan(&counts[index].Count); err != nil {
			return DataCounts{}, fmt.Errorf("count %s: %w", count.Kind, err)
		}
	}
	return DataCounts{Counts: counts}, nil
}
