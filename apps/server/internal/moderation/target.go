// Package moderation handles reports, blocks and the staff routes.
package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/user"
)

// TargetType is the kind of entity that a report is about.
type TargetType string

// The target types.
const (
	ClipTarget    TargetType = "clip"
	MessageTarget TargetType = "message"
	UserTarget    TargetType = "user"
)

var errTargetNotFound = apierror.New(apierror.NotFound, "report target does not exist")

// Target is supplied by each feature whose content can be reported.
type Target struct {
	// ContentQuery selects author_id, text and media_key from the row with the id target_id.
	// It ends in its WHERE clause.
	ContentQuery string
	// VisibleCondition is true for a row of ContentQuery that the rider viewer_id can see.
	VisibleCondition string
	// SignMediaURL is called for a media_key that is not NULL.
	SignMediaURL func(mediaKey string) string
	// HideContent removes the content from every rider's view. It is idempotent.
	HideContent func(ctx context.Context, id uuid.UUID) error
}

// Targets maps each type but UserTarget, which is built in, to its feature.
type Targets map[TargetType]Target

func createUserTarget(users *user.Store) Target {
	return Target{
		ContentQuery:     "SELECT id AS author_id, display_name AS text, avatar_key AS media_key FROM users WHERE id = target_id AND deleted_at IS NULL",
		VisibleCondition: "true",
		SignMediaURL:     users.SignAvatarURL,
		HideContent: func(context.Context, uuid.UUID) error {
			return apierror.New(apierror.InvalidRequest, "only a clip or a message can be hidden")
		},
	}
}

// findAuthorID returns not_found for a target that does not exist or that viewer cannot see.
// A moderator sees every target. The id is nil after the author's account is deleted.
func (s *service) findAuthorID(ctx context.Context, viewer *user.User, targetType TargetType, id uuid.UUID) (*uuid.UUID, error) {
	target := s.targets[targetType]
	query := fmt.Sprintf(`
		SELECT author_id FROM (VALUES (?::uuid, ?::uuid)) request (target_id, viewer_id), LATERAL (%s AND (? OR %s)) content`,
		target.ContentQuery, target.VisibleCondition)
	var content struct{ AuthorID *uuid.UUID }
	result := s.DB.WithContext(ctx).Raw(query, id, viewer.ID, viewer.IsModerator).Find(&content)
	if result.Error != nil {
		return nil, fmt.Errorf("read reported %s: %w", targetType, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, errTargetNotFound
	}
	return content.AuthorID, nil
}
