package clips

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"spindrift/server/internal/moderation"
	"spindrift/server/internal/user"
)

// ListContent implements moderation.Target. A rider can still report the clip of a blocked rider.
func (s *service) ListContent(ctx context.Context, viewer *user.User, ids []uuid.UUID) (moderation.ContentByID, error) {
	var rows []clipRow
	err := s.DB.WithContext(ctx).Select("id", "user_id", "trick_id", "status").
		Find(&rows, "id IN ? AND (? OR status = ?)", ids, viewer.IsModerator, statusReady).Error
	if err != nil {
		return nil, fmt.Errorf("list reported clips: %w", err)
	}
	contentByID := moderation.ContentByID{}
	for _, row := range rows {
		content := moderation.ReportedContent{AuthorID: new(row.UserID), Text: row.TrickID}
		if row.Status == statusReady {
			content.MediaURL = new(s.files.SignURL(videoRoute, row.ID.String()))
		}
		contentByID[row.ID] = content
	}
	return contentByID, nil
}

// HideContent implements moderation.Target.
func (s *service) HideContent(ctx context.Context, id uuid.UUID) error {
	return s.setStatus(s.DB.WithContext(ctx).Where("status = ?", statusReady), id, statusHidden, nil)
}
