package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/crews"
	"spindrift/server/internal/database"
	"spindrift/server/internal/user"
)

const maxBlockCount = 1000

// BlockedRider is a rider whom the caller has blocked.
type BlockedRider struct {
	UserID      uuid.UUID `json:"userId" format:"uuid"`
	DisplayName string    `json:"displayName"`
	AvatarURL   *string   `json:"avatarUrl"`
}

// BlockList holds the caller's blocks, newest first.
type BlockList struct {
	Riders []BlockedRider `json:"riders"`
}

func (s *service) blockRider(ctx context.Context, blocker *user.User, blockedID uuid.UUID) error {
	if blockedID == blocker.ID {
		return apierror.New(apierror.InvalidRequest, "userId must not be the caller's id")
	}
	if _, err := s.findAuthorID(ctx, blocker, UserTarget, blockedID); err != nil {
		return err
	}
	return s.Users.RunWrite(ctx, blocker.ID, func(tx *user.Tx) error {
		var otherCount int64
		if err := tx.WhereOwned().Table("blocks").Where("blocked_id <> ?", blockedID).Count(&otherCount).Error; err != nil {
			return fmt.Errorf("count blocks: %w", err)
		}
		if otherCount >= maxBlockCount {
			return apierror.New(apierror.InvalidRequest, "a rider can block at most %d riders", maxBlockCount)
		}
		return crews.ChangeBlocks(tx, func() error {
			return tx.DB.Exec("INSERT INTO blocks (user_id, blocked_id, created_at) VALUES (?, ?, ?) ON CONFLICT DO NOTHING",
				blocker.ID, blockedID, s.Clock.Now()).Error
		})
	})
}

func (s *service) unblockRider(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	return s.Users.RunWrite(ctx, blockerID, func(tx *user.Tx) error {
		return crews.ChangeBlocks(tx, func() error {
			return tx.DB.Exec("DELETE FROM blocks WHERE user_id = ? AND blocked_id = ?", blockerID, blockedID).Error
		})
	})
}

var listBlocksQuery = database.NewListQuery([]string{"blocker_id uuid"}, `
	SELECT id, display_name, avatar_key FROM blocks JOIN users ON id = blocked_id
	WHERE user_id = request.blocker_id AND deleted_at IS NULL ORDER BY blocks.created_at DESC, blocked_id`)

func (s *service) listBlocks(ctx context.Context, blockerID uuid.UUID) (BlockList, error) {
	var rider BlockedRider
	var avatarKey *string
	destinations := []any{database.ScanUUID(&rider.UserID), &rider.DisplayName, &avatarKey}
	riders, err := database.QueryRows(ctx, s.Reader, listBlocksQuery, []any{blockerID}, destinations, func() (BlockedRider, error) {
		rider.AvatarURL = s.Users.BuildAvatarURL(avatarKey)
		return rider, nil
	})
	return BlockList{Riders: riders}, err
}
