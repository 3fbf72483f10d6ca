package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/test"
)

func TestConnectionsHaveJITDisabled(t *testing.T) {
	t.Parallel()
	var setting string

	require.NoError(t, test.NewServer(t).Pool.QueryRowContext(t.Context(), "SHOW jit").Scan(&setting))

	assert.Equal(t, "off", setting)
}

func TestConnectionsPlanForCheapRandomReads(t *testing.T) {
	t.Parallel()
	var setting string

	require.NoError(t, test.NewServer(t).Pool.QueryRowContext(t.Context(), "SHOW random_page_cost").Scan(&setting))

	assert.Equal(t, "1.1", setting)
}
