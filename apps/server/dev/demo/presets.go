package demo

import (
	"spindrift/server/internal/catalog"
	"spindrift/server/internal/spots"
)

// season is the sample data of a preset.
type season struct {
	// sports is in the rider's order.
	sports     []catalog.Sport
	markCounts map[catalog.Sport]int
	// sessionCycle repeats backwards from the newest session.
	sessionCycle []catalog.Sport
	sessionCount int
	spotCount    int
	topBand      catalog.Band
	speedFactor  float64
	hasPlans     bool
}

var seasonByPreset = map[Preset]season{
	Beginner: {
		sports:       []catalog.Sport{catalog.Kite},
		markCounts:   map[catalog.Sport]int{catalog.Kite: 12},
		sessionCycle: []catalog.Sport{catalog.Kite},
		sessionCount: 3, spotCount: 1, topBand: catalog.Grom, speedFactor: 0.7,
	},
	Expert: {
		sports:     []catalog.Sport{catalog.Kite, catalog.Wing, catalog.Surf, catalog.Wake},
		markCounts: map[catalog.Sport]int{catalog.Kite: 44, catalog.Wing: 14, catalog.Surf: 14, catalog.Wake: 14},
		sessionCycle: []catalog.Sport{
			catalog.Kite, catalog.Kite, catalog.Wing, catalog.Kite, catalog.Surf,
			catalog.Kite, catalog.Kite, catalog.Wake, catalog.Kite, catalog.Wing,
		},
		sessionCount: 80, spotCount: 3, topBand: catalog.Advanced, speedFactor: 1, hasPlans: true,
	},
}

// beach is a spot with the properties that the simulation needs.
type beach struct {
	spots.SpotFields
	// seawardDeg is the compass bearing of open water.
	seawardDeg float64
	// landingBonus is added to the probability of a landing.
	landingBonus float64
}

// beaches starts with the home spot.
var beaches = []beach{
	{SpotFields: buildSpot("Los Lances", 36.0265, -5.6335), seawardDeg: 255},
	{SpotFields: buildSpot("Valdevaqueros", 36.0645, -5.6905), seawardDeg: 205, landingBonus: 0.1},
	{SpotFields: buildSpot("Balneario", 36.0105, -5.6115), seawardDeg: 265, landingBonus: -0.08},
}

func buildSpot(name string, lat, lon float64) spots.SpotFields {
	return spots.SpotFields{Name: name, Lat: lat, Lon: lon, SportRanges: []spots.SportRange{
		{Sport: catalog.Kite, MinKt: 15, MaxKt: 28, GoodDirs: []float64{}},
		{Sport: catalog.Wing, MinKt: 12, MaxKt: 28, GoodDirs: []float64{}},
	}}
}

// rideStyle is how a sport moves: speeds are in m/s.
type rideStyle struct {
	outboundSpeed, inboundSpeed float64
	reachM                      float64
	minWindKt, windRangeKt      float64
	sessionNames                []string
}

var styleBySport = map[catalog.Sport]rideStyle{
	catalog.Kite: {8.2, 8.8, 950, 15, 13, []string{"Poniente laps", "", "Freestyle practice", "Lunch break", "Full power", "", "Flat water"}},
	catalog.Wing: {6.4, 7, 850, 12, 10, []string{"Gybe practice", "", "Light wind glide"}},
	catalog.Surf: {1.1, 5.2, 190, 3, 7, []string{"Clean lines", "", "Glassy and empty"}},
	catalog.Wake: {8.8, 8.8, 1200, 2, 5, []string{"Boat day", ""}},
}
