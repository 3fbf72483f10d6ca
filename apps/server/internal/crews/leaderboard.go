package crews

import (
	"cmp"
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"spindrift/server/internal/catalog"
	"spindrift/server/internal/database"
)

const (
	scoringPeriod = 30 * 24 * time.Hour
	// maxClockSkew admits landings from a phone whose clock is ahead, but not from a date far ahead.
	maxClockSkew = 24 * time.Hour
)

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

const leaderboardQuery = "SELECT " + memberColumns + `, (
	SELECT coalesce(string_agg(trick_id, ' '), '') FROM (
		SELECT DISTINCT trick_id FROM attempts WHERE attempts.user_id = users.id AND result = 'landed' AND at BETWEEN $3 AND $4
	) landed)` + memberSource

// getLeaderboard scores each distinct trick landed in a session once. An empty sport means all sports.
func (s *service) getLeaderboard(ctx context.Context, userID, crewID uuid.UUID, sport catalog.Sport) (Leaderboard, error) {
	now := s.Clock.Now()
	entries, err := database.QueryRows(ctx, s.Pool, func(row pgx.Row) (entry LeaderboardEntry, err error) {
		var trickIDs string
		entry.CrewMember, err = s.scanMember(row, &trickIDs)
		for trickID := range strings.FieldsSeq(trickIDs) {
			if trick, err := catalog.FindTrick(trickID); err == nil && (sport == "" || trick.Sport == sport) {
				entry.Points += trick.Band.Weight()
				entry.TrickCount++
			}
		}
		return entry, err
	}, leaderboardQuery, crewID.String(), userID.String(), now.Add(-scoringPeriod).UnixMilli(), now.Add(maxClockSkew).UnixMilli())
	if err == nil && len(entries) == 0 {
		err = errCrewNotFound
	}
	rankEntries(entries)
	return Leaderboard{Entries: entries}, err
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
