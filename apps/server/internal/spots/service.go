// Package spots stores a user's saved spots.
package spots

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/catalog"
	"spindrift/server/internal/changefeed"
	"spindrift/server/internal/httpapi"
	"spindrift/server/internal/user"
)

const changeKind changefeed.Kind = "spot"

const (
	maxNameLength = 40
	maxSpotCount  = 500
)

// SportRange is the wind in which a spot works for one sport.
type SportRange struct {
	Sport    catalog.Sport `json:"sport"`
	MinKt    float64       `json:"minKt" minimum:"0" maximum:"100"`
	MaxKt    float64       `json:"maxKt" minimum:"0" maximum:"100"`
	GoodDirs []float64     `json:"goodDirs" maxItems:"36" doc:"Degrees from 0 to 360. An empty list accepts any direction."`
}

// SpotFields is the editable part of a spot.
type SpotFields struct {
	Name          string       `json:"name" doc:"1 to 40 characters after trimming."`
	Lat           float64      `json:"lat" minimum:"-90" maximum:"90"`
	Lon           float64      `json:"lon" minimum:"-180" maximum:"180"`
	TideStationID *string      `json:"tideStationId" maxLength:"64"`
	SportRanges   []SportRange `json:"sportRanges" maxItems:"4" gorm:"serializer:json"`
}

// Spot is a row of the spots table.
type Spot struct {
	UserID uuid.UUID `json:"-" gorm:"primaryKey"`
	ID     uuid.UUID `json:"id" format:"uuid" gorm:"primaryKey"`
	SpotFields
}

// SessionDetacher removes a spot from the user's sessions and records their changes.
type SessionDetacher func(tx *user.Tx, spotID uuid.UUID) error

// SaveSpot creates or replaces a spot, unless it was deleted.
func SaveSpot(ctx context.Context, users *user.Store, spot Spot) error {
	var err error
	if spot.Name, err = httpapi.NormalizeName("name", spot.Name, 1, maxNameLength); err != nil {
		return err
	}
	if err := validateRanges(spot.SportRanges); err != nil {
		return err
	}
	return users.RunWrite(ctx, spot.UserID, func(tx *user.Tx) error {
		if isDeleted, err := changefeed.HasTombstone(tx, changeKind, spot.ID); isDeleted || err != nil {
			return err
		}
		var otherSpotCount int64
		if err := tx.WhereOwned().Model(&Spot{}).Where("id <> ?", spot.ID).Count(&otherSpotCount).Error; err != nil {
			return fmt.Errorf("count spots: %w", err)
		}
		if otherSpotCount >= maxSpotCount {
			return apierror.New(apierror.InvalidRequest, "an account holds at most %d spots", maxSpotCount)
		}
		if err := tx.DB.Clauses(clause.OnConflict{UpdateAll: true}).Create(&spot).Error; err != nil {
			return fmt.Errorf("store spot: %w", err)
		}
		return changefeed.RecordChanges(tx, changefeed.Change{Kind: changeKind, ID: spot.ID.String(), Data: spot})
	})
}

// ResolveSpotID returns spotID if the user has that spot, and otherwise nil: another device can
// delete a spot while a write that refers to it is queued.
func ResolveSpotID(tx *user.Tx, spotID *uuid.UUID) (*uuid.UUID, error) {
	if spotID == nil {
		return nil, nil
	}
	var spotCount int64
	if err := tx.WhereOwned().Model(&Spot{}).Where("id = ?", *spotID).Count(&spotCount).Error; err != nil {
		return nil, fmt.Errorf("find spot: %w", err)
	}
	if spotCount == 0 {
		return nil, nil
	}
	return spotID, nil
}

func deleteSpot(tx *user.Tx, spotID uuid.UUID, detachSessions SessionDetacher) error {
	if homeSpotID := tx.User.HomeSpotID; homeSpotID != nil && *homeSpotID == spotID {
		tx.User.HomeSpotID = nil
		if err := changefeed.SaveProfile(tx, "home_spot_id"); err != nil {
			return err
		}
	}
	if err := detachSessions(tx, spotID); err != nil {
		return err
	}
	if err := tx.WhereOwned().Delete(&Spot{}, "id = ?", spotID).Error; err != nil {
		return fmt.Errorf("delete spot: %w", err)
	}
	return changefeed.RecordChanges(tx, changefeed.Change{Kind: changeKind, ID: spotID.String()})
}

func validateRanges(ranges []SportRange) error {
	hasSport := map[catalog.Sport]bool{}
	for _, windRange := range ranges {
		if hasSport[windRange.Sport] {
			return apierror.New(apierror.InvalidRequest, "sportRanges lists %s twice", windRange.Sport)
		}
		hasSport[windRange.Sport] = true
		if windRange.MinKt > windRange.MaxKt {
			return apierror.New(apierror.InvalidRequest,
				"minKt %g exceeds maxKt %g for %s", windRange.MinKt, windRange.MaxKt, windRange.Sport)
		}
		for _, direction := range windRange.GoodDirs {
			if direction < 0 || direction > 360 {
				return apierror.New(apierror.InvalidRequest, "goodDirs value %g is outside 0 to 360", direction)
			}
		}
	}
	return nil
}
