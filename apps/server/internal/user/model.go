// Package user holds the users table and the transaction that serialises a user's writes.
package user

import (
	"time"

	"github.com/google/uuid"

	"spindrift/server/internal/catalog"
)

// DefaultDisplayName is the display name of a new account.
const DefaultDisplayName = "Rider"

// User is a row of the users table. auth.lookupQuery lists the columns too.
type User struct {
	ID uuid.UUID
	// Email is nil after deletion, and for a social identity without a verified email.
	Email               *string
	DisplayName         string
	AvatarKey           *string
	Sports              []catalog.Sport `gorm:"serializer:json"`
	HomeSpotID          *uuid.UUID
	TravelMode          bool
	Units               string
	IsOnboarded         bool
	NotifyCrewMessages  bool
	ShowMessagePreviews bool
	IsModerator         bool
	PaidUntil           *time.Time
	// Points is the total of the user's bag entries.
	Points float64
	// ChangeVersion is the version of the user's latest change.
	ChangeVersion int64
	CreatedAt     time.Time
	DeletedAt     *time.Time
}

// IsPaid reports whether the user's subscription is active at now.
func (u *User) IsPaid(now time.Time) bool { return u.PaidUntil != nil && u.PaidUntil.After(now) }

// Profile is a user's own view of their account.
type Profile struct {
	ID                  uuid.UUID       `json:"id" format:"uuid"`
	Email               string          `json:"email"`
	DisplayName         string          `json:"displayName"`
	AvatarURL           *string         `json:"avatarUrl"`
	Sports              []catalog.Sport `json:"sports"`
	HomeSpotID          *uuid.UUID      `json:"homeSpotId" format:"uuid" nullable:"true"`
	TravelMode          bool            `json:"travelMode"`
	Units               string          `json:"units" enum:"metric,imperial"`
	IsOnboarded         bool            `json:"isOnboarded"`
	NotifyCrewMessages  bool            `json:"notifyCrewMessages"`
	ShowMessagePreviews bool            `json:"showMessagePreviews"`
	IsPaid              bool            `json:"isPaid"`
	PaidUntil           *int64          `json:"paidUntil"`
	CreatedAt           int64           `json:"createdAt"`
}

// BuildProfile returns the profile of account at the current time.
func (s *Store) BuildProfile(account *User) Profile {
	profile := Profile{
		ID:                  account.ID,
		DisplayName:         account.DisplayName,
		AvatarURL:           s.BuildAvatarURL(account.AvatarKey),
		Sports:              account.Sports,
		HomeSpotID:          account.HomeSpotID,
		TravelMode:          account.TravelMode,
		Units:               account.Units,
		IsOnboarded:         account.IsOnboarded,
		NotifyCrewMessages:  account.NotifyCrewMessages,
		ShowMessagePreviews: account.ShowMessagePreviews,
		IsPaid:              account.IsPaid(s.clock.Now()),
		CreatedAt:           account.CreatedAt.UnixMilli(),
	}
	if account.Email != nil {
		profile.Email = *account.Email
	}
	if account.PaidUntil != nil {
		profile.PaidUntil = new(account.PaidUntil.UnixMilli())
	}
	return profile
}

// BuildAvatarURL returns the URL of the avatar with avatarKey, or nil when there is no avatar.
func (s *Store) BuildAvatarURL(avatarKey *string) *string {
	if avatarKey == nil {
		return nil
	}
	return new(s.SignAvatarURL(*avatarKey))
}
