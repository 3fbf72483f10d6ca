// Package chat stores crew messages and delivers them over sockets and push.
package chat

import (
	"context"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"

	"spindrift/server/internal/crews"
	"spindrift/server/internal/database"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/push"
)

// The statuses of a Message.
const (
	StatusVisible = "visible"
	StatusHidden  = "hidden"
	StatusBlocked = "blocked"
)

// Message is a crew message as one rider sees it. A hidden or blocked message has no text, and
// stays in the history so that sequence numbers have no gaps.
type Message struct {
	ID              uuid.UUID  `json:"id" format:"uuid"`
	CrewID          uuid.UUID  `json:"crewId" format:"uuid"`
	SequenceNumber  int64      `json:"sequenceNumber" doc:"Counts from 1 in each crew, without gaps."`
	SenderID        *uuid.UUID `json:"senderId" format:"uuid" nullable:"true" doc:"Null for a deleted rider."`
	SenderName      string     `json:"senderName"`
	SenderAvatarURL *string    `json:"senderAvatarUrl"`
	Text            string     `json:"text"`
	Status          string     `json:"status" enum:"visible,hidden,blocked"`
	SentAt          int64      `json:"sentAt"`
}

// MessagePage holds consecutive messages, oldest first.
type MessagePage struct {
	Messages []Message `json:"messages"`
	HasMore  bool      `json:"hasMore" doc:"Newer messages exist for a request with after, and otherwise older ones."`
}

// MessageRange selects a page. Without After and Before it is the latest page.
type MessageRange struct {
	After  int64 `query:"after" default:"-1" minimum:"-1" doc:"Return the messages that follow this sequence number."`
	Before int64 `query:"before" minimum:"0" doc:"Return the messages that precede this sequence number."`
	Limit  int   `query:"limit" default:"50" minimum:"1" maximum:"200"`
}

// messageRow is a row of the messages table.
type messageRow struct {
	ID             uuid.UUID
	CrewID         uuid.UUID
	SequenceNumber int64
	UserID         *uuid.UUID
	Text           string
	SentAt         time.Time
	IsHidden       bool
	IsPushPending  bool
}

func (messageRow) TableName() string { return "messages" }

type service struct {
	*platform.Platform
	// pushSender is nil when push is off.
	pushSender push.Sender
}

func (s *service) buildMessage(row messageRow, senderName string, avatarKey *string, isBlocked bool) Message {
	message := Message{
		ID: row.ID, CrewID: row.CrewID, SequenceNumber: row.SequenceNumber, SenderID: row.UserID, SentAt: row.SentAt.UnixMilli(),
	}
	switch {
	case isBlocked:
		message.Status = StatusBlocked
		return message
	case row.IsHidden:
		message.Status = StatusHidden
	default:
		message.Status, message.Text = StatusVisible, row.Text
	}
	message.SenderName, message.SenderAvatarURL = senderName, s.Users.BuildAvatarURL(avatarKey)
	return message
}

var oldestFirstQuery, newestFirstQuery = newMessagesQuery("ASC"), newMessagesQuery("DESC")

func newMessagesQuery(direction string) database.ListQuery {
	return database.NewListQuery([]string{"crew_id uuid", "viewer_id uuid", "after bigint", "before bigint", "row_limit int"}, `
		SELECT messages.id, sequence_number, user_id, text, sent_at, is_hidden, coalesce(display_name, ''), avatar_key,
			(user_id = ANY (ARRAY(SELECT blocked_id FROM blocks WHERE user_id = request.viewer_id))) IS TRUE
		FROM messages LEFT JOIN users ON users.id = user_id
		WHERE crew_id = request.crew_id AND sequence_number > request.after AND sequence_number < request.before
			AND EXISTS (SELECT FROM crew_members WHERE crew_id = request.crew_id AND crew_members.user_id = request.viewer_id)
		ORDER BY sequence_number `+direction+` LIMIT request.row_limit`)
}

func (s *service) listMessages(ctx context.Context, userID, crewID uuid.UUID, pageRange MessageRange) (MessagePage, error) {
	isAscending := pageRange.After >= 0
	query := newestFirstQuery
	if isAscending {
		query = oldestFirstQuery
	}
	if pageRange.Before == 0 {
		pageRange.Before = math.MaxInt64
	}
	row := messageRow{CrewID: crewID}
	var senderName string
	var avatarKey *string
	var isBlocked bool
	arguments := []any{crewID, userID, pageRange.After, pageRange.Before, pageRange.Limit + 1}
	destinations := []any{
		database.ScanUUID(&row.ID), &row.SequenceNumber, database.ScanNullableUUID(&row.UserID),
		&row.Text, &row.SentAt, &row.IsHidden, &senderName, &avatarKey, &isBlocked,
	}
	messages, err := database.QueryRows(ctx, s.Reader, query, arguments, destinations, func() (Message, error) {
		return s.buildMessage(row, senderName, avatarKey, isBlocked), nil
	})
	if err == nil && len(messages) == 0 {
		err = crews.RequireMember(s.DB.WithContext(ctx), crewID, userID)
	}
	page := MessagePage{Messages: messages[:min(len(messages), pageRange.Limit)], HasMore: len(messages) > pageRange.Limit}
	if !isAscending {
		slices.Reverse(page.Messages)
	}
	return page, err
}
