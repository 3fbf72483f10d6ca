package crews_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"spindrift/server/internal/catalog"
	"spindrift/server/internal/crews"
	"spindrift/server/internal/sessions"
	"spindrift/server/test"
)

const day = 24 * time.Hour

func (f fixture) listEntries(query string) []crews.LeaderboardEntry {
	return test.DecodeBody[crews.Leaderboard](f.owner.Get(f.crew.Path + "/leaderboard" + query)).Entries
}

func getWeight(trickID string) float64 { return catalog.GetBand(trickID).Weight() }

func TestLeaderboardScoresEachTrickOnce(t *testing.T) {
	f := newFixture(t)
	f.member.UploadSession(test.KiteTrickID, test.KiteTrickID)
	f.member.UploadSession(test.KiteTrickID, test.OtherKiteTrickID)

	leader := f.listEntries("")[0]

	assert.Equal(t, f.member.UserID, leader.UserID)
	assert.InDelta(t, getWeight(test.KiteTrickID)+getWeight(test.OtherKiteTrickID), leader.Points, 0)
}

func TestLeaderboardIgnoresMarksBailsAndOldLandings(t *testing.T) {
	f := newFixture(t)
	f.member.UploadSession(test.KiteTrickID)
	f.server.Clock.Advance(30 * 24 * time.Hour)
	f.member.Put("/marks/"+test.WakeTrickID, test.JSON{"source": "manual", "markedAt": f.server.Clock.Now().UnixMilli()}).RequireSuccess()
	bailed := f.server.BuildSession(test.OtherKiteTrickID)
	bailed.Attempts[0].Result = "bailed"
	f.member.Post("/sessions", bailed).RequireSuccess()

	assert.Zero(t, f.listEntries("")[0].Points)
}

// Before September 2001 an epoch time has 12 digits, and as text it sorts after every later time.
func TestLeaderboardIgnoresALandingWithAShorterEpochTime(t *testing.T) {
	f := newFixture(t)
	upload := f.server.BuildSession(test.KiteTrickID)
	startedAt := time.Date(2001, time.January, 1, 0, 0, 0, 0, time.UTC).UnixMilli()
	upload.StartedAt, upload.EndedAt, upload.Attempts[0].At, upload.Track = startedAt, startedAt+1000, startedAt, upload.Track[:0]
	f.member.Post("/sessions", upload).RequireSuccess()

	assert.Zero(t, f.listEntries("")[0].Points)
}

func TestLeaderboardFiltersBySport(t *testing.T) {
	f := newFixture(t)
	f.member.UploadSession(test.KiteTrickID)

	assert.Equal(t, 1, f.listEntries("?sport=kite")[0].TrickCount)
	assert.Zero(t, f.listEntries("?sport=wake")[0].TrickCount)
}

func TestTiesShareARank(t *testing.T) {
	f := newFixture(t)
	f.server.CreateRider().JoinCrew(f.crew.InviteCode).RequireSuccess()
	f.owner.UploadSession(test.KiteTrickID)
	f.member.UploadSession(test.KiteTrickID)

	entries := f.listEntries("")

	assert.Equal(t, []int{1, 1, 3}, []int{entries[0].Rank, entries[1].Rank, entries[2].Rank})
}

func TestLeaderboardAgreesWithTheAttemptsAfterAnyHistory(t *testing.T) {
	test.ConfigureRapid(t, 10)
	server := test.NewServer(t)
	rapid.Check(t, func(t *rapid.T) {
		rider := server.CreateRider()
		f := fixture{owner: rider, crew: rider.CreateCrew()}
		var uploads []sessions.SessionUpload
		for range 6 {
			server.Clock.Advance(time.Duration(rapid.IntRange(0, 35).Draw(t, "dayCount")) * day)
			uploads = append(uploads, rider.UploadSession(rapid.SampledFrom([]string{test.KiteTrickID, test.OtherKiteTrickID}).Draw(t, "trickID")))
		}
		keptCount := rapid.IntRange(0, len(uploads)).Draw(t, "keptCount")
		for _, upload := range uploads[keptCount:] {
			rider.Delete("/sessions/" + upload.ID.String()).RequireSuccess()
		}

		expectedTrickIDs := map[string]bool{}
		for _, upload := range uploads[:keptCount] {
			if landing := upload.Attempts[0]; landing.At >= server.Clock.Now().Add(-30*day).UnixMilli() {
				expectedTrickIDs[landing.TrickID] = true
			}
		}
		assert.Equal(t, len(expectedTrickIDs), f.listEntries("")[0].TrickCount)
	})
}
