package moderation

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/database"
	"spindrift/server/internal/httpapi"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/ratelimit"
	"spindrift/server/internal/user"
)

const (
	maxReasonLength = 500

	statusOpen   = "open"
	statusHidden = "hidden"
)

var (
	reportRule  = ratelimit.Rule{Name: "reports", Limit: 60, Window: time.Hour}
	errNotStaff = apierror.New(apierror.Forbidden, "the caller is not a moderator")
)

// ReportFields is what a rider reports.
type ReportFields struct {
	TargetType TargetType `json:"targetType" enum:"clip,message,user"`
	TargetID   uuid.UUID  `json:"targetId" format:"uuid"`
	Reason     string     `json:"reason" maxLength:"2000"`
}

type report struct {
	// ID is a UUIDv7, so it sorts by creation time.
	ID       uuid.UUID
	UserID   uuid.UUID
	AuthorID *uuid.UUID
	ReportFields
	Status    string
	CreatedAt time.Time
}

type service struct {
	*platform.Platform
	targets      Targets
	reportsQuery database.ListQuery
}

// createReport ignores a report of a target on which the reporter already has an open one.
func (s *service) createReport(ctx context.Context, reporter *user.User, fields ReportFields) (err error) {
	if fields.Reason, err = httpapi.NormalizeName("reason", fields.Reason, 1, maxReasonLength); err != nil {
		return err
	}
	if err := s.Limiter.CountRequest(ctx, reportRule, reporter.ID.String()); err != nil {
		return err
	}
	authorID, err := s.findAuthorID(ctx, reporter, fields.TargetType, fields.TargetID)
	if err != nil {
		return err
	}
	row := report{
		ID: uuid.Must(uuid.NewV7()), UserID: reporter.ID, AuthorID: authorID,
		ReportFields: fields, Status: statusOpen, CreatedAt: s.Clock.Now(),
	}
	return s.Users.RunWrite(ctx, reporter.ID, func(tx *user.Tx) error {
		return tx.DB.Clauses(clause.OnConflict{DoNothing: true}).Create(&row).Error
	})
}

// resolveReport gives status to the report and to every other open report of its target.
func (s *service) resolveReport(ctx context.Context, moderator *user.User, id uuid.UUID, status string) error {
	if !moderator.IsModerator {
		return errNotStaff
	}
	var row report
	err := s.DB.WithContext(ctx).Take(&row, "id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apierror.New(apierror.NotFound, "report %s does not exist", id)
	}
	if err != nil {
		return fmt.Errorf("read report: %w", err)
	}
	if status == statusHidden {
		if err := s.targets[row.TargetType].HideContent(ctx, row.TargetID); err != nil {
			return err
		}
	}
	s.Logger.InfoContext(ctx, "report resolved", "report_id", id, "status", status, "moderator_id", moderator.ID)
	return s.DB.WithContext(ctx).Model(&report{}).
		Where("id = ? OR (target_type = ? AND target_id = ? AND status = ?)", id, row.TargetType, row.TargetID, statusOpen).
		Update("status", status).Error
}
