package chat

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"spindrift/server/internal/crews"
	"spindrift/server/internal/moderation"
	"spindrift/server/internal/realtime"
	"spindrift/server/internal/user"
)

// FindContent implements moderation.Target.
func (s *service) FindContent(ctx context.Context, viewer *user.User, id uuid.UUID) (moderation.ReportedContent, error) {
	row, err := s.findMessage(ctx, viewer, id)
	return moderation.ReportedContent{AuthorID: row.UserID, Text: row.Text}, err
}

// HideContent implements moderation.Target.
func (s *service) HideContent(ctx context.Context, id uuid.UUID) error {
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
	realtime.PublishEvent(ctx, s.Platform, realtime.Delivery{
		AuthSessionIDs: recipientIDs, CrewID: row.CrewID,
		Event: MessageHiddenEvent{Type: "message:hidden", CrewID: row.CrewID, MessageID: id},
	})
	return nil
}

func (s *service) findMessage(ctx context.Context, viewer *user.User, id uuid.UUID) (messageRow, error) {
	var row messageRow
	err := s.DB.WithContext(ctx).
		Take(&row, "id = ? AND (? OR crew_id IN (SELECT crew_id FROM crew_members WHERE user_id = ?))", id, viewer.IsModerator, viewer.ID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, moderation.ErrTargetNotFound
	}
	if err != nil {
		return row, fmt.Errorf("read reported message: %w", err)
	}
	return row, nil
}
