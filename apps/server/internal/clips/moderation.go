package clips

import (
	"context"

	"github.com/google/uuid"

	"spindrift/server/internal/moderation"
)

// createModerationTarget lets a rider report any ready clip, also that of a blocked rider.
func (s *service) createModerationTarget() moderation.Target {
	return moderation.Target{
		ContentQuery: `
			SELECT user_id AS author_id, trick_id AS text, CASE WHEN status = 'ready' THEN id::text END AS media_key
			FROM clips WHERE id = target_id`,
		VisibleCondition: "status = 'ready'",
		SignMediaURL:     func(clipID string) string { return s.files.SignURL(videoRoute, clipID) },
		HideContent: func(ctx context.Context, id uuid.UUID) error {
			return s.setStatus(s.DB.WithContext(ctx).Where("status = ?", statusReady), id, statusHidden, nil)
		},
	}
}
