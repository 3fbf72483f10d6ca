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
