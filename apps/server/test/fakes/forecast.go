package fakes

import (
	"context"
	"errors"
	"sync/atomic"
	"time"

	"spindrift/server/internal/clock"
	"spindrift/server/internal/conditions"
)

// Forecast is a conditions.Provider that returns fixed hours for every location.
type Forecast struct {
	Clock clock.Clock
	// Hours repeat from the current hour; their Time is ignored. The default is 18 kt gusting 22.
	Hours    []conditions.ForecastHour
	TimeZone *string
	Latency  time.Duration

	IsFailing atomic.Bool
	CallCount atomic.Int64
}

// FetchForecast implements conditions.Provider.
func (f *Forecast) FetchForecast(context.Context, conditions.ForecastLocation) (conditions.Forecast, error) {
	f.CallCount.Add(1)
	time.Sleep(f.Latency)
	if f.IsFailing.Load() {
		return conditions.Forecast{}, errors.New("simulated forecast failure")
	}

	pattern := f.Hours
	if len(pattern) == 0 {
		pattern = []conditions.ForecastHour{{WindKt: 18, GustKt: 22, WindDir: 270}}
	}
	startTime := f.Clock.Now().Truncate(time.Hour)
	hours := make([]conditions.ForecastHour, conditions.HourCount)
	for index := range hours {
		hours[index] = pattern[index%len(pattern)]
		hours[index].Time = startTime.Add(time.Duration(index) * time.Hour).UnixMilli()
	}
	return conditions.Forecast{TimeZone: f.TimeZone, Hours: hours}, nil
}
