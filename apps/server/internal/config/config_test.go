package config_test

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/config"
)

func parseWith(name, value string) (config.Config, error) {
	environment := map[string]string{
		"DATABASE_URL": "postgres://localhost/spindrift",
		"REDIS_URL":    "redis://localhost",
		"SECRET_KEY":   "0123456789abcdefghijklmnopqrstuv",
	}
	environment[name] = value
	return config.Parse(environment)
}

func TestInvalidSettingIsNamedInTheError(t *testing.T) {
	for _, setting := range [][2]string{
		{"DATABASE_URL", ""},
		{"REDIS_URL", ""},
		{"SECRET_KEY", ""},
		{"SECRET_KEY", "0123456789abcdef"},
		{"SECRET_KEY", strings.Repeat("secret", 10)},
		{"DATABASE_POOL_SIZE", "0"},
		{"APPLE_PRIVATE_KEY_FILE", filepath.Join(t.TempDir(), "missing.p8")},
	} {
		_, err := parseWith(setting[0], setting[1])
		assert.ErrorContains(t, err, setting[0])
	}
}

func TestEachPurposeHasItsOwnKey(t *testing.T) {
	settings, err := parseWith("PORT", "8080")

	require.NoError(t, err)
	assert.NotEqual(t, settings.DeriveKey("a"), settings.DeriveKey("b"))
}

func TestApplePrivateKeyIsReadFromItsFile(t *testing.T) {
	path := filepath.Join(t.TempDir(), "AuthKey.p8")
	require.NoError(t, os.WriteFile(path, []byte("key"), 0o600))

	settings, err := parseWith("APPLE_PRIVATE_KEY_FILE", path)

	require.NoError(t, err)
	assert.Equal(t, "key", settings.Apple.PrivateKey)
}
