// Package profile serves and updates the caller's own profile.
package profile

import (
	"context"

	"github.com/google/uuid"

	"spindrift/server/internal/catalog"
	"spindrift/server/internal/changefeed"
	"spindrift/server/internal/crews"
	"spindrift/server/internal/httpapi"
	"spindrift/server/internal/spots"
	"spindrift/server/internal/user"
)

const (
	minDisplayNameLength = 2
	maxDisplayNameLength = 30
)

// ProfileUpdate holds the fields to change. An absent field keeps its value.
type ProfileUpdate struct {
	DisplayName         *string            `json:"displayName,omitempty" doc:"2 to 30 characters after trimming."`
	Sports              []catalog.Sport    `json:"sports,omitempty" maxItems:"4" uniqueItems:"true" doc:"In the rider's order."`
	HomeSpotID          httpapi.OptionalID `json:"homeSpotId" required:"false"`
	TravelMode          *bool              `json:"travelMode,omitempty"`
	Units               *string            `json:"units,omitempty" enum:"metric,imperial"`
	IsOnboarded         *bool              `json:"isOnboarded,omitempty"`
	NotifyCrewMessages  *bool              `json:"notifyCrewMessages,omitempty"`
	ShowMessagePreviews *bool              `json:"showMessagePreviews,omitempty"`
}

// UpdateProfile applies update and returns the resulting profile.
func UpdateProfile(ctx context.Context, users *user.Store, userID uuid.UUID, update ProfileUpdate) (user.Profile, error) {
	var profile user.Profile
	err := users.RunWrite(ctx, userID, func(tx *user.Tx) error {
		formerName := tx.User.DisplayName
		if err := applyUpdate(tx, update); err != nil {
			return err
		}
		profile = users.BuildProfile(tx.User)
		err := changefeed.SaveProfile(tx, "display_name", "sports", "home_spot_id", "travel_mode", "units",
			"is_onboarded", "notify_crew_messages", "show_message_previews")
		if err != nil || tx.User.DisplayName == formerName {
			return err
		}
		return crews.RefreshSenderName(tx)
	})
	return profile, err
}

func applyUpdate(tx *user.Tx, update ProfileUpdate) error {
	account := tx.User
	var err error
	if update.DisplayName != nil {
		account.DisplayName, err = httpapi.NormalizeName("displayName", *update.DisplayName, minDisplayNameLength, maxDisplayNameLength)
		if err != nil {
			return err
		}
	}
	if update.HomeSpotID.IsSet {
		if account.HomeSpotID, err = spots.ResolveSpotID(tx, update.HomeSpotID.Value); err != nil {
			return err
		}
	}
	if update.Sports != nil {
		account.Sports = update.Sports
	}
	assignIfPresent(&account.TravelMode, update.TravelMode)
	assignIfPresent(&account.Units, update.Units)
	assignIfPresent(&account.IsOnboarded, update.IsOnboarded)
	assignIfPresent(&account.NotifyCrewMessages, update.NotifyCrewMessages)
	assignIfPresent(&account.ShowMessagePreviews, update.ShowMessagePreviews)
	return nil
}

func assignIfPresent[T any](target, value *T) {
	if value != nil {
		*target = *value
	}
}
