package sessions

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/bag"
	"spindrift/server/internal/changefeed"
	"spindrift/server/internal/httpapi"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/spots"
	"spindrift/server/internal/track"
	"spindrift/server/internal/user"
)

var errSessionNotFound = apierror.New(apierror.NotFound, "session does not exist")

// CreateSession stores an upload. It ignores an id that is already stored or deleted.
func CreateSession(ctx context.Context, p *platform.Platform, userID uuid.UUID, upload SessionUpload) error {
	var err error
	if upload.Name, err = httpapi.NormalizeName("name", upload.Name, 0, maxNameLength); err != nil {
		return err
	}
	if err := validateUpload(upload, p.Clock.Now()); err != nil {
		return err
	}
	trackData, err := track.EncodePoints(upload.Track)
	if err != nil {
		return err
	}

	session := Session{UserID: userID, SessionFields: upload.SessionFields, PointCount: len(upload.Track)}
	return p.Users.RunWrite(ctx, userID, func(tx *user.Tx) error {
		if isDeleted, err := changefeed.HasTombstone(tx, sessionKind, session.ID); isDeleted || err != nil {
			return err
		}
		if session.SpotID, err = spots.ResolveSpotID(tx, session.SpotID); err != nil {
			return err
		}
		result := tx.DB.Clauses(clause.OnConflict{DoNothing: true}).Create(&session)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		if err := tx.DB.Create(&trackRow{UserID: userID, SessionID: session.ID, Data: trackData}).Error; err != nil {
			return fmt.Errorf("store track: %w", err)
		}
		if err := changefeed.RecordChanges(tx, session.toChange()); err != nil {
			return err
		}
		return createAttempts(tx, session.ID, upload.Attempts)
	})
}

// ReadTrack returns the points of one of the user's sessions.
func ReadTrack(db *gorm.DB, userID, sessionID uuid.UUID) ([]track.TrackPoint, error) {
	var row trackRow
	err := db.Take(&row, "user_id = ? AND session_id = ?", userID, sessionID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, errSessionNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("load track: %w", err)
	}
	return track.DecodePoints(row.Data)
}

// DetachSpot implements spots.SessionDetacher.
func DetachSpot(tx *user.Tx, spotID uuid.UUID) error {
	var sessions []Session
	err := tx.WhereOwned().Model(&sessions).Clauses(clause.Returning{}).
		Where("spot_id = ?", spotID).Update("spot_id", nil).Error
	if err != nil {
		return fmt.Errorf("detach sessions from spot: %w", err)
	}
	changes := make([]changefeed.Change, len(sessions))
	for index, session := range sessions {
		changes[index] = session.toChange()
	}
	return changefeed.RecordChanges(tx, changes...)
}

// editSession calls edit with the stored session. An edit of a deleted session succeeds without effect.
func editSession(tx *user.Tx, sessionID uuid.UUID, edit func(session Session) error) error {
	var session Session
	err := tx.WhereOwned().Take(&session, "id = ?", sessionID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		if isDeleted, err := changefeed.HasTombstone(tx, sessionKind, sessionID); isDeleted || err != nil {
			return err
		}
		return errSessionNotFound
	}
	if err != nil {
		return fmt.Errorf("load session: %w", err)
	}
	return edit(session)
}

func updateSession(tx *user.Tx, session Session, update SessionUpdate) error {
	var err error
	if update.Name != nil {
		if session.Name, err = httpapi.NormalizeName("name", *update.Name, 0, maxNameLength); err != nil {
			return err
		}
	}
	if update.State != nil {
		session.State = *update.State
	}
	if update.SpotID.IsSet {
		if session.SpotID, err = spots.ResolveSpotID(tx, update.SpotID.Value); err != nil {
			return err
		}
	}
	err = tx.WhereOwned().Model(&Session{}).Where("id = ?", session.ID).
		Updates(map[string]any{"name": session.Name, "state": session.State, "spot_id": session.SpotID}).Error
	if err != nil {
		return fmt.Errorf("update session: %w", err)
	}
	return changefeed.RecordChanges(tx, session.toChange())
}

func deleteSession(tx *user.Tx, sessionID uuid.UUID) error {
	var attempts []Attempt
	if err := tx.WhereOwned().Select("id", "trick_id").Find(&attempts, "session_id = ?", sessionID).Error; err != nil {
		return fmt.Errorf("list attempts: %w", err)
	}
	var attemptIDs, trickIDs []string
	for _, attempt := range attempts {
		attemptIDs = append(attemptIDs, attempt.ID.String())
		trickIDs = append(trickIDs, attempt.TrickID)
	}
	if err := tx.WhereOwned().Delete(&Session{}, "id = ?", sessionID).Error; err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	if err := bag.RecomputeEntries(tx, trickIDs...); err != nil {
		return err
	}
	if err := changefeed.RemoveChanges(tx, attemptKind, attemptIDs); err != nil {
		return err
	}
	return changefeed.RecordChanges(tx, changefeed.Change{Kind: sessionKind, ID: sessionID.String()})
}
