package bag

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"

	"spindrift/server/internal/catalog"
	"spindrift/server/internal/database"
	"spindrift/server/internal/user"
)

var listEntriesQuery = database.NewListQuery([]string{"user_id uuid"}, `
	SELECT trick_id, state, first_landed_at, land_count, session_count, source
	FROM bag_entries WHERE user_id = request.user_id ORDER BY trick_id COLLATE "C"`)

// listEntries returns the user's bag, sorted by trick id.
func listEntries(ctx context.Context, reader *database.Reader, userID uuid.UUID) ([]BagEntry, error) {
	entry := BagEntry{UserID: userID}
	destinations := []any{&entry.TrickID, &entry.State, &entry.FirstLandedAt, &entry.LandCount, &entry.SessionCount, &entry.Source}
	return database.QueryRows(ctx, reader, listEntriesQuery, []any{userID}, destinations, func() (BagEntry, error) { return entry, nil })
}

// RecomputeEntries derives the entries of trickIDs again and updates the user's points and recent landings.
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
	return recomputeTotals(tx)
}

func recomputeTotals(tx *user.Tx) error {
	var entries []BagEntry
	if err := tx.WhereOwned().Select("trick_id", "state").Find(&entries).Error; err != nil {
		return fmt.Errorf("list bag states: %w", err)
	}
	tx.User.Points = ComputePoints(entries, catalog.GetBand)
	return tx.DB.Exec("UPDATE users SET points = ?, recent_landings = summarize_recent_landings(id) WHERE id = ?", tx.User.Points, tx.User.ID).Error
}
