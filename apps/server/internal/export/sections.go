package export

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/sessions"
	"spindrift/server/internal/track"
	"spindrift/server/internal/userdata"
)

type exportedTrack struct {
	SessionID uuid.UUID          `json:"sessionId"`
	Points    []track.TrackPoint `json:"points"`
}

func registerCoreSections(registry *userdata.Registry) {
	// The change feed already holds each synchronised entity in the API's format.
	for _, kind := range []string{"mark", "goal", "spot", "plan", "session", "attempt"} {
		registry.RegisterExportSection(kind+"s", exportEntities(kind))
	}
	registry.RegisterExportSection("tracks", exportTracks)
	registry.RegisterExportQuery("cards", `
		SELECT trick_id AS "trickId", state, first_landed_at AS "firstLandedAt", land_count AS "landCount",
			session_count AS "sessionCount", source
		FROM bag_entries WHERE user_id = $1 ORDER BY first_landed_at, trick_id`)
	// A receipt is a credential for the subscription, so it is omitted.
	registry.RegisterExportQuery("purchases", `
		SELECT id, epoch_ms(expires_at) AS "expiresAt" FROM purchases WHERE user_id = $1 ORDER BY expires_at`)
}

func exportEntities(kind string) userdata.ExportFunc {
	return userdata.ExportJSONColumn(
		"SELECT data FROM changes WHERE user_id = $1 AND kind = '" + kind + "' AND data IS NOT NULL ORDER BY version")
}

// exportTracks reads one track at a time and holds no connection while it writes.
func exportTracks(db *gorm.DB, userID uuid.UUID, writeItem func(item any) error) error {
	var sessionIDs []uuid.UUID
	err := db.Model(&sessions.Session{}).
		Where("user_id = ? AND point_count > 0", userID).Order("started_at").Pluck("id", &sessionIDs).Error
	if err != nil {
		return fmt.Errorf("list sessions: %w", err)
	}
	for _, sessionID := range sessionIDs {
		points, err := sessions.ReadTrack(db, userID, sessionID)
		if apierror.HasCode(err, apierror.NotFound) {
			continue // The session was deleted during the export.
		}
		if err != nil {
			return err
		}
		if err := writeItem(exportedTrack{SessionID: sessionID, Points: points}); err != nil {
			return err
		}
	}
	return nil
}
