// Package conditions serves cached wind, swell and tide forecasts. Verdicts are computed on the phone.
package conditions

import (
	"context"
	"fmt"
	"math"
)

// cellsPerDegree makes a cache cell 0.01 degrees wide, which is at most 1.1 km.
const cellsPerDegree = 100

// Provider is the upstream source of forecasts.
type Provider interface {
	// FetchForecast returns the hours from the current one. Its errors must not contain location.
	FetchForecast(ctx context.Context, location ForecastLocation) (Forecast, error)
}

// ForecastLocation identifies a forecast.
type ForecastLocation struct {
	Lat           float64 `json:"lat" minimum:"-90" maximum:"90"`
	Lon           float64 `json:"lon" minimum:"-180" maximum:"180"`
	TideStationID *string `json:"tideStationId" maxLength:"64"`
}

// RoundToCell returns the location at the centre of its cache cell.
func (l ForecastLocation) RoundToCell() ForecastLocation {
	// The conversion to int turns a negative zero into zero.
	l.Lat = float64(int(math.Round(l.Lat*cellsPerDegree))) / cellsPerDegree
	l.Lon = float64(int(math.Round(l.Lon*cellsPerDegree))) / cellsPerDegree
	return l
}

// GetCacheKey returns the same key for every location in a cell with the same tide station.
func (l ForecastLocation) GetCacheKey() string {
	cell := l.RoundToCell()
	key := fmt.Sprintf("%.2f,%.2f", cell.Lat, cell.Lon)
	if l.TideStationID != nil {
		key += "," + *l.TideStationID
	}
	return key
}

// ForecastHour is the forecast for the hour that starts at Time.
type ForecastHour struct {
	Time    int64    `json:"time"`
	WindKt  float64  `json:"windKt"`
	GustKt  float64  `json:"gustKt"`
	WindDir int      `json:"windDir" doc:"Where the wind comes from, in degrees clockwise from north"`
	WaveM   *float64 `json:"waveM"`
	PeriodS *float64 `json:"periodS"`
	TideM   *float64 `json:"tideM"`
}

// Forecast is what a Provider returns.
type Forecast struct {
	TimeZone *string        `json:"timeZone" doc:"The IANA time zone of the location, if known"`
	Hours    []ForecastHour `json:"hours" nullable:"false"`
}

// ConditionsSnapshot is a forecast with the time at which the provider returned it.
type ConditionsSnapshot struct { //nolint:revive // The name is the OpenAPI schema's.
	Forecast
	FetchedAt int64 `json:"fetchedAt"`
}
