package bag_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/bag"
	"spindrift/server/internal/catalog"
	"spindrift/server/test"
)

var manualMark = bag.MarkFields{Source: "manual", MarkedAt: 1000}

func TestMarkAddsTheTricksWeight(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()

	rider.Put("/marks/kite-water-start", manualMark).RequireSuccess()

	assert.JSONEq(t, `{"points": 1, "level": 1, "entries": [{
		"trickId": "kite-water-start", "state": "landed", "firstLandedAt": 1000, "landCount": 0, "sessionCount": 0, "source": "manual"
	}]}`, string(rider.Get("/bag").Body))
}

func TestMarkReturnsAfterDeletion(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()
	path := "/marks/" + test.KiteTrickID
	rider.Put(path, manualMark).RequireSuccess()

	rider.Delete(path).RequireSuccess()
	assert.Equal(t, map[string]*bag.MarkFields{test.KiteTrickID: nil}, test.PullEntities[bag.MarkFields](rider, "mark"))

	rider.Put(path, manualMark).RequireSuccess()
	assert.Equal(t, map[string]*bag.MarkFields{test.KiteTrickID: &manualMark}, test.PullEntities[bag.MarkFields](rider, "mark"))
}

func TestUnknownTrickIsRefused(t *testing.T) {
	t.Parallel()
	test.NewServer(t).CreateRider().Put("/marks/kite-unknown", manualMark).RequireError(apierror.UnknownTrick)
}

func TestEarlyAccessTrickNeedsASubscription(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider := server.CreateRider()
	tricks := catalog.ListTricks()
	path := "/marks/" + tricks[slices.IndexFunc(tricks, func(trick catalog.Trick) bool { return trick.EarlyAccess })].ID

	rider.Put(path, manualMark).RequireError(apierror.SubscriptionRequired)

	rider.SetUserColumn("paid_until", server.Clock.Now().Add(time.Hour))
	rider.Put(path, manualMark).RequireSuccess()
}
