// Package demo creates riders with sample data, through the real services.
package demo

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/changefeed"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/profile"
	"spindrift/server/internal/signin"
	"spindrift/server/internal/user"
)

// Preset selects a rider's sample data.
type Preset string

// The presets.
const (
	New      Preset = "new"
	Beginner Preset = "beginner"
	Expert   Preset = "expert"
)

// Rider describes an account to create.
type Rider struct {
	Email       string `json:"email"`
	Preset      Preset `json:"preset"`
	IsPaid      bool   `json:"isPaid"`
	DisplayName string `json:"displayName"`
}

// EnsureRider creates the rider and returns the user id. An existing account is left unchanged.
func EnsureRider(ctx context.Context, p *platform.Platform, rider Rider) (uuid.UUID, error) {
	email, err := signin.NormalizeEmail(rider.Email)
	if err != nil {
		return uuid.Nil, err
	}
	_, hasSeason := seasonByPreset[rider.Preset]
	if !hasSeason && rider.Preset != New {
		return uuid.Nil, apierror.New(apierror.InvalidRequest, "preset must be new, beginner or expert, but is %q", rider.Preset)
	}
	var existing user.User
	if result := p.DB.WithContext(ctx).Find(&existing, "email = ?", email); result.Error != nil || result.RowsAffected > 0 {
		return existing.ID, result.Error
	}

	userID, err := p.Users.FindOrCreateUser(ctx, &email)
	if err != nil {
		return uuid.Nil, err
	}
	if rider.DisplayName != "" {
		if _, err := profile.UpdateProfile(ctx, p.Users, userID, profile.ProfileUpdate{DisplayName: &rider.DisplayName}); err != nil {
			return uuid.Nil, err
		}
	}
	if rider.IsPaid {
		err := p.Users.RunWrite(ctx, userID, func(tx *user.Tx) error {
			tx.User.PaidUntil = new(p.Clock.Now().AddDate(1, 0, 0))
			return changefeed.SaveProfile(tx, "paid_until")
		})
		if err != nil {
			return uuid.Nil, fmt.Errorf("grant subscription: %w", err)
		}
	}
	if hasSeason {
		return userID, seedSeason(ctx, p, userID, rider)
	}
	return userID, nil
}
