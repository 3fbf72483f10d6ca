// Package plans stores a user's saved session plans.
package plans

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/catalog"
	"spindrift/server/internal/changefeed"
	"spindrift/server/internal/httpapi"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/user"
)

const changeKind changefeed.Kind = "plan"

const (
	maxNameLength = 60
	freePlanLimit = 3
)

// PlanFields is the editable part of a plan.
type PlanFields struct {
	Name          string        `json:"name" doc:"At most 60 characters after trimming."`
	Sport         catalog.Sport `json:"sport"`
	TrickIDs      []string      `json:"trickIds" minItems:"1" maxItems:"8" uniqueItems:"true" gorm:"serializer:json"`
	CreatedAt     int64         `json:"createdAt" minimum:"0" maximum:"9999999999999" gorm:"autoCreateTime:false"`
	PlannedAt     *int64        `json:"plannedAt" minimum:"0" maximum:"9999999999999"`
	SentToWatchAt *int64        `json:"sentToWatchAt" minimum:"0" maximum:"9999999999999"`
}

// Plan is a row of the plans table.
type Plan struct {
	UserID uuid.UUID `json:"-" gorm:"primaryKey"`
	ID     uuid.UUID `json:"id" format:"uuid" gorm:"primaryKey"`
	PlanFields
}

// SavePlan creates or replaces a plan, unless it was deleted.
func SavePlan(ctx context.Context, p *platform.Platform, plan Plan) error {
	var err error
	if plan.Name, err = httpapi.NormalizeName("name", plan.Name, 0, maxNameLength); err != nil {
		return err
	}
	for _, trickID := range plan.TrickIDs {
		if _, err := catalog.FindSportTrick(trickID, plan.Sport); err != nil {
			return err
		}
	}
	return p.Users.RunWrite(ctx, plan.UserID, func(tx *user.Tx) error {
		if isDeleted, err := changefeed.HasTombstone(tx, changeKind, plan.ID); isDeleted || err != nil {
			return err
		}
		if !tx.User.IsPaid(p.Clock.Now()) {
			if err := checkFreeLimit(tx, plan.ID); err != nil {
				return err
			}
		}
		if err := tx.DB.Clauses(clause.OnConflict{UpdateAll: true}).Create(&plan).Error; err != nil {
			return fmt.Errorf("store plan: %w", err)
		}
		return changefeed.RecordChanges(tx, changefeed.Change{Kind: changeKind, ID: plan.ID.String(), Data: plan})
	})
}

// checkFreeLimit refuses only additions, so existing plans stay editable after a subscription lapses.
func checkFreeLimit(tx *user.Tx, planID uuid.UUID) error {
	var planIDs []uuid.UUID
	if err := tx.WhereOwned().Model(&Plan{}).Pluck("id", &planIDs).Error; err != nil {
		return fmt.Errorf("list plan ids: %w", err)
	}
	if len(planIDs) >= freePlanLimit && !slices.Contains(planIDs, planID) {
		return apierror.New(apierror.FreeLimitReached, "the free tier holds at most %d plans", freePlanLimit)
	}
	return nil
}

func deletePlan(tx *user.Tx, planID uuid.UUID) error {
	if err := tx.WhereOwned().Delete(&Plan{}, "id = ?", planID).Error; err != nil {
		return fmt.Errorf("delete plan: %w", err)
	}
	return changefeed.RecordChanges(tx, changefeed.Change{Kind: changeKind, ID: planID.String()})
}
