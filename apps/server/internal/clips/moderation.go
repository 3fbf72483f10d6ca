package clips

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"spindrift/server/internal/moderation"
	"spindrift/server/internal/user"
)

// FindContent implements moderation.Target. A rider can still report the clip of a blocked rider.
func (s *service) FindContent(ctx context.Context, viewer *user.User, id uuid.UUID) (moderation.ReportedContent, error) {
	row, err := findClip(s.DB.WithContext(ctx), id)
	if errors.Is(err, errClipNotFound) || (err == nil && row.Status != statusReady && !viewer.IsModerator) {
		return moderation.ReportedContent{}, moderation.ErrTargetNotFound
	}
	content := moderation.ReportedContent{AuthorID: &row.UserID, Text: row.TrickID}
	if row.Status == statusReady {
		content.MediaURL = new(s.files.SignURL(videoRoute, id.String()))
	}
	return content, err
}

// HideContent implements moderation.Target.
func (s *service) HideContent(ctx context.Context, id uuid.UUID) error {
	return s.setStatus(s.DB.WithContext(ctx).Where("status = ?", statusReady), id, statusHidden, nil)
}
