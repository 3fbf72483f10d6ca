// Package moderation handles reports, blocks and the staff routes.
package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/user"
)

// TargetType is the kind of thing that a report is about.
type TargetType string

// The target types.
const (
	ClipTarget    TargetType = "clip"
	MessageTarget TargetType = "message"
	UserTarget    TargetType = "user"
)

var errTargetNotFound = apierror.New(apierror.NotFound, "report target does not exist")

// ReportedContent is what a moderator needs to judge a report.
type ReportedContent struct {
	// AuthorID is nil after the author's account is deleted.
	AuthorID *uuid.UUID `json:"authorId" format:"uuid" nullable:"true"`
	Text     string     `json:"text"`
	MediaURL *string    `json:"mediaUrl"`
}

// ContentByID maps a target's id to its content.
type ContentByID map[uuid.UUID]ReportedContent

// Target is implemented by each feature whose content can be reported.
type Target interface {
	// ListContent omits the ids whose content viewer cannot see. A moderator sees all of it.
	ListContent(ctx context.Context, viewer *user.User, ids []uuid.UUID) (ContentByID, error)
	// HideContent removes the content from every rider's view. It is idempotent.
	HideContent(ctx context.Context, id uuid.UUID) error
}

// Targets maps each type but UserTarget, which is built in, to its feature.
type Targets map[TargetType]Target

// findContent returns not_found for a target that does not exist or that viewer cannot see.
func (t Targets) findContent(ctx context.Context, viewer *user.User, targetType TargetType, id uuid.UUID) (ReportedContent, error) {
	contentByID, err := t[targetType].ListContent(ctx, viewer, []uuid.UUID{id})
	content, isFound := contentByID[id]
	if err == nil && !isFound {
		err = errTargetNotFound
	}
	return content, err
}

type userTarget struct {
	db    *gorm.DB
	users *user.Store
}

func (t userTarget) ListContent(ctx context.Context, _ *user.User, ids []uuid.UUID) (ContentByID, error) {
	var accounts []user.User
	err := t.db.WithContext(ctx).Select("id", "display_name", "avatar_key").Find(&accounts, "id IN ? AND deleted_at IS NULL", ids).Error
	if err != nil {
		return nil, fmt.Errorf("list reported users: %w", err)
	}
	contentByID := ContentByID{}
	for _, account := range accounts {
		contentByID[account.ID] = ReportedContent{
			AuthorID: new(account.ID), Text: account.DisplayName, MediaURL: t.users.BuildAvatarURL(account.AvatarKey),
		}
	}
	return contentByID, nil
}

func (userTarget) HideContent(context.Context, uuid.UUID) error {
	return apierror.New(apierror.InvalidRequest, "only a clip or a message can be hidden")
}
