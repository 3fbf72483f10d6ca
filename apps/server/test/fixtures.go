package test

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/bag"
	"spindrift/server/internal/catalog"
	"spindrift/server/internal/plans"
	"spindrift/server/internal/sessions"
	"spindrift/server/internal/spots"
	"spindrift/server/internal/track"
)

// Catalogue ids, which never change.
const (
	KiteTrickID      = "kite-back-roll"
	OtherKiteTrickID = "kite-front-roll"
	WakeTrickID      = "wake-ollie"
)

// BuildSpot returns a valid body for PUT /spots/{id}.
func BuildSpot() spots.SpotFields {
	return spots.SpotFields{
		Name: "Los Lances", Lat: 36.02, Lon: -5.63,
		SportRanges: []spots.SportRange{{Sport: catalog.Kite, MinKt: 15, MaxKt: 25, GoodDirs: []float64{270}}},
	}
}

// BuildPlan returns a valid body for PUT /plans/{id}.
func BuildPlan() plans.PlanFields {
	return plans.PlanFields{Name: "Rolls", Sport: catalog.Kite, TrickIDs: []string{KiteTrickID}, CreatedAt: 1}
}

// BuildSession returns a valid one-hour kite session that ends now, with two track points and one
// landed attempt for each of landedTrickIDs.
func (s *Server) BuildSession(landedTrickIDs ...string) sessions.SessionUpload {
	startedAt := s.Clock.Now().Add(-time.Hour).UnixMilli()
	upload := sessions.SessionUpload{
		SessionFields: sessions.SessionFields{
			ID: uuid.New(), Sport: catalog.Kite, Source: "phone", State: "ended", TimeZone: "Europe/Madrid",
			StartedAt: startedAt, EndedAt: s.Clock.Now().UnixMilli(), DistanceM: 11, MaxSpeedKmh: 28.8,
		},
		Track: []track.TrackPoint{
			{T: float64(startedAt), Lat: new(36.02), Lon: new(-5.63), Speed: new(8.0), AccuracyM: new(4.5), HR: new(140.0)},
			{T: float64(startedAt + 1000), HR: new(142.0)},
		},
		Attempts: []sessions.AttemptUpload{},
	}
	for index, trickID := range landedTrickIDs {
		upload.Attempts = append(upload.Attempts, sessions.AttemptUpload{
			ID:            uuid.New(),
			AttemptFields: sessions.AttemptFields{TrickID: trickID, Result: "landed", At: startedAt + int64(index)},
		})
	}
	return upload
}

// UploadSession uploads and returns the result of BuildSession.
func (c *Client) UploadSession(landedTrickIDs ...string) sessions.SessionUpload {
	upload := c.server.BuildSession(landedTrickIDs...)
	c.Post("/sessions", upload).RequireSuccess()
	return upload
}

// CreateSpot saves the result of BuildSpot and returns its id.
func (c *Client) CreateSpot() uuid.UUID {
	spotID := uuid.New()
	c.Put("/spots/"+spotID.String(), BuildSpot()).RequireSuccess()
	return spotID
}

// GetBag returns the rider's bag.
func (c *Client) GetBag() bag.Bag { return DecodeBody[bag.Bag](c.Get("/bag")) }

// Change is an entry of the change feed.
type Change struct {
	Kind    string
	ID      string
	Version int64
	Data    json.RawMessage
}

// ChangePage is a response of GET /sync.
type ChangePage struct {
	Changes []Change
	Cursor  int64
	HasMore bool
}

// PullChanges returns the page after cursor.
func (c *Client) PullChanges(cursor int64, limit int) ChangePage {
	return DecodeBody[ChangePage](c.Get(fmt.Sprintf("/sync?cursor=%d&limit=%d", cursor, limit)))
}

// PullEntities returns the entities of one kind in the rider's first 1,000 changes, by id.
// A tombstone is a nil value.
func PullEntities[T any](c *Client, kind string) map[string]*T {
	entities := map[string]*T{}
	for _, change := range c.PullChanges(0, 1000).Changes {
		if change.Kind == kind {
			var entity *T
			require.NoError(c.server.t, json.Unmarshal(change.Data, &entity))
			entities[change.ID] = entity
		}
	}
	return entities
}
