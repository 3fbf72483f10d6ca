package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"spindrift/server/internal/crews"
	"spindrift/server/internal/moderation"
	"spindrift/server/internal/realtime"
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
	result := db.Raw("UPDATE messages SET is_hidden = true WHERE id = ? RETURNING crew_id", id).Find(&row)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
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
