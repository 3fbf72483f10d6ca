// Package deletion deletes an account in two stages. The request detaches it from its tokens and
// identities, and a job then purges its files and rows.
package deletion

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"spindrift/server/internal/platform"
	"spindrift/server/internal/user"
)

const deletedDisplayName = "Deleted rider"

type service struct {
	*platform.Platform
}

// deleteAccount succeeds once the transaction has committed, because users.deleted_at alone is
// enough for the sweep to complete the deletion.
func (s *service) deleteAccount(ctx context.Context, userID uuid.UUID) error {
	if err := s.Users.RunWrite(ctx, userID, s.detachAccount); err != nil {
		return err
	}
	for _, step := range s.UserData.AfterCommitSteps {
		if err := step(ctx, userID); err != nil {
			s.Logger.WarnContext(ctx, "step after account deletion failed", "error", err)
		}
	}
	s.Jobs.TryEnqueueJob(ctx, PurgeJob, userID.String())
	return nil
}

func (s *service) detachAccount(tx *user.Tx) error {
	for _, step := range s.UserData.DeletionSteps {
		if err := step(tx); err != nil {
			return err
		}
	}
	if err := tx.DB.Exec("DELETE FROM auth_sessions WHERE user_id = ?", tx.User.ID).Error; err != nil {
		return fmt.Errorf("revoke tokens: %w", err)
	}
	tx.User.Email, tx.User.DisplayName, tx.User.DeletedAt = nil, deletedDisplayName, new(s.Clock.Now())
	return tx.SaveUser("email", "display_name", "deleted_at")
}

// purgeUser deletes the users row last, so that an interrupted purge is still pending.
func (s *service) purgeUser(ctx context.Context, id string) error {
	userID, err := uuid.Parse(id)
	if err != nil {
		return fmt.Errorf("parse user id: %w", err)
	}
	var isPending bool
	const pendingQuery = "SELECT EXISTS (SELECT FROM users WHERE id = $1 AND deleted_at IS NOT NULL)"
	if err := s.Pool.QueryRowContext(ctx, pendingQuery, userID).Scan(&isPending); err != nil {
		return fmt.Errorf("look up user %s: %w", userID, err)
	}
	if !isPending {
		return nil
	}
	for _, step := range s.UserData.PurgeSteps {
		if err := step(ctx, userID); err != nil {
			return fmt.Errorf("purge user %s: %w", userID, err)
		}
	}
	if err := s.Users.DeleteUser(ctx, userID); err != nil {
		return fmt.Errorf("delete rows of user %s: %w", userID, err)
	}
	return nil
}

// purgePendingUsers continues past a user whose purge fails.
func (s *service) purgePendingUsers(ctx context.Context) error {
	var userIDs []string
	err := s.DB.WithContext(ctx).Model(&user.User{}).
		Where("deleted_at IS NOT NULL").Order("deleted_at").Pluck("id", &userIDs).Error
	if err != nil {
		return fmt.Errorf("list pending purges: %w", err)
	}
	for _, userID := range userIDs {
		err = errors.Join(err, s.purgeUser(ctx, userID))
	}
	return err
}
