package plans_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/plans"
	"spindrift/server/test"
)

func savePlan(rider *test.Client, planID string) test.Response {
	return rider.Put("/plans/"+planID, test.BuildPlan())
}

func createPlans(rider *test.Client, count int) []string {
	planIDs := make([]string, count)
	for index := range planIDs {
		planIDs[index] = uuid.NewString()
		savePlan(rider, planIDs[index]).RequireSuccess()
	}
	return planIDs
}

func TestEditReplacesEveryField(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider := server.CreateRider()
	planID := createPlans(rider, 1)[0]
	expected := plans.PlanFields{Name: "Boat day", Sport: "wake", TrickIDs: []string{test.WakeTrickID}, CreatedAt: 2, PlannedAt: new(int64(5))}

	rider.Put("/plans/"+planID, expected).RequireSuccess()

	var stored plans.Plan
	require.NoError(t, server.DB.Take(&stored).Error)
	assert.Equal(t, expected, stored.PlanFields)
	assert.Equal(t, &expected, test.PullEntities[plans.PlanFields](rider, "plan")[planID])
}

func TestFreeLimitHoldsUnderConcurrency(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()

	responses := test.RunConcurrently(12, func(int) test.Response { return savePlan(rider, uuid.NewString()) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 3, http.StatusForbidden: 9}, test.CountStatuses(responses))
	assert.Len(t, test.PullEntities[plans.Plan](rider, "plan"), 3)
}

func TestDeletionFreesASlot(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()

	rider.Delete("/plans/" + createPlans(rider, 3)[0]).RequireSuccess()

	savePlan(rider, uuid.NewString()).RequireSuccess()
}

func TestLapseBlocksOnlyAdditions(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider := server.CreateRider()
	rider.SetUserColumn("paid_until", server.Clock.Now().Add(time.Hour))
	planIDs := createPlans(rider, 5)

	server.Clock.Advance(time.Hour)

	savePlan(rider, planIDs[4]).RequireSuccess()
	savePlan(rider, uuid.NewString()).RequireError(apierror.FreeLimitReached)
}

func TestDeletedPlanDoesNotReturn(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()
	planID := uuid.NewString()
	rider.Delete("/plans/" + planID).RequireSuccess()

	savePlan(rider, planID).RequireSuccess()

	assert.Equal(t, map[string]*plans.Plan{planID: nil}, test.PullEntities[plans.Plan](rider, "plan"))
}

func TestInvalidTrickListIsRefused(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()

	for _, trickIDs := range [][]string{{}, {test.KiteTrickID, test.KiteTrickID}, {test.WakeTrickID}} {
		plan := test.BuildPlan()
		plan.TrickIDs = trickIDs
		rider.Put("/plans/"+uuid.NewString(), plan).RequireError(apierror.InvalidRequest)
	}
}
