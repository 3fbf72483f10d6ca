// Package moderation handles reports, blocks and the staff routes.
package moderation

import (
	"context"
	"errors"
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

// ErrTargetNotFound is returned for a target that does not exist or that the viewer cannot see.
var ErrTargetNotFound = apierror.New(apierror.NotFound, "report target does not exist")

// ReportedContent is what a moderator needs to judge a report.
type ReportedContent struct {
	// AuthorID is nil after the author's account is deleted.
	AuthorID *uuid.UUID `json:"authorId" format:"uuid" nullable:"true"`
	Text     string     `json:"text"`
	MediaURL *string    `json:"mediaUrl"`
}

// Target is implemented by each feature whose content can be reported.
type Target interface {
	// FindContent returns ErrTargetNotFound unless viewer can see the content. A moderator sees all of it.
	FindContent(ctx context.Context, viewer *user.User, id uuid.UUID) (ReportedContent, error)
	// HideContent removes the content from every rider's view. It is idempotent.
	HideContent(ctx context.Context, id uuid.UUID) error
}

// Targets maps each type but UserTarget, which is built in, to its feature.
type Targets map[TargetType]Target

type userTarget struct {
	db    *gorm.DB
	users *user.Store
}

func (t userTarget) FindContent(ctx context.Context, _ *user.User, id uuid.UUID) (ReportedContent, error) {
	var account user.User
	err := t.db.WithContext(ctx).Take(&account, "id = ? AND deleted_at IS NULL", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return ReportedContent{}, ErrTargetNotFound
	}
	if err != nil {
		return ReportedContent{}, fmt.Errorf("read reported user: %w", err)
	}
	return ReportedContent{AuthorID: &id, Text: account.DisplayName, MediaURL: t.users.BuildAvatarURL(account.AvatarKey)}, nil
}

func (userTarget) HideContent(context.Context, uuid.UUID) error {
	return apierror.New(apierror.InvalidRequest, "only a clip or a message can be hidden")
}
