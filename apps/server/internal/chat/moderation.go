package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"spindrift/server/internal/crews"
	"spindrift/server/internal/moderation"
	"spindrift/server/internal/realtime"
	"spindrift/server/internal/user"
)

func (s *service) createModerationTarget() moderation.Target {
	return moderation.Target{
		ContentQuery:     "SELECT user_id AS author_id, text, NULL::text AS media_key FROM messages WHERE id = target_id",
		VisibleCondition: "crew_id IN (SELECT crew_id FROM crew_members WHERE user_id = viewer_id)",
		HideContent:      s.hideMessage,
	}
}

func (s *service) hideMessage(ctx context.Context, id uuid.UUID) error {
	var row messageRow
	db := s.DB.WithContext(ctx)
	if result := db.Find(&row, "id = ?", id); result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	err := db.Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT FROM crews WHERE id = ? FOR UPDATE", row.CrewID).Error; err != nil {
			return err
		}
		if err := tx.Model(&row).Update("is_hidden", true).Error; err != nil {
			return err
		}
		return crews.RefreshCrewSummaries(tx, row.CrewID)
	})
	if err != nil {
		return fmt.Errorf("hide message: %w", err)
	}
	recipientIDs, err := crews.ListAuthSessionIDs(db, row.CrewID)
	if err != nil {
		return err
	}
	realtime.PublishEvents(ctx, s.Platform, realtime.Delivery{
		AuthSessionIDs: recipientIDs, CrewID: row.CrewID,
		Event: MessageHiddenEvent{Type: "message:hidden", CrewID: row.CrewID, MessageID: id},
	})
	return nil
}

// detachMessages removes tx.User as the sender of their messages. The crews package's deletion step
// has locked the crews.
func detachMessages(tx *user.Tx) error {
	var crewIDs []uuid.UUID
	err := tx.DB.Raw(`
		WITH detached AS (UPDATE messages SET user_id = NULL WHERE user_id = ? RETURNING crew_id)
		SELECT DISTINCT crew_id FROM detached`, tx.User.ID).Scan(&crewIDs).Error
	if err != nil {
		return fmt.Errorf("detach messages: %w", err)
	}
	return crews.RefreshCrewSummaries(tx.DB, crewIDs...)
}

const countRedactionsQuery = `
	SELECT count(*) FILTER (WHERE is_hidden) + count(*) FILTER (WHERE user_id IS NULL)
	FROM messages WHERE crew_id = $1 AND (is_hidden OR user_id IS NULL)`

func (s *service) countRedactions(ctx context.Context, crewID uuid.UUID) (int64, error) {
	var count int64
	if err := s.DB.WithContext(ctx).Raw(countRedactionsQuery, crewID).Row().Scan(&count); err != nil {
		return 0, fmt.Errorf("count redactions: %w", err)
	}
	return count, nil
}
