package track_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"spindrift/server/internal/track"
	"spindrift/server/test"
)

// drawField returns nil or a multiple of 1/scale from minimum to maximum.
func drawField(t *rapid.T, minimum, maximum, scale int64) *float64 {
	if rapid.Bool().Draw(t, "isNull") {
		return nil
	}
	return new(float64(rapid.Int64Range(minimum*scale, maximum*scale).Draw(t, "value")) / float64(scale))
}

func drawPoint(t *rapid.T) track.TrackPoint {
	return track.TrackPoint{
		T:   float64(rapid.Int64Range(0, 9_999_999_999_999).Draw(t, "t")),
		Lat: drawField(t, -90, 90, 1e6), Lon: drawField(t, -180, 180, 1e6),
		Speed: drawField(t, 0, 10_000, 100), AccuracyM: drawField(t, 0, 1e8, 10), HR: drawField(t, 0, 65_535, 1),
	}
}

func roundTrip(t require.TestingT, points []track.TrackPoint) []track.TrackPoint {
	data, err := track.EncodePoints(points)
	require.NoError(t, err)
	decoded, err := track.DecodePoints(data)
	require.NoError(t, err)
	return decoded
}

func TestRoundTripIsExactAtTheStoredPrecision(t *testing.T) {
	test.ConfigureRapid(t, 100)
	rapid.Check(t, func(t *rapid.T) {
		expected := rapid.SliceOf(rapid.Custom(drawPoint)).Draw(t, "points")
		require.Equal(t, expected, roundTrip(t, expected))
	})
}

func TestValuesAreRounded(t *testing.T) {
	actual := roundTrip(t, []track.TrackPoint{{T: 1000.6, Lat: new(36.0000006), Lon: new(-5.0000004), Speed: new(8.126)}})

	assert.Equal(t, []track.TrackPoint{{T: 1001, Lat: new(36.000001), Lon: new(-5.0), Speed: new(8.13)}}, actual)
}

func TestTruncatedDataIsAnError(t *testing.T) {
	data, err := track.EncodePoints([]track.TrackPoint{{T: 1_781_524_800_000, Lat: new(36.0), Lon: new(-5.6)}})
	require.NoError(t, err)

	for length := range len(data) / 2 {
		_, err := track.DecodePoints(data[:length])
		assert.Error(t, err, "length: %d", length)
	}
}
