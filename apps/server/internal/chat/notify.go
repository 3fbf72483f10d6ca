package chat

import (
	"context"
	"fmt"
	"time"

	"spindrift/server/internal/push"
)

// The names of this feature's job and sweep.
const (
	PushJob   = "chat:push"
	PushSweep = "chat:sweep-pushes"
)

const (
	// sweepMinAge leaves a new message to its own job.
	sweepMinAge = time.Minute
	// maxPushAge is the age from which a notification is no longer sent.
	maxPushAge       = time.Hour
	sweepBatchSize   = 500
	maxPreviewLength = 140
)

// notificationsQuery selects nothing for a hidden message, a deleted sender or a completed push.
const notificationsQuery = `
	SELECT platform, token, crews.id AS crew_id, crews.name AS title,
		CASE WHEN recipient.show_message_previews
			THEN sender.display_name || ': ' || left(text, @previewLength) ELSE 'New message' END AS body
	FROM messages
	JOIN crews ON crews.id = messages.crew_id
	JOIN users sender ON sender.id = messages.user_id
	JOIN crew_members ON crew_members.crew_id = crews.id AND crew_members.user_id <> sender.id AND NOT is_muted
	JOIN users recipient ON recipient.id = crew_members.user_id AND recipient.notify_crew_messages
	JOIN auth_sessions ON auth_sessions.user_id = recipient.id
	JOIN push_devices ON auth_session_id = auth_sessions.id
	WHERE messages.id = @messageID AND is_push_pending AND NOT is_hidden AND sent_at > @minSentAt
		AND NOT EXISTS (
			SELECT FROM blocks WHERE (blocks.user_id, blocked_id) IN ((sender.id, recipient.id), (recipient.id, sender.id)))`

func (s *service) pushMessage(ctx context.Context, messageID string) error {
	var rows []struct{ Platform, Token, CrewID, Title, Body string }
	err := s.DB.WithContext(ctx).Raw(notificationsQuery, map[string]any{
		"messageID": messageID, "previewLength": maxPreviewLength, "minSentAt": s.Clock.Now().Add(-maxPushAge),
	}).Find(&rows).Error
	if err != nil {
		return fmt.Errorf("list push recipients: %w", err)
	}
	notifications := make([]push.Notification, len(rows))
	for index, row := range rows {
		notifications[index] = push.Notification{
			PushDevice: push.PushDevice{Platform: row.Platform, Token: row.Token},
			ID:         messageID, Title: row.Title, Body: row.Body, Data: map[string]string{"crewId": row.CrewID},
		}
	}
	if err := push.DeliverNotifications(ctx, s.DB, s.pushSender, notifications); err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Model(&messageRow{}).Where("id = ?", messageID).Update("is_push_pending", false).Error
}

// sweepPushes sends the notifications whose job was lost.
func (s *service) sweepPushes(ctx context.Context) error {
	var messageIDs []string
	err := s.DB.WithContext(ctx).Model(&messageRow{}).Where("is_push_pending AND sent_at < ?", s.Clock.Now().Add(-sweepMinAge)).
		Order("sent_at").Limit(sweepBatchSize).Pluck("id", &messageIDs).Error
	if err != nil {
		return fmt.Errorf("list pending pushes: %w", err)
	}
	for _, messageID := range messageIDs {
		if err := s.pushMessage(ctx, messageID); err != nil {
			return err
		}
	}
	return nil
}
