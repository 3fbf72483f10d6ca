// Package changefeed records the latest state of each synchronised entity and serves GET /sync.
package changefeed

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"spindrift/server/internal/user"
)

// Kind is the type of a synchronised entity.
type Kind string

const profileKind Kind = "profile"

// Change is the new state of one entity. Nil Data is a tombstone.
type Change struct {
	Kind Kind
	ID   string
	Data any
}

type changeRow struct {
	UserID   uuid.UUID `gorm:"primaryKey"`
	Kind     Kind      `gorm:"primaryKey"`
	EntityID string    `gorm:"primaryKey"`
	Version  int64
	Data     *string
}

func (changeRow) TableName() string { return "changes" }

// RecordChanges assigns the user's next versions to changes, which must be of distinct entities.
func RecordChanges(tx *user.Tx, changes ...Change) error {
	if len(changes) == 0 {
		return nil
	}
	rows := make([]changeRow, len(changes))
	for index, change := range changes {
		tx.User.ChangeVersion++
		rows[index] = changeRow{UserID: tx.User.ID, Kind: change.Kind, EntityID: change.ID, Version: tx.User.ChangeVersion}
		if change.Data != nil {
			data, err := json.Marshal(change.Data)
			if err != nil {
				return fmt.Errorf("encode %s change: %w", change.Kind, err)
			}
			rows[index].Data = new(string(data))
		}
	}
	if err := tx.DB.Clauses(clause.OnConflict{UpdateAll: true}).Create(&rows).Error; err != nil {
		return fmt.Errorf("store changes: %w", err)
	}
	return tx.SaveUser("change_version")
}

// SaveProfile writes the named columns of tx.User and records a profile change. The change stores
// no fields: isPaid and avatarUrl depend on the time, so GET /sync builds the profile when it is read.
func SaveProfile(tx *user.Tx, columns ...string) error {
	if err := tx.SaveUser(columns...); err != nil {
		return err
	}
	return RecordChanges(tx, Change{Kind: profileKind, ID: tx.User.ID.String(), Data: struct{}{}})
}

// ListTombstones returns the subset of ids that have a tombstone.
func ListTombstones(tx *user.Tx, kind Kind, ids []string) ([]string, error) {
	var deletedIDs []string
	err := tx.WhereOwned().Model(&changeRow{}).
		Where("kind = ? AND entity_id IN ? AND data IS NULL", kind, ids).Pluck("entity_id", &deletedIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list %s tombstones: %w", kind, err)
	}
	return deletedIDs, nil
}

// HasTombstone reports whether the entity was deleted.
func HasTombstone(tx *user.Tx, kind Kind, id uuid.UUID) (bool, error) {
	deletedIDs, err := ListTombstones(tx, kind, []string{id.String()})
	return len(deletedIDs) > 0, err
}

// RemoveChanges removes entities from the feed without tombstones, when their parent's implies them.
func RemoveChanges(tx *user.Tx, kind Kind, ids []string) error {
	if err := tx.WhereOwned().Delete(&changeRow{}, "kind = ? AND entity_id IN ?", kind, ids).Error; err != nil {
		return fmt.Errorf("remove %s changes: %w", kind, err)
	}
	return nil
}
