package socialsignin_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/config"
	"spindrift/server/internal/socialsignin"
	"spindrift/server/test/fakes"
)

func TestAppleSignInIsConfiguredWithoutAPrivateKey(t *testing.T) {
	providers, err := socialsignin.ListProviders(config.Config{AppleClientIDs: []string{"app.spindrift"}}, &fakes.Clock{})

	require.NoError(t, err)
	assert.Equal(t, []string{"app.spindrift"}, providers[0].ClientIDs)
}

func TestInvalidAppleSettingIsNamedInTheError(t *testing.T) {
	for settingName, settings := range map[string]config.Apple{
		"APPLE_TEAM_ID":                    {KeyID: "key", PrivateKey: "text"},
		"APPLE_KEY_ID":                     {TeamID: "team", PrivateKey: "text"},
		"APPLE_PRIVATE_KEY_FILE must hold": {TeamID: "team", KeyID: "key", PrivateKey: "text"},
	} {
		_, err := socialsignin.ListProviders(config.Config{Apple: settings}, &fakes.Clock{})
		assert.ErrorContains(t, err, settingName)
	}
}
