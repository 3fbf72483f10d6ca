package crews

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/user"
)

// MembershipUpdate changes only the fields that are present.
type MembershipUpdate struct {
	IsMuted                *bool `json:"isMuted,omitempty"`
	LastReadSequenceNumber int64 `json:"lastReadSequenceNumber,omitempty" minimum:"0" doc:"It never decreases."`
}

// addMember needs the crew's row lock. Earlier messages are visible to the new member, but not unread.
func (s *service) addMember(tx *user.Tx, crew Crew) error {
	var crewCount int64
	err := tx.WhereOwned().Table("crew_members").Count(&crewCount).Error
	switch {
	case err != nil:
		return fmt.Errorf("count memberships: %w", err)
	case crew.MemberCount >= MaxMemberCount:
		return apierror.New(CrewFull, "a crew has at most %d members", MaxMemberCount)
	case crewCount >= MaxCrewsPerRider:
		return apierror.New(TooManyCrews, "a rider can be in at most %d crews", MaxCrewsPerRider)
	}
	err = tx.DB.Exec("INSERT INTO crew_members (crew_id, user_id, joined_at, last_read_sequence_number) VALUES (?, ?, ?, ?)",
		crew.ID, tx.User.ID, s.Clock.Now(), crew.LastSequenceNumber).Error
	if err != nil {
		return fmt.Errorf("add member: %w", err)
	}
	if err := refreshMemberSummary(tx.DB, crew.ID, tx.User.ID); err != nil {
		return err
	}
	return tx.DB.Model(&crew).Update("member_count", crew.MemberCount+1).Error
}

// deleteMember needs the crew's row lock.
func deleteMember(db *gorm.DB, crew Crew, userID uuid.UUID) (wasMember bool, err error) {
	if result := whereMember(db, crew.ID, userID).Delete(nil); result.Error != nil || result.RowsAffected == 0 {
		return false, result.Error
	}
	return true, db.Model(&crew).Update("member_count", crew.MemberCount-1).Error
}

// removeMember leaves the crew when memberID is the caller. Removing another rider rotates the invite code.
func (s *service) removeMember(ctx context.Context, userID, crewID, memberID uuid.UUID) error {
	return s.changeCrew(ctx, userID, crewID, func(tx *user.Tx, crew Crew) error {
		if memberID == userID {
			return leaveCrew(tx.DB, crew, userID)
		}
		if crew.OwnerID != userID {
			return errNotOwner
		}
		if wasMember, err := deleteMember(tx.DB, crew, memberID); err != nil || !wasMember {
			return err
		}
		inviteCode, err := generateUnusedInviteCode(tx.DB)
		if err != nil {
			return err
		}
		return tx.DB.Model(&crew).Update("invite_code", inviteCode).Error
	})
}

// leaveCrew passes an owner's crew to its longest-standing member, and deletes a crew that becomes empty.
func leaveCrew(db *gorm.DB, crew Crew, userID uuid.UUID) error {
	if _, err := deleteMember(db, crew, userID); err != nil || crew.OwnerID != userID {
		return err
	}
	var successorIDs []uuid.UUID
	err := db.Table("crew_members").Where("crew_id = ?", crew.ID).Order("join_order").Limit(1).Pluck("user_id", &successorIDs).Error
	if err != nil {
		return fmt.Errorf("find next owner: %w", err)
	}
	if len(successorIDs) == 0 {
		return db.Delete(&crew).Error
	}
	return db.Model(&crew).Update("owner_id", successorIDs[0]).Error
}

// leaveAllCrews also locks the rider's former crews, because a later deletion step updates their messages.
func (s *service) leaveAllCrews(tx *user.Tx) error {
	lockedCrews, err := lockRidersCrews(tx)
	if err != nil {
		return err
	}
	for _, crew := range lockedCrews {
		if err := leaveCrew(tx.DB, crew, tx.User.ID); err != nil {
			return err
		}
	}
	return s.notifyMembersOnCommit(tx, lockedCrews...)
}

func (s *service) updateMembership(ctx context.Context, userID, crewID uuid.UUID, update MembershipUpdate) error {
	return s.Users.RunWrite(ctx, userID, func(tx *user.Tx) error {
		// A shared lock lets the members of a crew mark a message as read concurrently.
		if err := tx.DB.Exec("SELECT FROM crews WHERE id = ? FOR SHARE", crewID).Error; err != nil {
			return fmt.Errorf("lock crew: %w", err)
		}
		result := tx.DB.Exec(`
			UPDATE crew_members SET is_muted = coalesce(?, is_muted),
				last_read_sequence_number = greatest(last_read_sequence_number, least(?, last_sequence_number))
			FROM crews WHERE crews.id = crew_id AND crew_id = ? AND user_id = ?`,
			update.IsMuted, update.LastReadSequenceNumber, crewID, userID)
		if result.Error != nil {
			return fmt.Errorf("update membership: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return errCrewNotFound
		}
		return refreshMemberSummary(tx.DB, crewID, userID)
	})
}
