package crews

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"

	"spindrift/server/internal/bag"
	"spindrift/server/internal/database"
)

// MessagePreview is the start of a crew's last message that the caller can see.
type MessagePreview struct {
	SenderID   *uuid.UUID `json:"senderId" format:"uuid" nullable:"true" doc:"Null for a deleted rider."`
	SenderName string     `json:"senderName"`
	Text       string     `json:"text"`
	SentAt     int64      `json:"sentAt"`
}

// CrewSummary is a crew as one of its members sees it.
type CrewSummary struct {
	ID                 uuid.UUID       `json:"id" format:"uuid"`
	Name               string          `json:"name"`
	OwnerID            uuid.UUID       `json:"ownerId" format:"uuid"`
	InviteCode         *string         `json:"inviteCode" doc:"Only the owner gets it."`
	MemberCount        int             `json:"memberCount"`
	IsMuted            bool            `json:"isMuted"`
	JoinedAt           int64           `json:"joinedAt"`
	LastSequenceNumber int64           `json:"lastSequenceNumber"`
	UnreadCount        int             `json:"unreadCount" doc:"Counting stops at 100."`
	LastMessage        *MessagePreview `json:"lastMessage,omitempty"`
}

// CrewList holds the caller's crews.
type CrewList struct {
	Crews []CrewSummary `json:"crews"`
}

// CrewMember is a rider as their crew sees them.
type CrewMember struct {
	UserID      uuid.UUID `json:"userId" format:"uuid"`
	DisplayName string    `json:"displayName"`
	AvatarURL   *string   `json:"avatarUrl"`
	Level       int       `json:"level" doc:"The all-time level."`
}

// MemberList holds a crew's members, longest-standing first.
type MemberList struct {
	Members []CrewMember `json:"members"`
}

var listCrewsQuery = database.NewListQuery([]string{"viewer_id uuid"}, `
	SELECT crews.id, name, owner_id, CASE WHEN owner_id = user_id THEN invite_code END,
		member_count, is_muted, joined_at, last_sequence_number, unread_count,
		last_sender_id, coalesce(last_sender_name, ''), coalesce(last_preview, ''), last_sent_at
	FROM crew_members JOIN crews ON crews.id = crew_id
	WHERE user_id = request.viewer_id
	ORDER BY join_order`)

func (s *service) listCrews(ctx context.Context, userID uuid.UUID) (CrewList, error) {
	var crew CrewSummary
	var preview MessagePreview
	var joinedAt time.Time
	var sentAt pgtype.Timestamptz
	destinations := []any{
		database.ScanUUID(&crew.ID), &crew.Name, database.ScanUUID(&crew.OwnerID), &crew.InviteCode,
		&crew.MemberCount, &crew.IsMuted, &joinedAt, &crew.LastSequenceNumber, &crew.UnreadCount,
		database.ScanNullableUUID(&preview.SenderID), &preview.SenderName, &preview.Text, &sentAt,
	}
	summaries, err := database.QueryRows(ctx, s.Reader, listCrewsQuery, []any{userID}, destinations, func() (CrewSummary, error) {
		crew.JoinedAt, crew.LastMessage = joinedAt.UnixMilli(), nil
		if sentAt.Valid {
			preview.SentAt = sentAt.Time.UnixMilli()
			crew.LastMessage = new(preview)
		}
		return crew, nil
	})
	return CrewList{Crews: summaries}, err
}

// memberRow holds the columns that every query from newMembersQuery starts with.
type memberRow struct {
	userID      uuid.UUID
	displayName string
	avatarKey   *string
	points      float64
}

func (r *memberRow) listDestinations() []any {
	return []any{database.ScanUUID(&r.userID), &r.displayName, &r.avatarKey, &r.points}
}

func (s *service) buildMember(row memberRow) CrewMember {
	return CrewMember{
		UserID: row.userID, DisplayName: row.displayName,
		AvatarURL: s.Users.BuildAvatarURL(row.avatarKey), Level: bag.ComputeLevel(row.points),
	}
}

// newMembersQuery selects a crew's members, and no row unless the viewer is one of them.
func newMembersQuery(otherColumns ...string) database.ListQuery {
	columns := append([]string{"users.id", "display_name", "avatar_key", "points"}, otherColumns...)
	return database.NewListQuery([]string{"crew_id uuid", "viewer_id uuid"}, `
		SELECT `+strings.Join(columns, ", ")+` FROM crew_members JOIN users ON users.id = user_id
		WHERE crew_id = request.crew_id
			AND EXISTS (SELECT FROM crew_members WHERE crew_id = request.crew_id AND user_id = request.viewer_id)
		ORDER BY join_order`)
}

var listMembersQuery = newMembersQuery()

func (s *service) listMembers(ctx context.Context, userID, crewID uuid.UUID) (MemberList, error) {
	var row memberRow
	members, err := database.QueryRows(ctx, s.Reader, listMembersQuery, []any{crewID, userID}, row.listDestinations(),
		func() (CrewMember, error) { return s.buildMember(row), nil })
	if err == nil && len(members) == 0 {
		err = errCrewNotFound
	}
	return MemberList{Members: members}, err
}
