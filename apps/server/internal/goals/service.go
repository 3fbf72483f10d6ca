// Package goals stores the goal trick that a user pins for each sport.
package goals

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

const changeKind changefeed.Kind = "goal"

// Goal is a row of the goals table.
type Goal struct {
	UserID  uuid.UUID     `json:"-" gorm:"primaryKey"`
	Sport   catalog.Sport `json:"sport" gorm:"primaryKey"`
	TrickID string        `json:"trickId"`
}

// SaveGoal creates or replaces the goal of a sport.
func SaveGoal(ctx context.Context, p *platform.Platform, goal Goal) error {
	trick, err := catalog.FindSportTrick(goal.TrickID, goal.Sport)
	if err != nil {
		return err
	}
	return p.Users.RunWrite(ctx, goal.UserID, func(tx *user.Tx) error {
		if err := trick.CheckAccess(tx.User.IsPaid(p.Clock.Now())); err != nil {
			return err
		}
		if err := tx.DB.Clauses(clause.OnConflict{UpdateAll: true}).Create(&goal).Error; err != nil {
			return fmt.Errorf("store goal: %w", err)
		}
		return changefeed.RecordChanges(tx, changefeed.Change{Kind: changeKind, ID: string(goal.Sport), Data: goal})
	})
}

func deleteGoal(tx *user.Tx, sport catalog.Sport) error {
	result := tx.WhereOwned().Delete(&Goal{}, "sport = ?", sport)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	return changefeed.RecordChanges(tx, changefeed.Change{Kind: changeKind, ID: string(sport)})
}
