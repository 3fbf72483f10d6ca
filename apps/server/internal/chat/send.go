package chat

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/auth"
	"spindrift/server/internal/crews"
	"spindrift/server/internal/ratelimit"
	"spindrift/server/internal/realtime"
	"spindrift/server/internal/user"
)

// The limits on sending.
const (
	MaxTextLength        = 2000
	MaxMessagesPerMinute = 60
)

var sendRule = ratelimit.Rule{Name: "messages", Limit: MaxMessagesPerMinute, Window: time.Minute}

// recipient is a signed-in device of a member.
type recipient struct {
	AuthSessionID    uuid.UUID
	HasBlockedSender bool
}

// normalizeText trims typedText and drops its control characters, except line feeds and tabs.
func normalizeText(typedText string) (string, error) {
	text := strings.TrimSpace(strings.Map(func(character rune) rune {
		if unicode.IsControl(character) && character != '\n' && character != '\t' {
			return -1
		}
		return character
	}, typedText))
	if length := utf8.RuneCountInString(text); length < 1 || length > MaxTextLength {
		return "", apierror.New(apierror.InvalidRequest, "text must have 1 to %d characters, but has %d", MaxTextLength, length)
	}
	return text, nil
}

// sendMessage stores the message once per messageID, and publishes it to every device but the
// sending one. A retry publishes it again, because the first call may have ended after its commit.
func (s *service) sendMessage(ctx context.Context, sender *auth.Principal, crewID, messageID uuid.UUID, typedText string) (Message, error) {
	text, err := normalizeText(typedText)
	if err != nil {
		return Message{}, err
	}
	if err := s.Limiter.CountRequest(ctx, sendRule, sender.User.ID.String()); err != nil {
		return Message{}, err
	}
	var row messageRow
	var recipients []recipient
	var isNew bool
	err = s.Users.RunWrite(ctx, sender.User.ID, func(tx *user.Tx) (err error) {
		if row, isNew, err = s.storeMessage(tx, crewID, messageID, text); err != nil {
			return err
		}
		return crews.WhereMembersDevices(tx.DB, crewID).Where("id <> ?", sender.AuthSessionID).Select(`id AS auth_session_id,
			user_id IN (SELECT user_id FROM blocks WHERE blocked_id = ?) AS has_blocked_sender`, sender.User.ID).Find(&recipients).Error
	})
	if err != nil {
		return Message{}, err
	}

	s.publishMessage(ctx, row, &sender.User, recipients)
	if isNew && row.IsPushPending {
		s.Jobs.TryEnqueueJob(ctx, PushJob, row.ID.String())
	}
	return s.buildMessage(row, sender.User.DisplayName, sender.User.AvatarKey, false), nil
}

func (s *service) storeMessage(tx *user.Tx, crewID, messageID uuid.UUID, text string) (row messageRow, isNew bool, err error) {
	crew, err := crews.LockCrew(tx, crewID)
	if err != nil {
		return row, false, err
	}
	if result := tx.WhereOwned().Find(&row, "id = ? AND crew_id = ?", messageID, crewID); result.Error != nil || result.RowsAffected > 0 {
		return row, false, result.Error
	}
	row = messageRow{
		ID: messageID, CrewID: crewID, SequenceNumber: crew.LastSequenceNumber + 1, UserID: &tx.User.ID,
		Text: text, SentAt: s.Clock.Now(), IsPushPending: s.pushSender != nil,
	}
	err = tx.DB.Create(&row).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return row, false, apierror.New(apierror.InvalidRequest, "messageId %s belongs to another message", messageID)
	}
	if err != nil {
		return row, false, fmt.Errorf("store message: %w", err)
	}
	if err := crews.AddMessageToSummaries(tx.DB, row.ID); err != nil {
		return row, false, err
	}
	return row, true, tx.DB.Model(&crew).Update("last_sequence_number", row.SequenceNumber).Error
}

func (s *service) publishMessage(ctx context.Context, row messageRow, sender *user.User, recipients []recipient) {
	idsByBlock := map[bool][]uuid.UUID{}
	for _, device := range recipients {
		idsByBlock[device.HasBlockedSender] = append(idsByBlock[device.HasBlockedSender], device.AuthSessionID)
	}
	for isBlocked, authSessionIDs := range idsByBlock {
		realtime.PublishEvents(ctx, s.Platform, realtime.Delivery{
			AuthSessionIDs: authSessionIDs, CrewID: row.CrewID,
			Event: MessageNewEvent{Type: "message:new", Message: s.buildMessage(row, sender.DisplayName, sender.AvatarKey, isBlocked)},
		})
	}
}
