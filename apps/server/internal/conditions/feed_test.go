package conditions_test

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/conditions"
	"spindrift/server/internal/config"
	"spindrift/server/test"
	"spindrift/server/test/fakes"
)

func getHourTime(offset float64) int64 {
	return new(fakes.Clock).Now().Add(time.Duration(offset * float64(time.Hour))).UnixMilli()
}

// buildHour returns a valid feed hour at offset hours from now, with the fields of overrides.
func buildHour(offset float64, overrides test.JSON) test.JSON {
	hour := test.JSON{"time": getHourTime(offset), "windKt": 18, "gustKt": 22, "windDir": 270}
	for field, value := range overrides {
		hour[field] = value
	}
	return hour
}

func fetchFromHandler(t *testing.T, timeout time.Duration, handler http.HandlerFunc) (conditions.Forecast, error) {
	feed := httptest.NewServer(handler)
	t.Cleanup(feed.Close)
	settings := config.Forecast{URL: feed.URL + "?key=url-secret", Token: "feed-token", Timeout: timeout}
	client, err := conditions.NewFeedClient(settings, &fakes.Clock{})
	require.NoError(t, err)
	return client.FetchForecast(t.Context(), tarifa.RoundToCell())
}

func fetchBody(t *testing.T, body test.JSON) conditions.Forecast {
	forecast, err := fetchFromHandler(t, 10*time.Second, func(writer http.ResponseWriter, _ *http.Request) {
		assert.NoError(t, json.NewEncoder(writer).Encode(body))
	})
	require.NoError(t, err)
	return forecast
}

func TestFeedReceivesTheLocationAndToken(t *testing.T) {
	_, err := fetchFromHandler(t, 10*time.Second, func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		assert.JSONEq(t, `{"lat": 36.03, "lon": -5.63, "tideStationId": null}`, string(body))
		assert.Equal(t, "Bearer feed-token", request.Header.Get("Authorization"))
		assert.NoError(t, json.NewEncoder(writer).Encode(test.JSON{"hours": []test.JSON{buildHour(0, nil)}}))
	})

	require.NoError(t, err)
}

func TestFeedValuesAreNormalized(t *testing.T) {
	hour := buildHour(0, test.JSON{"gustKt": 10, "windDir": 359.7, "waveM": 1.2, "periodS": 9999, "tideM": -0.3})

	actual := fetchBody(t, test.JSON{"hours": []test.JSON{hour}}).Hours

	expected := conditions.ForecastHour{Time: getHourTime(0), WindKt: 18, GustKt: 18, WaveM: new(1.2), TideM: new(-0.3)}
	assert.Equal(t, []conditions.ForecastHour{expected}, actual)
}

func TestFeedHoursWithoutPlausibleWindAreDropped(t *testing.T) {
	for name, overrides := range map[string]test.JSON{
		"missing wind":      {"windKt": nil},
		"missing gusts":     {"gustKt": nil},
		"negative wind":     {"windKt": -999},
		"absurd gusts":      {"gustKt": 1e30},
		"invalid direction": {"windDir": 720},
	} {
		t.Run(name, func(t *testing.T) {
			hours := []test.JSON{buildHour(0, nil), buildHour(1, overrides)}

			assert.Len(t, fetchBody(t, test.JSON{"hours": hours}).Hours, 1)
		})
	}
}

func TestFeedHoursAreSortedHourlyAndUpcoming(t *testing.T) {
	var hours []test.JSON
	for _, offset := range []float64{2, 0, 0, 0.5, -1, 1, 500} {
		hours = append(hours, buildHour(offset, nil))
	}

	var actual []int64
	for _, hour := range fetchBody(t, test.JSON{"hours": hours}).Hours {
		actual = append(actual, hour.Time)
	}

	assert.Equal(t, []int64{getHourTime(0), getHourTime(1), getHourTime(2)}, actual)
}

func TestFeedTimeZoneIsKeptOnlyWhenKnown(t *testing.T) {
	for timeZone, expected := range map[string]*string{
		"Pacific/Honolulu": new("Pacific/Honolulu"), "Mars/Olympus": nil, "Local": nil, "": nil,
	} {
		body := test.JSON{"timeZone": timeZone, "hours": []test.JSON{buildHour(0, nil)}}

		assert.Equal(t, expected, fetchBody(t, body).TimeZone, timeZone)
	}
}

func TestUnusableFeedResponsesAreErrors(t *testing.T) {
	for name, response := range map[string]struct {
		status         int
		body, expected string
	}{
		"server error":     {http.StatusBadGateway, "", "status 502"},
		"truncated body":   {http.StatusOK, `{"hours": [{"time": 1`, "unexpected EOF"},
		"web page":         {http.StatusOK, "<html>", "invalid character"},
		"no hours":         {http.StatusOK, "{}", "0 hours"},
		"times in seconds": {http.StatusOK, `{"hours": [{"time": 1781524800, "windKt": 1, "gustKt": 1, "windDir": 1}]}`, "1 hours"},
		"oversized body":   {http.StatusOK, `{"note": "` + strings.Repeat("x", 2<<20) + `"}`, "unexpected EOF"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := fetchFromHandler(t, 10*time.Second, func(writer http.ResponseWriter, _ *http.Request) {
				writer.WriteHeader(response.status)
				_, _ = io.WriteString(writer, response.body)
			})

			require.ErrorContains(t, err, response.expected)
		})
	}
}

func TestSlowFeedTimesOutWithoutRevealingItsURL(t *testing.T) {
	_, err := fetchFromHandler(t, 50*time.Millisecond, func(http.ResponseWriter, *http.Request) {
		<-t.Context().Done()
	})

	require.ErrorContains(t, err, "Timeout")
	assert.NotContains(t, err.Error(), "url-secret")
}

func TestNoFeedClientWithoutAURL(t *testing.T) {
	provider, err := conditions.NewFeedClient(config.Forecast{}, &fakes.Clock{})

	require.NoError(t, err)
	assert.Nil(t, provider)
}

func TestFeedURLNeedsAScheme(t *testing.T) {
	_, err := conditions.NewFeedClient(config.Forecast{URL: "feed.example/hours", Timeout: time.Second}, &fakes.Clock{})

	require.ErrorContains(t, err, "FORECAST_URL")
}
