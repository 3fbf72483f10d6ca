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
	"spindrift/server/internal/httpapi"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/ratelimit"
	"spindrift/server/internal/user"
)

const (
	maxReasonLength = 500
	reportPageSize  = 50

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

// Report is a moderator's view of a report.
type Report struct {
	ID         uuid.UUID `json:"id" format:"uuid"`
	ReporterID uuid.UUID `json:"reporterId" format:"uuid"`
	ReportFields
	CreatedAt int64            `json:"createdAt"`
	Content   *ReportedContent `json:"content,omitempty" doc:"Absent when the target has been deleted."`
}

// ReportPage holds up to 50 reports, oldest first.
type ReportPage struct {
	Reports []Report `json:"reports"`
	HasMore bool     `json:"hasMore"`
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
	targets Targets
}

// createReport ignores a report of a target on which the reporter already has an open one.
func (s *service) createReport(ctx context.Context, reporter *user.User, fields ReportFields) (err error) {
	if fields.Reason, err = httpapi.NormalizeName("reason", fields.Reason, 1, maxReasonLength); err != nil {
		return err
	}
	if err := s.Limiter.CountRequest(ctx, reportRule, reporter.ID.String()); err != nil {
		return err
	}
	content, err := s.targets.findContent(ctx, reporter, fields.TargetType, fields.TargetID)
	if err != nil {
		return err
	}
	row := report{
		ID: uuid.Must(uuid.NewV7()), UserID: reporter.ID, AuthorID: content.AuthorID,
		ReportFields: fields, Status: statusOpen, CreatedAt: s.Clock.Now(),
	}
	return s.Users.RunWrite(ctx, reporter.ID, func(tx *user.Tx) error {
		return tx.DB.Clauses(clause.OnConflict{DoNothing: true}).Create(&row).Error
	})
}

func (s *service) listReports(ctx context.Context, moderator *user.User, status string, afterID uuid.UUID) (ReportPage, error) {
	if !moderator.IsModerator {
		return ReportPage{}, errNotStaff
	}
	var rows []report
	err := s.DB.WithContext(ctx).Where("status = ? AND id > ?", status, afterID).
		Order("id").Limit(reportPageSize + 1).Find(&rows).Error
	if err != nil {
		return ReportPage{}, fmt.Errorf("list reports: %w", err)
	}
	page := ReportPage{Reports: []Report{}, HasMore: len(rows) > reportPageSize}
	rows = rows[:min(len(rows), reportPageSize)]
	contentByType, err := s.listReportedContent(ctx, moderator, rows)
	if err != nil {
		return ReportPage{}, err
	}
	for _, row := range rows {
		entry := Report{ID: row.ID, ReporterID: row.UserID, ReportFields: row.ReportFields, CreatedAt: row.CreatedAt.UnixMilli()}
		if content, isFound := contentByType[row.TargetType][row.TargetID]; isFound {
			entry.Content = &content
		}
		page.Reports = append(page.Reports, entry)
	}
	return page, nil
}

// listReportedContent runs one query for each target type in rows.
func (s *service) listReportedContent(ctx context.Context, moderator *user.User, rows []report) (map[TargetType]ContentByID, error) {
	idsByType := map[TargetType][]uuid.UUID{}
	for _, row := range rows {
		idsByType[row.TargetType] = append(idsByType[row.TargetType], row.TargetID)
	}
	contentByType := map[TargetType]ContentByID{}
	for targetType, ids := range idsByType {
		contentByID, err := s.targets[targetType].ListContent(ctx, moderator, ids)
		if err != nil {
			return nil, err
		}
		contentByType[targetType] = contentByID
	}
	return contentByType, nil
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
