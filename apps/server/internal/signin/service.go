// Package signin implements sign-in by email code, and sign-out.
package signin

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"net/http"
	netmail "net/mail"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/auth"
	"spindrift/server/internal/mail"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/ratelimit"
)

const (
	codeLifetime    = 10 * time.Minute
	maxAttemptCount = 5
	maxEmailLength  = 254
)

// The error codes of email sign-in. None is a 401, which would make the app discard its token.
var (
	InvalidCode     = apierror.DefineCode("invalid_code", http.StatusBadRequest)
	CodeExpired     = apierror.DefineCode("code_expired", http.StatusBadRequest)
	TooManyAttempts = apierror.DefineCode("too_many_attempts", http.StatusTooManyRequests)
)

type signInCode struct {
	EmailHash    []byte `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

type service struct {
	*platform.Platform
	mailer  mail.Sender
	hashKey []byte
}

// NormalizeEmail trims and lower-cases input, and checks that it is a bare email address.
func NormalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	address, err := netmail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || address.Address != email || len(email) > maxEmailLength || !strings.Contains(domain, ".") {
		return "", apierror.New(apierror.InvalidRequest, "email must be an address such as name@example.com")
	}
	return email, nil
}

// sendCode replaces the code of email. It does not read the users table, so neither its response
// nor its duration reveals whether an account exists.
func (s *service) sendCode(ctx context.Context, emailInput, network string) error {
	email, err := NormalizeEmail(emailInput)
	if err != nil {
		return err
	}
	if err := s.countRequest(ctx, "sign-in-codes-per-ip", s.Config.SignInCodesPerIP, network); err != nil {
		return err
	}
	if err := s.countRequest(ctx, "sign-in-codes-per-email", s.Config.SignInCodesPerEmail, email); err != nil {
		return err
	}

	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	row := signInCode{EmailHash: s.hashValues(email), CodeHash: s.hashValues(email, code), ExpiresAt: s.Clock.Now().Add(codeLifetime)}
	if err := s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return fmt.Errorf("store code: %w", err)
	}

	if err := s.mailer.SendMessage(ctx, buildCodeMessage(email, code)); err != nil {
		s.Logger.ErrorContext(ctx, "sign-in email failed", "error", err)
		return apierror.New(apierror.Unavailable, "email could not be sent")
	}
	return nil
}

func buildCodeMessage(email, code string) mail.Message {
	return mail.Message{
		To:      email,
		Subject: code + " is your Spindrift code",
		Text: fmt.Sprintf("Your Spindrift sign-in code is %s.\n\nIt works once, for the next %.0f minutes. "+
			"If you didn't ask for it, you can ignore this email.\n", code, codeLifetime.Minutes()),
	}
}

func (s *service) verifyCode(ctx context.Context, emailInput, codeInput, network string) (auth.SignInResult, error) {
	email, err := NormalizeEmail(emailInput)
	if err != nil {
		return auth.SignInResult{}, err
	}
	if err := s.countRequest(ctx, "sign-in-attempts-per-ip", s.Config.SignInCodesPerIP*maxAttemptCount, network); err != nil {
		return auth.SignInResult{}, err
	}
	code := strings.Join(strings.Fields(strings.ReplaceAll(codeInput, "-", " ")), "")
	if err := s.consumeCode(ctx, email, code); err != nil {
		return auth.SignInResult{}, err
	}
	userID, err := s.Users.FindOrCreateUser(ctx, &email)
	if err != nil {
		return auth.SignInResult{}, err
	}
	return s.Tokens.IssueToken(ctx, userID)
}

// consumeCode deletes a matching code or counts a failed attempt. The row lock serialises
// concurrent guesses.
func (s *service) consumeCode(ctx context.Context, email, code string) error {
	var isMatch bool
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var row signInCode
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
			Take(&row, "email_hash = ? AND expires_at > ?", s.hashValues(email), s.Clock.Now()).Error
		switch {
		case errors.Is(err, gorm.ErrRecordNotFound):
			return apierror.New(CodeExpired, "code has expired or was already used")
		case err != nil:
			return fmt.Errorf("lock code: %w", err)
		case row.AttemptCount >= maxAttemptCount:
			return apierror.New(TooManyAttempts, "code is locked after %d failed attempts", maxAttemptCount)
		}
		isMatch = hmac.Equal(row.CodeHash, s.hashValues(email, code))
		query := tx.Model(&signInCode{}).Where("email_hash = ?", row.EmailHash)
		if isMatch {
			return query.Delete(&signInCode{}).Error
		}
		return query.Update("attempt_count", row.AttemptCount+1).Error
	})
	// A mismatch is reported outside the transaction, so that the attempt count commits.
	if err == nil && !isMatch {
		return apierror.New(InvalidCode, "code does not match")
	}
	return err
}

func (s *service) deleteExpiredCodes(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&signInCode{}, "expires_at <= ?", s.Clock.Now()).Error
}

func (s *service) countRequest(ctx context.Context, ruleName string, hourlyLimit int, subject string) error {
	rule := ratelimit.Rule{Name: ruleName, Limit: hourlyLimit, Window: time.Hour, FailsClosed: true}
	return s.Limiter.CountRequest(ctx, rule, subject)
}

func (s *service) hashValues(values ...string) []byte {
	mac := hmac.New(sha256.New, s.hashKey)
	mac.Write([]byte(strings.Join(values, "\n")))
	return mac.Sum(nil)
}
