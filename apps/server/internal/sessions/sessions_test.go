package sessions_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/sessions"
	"spindrift/server/internal/track"
	"spindrift/server/test"
)

func getSessionPath(upload sessions.SessionUpload) string { return "/sessions/" + upload.ID.String() }

func pullSession(rider *test.Client, upload sessions.SessionUpload) *sessions.Session {
	return test.PullEntities[sessions.Session](rider, "session")[upload.ID.String()]
}

func readTrack(rider *test.Client, upload sessions.SessionUpload) []track.TrackPoint {
	return test.DecodeBody[sessions.Track](rider.Get(getSessionPath(upload) + "/track")).Points
}

func TestUploadIsStoredWithItsTrackAndAttempts(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()

	upload := rider.UploadSession(test.KiteTrickID)

	attempt := upload.Attempts[0]
	assert.Equal(t, &sessions.Session{SessionFields: upload.SessionFields, PointCount: 2}, pullSession(rider, upload))
	assert.Equal(t, upload.Track, readTrack(rider, upload))
	assert.Equal(t, &sessions.Attempt{ID: attempt.ID, SessionID: upload.ID, AttemptFields: attempt.AttemptFields},
		test.PullEntities[sessions.Attempt](rider, "attempt")[attempt.ID.String()])
}

func TestSessionWithoutPointsHasAnEmptyTrack(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider := server.CreateRider()
	upload := server.BuildSession()
	upload.Track = []track.TrackPoint{}

	rider.Post("/sessions", upload).RequireSuccess()

	assert.JSONEq(t, `{"points":[]}`, string(rider.Get(getSessionPath(upload)+"/track").Body))
}

func TestSessionAtEveryLimitIsAccepted(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider := server.CreateRider()
	upload := server.BuildSession(slices.Repeat([]string{test.KiteTrickID}, 2000)...)
	upload.StartedAt = upload.EndedAt - (48 * time.Hour).Milliseconds()
	longestPoint := track.TrackPoint{
		T: float64(upload.StartedAt) + 0.123, Lat: new(-36.123456789012345), Lon: new(-105.12345678901234),
		Speed: new(18.123456789012345), AccuracyM: new(14.123456789012345), HR: new(140.0),
	}
	upload.Track = slices.Repeat([]track.TrackPoint{longestPoint}, track.MaxPointCount)

	rider.Post("/sessions", upload).RequireSuccess()

	assert.Equal(t, track.MaxPointCount, pullSession(rider, upload).PointCount)
}

func TestConcurrentDuplicatesCountOnce(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider := server.CreateRider()
	upload := server.BuildSession(test.KiteTrickID)

	responses := test.RunConcurrently(6, func(int) test.Response { return rider.Post("/sessions", upload) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 6}, test.CountStatuses(responses))
	assert.Equal(t, 1, rider.GetBag().Entries[0].LandCount)
}

func TestRenameChangesOnlyTheName(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()
	upload := rider.UploadSession()
	expected := pullSession(rider, upload)
	expected.Name = "Sunset laps"

	rider.Patch(getSessionPath(upload), test.JSON{"name": " Sunset  laps "}).RequireSuccess()

	assert.Equal(t, expected, pullSession(rider, upload))
}

func TestReplayedUploadKeepsARename(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()
	upload := rider.UploadSession()
	rider.Patch(getSessionPath(upload), test.JSON{"name": "Sunset laps"}).RequireSuccess()
	expected := pullSession(rider, upload)

	rider.Post("/sessions", upload).RequireSuccess()

	assert.Equal(t, expected, pullSession(rider, upload))
}

func TestSuccessiveUpdatesAccumulate(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()
	upload := rider.UploadSession()
	expected := pullSession(rider, upload)
	expected.SpotID, expected.State, expected.Name = new(rider.CreateSpot()), "reviewed", "Laps"

	for _, update := range []test.JSON{{"spotId": expected.SpotID}, {"state": "reviewed"}, {"name": "Laps"}, {}} {
		rider.Patch(getSessionPath(upload), update).RequireSuccess()
	}

	assert.Equal(t, expected, pullSession(rider, upload))
}

func TestSessionWithAnUnknownSpotIsAcceptedWithoutIt(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider := server.CreateRider()
	upload := server.BuildSession()
	upload.SpotID = new(uuid.New())

	rider.Post("/sessions", upload).RequireSuccess()

	assert.Nil(t, pullSession(rider, upload).SpotID)
}

func TestDeletionRemovesTrackAttemptsAndCards(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()
	upload := rider.UploadSession(test.KiteTrickID)

	rider.Delete(getSessionPath(upload)).RequireSuccess()

	rider.Get(getSessionPath(upload) + "/track").RequireError(apierror.NotFound)
	assert.Empty(t, test.PullEntities[sessions.Attempt](rider, "attempt"))
	assert.Empty(t, rider.GetBag().Entries)
}

func TestDeletionWinsOverEveryLaterWrite(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider := server.CreateRider()
	upload := server.BuildSession(test.KiteTrickID)
	rider.Delete(getSessionPath(upload)).RequireSuccess()
	expected := rider.PullChanges(0, 10)

	rider.Post("/sessions", upload).RequireSuccess()
	rider.Patch(getSessionPath(upload), test.JSON{"name": "Renamed"}).RequireSuccess()
	rider.Put(getAttemptPath(upload), upload.Attempts[0].AttemptFields).RequireSuccess()

	assert.Equal(t, expected, rider.PullChanges(0, 10))
}

func TestInvalidUploadIsRefusedAndStoresNothing(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider := server.CreateRider()
	const dayMs = 24 * 60 * 60 * 1000
	type upload = sessions.SessionUpload

	for expectedText, corrupt := range map[string]func(u *upload){
		"is not in the catalogue": func(u *upload) { u.Attempts[0].TrickID = "kite-unknown" },
		"is not a kite trick":     func(u *upload) { u.Attempts[0].TrickID = test.WakeTrickID },
		"attempt time":            func(u *upload) { u.Attempts[0].At -= dayMs },
		"attempt must have both":  func(u *upload) { u.Attempts[0].Lat = new(36.0) },
		"attempt id is repeated":  func(u *upload) { u.Attempts = slices.Repeat(u.Attempts, 2) },
		"length <= 2000":          func(u *upload) { u.Attempts = slices.Repeat(u.Attempts, 2001) },
		"body.track[0].lat":       func(u *upload) { u.Track[0].Lat = new(91.0) },
		"track[0] must have both": func(u *upload) { u.Track[0].Lon = nil },
		"track[1].t is outside":   func(u *upload) { u.Track[1].T += dayMs },
		"before the year 2000":    func(u *upload) { u.StartedAt /= 1000 },
		"is before startedAt":     func(u *upload) { u.EndedAt = u.StartedAt - 1 },
		"is in the future":        func(u *upload) { u.EndedAt += dayMs + 1 },
		"longer than 48 hours":    func(u *upload) { u.StartedAt = u.EndedAt - 2*dayMs - 1 },
		"name must have 0 to 60":  func(u *upload) { u.Name = strings.Repeat("n", 61) },
		"body.conditions.windDir": func(u *upload) { u.Conditions = &sessions.SessionConditions{WindDir: 361} },
	} {
		body := server.BuildSession(test.KiteTrickID)
		corrupt(&body)

		response := rider.Post("/sessions", body)

		assert.Equal(t, http.StatusBadRequest, response.Status, expectedText)
		assert.Contains(t, string(response.Body), expectedText)
	}
	assert.Empty(t, test.PullEntities[sessions.Session](rider, "session"))
}
