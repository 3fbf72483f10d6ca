package main

import (
	"context"
	"math"
	"sync"
	"time"

	"github.com/gofiber/fiber/v3"
	"gorm.io/gorm"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/clock"
	"spindrift/server/internal/conditions"
	"spindrift/server/test/fakes"
)

// simulatedForecast is a conditions.Provider whose weather is a function of position and time.
type simulatedForecast struct {
	// overrides maps a cache key to a *fakes.Forecast.
	overrides sync.Map
}

func (s *simulatedForecast) FetchForecast(ctx context.Context, location conditions.ForecastLocation) (conditions.Forecast, error) {
	if override, isSet := s.overrides.Load(location.GetCacheKey()); isSet {
		return override.(*fakes.Forecast).FetchForecast(ctx, location)
	}
	startTime := time.Now().Truncate(time.Hour)
	hours := make([]conditions.ForecastHour, conditions.HourCount)
	for index := range hours {
		hours[index] = simulateHour(location, startTime.Add(time.Duration(index)*time.Hour))
	}
	return conditions.Forecast{Hours: hours}, nil
}

// simulateHour adds an afternoon sea breeze to weather systems that pass every few days.
func simulateHour(location conditions.ForecastLocation, hourStart time.Time) conditions.ForecastHour {
	epochHours := float64(hourStart.Unix()) / 3600
	getCycle := func(periodHours float64) float64 {
		return math.Sin(2*math.Pi*epochHours/periodHours + location.Lat + location.Lon/2)
	}
	roundToHundredth := func(value float64) float64 { return math.Round(value*100) / 100 }

	solarHour := epochHours + location.Lon/15
	seaBreezeKt := 5.5 * math.Cos(2*math.Pi*(solarHour-15)/24)
	windKt := 14 + seaBreezeKt + 4*getCycle(83) + 1.2*getCycle(9.5)
	return conditions.ForecastHour{
		Time:    hourStart.UnixMilli(),
		WindKt:  roundToHundredth(windKt),
		GustKt:  roundToHundredth(windKt * (1.28 + 0.1*getCycle(31))),
		WindDir: int(255 + 35*getCycle(110) + 2*seaBreezeKt),
		WaveM:   new(roundToHundredth(0.85 + 0.5*getCycle(61) + 0.1*getCycle(17))),
		PeriodS: new(roundToHundredth(9 + 3*getCycle(97))),
		TideM:   new(roundToHundredth(1 + (0.6+0.2*getCycle(354))*getCycle(12.42))),
	}
}

// handleOverride returns the handler of PUT /dev/forecast, which fixes the forecast at a position.
func (s *simulatedForecast) handleOverride(db *gorm.DB) fiber.Handler {
	return func(c fiber.Ctx) error {
		var body struct {
			conditions.ForecastLocation
			conditions.Forecast
			IsFailing bool `json:"isFailing"`
		}
		if err := c.Bind().JSON(&body); err != nil {
			return apierror.New(apierror.InvalidRequest, "parse body: %v", err)
		}
		override := &fakes.Forecast{Clock: clock.System{}, Hours: body.Hours, TimeZone: body.TimeZone}
		override.IsFailing.Store(body.IsFailing)
		s.overrides.Store(body.GetCacheKey(), override)

		if err := db.Exec("DELETE FROM forecast_snapshots WHERE location_key = ?", body.GetCacheKey()).Error; err != nil {
			return err
		}
		return c.SendStatus(fiber.StatusNoContent)
	}
}
