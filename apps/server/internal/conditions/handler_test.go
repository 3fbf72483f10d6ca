package conditions_test

import (
	"bytes"
	"log/slog"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/conditions"
	"spindrift/server/test"
)

var tarifa = conditions.ForecastLocation{Lat: 36.0312, Lon: -5.6321}

func getSnapshot(rider *test.Client, location conditions.ForecastLocation) conditions.ConditionsSnapshot {
	return test.DecodeBody[conditions.ConditionsSnapshot](rider.Post("/conditions", location))
}

func TestReturnsTheProvidersHours(t *testing.T) {
	server := test.NewServer(t)

	actual := getSnapshot(server.CreateRider(), tarifa)

	now := server.Clock.Now().UnixMilli()
	assert.Equal(t, now, actual.FetchedAt)
	assert.Equal(t, conditions.ForecastHour{Time: now, WindKt: 18, GustKt: 22, WindDir: 270}, actual.Hours[0])
}

func TestRidersAndInstancesShareTheSnapshotOfACell(t *testing.T) {
	server := test.NewServer(t)
	expected := getSnapshot(server.CreateRider(), tarifa)
	server.Clock.Advance(29 * time.Minute)

	actual := getSnapshot(server.StartInstance().CreateRider(), conditions.ForecastLocation{Lat: 36.0288, Lon: -5.6279})

	assert.Equal(t, expected, actual)
	assert.EqualValues(t, 1, server.Forecast.CallCount.Load())
}

func TestAnotherCellOrTideStationHasItsOwnSnapshot(t *testing.T) {
	server := test.NewServer(t)
	rider := server.CreateRider()

	getSnapshot(rider, tarifa)
	getSnapshot(rider, conditions.ForecastLocation{Lat: 36.04, Lon: tarifa.Lon})
	getSnapshot(rider, conditions.ForecastLocation{Lat: tarifa.Lat, Lon: tarifa.Lon, TideStationID: new("ES-1")})

	assert.EqualValues(t, 3, server.Forecast.CallCount.Load())
}

func TestRefreshesAfterThirtyMinutes(t *testing.T) {
	server := test.NewServer(t)
	rider := server.CreateRider()
	getSnapshot(rider, tarifa)
	server.Clock.Advance(30 * time.Minute)

	assert.Equal(t, server.Clock.Now().UnixMilli(), getSnapshot(rider, tarifa).FetchedAt)
}

func TestConcurrentRequestsCauseOneUpstreamCall(t *testing.T) {
	server := test.NewServer(t)
	server.Forecast.Latency = 200 * time.Millisecond
	rider := server.CreateRider()

	responses := test.RunConcurrently(100, func(int) test.Response { return rider.Post("/conditions", tarifa) })

	assert.Equal(t, map[int]int{http.StatusOK: 100}, test.CountStatuses(responses))
	assert.EqualValues(t, 1, server.Forecast.CallCount.Load())
}

func TestServesTheLastSnapshotWhenTheProviderFails(t *testing.T) {
	server := test.NewServer(t)
	rider := server.CreateRider()
	expected := getSnapshot(rider, tarifa)
	server.Forecast.IsFailing.Store(true)
	server.Clock.Advance(7 * time.Hour)

	assert.Equal(t, expected, getSnapshot(rider, tarifa))
}

func TestRetriesAFailingProviderOnceAMinute(t *testing.T) {
	server := test.NewServer(t)
	rider := server.CreateRider()
	first := getSnapshot(rider, tarifa)
	server.Clock.Advance(time.Hour)
	server.Forecast.IsFailing.Store(true)
	getSnapshot(rider, tarifa)
	server.Forecast.IsFailing.Store(false)

	server.Clock.Advance(59 * time.Second)
	assert.Equal(t, first.FetchedAt, getSnapshot(rider, tarifa).FetchedAt)
	server.Clock.Advance(time.Second)
	assert.Equal(t, server.Clock.Now().UnixMilli(), getSnapshot(rider, tarifa).FetchedAt)
}

func TestIsUnavailableWhenTheProviderFailsWithoutASnapshot(t *testing.T) {
	server := test.NewServer(t)
	server.Forecast.IsFailing.Store(true)

	server.CreateRider().Post("/conditions", tarifa).RequireError(apierror.Unavailable)
}

func TestIsUnavailableWithoutAProvider(t *testing.T) {
	server := test.NewServer(t, func(options *test.Options) { options.Adapters.Forecast = nil })

	server.CreateRider().Post("/conditions", tarifa).RequireError(apierror.Unavailable)
}

func TestRefusesAPositionOutOfRange(t *testing.T) {
	rider := test.NewServer(t).CreateRider()

	rider.Post("/conditions", conditions.ForecastLocation{Lat: 91}).RequireError(apierror.InvalidRequest)
}

func TestLogsNoCoordinates(t *testing.T) {
	var logs bytes.Buffer
	server := test.NewServer(t, func(options *test.Options) {
		options.Logger = slog.New(slog.NewTextHandler(&logs, nil))
	})
	server.Forecast.IsFailing.Store(true)

	server.CreateRider().Post("/conditions", tarifa)
	server.Stop()

	assert.Contains(t, logs.String(), "forecast fetch failed")
	assert.NotContains(t, logs.String(), "-5.63")
}

func TestSweepDeletesSnapshotsAfterTwoDays(t *testing.T) {
	server := test.NewServer(t)
	rider := server.CreateRider()
	getSnapshot(rider, tarifa)
	server.Clock.Advance(48 * time.Hour)
	getSnapshot(rider, conditions.ForecastLocation{Lat: -0.001, Lon: 2})

	require.NoError(t, server.Jobs.RunJob(t.Context(), conditions.SweepName, ""))

	var actual []string
	require.NoError(t, server.DB.Table("forecast_snapshots").Pluck("location_key", &actual).Error)
	assert.Equal(t, []string{"0.00,2.00"}, actual)
}
