package demo

import (
	"context"

	"github.com/google/uuid"

	"spindrift/server/internal/catalog"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/profile"
)

type season struct{ sports []catalog.Sport }

var seasonByPreset = map[Preset]season{
	Beginner: {sports: []catalog.Sport{catalog.Kite}},
	Expert:   {sports: []catalog.Sport{catalog.Kite, catalog.Wing, catalog.Surf, catalog.Wake}},
}

func seedSeason(ctx context.Context, p *platform.Platform, userID uuid.UUID, season season) error {
	_, err := profile.UpdateProfile(ctx, p.Users, userID, profile.ProfileUpdate{Sports: season.sports, IsOnboarded: new(true)})
	return err
}
