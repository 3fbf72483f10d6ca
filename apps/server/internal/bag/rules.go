// Package bag derives a user's bag, points and level from trick marks and attempts.
// packages/domain implements the same rules, and bag-cases.json tests both.
package bag

import (
	"math"

	"github.com/google/uuid"

	"spindrift/server/internal/catalog"
)

const (
	masteryLandCount    = 10
	masterySessionCount = 3
	masteryMultiplier   = 1.5
	levelPointsFactor   = 20
)

// The states of a BagEntry.
const (
	StateLanded   = "landed"
	StateMastered = "mastered"
)

// BagEntry is a row of the bag_entries table.
type BagEntry struct {
	UserID        uuid.UUID `json:"-"`
	TrickID       string    `json:"trickId"`
	State         string    `json:"state" enum:"landed,mastered"`
	FirstLandedAt int64     `json:"firstLandedAt"`
	LandCount     int       `json:"landCount"`
	SessionCount  int       `json:"sessionCount"`
	Source        string    `json:"source" enum:"onboarding,session,manual"`
}

// landingSummary aggregates the landed attempts of one trick.
type landingSummary struct {
	TrickID       string
	LandCount     int
	SessionCount  int
	FirstLandedAt int64
}

// deriveEntries returns one entry for each trick that has a mark or a landing.
func deriveEntries(userID uuid.UUID, marks []TrickMark, landings []landingSummary) map[string]BagEntry {
	entries := map[string]BagEntry{}
	for _, summary := range landings {
		state := StateLanded
		if summary.LandCount >= masteryLandCount && summary.SessionCount >= masterySessionCount {
			state = StateMastered
		}
		entries[summary.TrickID] = BagEntry{
			UserID: userID, TrickID: summary.TrickID, State: state, Source: "session",
			FirstLandedAt: summary.FirstLandedAt, LandCount: summary.LandCount, SessionCount: summary.SessionCount,
		}
	}
	for _, mark := range marks {
		entry, hasLanding := entries[mark.TrickID]
		if !hasLanding {
			entry = BagEntry{UserID: userID, TrickID: mark.TrickID, State: StateLanded}
		}
		if !hasLanding || mark.MarkedAt <= entry.FirstLandedAt {
			entry.FirstLandedAt, entry.Source = mark.MarkedAt, mark.Source
		}
		entries[mark.TrickID] = entry
	}
	return entries
}

// ComputePoints sums the band weights of entries, with a multiplier for mastered tricks.
func ComputePoints(entries []BagEntry, getBand func(trickID string) catalog.Band) float64 {
	points := 0.0
	for _, entry := range entries {
		weight := getBand(entry.TrickID).Weight()
		if entry.State == StateMastered {
			weight *= masteryMultiplier
		}
		points += weight
	}
	return points
}

// ComputeLevel returns the highest level n >= 2 with 20 * n^1.5 <= points, or 1.
func ComputeLevel(points float64) int {
	level := 1
	for points >= computeThreshold(level+1) {
		level++
	}
	return level
}

// computeThreshold uses Sqrt because, unlike Pow, it is exact for square levels.
func computeThreshold(level int) float64 {
	return levelPointsFactor * float64(level) * math.Sqrt(float64(level))
}
