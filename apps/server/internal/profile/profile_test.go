package profile_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/catalog"
	"spindrift/server/internal/user"
	"spindrift/server/test"
)

func updateProfile(rider *test.Client, update test.JSON) user.Profile {
	rider.Put("/me", update).RequireSuccess()
	return test.DecodeBody[user.Profile](rider.Get("/me"))
}

func TestUpdateChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()
	expected := updateProfile(rider, test.JSON{
		"displayName": "Maya", "sports": []string{"wing", "kite"}, "homeSpotId": rider.CreateSpot(), "units": "imperial",
	})
	expected.NotifyCrewMessages = false

	actual := updateProfile(rider, test.JSON{"notifyCrewMessages": false})

	assert.Equal(t, expected, actual)
	assert.Equal(t, []catalog.Sport{catalog.Wing, catalog.Kite}, actual.Sports)
	assert.NotNil(t, actual.HomeSpotID)
}

func TestNullOrUnknownHomeSpotClearsIt(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()

	for _, homeSpotID := range []any{nil, uuid.New()} {
		updateProfile(rider, test.JSON{"homeSpotId": rider.CreateSpot()})
		assert.Nil(t, updateProfile(rider, test.JSON{"homeSpotId": homeSpotID}).HomeSpotID)
	}
}

func TestDisplayNameIsNormalised(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()

	assert.Equal(t, "Zoë O'Neil", updateProfile(rider, test.JSON{"displayName": "  Zoë \n O'Neil "}).DisplayName)
}

func TestDisplayNameLimitCountsCharactersNotBytes(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()

	rider.Put("/me", test.JSON{"displayName": strings.Repeat("é", 30)}).RequireSuccess()
}

func TestInvalidUpdateIsRefused(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()

	for _, update := range []test.JSON{
		{"displayName": " M "},
		{"displayName": strings.Repeat("m", 31)},
		{"sports": []string{"ski"}},
		{"sports": []string{"kite", "kite"}},
		{"units": "nautical"},
		{"homeSpotId": "home"},
		{"paidUntil": 9999999999999},
	} {
		rider.Put("/me", update).RequireError(apierror.InvalidRequest)
	}
}
