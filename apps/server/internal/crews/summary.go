package crews

// Each crew_members row stores the member's summary of the chat: the result of the SQL function
// summarize_messages. Whatever changes a message, a sender's name, a block or a read mark locks the
// crew's row first, and updates the summaries in the same transaction.

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"spindrift/server/internal/user"
)

// AddMessageToSummaries gives the result of RefreshCrewSummaries for a crew's newest message,
// without reading earlier ones. It needs the crew's row lock.
func AddMessageToSummaries(db *gorm.DB, messageID uuid.UUID) error {
	err := db.Exec(`
		UPDATE crew_members member
		SET unread_count = CASE WHEN member.user_id = sender.id THEN unread_count ELSE least(unread_count + 1, 100) END,
			last_sender_id = sender.id, last_sender_name = sender.display_name,
			last_preview = left(message.text, 140), last_sent_at = message.sent_at
		FROM messages message JOIN users sender ON sender.id = message.user_id
		WHERE message.id = ? AND member.crew_id = message.crew_id
			AND member.user_id NOT IN (SELECT user_id FROM blocks WHERE blocked_id = sender.id)`, messageID).Error
	if err != nil {
		return fmt.Errorf("add message to summaries: %w", err)
	}
	return nil
}

// RefreshCrewSummaries recomputes the summary of every member. It needs the crews' row locks.
func RefreshCrewSummaries(db *gorm.DB, crewIDs ...uuid.UUID) error {
	return refreshSummariesWhere(db, "crew_id IN ?", crewIDs)
}

// RefreshSenderName copies the saved name of tx.User into the summaries that show their message.
func RefreshSenderName(tx *user.Tx) error {
	lockedCrews, err := lockRidersCrews(tx)
	if err != nil {
		return err
	}
	crewIDs := make([]uuid.UUID, len(lockedCrews))
	for index, crew := range lockedCrews {
		crewIDs[index] = crew.ID
	}
	return refreshSummariesWhere(tx.DB, "crew_id IN ? AND last_sender_id = ?", crewIDs, tx.User.ID)
}

// ChangeBlocks runs change, which adds or removes a block of tx.User, and recomputes their summaries.
func ChangeBlocks(tx *user.Tx, change func() error) error {
	// Locking in id order, like lockRidersCrews, prevents a deadlock.
	err := tx.DB.Exec(`
		SELECT FROM crews WHERE id IN (SELECT crew_id FROM crew_members WHERE user_id = ?) ORDER BY id FOR SHARE`, tx.User.ID).Error
	if err != nil {
		return fmt.Errorf("lock crews: %w", err)
	}
	if err := change(); err != nil {
		return err
	}
	return refreshSummariesWhere(tx.DB, "user_id = ?", tx.User.ID)
}

func refreshMemberSummary(db *gorm.DB, crewID, userID uuid.UUID) error {
	return refreshSummariesWhere(db, "crew_id = ? AND user_id = ?", crewID, userID)
}

func refreshSummariesWhere(db *gorm.DB, condition string, arguments ...any) error {
	err := db.Exec(`
		UPDATE crew_members
		SET (unread_count, last_sender_id, last_sender_name, last_preview, last_sent_at) = (
			SELECT * FROM summarize_messages(crew_id, user_id, last_read_sequence_number))
		WHERE `+condition, arguments...).Error
	if err != nil {
		return fmt.Errorf("refresh summaries: %w", err)
	}
	return nil
}
