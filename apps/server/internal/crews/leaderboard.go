package crews

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"spindrift/server/internal/catalog"
	"spindrift/server/internal/database"
)

const scoringPeriod = 30 * 24 * time.Hour

// LeaderboardEntry is a member's result in the last 30 days.
type LeaderboardEntry struct {
	CrewMember
	Rank       int     `json:"rank" doc:"Equal points share a rank."`
	Points     float64 `json:"points"`
	TrickCount int     `json:"trickCount"`
}

// Leaderboard holds every member, by points and then by level.
type Leaderboard struct {
	Entries []LeaderboardEntry `json:"entries"`
}

// getLeaderboard scores each distinct trick landed in a session once. An empty sport means all sports.
func (s *service) getLeaderboard(ctx context.Context, userID, crewID uuid.UUID, sport catalog.Sport) (Leaderboard, error) {
	periodStartMs := s.Clock.Now().Add(-scoringPeriod).UnixMilli()
	entries, err := database.QueryRows(ctx, s.Reader, func(row pgx.Row) (entry LeaderboardEntry, err error) {
		var recentLandings string
		if entry.CrewMember, err = s.scanMember(row, &recentLandings); err != nil {
			return entry, err
		}
		err = entry.addLandings(recentLandings, periodStartMs, sport)
		return entry, err
	}, "SELECT "+memberColumns+", recent_landings"+memberSource, crewID.String(), userID.String())
	if err == nil && len(entries) == 0 {
		err = errCrewNotFound
	}
	rankEntries(entries)
	return Leaderboard{Entries: entries}, err
}

// addLandings reads the format of the SQL function summarize_recent_landings.
func (e *LeaderboardEntry) addLandings(recentLandings string, periodStartMs int64, sport catalog.Sport) error {
	if recentLandings == "" {
		return nil
	}
	for landing := range strings.SplitSeq(recentLandings, " ") {
		trickID, epochMs, _ := strings.Cut(landing, ":")
		landedAtMs, err := strconv.ParseInt(epochMs, 10, 64)
		if err != nil {
			return fmt.Errorf("parse users.recent_landings: %w", err)
		}
		if landedAtMs < periodStartMs {
			break
		}
		if trick, err := catalog.FindTrick(trickID); err == nil && (sport == "" || trick.Sport == sport) {
			e.Points += trick.Band.Weight()
			e.TrickCount++
		}
	}
	return nil
}

func rankEntries(entries []LeaderboardEntry) {
	slices.SortStableFunc(entries, func(a, b LeaderboardEntry) int {
		return cmp.Or(cmp.Compare(b.Points, a.Points), cmp.Compare(b.Level, a.Level))
	})
	for index := range entries {
		entries[index].Rank = index + 1
		if index > 0 && entries[index].Points == entries[index-1].Points {
			entries[index].Rank = entries[index-1].Rank
		}
	}
}
