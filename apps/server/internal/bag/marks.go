package bag

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"spindrift/server/internal/catalog"
	"spindrift/server/internal/changefeed"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/user"
)

const markKind changefeed.Kind = "mark"

// MarkFields is the editable part of a mark.
type MarkFields struct {
	Source   string `json:"source" enum:"onboarding,manual"`
	MarkedAt int64  `json:"markedAt" minimum:"0" maximum:"9999999999999"`
}

// TrickMark states that a user lands a trick, without a logged attempt.
type TrickMark struct {
	UserID  uuid.UUID `json:"-" gorm:"primaryKey"`
	TrickID string    `json:"trickId" gorm:"primaryKey"`
	MarkFields
}

// SaveMark creates or replaces a mark.
func SaveMark(ctx context.Context, p *platform.Platform, mark TrickMark) error {
	trick, err := catalog.FindTrick(mark.TrickID)
	if err != nil {
		return err
	}
	return p.Users.RunWrite(ctx, mark.UserID, func(tx *user.Tx) error {
		if err := trick.CheckAccess(tx.User.IsPaid(p.Clock.Now())); err != nil {
			return err
		}
		if err := tx.DB.Clauses(clause.OnConflict{UpdateAll: true}).Create(&mark).Error; err != nil {
			return fmt.Errorf("store mark: %w", err)
		}
		if err := RecomputeEntries(tx, mark.TrickID); err != nil {
			return err
		}
		return changefeed.RecordChanges(tx, changefeed.Change{Kind: markKind, ID: mark.TrickID, Data: mark})
	})
}

func deleteMark(tx *user.Tx, trickID string) error {
	result := tx.WhereOwned().Delete(&TrickMark{}, "trick_id = ?", trickID)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	if err := RecomputeEntries(tx, trickID); err != nil {
		return err
	}
	return changefeed.RecordChanges(tx, changefeed.Change{Kind: markKind, ID: trickID})
}
