package moderation

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"spindrift/server/internal/database"
	"spindrift/server/internal/user"
)

// ReportedContent is what a moderator needs to judge a report.
type ReportedContent struct {
	// AuthorID is nil after the author's account is deleted.
	AuthorID *uuid.UUID `json:"authorId" format:"uuid" nullable:"true"`
	Text     string     `json:"text"`
	MediaURL *string    `json:"mediaUrl"`
}

// Report is a moderator's view of a report.
type Report struct {
	ID         uuid.UUID `json:"id" format:"uuid"`
	ReporterID uuid.UUID `json:"reporterId" format:"uuid"`
	ReportFields
	CreatedAt int64            `json:"createdAt"`
	Content   *ReportedContent `json:"content,omitempty" doc:"Absent when the target has been deleted."`
}

// ReportPage holds reports, oldest first.
type ReportPage struct {
	Reports []Report `json:"reports"`
	HasMore bool     `json:"hasMore"`
}

// ReportRange selects a page.
type ReportRange struct {
	Status string    `query:"status" enum:"open,hidden,dismissed" default:"open"`
	After  uuid.UUID `query:"after" format:"uuid" doc:"The id of the last report of the previous page."`
	Limit  int       `query:"limit" default:"50" minimum:"1" maximum:"50"`
}

// buildReportsQuery joins each report to its content. The subqueries around the parameters let
// PostgreSQL reuse one plan, and LIMIT 1 lets it skip the tables of the other target types.
// The unique report_id stops it from memoizing the content, which costs more than it saves.
func buildReportsQuery(targets Targets) string {
	var contentQueries []string
	for targetType, target := range targets {
		contentQueries = append(contentQueries, fmt.Sprintf("%s AND target_type = '%s'", target.ContentQuery, targetType))
	}
	return `
		SELECT id, user_id, target_type, target_id, reason, created_at, content.author_id, text, media_key
		FROM reports LEFT JOIN LATERAL (
			SELECT reports.id AS report_id, * FROM (` + strings.Join(contentQueries, " UNION ALL ") + `) candidates LIMIT 1
		) content ON true
		WHERE status = (SELECT $1::text) AND id > (SELECT $2::uuid) ORDER BY id LIMIT (SELECT $3::int)`
}

func (s *service) listReports(ctx context.Context, moderator *user.User, pageRange ReportRange) (ReportPage, error) {
	if !moderator.IsModerator {
		return ReportPage{}, errNotStaff
	}
	reports, err := database.QueryRows(ctx, s.Reader, s.scanReport, s.reportsQuery, pageRange.Status, pageRange.After.String(), pageRange.Limit+1)
	return ReportPage{Reports: reports[:min(len(reports), pageRange.Limit)], HasMore: len(reports) > pageRange.Limit}, err
}

func (s *service) scanReport(row pgx.Row) (entry Report, err error) {
	var createdAt time.Time
	var content ReportedContent
	var text, mediaKey *string
	err = row.Scan(database.ScanUUID(&entry.ID), database.ScanUUID(&entry.ReporterID), (*string)(&entry.TargetType),
		database.ScanUUID(&entry.TargetID), &entry.Reason, &createdAt, database.ScanNullableUUID(&content.AuthorID), &text, &mediaKey)
	entry.CreatedAt = createdAt.UnixMilli()
	if text != nil {
		content.Text, entry.Content = *text, &content
	}
	if mediaKey != nil {
		content.MediaURL = new(s.targets[entry.TargetType].SignMediaURL(*mediaKey))
	}
	return entry, err
}
