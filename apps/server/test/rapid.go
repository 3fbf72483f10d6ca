package test

import (
	"flag"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"
)

// ConfigureRapid fixes the seed and sets the number of checks, which rapid takes only from flags.
// The calling test must not be parallel.
func ConfigureRapid(t *testing.T, checkCount int) {
	t.Helper()
	require.NoError(t, flag.Set("rapid.seed", "1"))
	require.NoError(t, flag.Set("rapid.checks", strconv.Itoa(checkCount)))
}
