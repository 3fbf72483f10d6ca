package moderation

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"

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

// buildReportsQuery joins each report to its content. LIMIT 1 lets PostgreSQL skip the tables of the
// other target types. The unique report_id stops it from memoizing the content, which costs more than it saves.
func buildReportsQuery(targets Targets) database.ListQuery {
	var contentQueries []string
	for targetType, target := range targets {
		contentQueries = append(contentQueries, fmt.Sprintf("%s AND target_type = '%s'", target.ContentQuery, targetType))
	}
	return database.NewListQuery([]string{"status text", "after_id uuid", "row_limit int"}, `
		SELECT id, user_id, target_type, target_id, reason, created_at, content.author_id, text, media_key
		FROM reports LEFT JOIN LATERAL (
			SELECT reports.id AS report_id, * FROM (`+strings.Join(contentQueries, " UNION ALL ")+`) candidates LIMIT 1
		) content ON true
		WHERE status = request.status AND id > request.after_id ORDER BY id LIMIT request.row_limit`)
}

func (s *service) listReports(ctx context.Context, moderator *user.User, pageRange ReportRange) (ReportPage, error) {
	if !moderator.IsModerator {
		return ReportPage{}, errNotStaff
	}
	var entry Report
	var createdAt time.Time
	var authorID *uuid.UUID
	var text, mediaKey pgtype.Text
	arguments := []any{pageRange.Status, pageRange.After, pageRange.Limit + 1}
	destinations := []any{
		database.ScanUUID(&entry.ID), database.ScanUUID(&entry.ReporterID), (*string)(&entry.TargetType),
		database.ScanUUID(&entry.TargetID), &entry.Reason, &createdAt, database.ScanNullableUUID(&authorID), &text, &mediaKey,
	}
	reports, err := database.QueryRows(ctx, s.Reader, s.reportsQuery, arguments, destinations, func() (Report, error) {
		entry.CreatedAt, entry.Content = createdAt.UnixMilli(), nil
		if text.Valid {
			entry.Content = &ReportedContent{AuthorID: authorID, Text: text.String}
			if mediaKey.Valid {
				entry.Content.MediaURL = new(s.targets[entry.TargetType].SignMediaURL(mediaKey.String))
			}
		}
		return entry, nil
	})
	return ReportPage{Reports: reports[:min(len(reports), pageRange.Limit)], HasMore: len(reports) > pageRange.Limit}, err
}
