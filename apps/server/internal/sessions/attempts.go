package sessions

import (
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/bag"
	"spindrift/server/internal/changefeed"
	"spindrift/server/internal/user"
)

var errAttemptIDInUse = apierror.New(apierror.InvalidRequest, "attempt id is repeated or belongs to another session")

// createAttempts stores the attempts of a new session, except those that are already deleted.
func createAttempts(tx *user.Tx, sessionID uuid.UUID, uploads []AttemptUpload) error {
	ids := make([]string, len(uploads))
	for index, upload := range uploads {
		ids[index] = upload.ID.String()
	}
	deletedIDs, err := changefeed.ListTombstones(tx, attemptKind, ids)
	if err != nil {
		return err
	}

	var attempts []Attempt
	var changes []changefeed.Change
	var trickIDs []string
	for index, upload := range uploads {
		if slices.Contains(deletedIDs, ids[index]) {
			continue
		}
		attempt := Attempt{UserID: tx.User.ID, ID: upload.ID, SessionID: sessionID, AttemptFields: upload.AttemptFields}
		attempts = append(attempts, attempt)
		changes = append(changes, attempt.toChange())
		trickIDs = append(trickIDs, attempt.TrickID)
	}
	if len(attempts) == 0 {
		return nil
	}

	err = tx.DB.Create(&attempts).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return errAttemptIDInUse
	}
	if err != nil {
		return fmt.Errorf("store attempts: %w", err)
	}
	if err := bag.RecomputeEntries(tx, trickIDs...); err != nil {
		return err
	}
	return changefeed.RecordChanges(tx, changes...)
}

// saveAttempt creates or replaces an attempt of session, unless the attempt was deleted.
func saveAttempt(tx *user.Tx, session Session, attemptID uuid.UUID, fields AttemptFields) error {
	if isDeleted, err := changefeed.HasTombstone(tx, attemptKind, attemptID); isDeleted || err != nil {
		return err
	}
	if err := session.validateAttempt(fields); err != nil {
		return err
	}
	replacedTrickIDs, err := removeAttemptRow(tx, session.ID, attemptID)
	if err != nil {
		return err
	}
	var attemptCount int64
	if err := tx.WhereOwned().Model(&Attempt{}).Where("session_id = ?", session.ID).Count(&attemptCount).Error; err != nil {
		return fmt.Errorf("count attempts: %w", err)
	}
	if attemptCount >= maxAttemptCount {
		return apierror.New(apierror.InvalidRequest, "a session holds at most %d attempts", maxAttemptCount)
	}

	attempt := Attempt{UserID: tx.User.ID, ID: attemptID, SessionID: session.ID, AttemptFields: fields}
	if err := tx.DB.Create(&attempt).Error; err != nil {
		return fmt.Errorf("store attempt: %w", err)
	}
	if err := bag.RecomputeEntries(tx, append(replacedTrickIDs, attempt.TrickID)...); err != nil {
		return err
	}
	return changefeed.RecordChanges(tx, attempt.toChange())
}

func deleteAttempt(tx *user.Tx, sessionID, attemptID uuid.UUID) error {
	trickIDs, err := removeAttemptRow(tx, sessionID, attemptID)
	if err != nil {
		return err
	}
	if err := bag.RecomputeEntries(tx, trickIDs...); err != nil {
		return err
	}
	return changefeed.RecordChanges(tx, changefeed.Change{Kind: attemptKind, ID: attemptID.String()})
}

// removeAttemptRow deletes the row if it exists, and returns the trick ids whose entries it affected.
func removeAttemptRow(tx *user.Tx, sessionID, attemptID uuid.UUID) ([]string, error) {
	var removed []Attempt
	if err := tx.WhereOwned().Clauses(clause.Returning{}).Delete(&removed, "id = ?", attemptID).Error; err != nil {
		return nil, fmt.Errorf("delete attempt: %w", err)
	}
	if len(removed) == 0 {
		return nil, nil
	}
	if removed[0].SessionID != sessionID {
		return nil, errAttemptIDInUse // The error rolls the deletion back.
	}
	return []string{removed[0].TrickID}, nil
}
