package crews

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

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

const listCrewsQuery = `
	SELECT crews.id, name, owner_id, CASE WHEN owner_id = $1 THEN invite_code END,
		member_count, is_muted, joined_at, last_sequence_number, unread_count,
		last_sender_id, coalesce((SELECT display_name FROM users WHERE id = last_sender_id), ''),
		coalesce(last_preview, ''), last_sent_at
	FROM crew_members JOIN crews ON crews.id = crew_id
	WHERE user_id = $1
	ORDER BY join_order`

func (s *service) listCrews(ctx context.Context, userID uuid.UUID) (CrewList, error) {
	summaries, err := database.QueryRows(ctx, s.Reader, func(row pgx.Row) (crew CrewSummary, err error) {
		var preview MessagePreview
		var joinedAt time.Time
		var sentAt *time.Time
		err = row.Scan(database.ScanUUID(&crew.ID), &crew.Name, database.ScanUUID(&crew.OwnerID), &crew.InviteCode, &crew.MemberCount,
			&crew.IsMuted, &joinedAt, &crew.LastSequenceNumber, &crew.UnreadCount,
			database.ScanNullableUUID(&preview.SenderID), &preview.SenderName, &preview.Text, &sentAt)
		crew.JoinedAt = joinedAt.UnixMilli()
		if sentAt != nil {
			preview.SentAt = sentAt.UnixMilli()
			crew.LastMessage = &preview
		}
		return crew, err
	}, listCrewsQuery, userID.String())
	return CrewList{Crews: summaries}, err
}

// memberColumns and memberSource select the members of crew $1, and no row unless $2 is one of them.
const (
	memberColumns = "users.id, display_name, avatar_key, points"
	memberSource  = `
		FROM crew_members JOIN users ON users.id = user_id
		WHERE crew_id = $1 AND EXISTS (SELECT FROM crew_members WHERE crew_id = $1 AND user_id = $2)
		ORDER BY join_order`
)

// scanMember scans memberColumns, and any further columns into otherColumns.
func (s *service) scanMember(row pgx.Row, otherColumns ...any) (member CrewMember, err error) {
	var avatarKey *string
	var points float64
	err = row.Scan(slices.Concat([]any{database.ScanUUID(&member.UserID), &member.DisplayName, &avatarKey, &points}, otherColumns)...)
	member.AvatarURL, member.Level = s.Users.BuildAvatarURL(avatarKey), bag.ComputeLevel(points)
	return member, err
}

func (s *service) listMembers(ctx context.Context, userID, crewID uuid.UUID) (MemberList, error) {
	scanRow := func(row pgx.Row) (CrewMember, error) { return s.scanMember(row) }
	members, err := database.QueryRows(ctx, s.Reader, scanRow, "SELECT "+memberColumns+memberSource, crewID.String(), userID.String())
	if err == nil && len(members) == 0 {
		err = errCrewNotFound
	}
	return MemberList{Members: members}, err
}
