package conditions

import (
	"cmp"
	"fmt"
	"math"
	"slices"
	"time"
	_ "time/tzdata" // Validates zone names on hosts without a time zone database.
)

// HourCount covers the app's 48 hours for as long as it trusts a snapshot, and the last verdict's hours.
const HourCount = 48 + 6 + 2

const (
	maxWindKt  = 150
	maxGustKt  = 200
	maxWaveM   = 30
	maxPeriodS = 30
	maxTideM   = 20
)

type feedResponse struct {
	TimeZone string     `json:"timeZone"`
	Hours    []feedHour `json:"hours"`
}

// feedHour uses pointers, so that a missing value is not read as a calm.
type feedHour struct {
	Time    int64    `json:"time"`
	WindKt  *float64 `json:"windKt"`
	GustKt  *float64 `json:"gustKt"`
	WindDir *float64 `json:"windDir"`
	WaveM   *float64 `json:"waveM"`
	PeriodS *float64 `json:"periodS"`
	TideM   *float64 `json:"tideM"`
}

// convertToForecast keeps the plausible hours from the current one, in order and at least an hour apart.
func (r feedResponse) convertToForecast(now time.Time) (Forecast, error) {
	slices.SortStableFunc(r.Hours, func(first, second feedHour) int { return cmp.Compare(first.Time, second.Time) })

	var forecast Forecast
	minTime := now.Add(-time.Hour).UnixMilli() + 1
	maxTime := now.Add((HourCount - 1) * time.Hour).UnixMilli()
	for _, source := range r.Hours {
		if hour, isValid := source.convertToHour(); isValid && hour.Time >= minTime && hour.Time <= maxTime {
			forecast.Hours = append(forecast.Hours, hour)
			minTime = hour.Time + time.Hour.Milliseconds()
		}
	}
	if len(forecast.Hours) == 0 {
		return Forecast{}, fmt.Errorf("forecast feed returned %d hours, none of them valid and upcoming", len(r.Hours))
	}
	if _, err := time.LoadLocation(r.TimeZone); err == nil && r.TimeZone != "" && r.TimeZone != "Local" {
		forecast.TimeZone = &r.TimeZone
	}
	return forecast, nil
}

func (h feedHour) convertToHour() (hour ForecastHour, isValid bool) {
	if !isInRange(h.WindKt, 0, maxWindKt) || !isInRange(h.GustKt, 0, maxGustKt) || !isInRange(h.WindDir, 0, 360) {
		return ForecastHour{}, false
	}
	return ForecastHour{
		Time:    h.Time,
		WindKt:  *h.WindKt,
		GustKt:  max(*h.GustKt, *h.WindKt),
		WindDir: int(math.Round(*h.WindDir)) % 360,
		WaveM:   keepInRange(h.WaveM, 0, maxWaveM),
		PeriodS: keepInRange(h.PeriodS, 0, maxPeriodS),
		TideM:   keepInRange(h.TideM, -maxTideM, maxTideM),
	}, true
}

func isInRange(value *float64, minimum, maximum float64) bool {
	return value != nil && *value >= minimum && *value <= maximum
}

func keepInRange(value *float64, minimum, maximum float64) *float64 {
	if !isInRange(value, minimum, maximum) {
		return nil
	}
	return value
}
