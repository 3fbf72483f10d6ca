package riders_test

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/user"
	"spindrift/server/test"
)

func saveAvatar(t *testing.T, rider *test.Client, content []byte) string {
	rider.Put("/me/avatar", content).RequireSuccess()
	avatarURL := test.PullEntities[user.Profile](rider, "profile")[rider.UserID.String()].AvatarURL
	require.NotNil(t, avatarURL)
	return *avatarURL
}

func TestAProfileHoldsOnlyPublicFields(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider := server.CreateRider()
	rider.Put("/me", test.JSON{"displayName": "Maya", "sports": []string{"kite"}, "homeSpotId": rider.CreateSpot()}).RequireSuccess()
	rider.UploadSession(test.KiteTrickID)
	rider.SetUserColumn("paid_until", server.Clock.Now().Add(time.Hour))

	actual := server.CreateRider().Get("/riders/" + rider.UserID.String())

	assert.JSONEq(t, fmt.Sprintf(`{
		"id": %q, "displayName": "Maya", "avatarUrl": null, "sports": ["kite"], "isMember": true, "points": %g,
		"cards": [{"trickId": %q, "state": "landed"}]
	}`, rider.UserID, rider.GetBag().Points, test.KiteTrickID), string(actual.Body))
}

func TestAnEmptyBagIsAnEmptyArray(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()

	assert.Contains(t, string(rider.Get("/riders/"+rider.UserID.String()).Body), `"cards":[]`)
}

func TestADeletedRiderHasNoProfileAndNoAvatar(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider, viewer := server.CreateRider(), server.CreateRider()
	avatarURL := saveAvatar(t, rider, test.BuildJPEG(t, 8))

	rider.Delete("/me").RequireSuccess()

	viewer.Get("/riders/" + rider.UserID.String()).RequireError(apierror.NotFound)
	viewer.Get(avatarURL).RequireError(apierror.NotFound)
}

func TestAnAvatarLosesItsMetadata(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()
	exif := []byte("Exif\x00\x00GPS 36.02 -5.63")
	picture := test.BuildJPEG(t, 512)
	withExif := slices.Concat(picture[:2], []byte{0xff, 0xe1, 0, byte(len(exif) + 2)}, exif, picture[2:])

	actual := rider.Get(saveAvatar(t, rider, withExif))

	assert.Equal(t, "image/jpeg", actual.Header.Get("Content-Type"))
	assert.NotContains(t, string(actual.Body), "GPS")
}

func TestANewAvatarReplacesTheOldURLAndFile(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider := server.CreateRider()
	oldURL := saveAvatar(t, rider, test.BuildJPEG(t, 8))

	rider.Get(saveAvatar(t, rider, test.BuildJPEG(t, 16))).RequireSuccess()

	rider.Get(oldURL).RequireError(apierror.NotFound)
	assert.Len(t, server.ListMediaFiles(), 1)
}

func TestDeletingTheAvatarRemovesItsFile(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider := server.CreateRider()
	saveAvatar(t, rider, test.BuildJPEG(t, 8))

	rider.Delete("/me/avatar").RequireSuccess()

	assert.Nil(t, test.DecodeBody[user.Profile](rider.Get("/me")).AvatarURL)
	assert.Empty(t, server.ListMediaFiles())
}

func TestAnInvalidAvatarKeepsTheCurrentOne(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()
	picture := test.BuildJPEG(t, 64)
	avatarURL := saveAvatar(t, rider, picture)

	for _, content := range [][]byte{[]byte("text"), picture[:len(picture)-20], test.BuildJPEG(t, 1025)} {
		rider.Put("/me/avatar", content).RequireError(apierror.InvalidRequest)
	}

	rider.Get(avatarURL).RequireSuccess()
}
