package bag

import (
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"spindrift/server/internal/catalog"
	"spindrift/server/internal/user"
)

// ListEntries returns the user's bag, sorted by trick id.
func ListEntries(db *gorm.DB, userID uuid.UUID) ([]BagEntry, error) {
	var entries []BagEntry
	if err := db.Find(&entries, "user_id = ?", userID).Error; err != nil {
		return nil, fmt.Errorf("list bag entries: %w", err)
	}
	slices.SortFunc(entries, func(a, b BagEntry) int { return strings.Compare(a.TrickID, b.TrickID) })
	return entries, nil
}

// RecomputeEntries derives the entries of trickIDs again and updates the user's points.
// Every write to trick_marks or attempts calls it in the same transaction.
func RecomputeEntries(tx *user.Tx, trickIDs ...string) error {
	if len(trickIDs) == 0 {
		return nil
	}
	trickIDs = slices.Compact(slices.Sorted(slices.Values(trickIDs)))

	var marks []TrickMark
	if err := tx.WhereOwned().Find(&marks, "trick_id IN ?", trickIDs).Error; err != nil {
		return fmt.Errorf("list marks: %w", err)
	}
	var landings []landingSummary
	err := tx.WhereOwned().Table("attempts").
		Select("trick_id, count(*) AS land_count, count(DISTINCT session_id) AS session_count, min(at) AS first_landed_at").
		Where("result = 'landed' AND trick_id IN ?", trickIDs).Group("trick_id").Find(&landings).Error
	if err != nil {
		return fmt.Errorf("summarise landings: %w", err)
	}

	if err := tx.WhereOwned().Delete(&BagEntry{}, "trick_id IN ?", trickIDs).Error; err != nil {
		return fmt.Errorf("delete bag entries: %w", err)
	}
	if entries := slices.Collect(maps.Values(deriveEntries(tx.User.ID, marks, landings))); len(entries) > 0 {
		if err := tx.DB.Create(&entries).Error; err != nil {
			return fmt.Errorf("store bag entries: %w", err)
		}
	}
	return recomputePoints(tx)
}

func recomputePoints(tx *user.Tx) error {
	var entries []BagEntry
	if err := tx.WhereOwned().Select("trick_id", "state").Find(&entries).Error; err != nil {
		return fmt.Errorf("list bag states: %w", err)
	}
	tx.User.Points = ComputePoints(entries, catalog.GetBand)
	return tx.SaveUser("points")
}
