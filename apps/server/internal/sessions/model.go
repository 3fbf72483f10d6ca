// Package sessions stores recorded sessions with their attempts and tracks.
package sessions

import (
	"github.com/google/uuid"

	"spindrift/server/internal/catalog"
	"spindrift/server/internal/changefeed"
	"spindrift/server/internal/httpapi"
	"spindrift/server/internal/track"
)

const (
	sessionKind changefeed.Kind = "session"
	attemptKind changefeed.Kind = "attempt"
)

// SessionConditions is the forecast at the start of a session.
type SessionConditions struct {
	_       struct{} `nullable:"true"`
	WindKt  float64  `json:"windKt" minimum:"0" maximum:"300"`
	GustKt  float64  `json:"gustKt" minimum:"0" maximum:"300"`
	WindDir float64  `json:"windDir" minimum:"0" maximum:"360"`
	WaveM   *float64 `json:"waveM" minimum:"0" maximum:"50"`
	PeriodS *float64 `json:"periodS" minimum:"0" maximum:"60"`
	TideM   *float64 `json:"tideM" minimum:"-30" maximum:"30"`
}

// SessionFields is the part of a session that the client supplies.
type SessionFields struct {
	ID           uuid.UUID          `json:"id" format:"uuid"`
	Sport        catalog.Sport      `json:"sport"`
	SpotID       *uuid.UUID         `json:"spotId" format:"uuid" nullable:"true"`
	Name         string             `json:"name" doc:"At most 60 characters after trimming."`
	Source       string             `json:"source" enum:"phone,watch,manual"`
	State        string             `json:"state" enum:"ended,reviewed"`
	StartedAt    int64              `json:"startedAt"`
	EndedAt      int64              `json:"endedAt" doc:"At most 48 hours after startedAt."`
	TimeZone     string             `json:"timeZone" pattern:"^[A-Za-z0-9_+:/-]{1,64}$" example:"Europe/Madrid"`
	DistanceM    float64            `json:"distanceM" minimum:"0" maximum:"10000000"`
	MaxSpeedKmh  float64            `json:"maxSpeedKmh" minimum:"0" maximum:"300"`
	AvgHR        *int               `json:"avgHr" minimum:"0" maximum:"300"`
	Conditions   *SessionConditions `json:"conditions" gorm:"serializer:json"`
	RoutePreview string             `json:"routePreview" maxLength:"1000" doc:"An encoded polyline, or empty."`
}

// Session is a row of the sessions table.
type Session struct {
	UserID uuid.UUID `json:"-" gorm:"primaryKey"`
	SessionFields
	PointCount int `json:"pointCount"`
}

// AttemptFields is the editable part of an attempt.
type AttemptFields struct {
	TrickID string   `json:"trickId"`
	Result  string   `json:"result" enum:"landed,bailed"`
	At      int64    `json:"at"`
	Lat     *float64 `json:"lat" minimum:"-90" maximum:"90"`
	Lon     *float64 `json:"lon" minimum:"-180" maximum:"180"`
	Edited  bool     `json:"edited"`
}

// Attempt is a row of the attempts table.
type Attempt struct {
	UserID    uuid.UUID `json:"-" gorm:"primaryKey"`
	ID        uuid.UUID `json:"id" format:"uuid" gorm:"primaryKey"`
	SessionID uuid.UUID `json:"sessionId" format:"uuid"`
	AttemptFields
}

// AttemptUpload is an attempt inside a SessionUpload.
type AttemptUpload struct {
	ID uuid.UUID `json:"id" format:"uuid"`
	AttemptFields
}

// SessionUpload is a complete recording.
type SessionUpload struct {
	SessionFields
	Track    []track.TrackPoint `json:"track" maxItems:"100000"`
	Attempts []AttemptUpload    `json:"attempts" maxItems:"2000"`
}

// SessionUpdate holds the fields to change. An absent field keeps its value.
type SessionUpdate struct {
	Name   *string            `json:"name,omitempty" doc:"At most 60 characters after trimming."`
	State  *string            `json:"state,omitempty" enum:"ended,reviewed"`
	SpotID httpapi.OptionalID `json:"spotId" required:"false"`
}

// Track is the decoded track of a session.
type Track struct {
	Points []track.TrackPoint `json:"points"`
}

type trackRow struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	Data      []byte
}

func (trackRow) TableName() string { return "tracks" }

func (s Session) toChange() changefeed.Change {
	return changefeed.Change{Kind: sessionKind, ID: s.ID.String(), Data: s}
}

func (a Attempt) toChange() changefeed.Change {
	return changefeed.Change{Kind: attemptKind, ID: a.ID.String(), Data: a}
}
