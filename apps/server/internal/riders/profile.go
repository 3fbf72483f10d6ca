// Package riders serves what riders see of each other: public profiles and avatars.
package riders

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/catalog"
	"spindrift/server/internal/media"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/user"
)

// RiderProfile is all that another rider can learn. It holds no email, spot, session or date.
type RiderProfile struct {
	ID          uuid.UUID       `json:"id" format:"uuid"`
	DisplayName string          `json:"displayName"`
	AvatarURL   *string         `json:"avatarUrl"`
	Sports      []catalog.Sport `json:"sports"`
	IsMember    bool            `json:"isMember"`
	Points      float64         `json:"points"`
	Cards       []RiderCard     `json:"cards"`
}

// RiderCard is the public part of a bag entry.
type RiderCard struct {
	TrickID string `json:"trickId"`
	State   string `json:"state" enum:"landed,mastered"`
}

type service struct {
	*platform.Platform
	files *media.Store
}

func (s *service) getProfile(ctx context.Context, userID uuid.UUID) (RiderProfile, error) {
	db := s.DB.WithContext(ctx)
	var account user.User
	err := db.Take(&account, "id = ? AND deleted_at IS NULL", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return RiderProfile{}, apierror.New(apierror.NotFound, "rider %s does not exist", userID)
	}
	if err != nil {
		return RiderProfile{}, fmt.Errorf("read rider: %w", err)
	}
	profile := RiderProfile{
		ID: account.ID, DisplayName: account.DisplayName, AvatarURL: s.Users.BuildAvatarURL(account.AvatarKey),
		Sports: account.Sports, IsMember: account.IsPaid(s.Clock.Now()), Points: account.Points,
	}
	if err := db.Table("bag_entries").Order("trick_id").Find(&profile.Cards, "user_id = ?", userID).Error; err != nil {
		return RiderProfile{}, fmt.Errorf("list cards: %w", err)
	}
	return profile, nil
}
