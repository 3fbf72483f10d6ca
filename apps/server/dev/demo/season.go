package demo

import (
	"context"
	"fmt"
	"hash/crc64"
	"math"
	"math/rand/v2"
	"time"
	_ "time/tzdata" // The sessions are in Tarifa's time zone.

	"github.com/google/uuid"

	"spindrift/server/internal/bag"
	"spindrift/server/internal/catalog"
	"spindrift/server/internal/goals"
	"spindrift/server/internal/httpapi"
	"spindrift/server/internal/plans"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/profile"
	"spindrift/server/internal/sessions"
	"spindrift/server/internal/spots"
)

const (
	timeZone = "Europe/Madrid"
	// Older sessions keep every sparseSampleInterval-th point, which makes seeding quick.
	fullTrackCount       = 12
	sparseSampleInterval = 5
)

// seeder simulates one rider's season.
type seeder struct {
	*platform.Platform
	season
	userID       uuid.UUID
	isPaid       bool
	random       *rand.Rand
	spotIDs      []uuid.UUID
	progressions map[catalog.Sport]*progression
}

// seedSeason is deterministic: riders with the same preset and display name get the same data.
func seedSeason(ctx context.Context, p *platform.Platform, userID uuid.UUID, rider Rider) error {
	seed := crc64.Checksum([]byte(rider.DisplayName), crc64.MakeTable(crc64.ISO))
	s := &seeder{
		Platform: p, season: seasonByPreset[rider.Preset], userID: userID, isPaid: rider.IsPaid,
		random: rand.New(rand.NewPCG(seed, 1)), progressions: map[catalog.Sport]*progression{},
	}
	startTimes, err := s.listStartTimes()
	if err != nil {
		return err
	}
	if err := s.seedOnboarding(ctx, startTimes[len(startTimes)-1].AddDate(0, 0, -2)); err != nil {
		return err
	}
	for age := len(startTimes) - 1; age >= 0; age-- {
		if err := sessions.CreateSession(ctx, p, userID, s.simulateSession(age, startTimes[age])); err != nil {
			return fmt.Errorf("seed session: %w", err)
		}
	}
	if s.hasPlans {
		return s.seedGoalsAndPlans(ctx)
	}
	return nil
}

// listStartTimes returns daytime starts, newest first. The newest is today if it can have ended.
func (s *seeder) listStartTimes() ([]time.Time, error) {
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		return nil, err
	}
	year, month, day := s.Clock.Now().Add(-13 * time.Hour).In(location).Date()
	startTimes := []time.Time{time.Date(year, month, day, 10, 40, 0, 0, location)}
	for len(startTimes) < s.sessionCount {
		day -= 1 + s.random.IntN(4)
		startTimes = append(startTimes, time.Date(year, month, day, 10+s.random.IntN(7), s.random.IntN(60), 0, 0, location))
	}
	return startTimes, nil
}

func (s *seeder) seedOnboarding(ctx context.Context, markedAt time.Time) error {
	for _, beach := range beaches[:s.spotCount] {
		spot := spots.Spot{UserID: s.userID, ID: uuid.Must(uuid.NewV7()), SpotFields: beach.SpotFields}
		if err := spots.SaveSpot(ctx, s.Users, spot); err != nil {
			return err
		}
		s.spotIDs = append(s.spotIDs, spot.ID)
	}
	for _, sport := range s.sports {
		tricks, err := loadTricks(sport)
		if err != nil {
			return err
		}
		s.progressions[sport] = newProgression(tricks, s.topBand, s.random)
		for _, trickID := range s.progressions[sport].markEasiest(s.markCounts[sport]) {
			fields := bag.MarkFields{Source: "onboarding", MarkedAt: markedAt.UnixMilli()}
			if err := bag.SaveMark(ctx, s.Platform, bag.TrickMark{UserID: s.userID, TrickID: trickID, MarkFields: fields}); err != nil {
				return err
			}
		}
	}
	_, err := profile.UpdateProfile(ctx, s.Users, s.userID, profile.ProfileUpdate{
		Sports: s.sports, IsOnboarded: new(true), HomeSpotID: httpapi.OptionalID{IsSet: true, Value: &s.spotIDs[0]},
	})
	return err
}

// simulateSession returns the session that has age newer sessions.
func (s *seeder) simulateSession(age int, startedAt time.Time) sessions.SessionUpload {
	sport := s.sessionCycle[age%len(s.sessionCycle)]
	style := styleBySport[sport]
	beachIndex := 0
	if age > 0 && s.random.Float64() < 0.6 {
		beachIndex = s.random.IntN(s.spotCount)
	}
	conditions := s.simulateConditions(style)
	duration := time.Duration(42*60+s.random.IntN(40*60)) * time.Second
	speedFactor := s.speedFactor * (0.92 + 0.16*s.random.Float64())
	ride := simulateRide(s.random, beaches[beachIndex], style, speedFactor, startedAt, duration)

	upload := sessions.SessionUpload{Track: ride.samplePoints(1), SessionFields: sessions.SessionFields{
		ID: uuid.Must(uuid.NewV7()), Sport: sport, SpotID: &s.spotIDs[beachIndex],
		Name: style.sessionNames[age%len(style.sessionNames)], Source: "phone", State: "reviewed",
		StartedAt: startedAt.UnixMilli(), EndedAt: startedAt.Add(duration).UnixMilli(), TimeZone: timeZone,
		DistanceM: math.Round(ride.distanceM), MaxSpeedKmh: roundToTenth(ride.maxSpeed * 3.6), AvgHR: new(ride.avgHR),
		Conditions: &conditions, RoutePreview: ride.encodePreview(),
	}}
	if s.isPaid && age%3 != 2 {
		upload.Source = "watch"
	}
	if age >= fullTrackCount {
		upload.Track = ride.samplePoints(sparseSampleInterval)
	}

	// Landings are likeliest in 20 kt.
	landingBonus := beaches[beachIndex].landingBonus - math.Min(math.Abs(conditions.WindKt-20), 8)*0.015
	attempts := s.progressions[sport].simulateAttempts(landingBonus)
	for index, attempt := range attempts {
		point := ride.points[(2*index+1)*len(ride.points)/(2*len(attempts))+s.random.IntN(20)]
		attempt.At, attempt.Lat, attempt.Lon = int64(point.T), point.Lat, point.Lon
		upload.Attempts = append(upload.Attempts, sessions.AttemptUpload{ID: uuid.Must(uuid.NewV7()), AttemptFields: attempt})
	}
	return upload
}

func (s *seeder) simulateConditions(style rideStyle) sessions.SessionConditions {
	windKt := style.minWindKt + style.windRangeKt*s.random.Float64()
	// Tarifa has two winds: the westerly Poniente and the stronger, easterly Levante.
	windDir := 255 + s.random.IntN(30)
	if windKt > 23 {
		windDir = 80 + s.random.IntN(25)
	}
	return sessions.SessionConditions{
		WindKt: roundToTenth(windKt), GustKt: roundToTenth(windKt * (1.15 + 0.2*s.random.Float64())), WindDir: float64(windDir),
		WaveM:   new(roundToTenth(0.6 + s.random.Float64())),
		PeriodS: new(float64(6 + s.random.IntN(6))),
		TideM:   new(roundToTenth(0.2 + s.random.Float64())),
	}
}

// seedGoalsAndPlans gives the first two sports a goal and a plan. The first plan is today's.
func (s *seeder) seedGoalsAndPlans(ctx context.Context) error {
	now := s.Clock.Now().UnixMilli()
	for index, name := range []string{"Freestyle focus", "Light wind day"} {
		sport := s.sports[index]
		progression := s.progressions[sport]
		if err := goals.SaveGoal(ctx, s.Platform, goals.Goal{UserID: s.userID, Sport: sport, TrickID: progression.chooseGoal()}); err != nil {
			return err
		}
		fields := plans.PlanFields{Name: name, Sport: sport, TrickIDs: progression.choosePlan(), CreatedAt: now}
		if index == 0 {
			fields.PlannedAt = &now
		}
		if err := plans.SavePlan(ctx, s.Platform, plans.Plan{UserID: s.userID, ID: uuid.Must(uuid.NewV7()), PlanFields: fields}); err != nil {
			return err
		}
	}
	return nil
}

func roundToTenth(value float64) float64 { return math.Round(value*10) / 10 }
