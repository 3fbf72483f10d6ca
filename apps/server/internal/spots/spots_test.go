package spots_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/sessions"
	"spindrift/server/internal/spots"
	"spindrift/server/internal/user"
	"spindrift/server/test"
)

func TestSavedSpotIsInTheChangeFeed(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()

	spotID := rider.CreateSpot()

	expected := &spots.Spot{ID: spotID, SpotFields: test.BuildSpot()}
	assert.Equal(t, expected, test.PullEntities[spots.Spot](rider, "spot")[spotID.String()])
}

func TestDeletionClearsTheHomeSpot(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()
	spotID := rider.CreateSpot()
	rider.Put("/me", test.JSON{"homeSpotId": spotID}).RequireSuccess()
	cursor := rider.PullChanges(0, 10).Cursor

	rider.Delete("/spots/" + spotID.String()).RequireSuccess()

	assert.Equal(t, "profile", rider.PullChanges(cursor, 10).Changes[0].Kind)
	assert.Nil(t, test.DecodeBody[user.Profile](rider.Get("/me")).HomeSpotID)
}

func TestDeletionKeepsSessionsWithoutTheSpot(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider := server.CreateRider()
	upload := server.BuildSession()
	upload.SpotID = new(rider.CreateSpot())
	upload.Conditions = &sessions.SessionConditions{WindKt: 18, GustKt: 22, WindDir: 270}
	rider.Post("/sessions", upload).RequireSuccess()
	pullSession := func() *sessions.SessionFields {
		return test.PullEntities[sessions.SessionFields](rider, "session")[upload.ID.String()]
	}
	require.Equal(t, upload.SpotID, pullSession().SpotID)

	rider.Delete("/spots/" + upload.SpotID.String()).RequireSuccess()

	upload.SpotID = nil
	assert.Equal(t, &upload.SessionFields, pullSession())
}

func TestDeletedSpotDoesNotReturn(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()
	spotID := rider.CreateSpot().String()
	rider.Delete("/spots/" + spotID).RequireSuccess()

	rider.Put("/spots/"+spotID, test.BuildSpot()).RequireSuccess()

	assert.Equal(t, map[string]*spots.Spot{spotID: nil}, test.PullEntities[spots.Spot](rider, "spot"))
}

func TestInvalidSpotIsRefused(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()

	for name, corrupt := range map[string]func(spot *spots.SpotFields){
		"blank name":     func(spot *spots.SpotFields) { spot.Name = "  " },
		"latitude":       func(spot *spots.SpotFields) { spot.Lat = 91 },
		"inverted range": func(spot *spots.SpotFields) { spot.SportRanges[0].MinKt = 30 },
		"direction":      func(spot *spots.SpotFields) { spot.SportRanges[0].GoodDirs = []float64{400} },
		"repeated sport": func(spot *spots.SpotFields) { spot.SportRanges = append(spot.SportRanges, spot.SportRanges[0]) },
	} {
		t.Log(name)
		spot := test.BuildSpot()
		corrupt(&spot)
		rider.Put("/spots/"+uuid.NewString(), spot).RequireError(apierror.InvalidRequest)
	}
}
