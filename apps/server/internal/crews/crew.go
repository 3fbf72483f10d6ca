// Package crews handles crews, their members and their leaderboards.
package crews

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/httpapi"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/realtime"
	"spindrift/server/internal/user"
)

// The size limits.
const (
	MaxMemberCount   = 50
	MaxCrewsPerRider = 30
)

// The error codes of creating and joining.
var (
	InvalidInviteCode = apierror.DefineCode("invalid_invite_code", http.StatusNotFound)
	CrewFull          = apierror.DefineCode("crew_full", http.StatusConflict)
	TooManyCrews      = apierror.DefineCode("too_many_crews", http.StatusConflict)
)

var (
	errCrewNotFound = apierror.New(apierror.NotFound, "crew does not exist, or the caller is not a member")
	errNotOwner     = apierror.New(apierror.Forbidden, "the caller is not the crew's owner")
)

// Crew is a row of the crews table.
type Crew struct {
	ID                 uuid.UUID
	Name               string
	OwnerID            uuid.UUID
	InviteCode         string
	LastSequenceNumber int64
	MemberCount        int
}

// CrewChangedEvent tells current and former members to load the crew again.
type CrewChangedEvent struct {
	Type   string    `json:"type" enum:"crew:changed"`
	CrewID uuid.UUID `json:"crewId" format:"uuid"`
}

type service struct {
	*platform.Platform
}

// RequireMember returns not_found unless the user is a member of the crew.
func RequireMember(db *gorm.DB, crewID, userID uuid.UUID) error {
	var memberCount int64
	if err := whereMember(db, crewID, userID).Count(&memberCount).Error; err != nil {
		return fmt.Errorf("read membership: %w", err)
	}
	if memberCount == 0 {
		return errCrewNotFound
	}
	return nil
}

// LockCrew locks the crew's row, and returns not_found unless tx.User is a member.
func LockCrew(tx *user.Tx, crewID uuid.UUID) (Crew, error) {
	crew, err := lockCrewWhere(tx.DB, "id = ?", crewID)
	if err != nil {
		return crew, err
	}
	// A separate statement sees a removal that committed while this one waited for the lock.
	return crew, RequireMember(tx.DB, crewID, tx.User.ID)
}

// WhereMembersDevices starts a query on the auth sessions of the crew's members. With a join
// instead of the array, PostgreSQL scans every rider's auth sessions.
func WhereMembersDevices(db *gorm.DB, crewID uuid.UUID) *gorm.DB {
	return db.Table("auth_sessions").Where("user_id = ANY (ARRAY(SELECT user_id FROM crew_members WHERE crew_id = ?))", crewID)
}

// ListAuthSessionIDs returns the signed-in devices of the crew's members.
func ListAuthSessionIDs(db *gorm.DB, crewID uuid.UUID) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := WhereMembersDevices(db, crewID).Pluck("id", &ids).Error
	if err != nil {
		return nil, fmt.Errorf("list members' devices: %w", err)
	}
	return ids, nil
}

func whereMember(db *gorm.DB, crewID, userID uuid.UUID) *gorm.DB {
	return db.Table("crew_members").Where("crew_id = ? AND user_id = ?", crewID, userID)
}

func lockCrewWhere(db *gorm.DB, condition string, value any) (Crew, error) {
	var crew Crew
	err := db.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&crew, condition, value).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return crew, errCrewNotFound
	}
	if err != nil {
		return crew, fmt.Errorf("lock crew: %w", err)
	}
	return crew, nil
}

// lockRidersCrews locks the crews of tx.User, and the former ones that hold their messages.
// Locking in id order prevents a deadlock between two riders.
func lockRidersCrews(tx *user.Tx) ([]Crew, error) {
	var lockedCrews []Crew
	err := tx.DB.Raw(`
		SELECT * FROM crews
		WHERE id IN (SELECT crew_id FROM crew_members WHERE user_id = ? UNION SELECT crew_id FROM messages WHERE user_id = ?)
		ORDER BY id FOR UPDATE`, tx.User.ID, tx.User.ID).Find(&lockedCrews).Error
	if err != nil {
		return nil, fmt.Errorf("lock crews: %w", err)
	}
	return lockedCrews, nil
}

// changeCrew runs change under the crew's lock, then notifies those who were members before it.
func (s *service) changeCrew(ctx context.Context, userID, crewID uuid.UUID, change func(tx *user.Tx, crew Crew) error) error {
	return s.Users.RunWrite(ctx, userID, func(tx *user.Tx) error {
		crew, err := LockCrew(tx, crewID)
		if err != nil {
			return err
		}
		if err := s.notifyMembersOnCommit(tx, crew); err != nil {
			return err
		}
		return change(tx, crew)
	})
}

// notifyMembersOnCommit sends crew:changed after the commit to those who are members at this call.
func (s *service) notifyMembersOnCommit(tx *user.Tx, changedCrews ...Crew) error {
	deliveries := make([]realtime.Delivery, len(changedCrews))
	for index, crew := range changedCrews {
		recipientIDs, err := ListAuthSessionIDs(tx.DB, crew.ID)
		if err != nil {
			return err
		}
		deliveries[index] = realtime.Delivery{AuthSessionIDs: recipientIDs, Event: CrewChangedEvent{Type: "crew:changed", CrewID: crew.ID}}
	}
	tx.OnCommit(func(ctx context.Context) { realtime.PublishEvents(ctx, s.Platform, deliveries...) })
	return nil
}

// createCrew changes nothing when the caller's crew with this id exists.
func (s *service) createCrew(ctx context.Context, userID, crewID uuid.UUID, typedName string) error {
	name, err := httpapi.NormalizeName("name", typedName, 2, 30)
	if err != nil {
		return err
	}
	return s.Users.RunWrite(ctx, userID, func(tx *user.Tx) error {
		inviteCode, err := generateUnusedInviteCode(tx.DB)
		if err != nil {
			return err
		}
		crew := Crew{ID: crewID, Name: name, OwnerID: userID, InviteCode: inviteCode}
		result := tx.DB.Clauses(clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoNothing: true}).Create(&crew)
		if result.Error != nil {
			return fmt.Errorf("create crew: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return RequireMember(tx.DB, crewID, userID)
		}
		return s.addMember(tx, crew)
	})
}

func (s *service) deleteCrew(ctx context.Context, userID, crewID uuid.UUID) error {
	return s.changeCrew(ctx, userID, crewID, func(tx *user.Tx, crew Crew) error {
		if crew.OwnerID != userID {
			return errNotOwner
		}
		return tx.DB.Delete(&crew).Error
	})
}
