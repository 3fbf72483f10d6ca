package goals_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/catalog"
	"spindrift/server/internal/goals"
	"spindrift/server/test"
)

func TestNewGoalReplacesTheSportsGoal(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()

	rider.Put("/goals/kite", test.JSON{"trickId": test.KiteTrickID}).RequireSuccess()
	rider.Put("/goals/kite", test.JSON{"trickId": test.OtherKiteTrickID}).RequireSuccess()

	expected := map[string]*goals.Goal{"kite": {Sport: catalog.Kite, TrickID: test.OtherKiteTrickID}}
	assert.Equal(t, expected, test.PullEntities[goals.Goal](rider, "goal"))
}

func TestDeletedGoalHasATombstone(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()
	rider.Put("/goals/kite", test.JSON{"trickId": test.KiteTrickID}).RequireSuccess()

	rider.Delete("/goals/kite").RequireSuccess()

	assert.Equal(t, map[string]*goals.Goal{"kite": nil}, test.PullEntities[goals.Goal](rider, "goal"))
}

func TestTrickOfAnotherSportIsRefused(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()

	rider.Put("/goals/kite", test.JSON{"trickId": test.WakeTrickID}).RequireError(apierror.InvalidRequest)
}
