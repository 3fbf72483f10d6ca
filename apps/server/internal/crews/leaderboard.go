package crews

import (
	"cmp"
	"context"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"spindrift/server/internal/catalog"
	"spindrift/server/internal/database"
)

const scoringPeriod = 30 * 24 * time.Hour

var leaderboardQuery = newMembersQuery("recent_landings")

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
	periodStartMs := strconv.FormatInt(s.Clock.Now().Add(-scoringPeriod).UnixMilli(), 10)
	var row memberRow
	var recentLandings string
	destinations := append(row.listDestinations(), &recentLandings)
	entries, err := database.QueryRows(ctx, s.Reader, leaderboardQuery, []any{crewID, userID}, destinations, func() (LeaderboardEntry, error) {
		entry := LeaderboardEntry{CrewMember: s.buildMember(row)}
		entry.addLandings(recentLandings, periodStartMs, sport)
		return entry, nil
	})
	if err == nil && len(entries) == 0 {
		err = errCrewNotFound
	}
	rankEntries(entries)
	return Leaderboard{Entries: entries}, err
}

// addLandings reads the format of the SQL function summarize_recent_landings. It compares the times
// as decimal text, by length and then by digits, because parsing them costs more than the rest.
func (e *LeaderboardEntry) addLandings(recentLandings, periodStartMs string, sport catalog.Sport) {
	for landing := range strings.SplitSeq(recentLandings, " ") {
		trickID, landedAtMs, _ := strings.Cut(landing, ":")
		if cmp.Or(cmp.Compare(len(landedAtMs), len(periodStartMs)), strings.Compare(landedAtMs, periodStartMs)) < 0 {
			return
		}
		if trick, err := catalog.FindTrick(trickID); err == nil && (sport == "" || trick.Sport == sport) {
			e.Points += trick.Band.Weight()
			e.TrickCount++
		}
	}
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
