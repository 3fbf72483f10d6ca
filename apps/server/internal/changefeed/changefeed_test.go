package changefeed_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/user"
	"spindrift/server/test"
)

// pullAll follows the cursor until hasMore is false.
func pullAll(rider *test.Client, cursor int64, limit int) ([]test.Change, int64) {
	var changes []test.Change
	for {
		page := rider.PullChanges(cursor, limit)
		changes, cursor = append(changes, page.Changes...), page.Cursor
		if !page.HasMore {
			return changes, cursor
		}
	}
}

func TestNewAccountHasOnlyItsProfile(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()

	expected := `{"changes":[{"kind":"profile","id":"` + rider.UserID.String() + `","version":1,"data":` +
		string(rider.Get("/me").Body) + `}],"cursor":1,"hasMore":false}`
	assert.JSONEq(t, expected, string(rider.Get("/sync").Body))
}

func TestCurrentCursorGivesAnEmptyPage(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()

	assert.JSONEq(t, `{"changes":[],"cursor":1,"hasMore":false}`, string(rider.Get("/sync?cursor=1").Body))
}

func TestEveryPageSizeGivesTheSameChanges(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()
	rider.UploadSession(test.KiteTrickID, test.KiteTrickID)
	rider.Delete("/sessions/" + rider.UploadSession(test.KiteTrickID).ID.String()).RequireSuccess()
	rider.CreateSpot()
	expected, _ := pullAll(rider, 0, 1000)
	require.Len(t, expected, 6)

	for limit := 1; limit <= len(expected); limit++ {
		actual, _ := pullAll(rider, 0, limit)
		assert.Equal(t, expected, actual)
	}
}

func TestEditedEntityAppearsOnceAfterTheCursor(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()
	spotID := rider.CreateSpot().String()
	_, cursor := pullAll(rider, 0, 10)

	rider.Put("/spots/"+spotID, test.BuildSpot()).RequireSuccess()
	rider.Delete("/spots/" + spotID).RequireSuccess()

	actual, _ := pullAll(rider, cursor, 10)
	assert.Equal(t, []test.Change{{Kind: "spot", ID: spotID, Version: cursor + 2, Data: []byte("null")}}, actual)
}

func TestPullsDuringConcurrentWritesMissNothing(t *testing.T) {
	t.Parallel()
	const spotCount = 30
	rider := test.NewServer(t).CreateRider()
	writesDone := make(chan struct{})
	go func() {
		defer close(writesDone)
		test.RunConcurrently(spotCount, func(int) any { return rider.CreateSpot() })
	}()

	changeCount, cursor := 0, int64(1)
	for isLastPull := false; !isLastPull; {
		select {
		case <-writesDone:
			isLastPull = true
		default:
		}
		var changes []test.Change
		changes, cursor = pullAll(rider, cursor, 3)
		changeCount += len(changes)
	}

	assert.Equal(t, spotCount, changeCount)
}

func TestCursorAheadOfTheServerRestartsThePull(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()

	assert.Equal(t, rider.PullChanges(0, 10), rider.PullChanges(99, 10))
}

func TestProfileChangeFollowsTheClock(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider := server.CreateRider()
	rider.SetUserColumn("paid_until", server.Clock.Now().Add(time.Hour))
	isPaid := func() bool { return test.PullEntities[user.Profile](rider, "profile")[rider.UserID.String()].IsPaid }
	require.True(t, isPaid())

	server.Clock.Advance(time.Hour)

	assert.False(t, isPaid())
}
