// Package upgrade_test checks the migrations on a database that already holds riders' data.
package upgrade_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/catalog"
	"spindrift/server/internal/crews"
	"spindrift/server/internal/database"
	"spindrift/server/migrations"
	"spindrift/server/test"
)

// firstReleaseVersion is the last migration of the first release.
const firstReleaseVersion = 15

// upgradeFromFirstRelease reverts the later migrations, which drops everything that the first
// release did not store, and then applies them as the server does at start.
func upgradeFromFirstRelease(t *testing.T, server *test.Server) {
	provider, err := goose.NewProvider(goose.DialectPostgres, server.Pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.DownTo(t.Context(), firstReleaseVersion)
	require.NoError(t, err)
	require.NoError(t, database.Migrate(t.Context(), server.Pool))
}

func fetchExport(rider *test.Client) test.JSON {
	document := test.DecodeBody[test.JSON](rider.Get("/me/export"))
	delete(document, "exportedAt")
	return document
}

func TestUpgradeKeepsARidersData(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider, other := server.CreateRider(), server.CreateRider()
	rider.CreateSpot()
	rider.UploadSession(test.KiteTrickID)
	rider.SendMessage(rider.CreateCrew(other), "Wind is on")
	rider.BlockRider(other)
	rider.ReserveClip(uuid.New())
	expected := fetchExport(rider)

	upgradeFromFirstRelease(t, server)

	assert.Equal(t, expected, fetchExport(rider))
}

func TestLeaderboardScoresLandingsStoredBeforeTheUpgrade(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider := server.CreateRider()
	crew := rider.CreateCrew()
	rider.UploadSession(test.KiteTrickID)

	upgradeFromFirstRelease(t, server)

	actual := test.DecodeBody[crews.Leaderboard](rider.Get(crew.Path + "/leaderboard")).Entries[0]
	assert.InDelta(t, catalog.GetBand(test.KiteTrickID).Weight(), actual.Points, 0)
}

func TestUpgradeKeepsTheCrewList(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider, sender, blocked := server.CreateRider(), server.CreateRider(), server.CreateRider()
	crew := rider.CreateCrew(sender, blocked)
	sender.SendMessage(crew, "Wind is on")
	blocked.SendMessage(crew, "Spam")
	rider.BlockRider(blocked)
	expected := rider.ListCrews()

	upgradeFromFirstRelease(t, server)

	assert.Equal(t, expected, rider.ListCrews())
}

func TestClipPublishedBeforeTheUpgradeLeavesATombstone(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider := server.CreateRider()
	clip := rider.PublishClip(test.BuildVideo(t, 1))
	upgradeFromFirstRelease(t, server)

	rider.Delete("/clips/" + clip.ID).RequireSuccess()

	assert.Equal(t, "deleted", rider.ReserveClip(uuid.MustParse(clip.ID)).Status)
}

func TestJoinCountsARedactionFromBeforeTheUpgrade(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider, sender := server.CreateRider(), server.CreateRider()
	crew := rider.CreateCrew(sender)
	message := sender.SendMessage(crew, "Spam")
	require.NoError(t, server.DB.Exec("UPDATE messages SET is_hidden = true WHERE id = ?", message.ID).Error)
	upgradeFromFirstRelease(t, server)

	socket := rider.OpenSocket()
	socket.SendJoin(crew)

	assert.EqualValues(t, 1, socket.RequireEvent("joined").RedactionCount)
}
