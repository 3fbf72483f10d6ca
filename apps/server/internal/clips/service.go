package clips

import (
	"context"
	"errors"
	"fmt"
	"maps"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/catalog"
	"spindrift/server/internal/user"
)

// countQuery counts the clips that occupy a free-tier slot.
const countQuery = "SELECT count(*) FROM clips WHERE user_id = $1 AND status IN ('uploading', 'processing', 'ready')"

// deleteQuery leaves a tombstone for a clip that has been public. The id of any other clip stays
// free, because a phone retries a failed upload with the same id.
const deleteQuery = `
	WITH deleted AS (DELETE FROM clips WHERE user_id = ? AND id = ? RETURNING user_id, id, status)
	INSERT INTO clip_tombstones (user_id, id) SELECT user_id, id FROM deleted WHERE status IN ('ready', 'hidden')`

func findClip(db *gorm.DB, id uuid.UUID) (clipRow, error) {
	var row clipRow
	err := db.Take(&row, "id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, errClipNotFound
	}
	return row, err
}

func findClipOrTombstone(tx *user.Tx, id uuid.UUID) (clipRow, error) {
	var tombstoneCount int64
	if err := tx.WhereOwned().Table("clip_tombstones").Where("id = ?", id).Count(&tombstoneCount).Error; err != nil {
		return clipRow{}, fmt.Errorf("find clip tombstone: %w", err)
	}
	if tombstoneCount > 0 {
		return clipRow{ID: id, Status: statusDeleted}, nil
	}
	return findClip(tx.WhereOwned(), id)
}

func getUsage(db *gorm.DB, userID uuid.UUID) (ClipUsage, error) {
	usage := ClipUsage{FreeLimit: freeClipLimit}
	if err := db.Raw(countQuery, userID).Row().Scan(&usage.ClipCount); err != nil {
		return usage, fmt.Errorf("count clips: %w", err)
	}
	return usage, nil
}

// reserveClip creates the clip, or returns the current state of the caller's clip with that id.
func (s *service) reserveClip(ctx context.Context, userID uuid.UUID, request ClipRequest) (UploadTarget, error) {
	var row clipRow
	err := s.Users.RunWrite(ctx, userID, func(tx *user.Tx) (err error) {
		if row, err = findClipOrTombstone(tx, request.ID); errors.Is(err, errClipNotFound) {
			row, err = s.createClip(tx, request)
		}
		return err
	})
	target := UploadTarget{Status: row.Status, UploadURL: "/clips/" + request.ID.String() + "/video"}
	if row.FailureReason != nil {
		target.FailureReason = *row.FailureReason
	}
	return target, err
}

func (s *service) createClip(tx *user.Tx, request ClipRequest) (clipRow, error) {
	now := s.Clock.Now()
	trick, err := catalog.FindTrick(request.TrickID)
	if err != nil {
		return clipRow{}, err
	}
	if err := trick.CheckAccess(tx.User.IsPaid(now)); err != nil {
		return clipRow{}, err
	}
	usage, err := getUsage(tx.DB, tx.User.ID)
	if err != nil {
		return clipRow{}, err
	}
	if !tx.User.IsPaid(now) && usage.ClipCount >= usage.FreeLimit {
		return clipRow{}, apierror.New(apierror.FreeLimitReached, "the free tier holds at most %d clips", freeClipLimit)
	}
	row := clipRow{
		ID: request.ID, UserID: tx.User.ID, TrickID: trick.ID, Status: statusUploading, CreatedAt: now, StatusChangedAt: now,
	}
	if err = tx.DB.Create(&row).Error; errors.Is(err, gorm.ErrDuplicatedKey) {
		return clipRow{}, apierror.New(apierror.Forbidden, "id %s belongs to another rider's clip", request.ID)
	}
	return row, err
}

// runIfUnchanged runs write under the owner's row lock, unless the clip has been deleted or its
// status has changed since row was read.
func (s *service) runIfUnchanged(ctx context.Context, row clipRow, write func(tx *user.Tx) error) error {
	return s.Users.RunWrite(ctx, row.UserID, func(tx *user.Tx) error {
		_, err := findClip(tx.WhereOwned().Where("status = ?", row.Status), row.ID)
		if errors.Is(err, errClipNotFound) {
			return nil
		}
		if err != nil {
			return err
		}
		return write(tx)
	})
}

func (s *service) setStatus(db *gorm.DB, id uuid.UUID, status string, otherColumns map[string]any) error {
	columns := map[string]any{"status": status, "status_changed_at": s.Clock.Now()}
	maps.Copy(columns, otherColumns)
	if err := db.Model(&clipRow{}).Where("id = ?", id).Updates(columns).Error; err != nil {
		return fmt.Errorf("set clip status %s: %w", status, err)
	}
	return nil
}

// failClip frees the clip's slot and keeps reason for the owner.
func (s *service) failClip(ctx context.Context, row clipRow, reason string) error {
	return s.runIfUnchanged(ctx, row, func(tx *user.Tx) error {
		if err := s.setStatus(tx.DB, row.ID, statusFailed, map[string]any{"failure_reason": reason}); err != nil {
			return err
		}
		return s.files.RemoveFiles(row.UserID, row.getSourceName())
	})
}

// deleteClip removes the files before the commit, so a crash cannot leave a file without a row.
func (s *service) deleteClip(tx *user.Tx, id uuid.UUID) error {
	row := clipRow{ID: id}
	if err := tx.DB.Exec(deleteQuery, tx.User.ID, id).Error; err != nil {
		return fmt.Errorf("delete clip: %w", err)
	}
	return s.files.RemoveFiles(tx.User.ID, row.getSourceName(), row.getVideoName(), row.getPosterName())
}
