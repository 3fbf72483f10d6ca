package crews

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/ratelimit"
	"spindrift/server/internal/user"
)

const (
	// inviteAlphabet omits the look-alikes 0, O, 1, I and L.
	inviteAlphabet   = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
	inviteCodeLength = 6

	// MaxJoinsPerHour limits each rider's guesses.
	MaxJoinsPerHour = 20
)

var joinRule = ratelimit.Rule{Name: "crew-joins", Limit: MaxJoinsPerHour, Window: time.Hour, FailsClosed: true}

func generateUnusedInviteCode(db *gorm.DB) (string, error) {
	for {
		code := make([]byte, inviteCodeLength)
		for index := range code {
			letterIndex, err := rand.Int(rand.Reader, big.NewInt(int64(len(inviteAlphabet))))
			if err != nil {
				return "", fmt.Errorf("generate invite code: %w", err)
			}
			code[index] = inviteAlphabet[letterIndex.Int64()]
		}
		var crewCount int64
		if err := db.Model(&Crew{}).Where("invite_code = ?", string(code)).Count(&crewCount).Error; err != nil {
			return "", fmt.Errorf("check invite code: %w", err)
		}
		if crewCount == 0 {
			return string(code), nil
		}
	}
}

func normalizeInviteCode(typedCode string) string {
	isSeparator := func(character rune) bool { return unicode.IsSpace(character) || character == '-' }
	return strings.ToUpper(strings.Join(strings.FieldsFunc(typedCode, isSeparator), ""))
}

// joinCrew returns the id of the crew with the code, also when the rider is already a member.
func (s *service) joinCrew(ctx context.Context, userID uuid.UUID, typedCode, network string) (uuid.UUID, error) {
	networkRule := ratelimit.Rule{Name: "crew-joins-per-ip", Limit: s.Config.CrewJoinsPerIP, Window: time.Hour, FailsClosed: true}
	if err := s.Limiter.CountRequest(ctx, joinRule, userID.String()); err != nil {
		return uuid.Nil, err
	}
	if err := s.Limiter.CountRequest(ctx, networkRule, network); err != nil {
		return uuid.Nil, err
	}
	var crew Crew
	err := s.Users.RunWrite(ctx, userID, func(tx *user.Tx) (err error) {
		crew, err = lockCrewWhere(tx.DB, "invite_code = ?", normalizeInviteCode(typedCode))
		if errors.Is(err, errCrewNotFound) {
			return apierror.New(InvalidInviteCode, "no crew has this invite code")
		}
		if err != nil {
			return err
		}
		if err := RequireMember(tx.DB, crew.ID, userID); !errors.Is(err, errCrewNotFound) {
			return err
		}
		if err := s.addMember(tx, crew); err != nil {
			return err
		}
		return s.notifyMembersOnCommit(tx, crew)
	})
	if err != nil {
		return uuid.Nil, err
	}
	return crew.ID, nil
}
