package demo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/dev/demo"
	"spindrift/server/internal/bag"
	"spindrift/server/test"
)

func countRows(t *testing.T, server *test.Server, table, condition string) int64 {
	var rowCount int64
	require.NoError(t, server.DB.Table(table).Where(condition).Count(&rowCount).Error)
	return rowCount
}

func TestExpertHasAFullSeason(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)

	_, err := demo.EnsureRider(t.Context(), server.Platform, demo.Rider{Email: "a@spindrift.test", Preset: demo.Expert})

	require.NoError(t, err)
	assert.EqualValues(t, 80, countRows(t, server, "sessions", "point_count > 0"))
	assert.GreaterOrEqual(t, countRows(t, server, "bag_entries", "state = '"+bag.StateMastered+"'"), int64(5))
}

func TestExistingRiderIsNotSeededAgain(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)

	for range 2 {
		_, err := demo.EnsureRider(t.Context(), server.Platform, demo.Rider{Email: "a@spindrift.test", Preset: demo.Beginner})
		require.NoError(t, err)
	}

	assert.EqualValues(t, 3, countRows(t, server, "sessions", "true"))
}
