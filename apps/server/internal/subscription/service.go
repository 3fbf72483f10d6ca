package subscription

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/changefeed"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/ratelimit"
	"spindrift/server/internal/user"
)

const (
	verificationTimeout = 10 * time.Second
	// billingRetryPeriod is how long after expiry a store may still collect a failed renewal.
	billingRetryPeriod = 60 * 24 * time.Hour
	// renewalWindow is how close to its expiry a purchase is verified at every sweep instead of daily.
	renewalWindow  = 24 * time.Hour
	sweepBatchSize = 200
)

// The error codes of receipt submission.
var (
	InvalidReceipt = apierror.DefineCode("invalid_receipt", http.StatusBadRequest)
	ReceiptInUse   = apierror.DefineCode("receipt_in_use", http.StatusConflict)
)

var submissionRule = ratelimit.Rule{Name: "receipts", Limit: 60, Window: time.Hour}

type purchase struct {
	ID      string
	UserID  uuid.UUID
	Receipt string
}

type service struct {
	*platform.Platform
	verifier ReceiptVerifier
}

func (s *service) submitReceipt(ctx context.Context, userID uuid.UUID, receipt string) (user.Profile, error) {
	if err := s.Limiter.CountRequest(ctx, submissionRule, userID.String()); err != nil {
		return user.Profile{}, err
	}
	return s.applyReceipt(ctx, userID, receipt)
}

func (s *service) applyReceipt(ctx context.Context, userID uuid.UUID, receipt string) (user.Profile, error) {
	verified, err := s.verifyReceipt(ctx, receipt)
	if err != nil {
		return user.Profile{}, err
	}
	var profile user.Profile
	err = s.Users.RunWrite(ctx, userID, func(tx *user.Tx) error {
		if err := storePurchase(tx, verified, receipt, s.Clock.Now()); err != nil {
			return err
		}
		if err := updatePaidUntil(tx); err != nil {
			return err
		}
		profile = s.Users.BuildProfile(tx.User)
		return nil
	})
	return profile, err
}

func (s *service) verifyReceipt(ctx context.Context, receipt string) (VerifiedPurchase, error) {
	ctx, cancel := context.WithTimeout(ctx, verificationTimeout)
	defer cancel()
	verified, err := s.verifier.VerifyReceipt(ctx, receipt)
	if errors.Is(err, ErrInvalidReceipt) {
		return verified, apierror.New(InvalidReceipt, "the store does not recognise the receipt")
	}
	if err != nil {
		s.Logger.ErrorContext(ctx, "receipt verification failed", "error", err)
		return verified, apierror.New(apierror.Unavailable, "the store could not be reached")
	}
	return verified, nil
}

// storePurchase refuses a purchase of another account, unless that account is deleted.
func storePurchase(tx *user.Tx, verified VerifiedPurchase, receipt string, now time.Time) error {
	result := tx.DB.Exec(`
		INSERT INTO purchases (id, user_id, receipt, expires_at, verified_at) VALUES (?, ?, ?, ?, ?)
		ON CONFLICT (id) DO UPDATE
		SET user_id = excluded.user_id, receipt = excluded.receipt,
			expires_at = excluded.expires_at, verified_at = excluded.verified_at
		WHERE purchases.user_id = excluded.user_id
			OR EXISTS (SELECT FROM users WHERE id = purchases.user_id AND deleted_at IS NOT NULL)`,
		verified.ID, tx.User.ID, receipt, verified.ExpiresAt, now)
	if result.Error != nil {
		return fmt.Errorf("store purchase: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return apierror.New(ReceiptInUse, "the subscription belongs to another account")
	}
	return nil
}

func updatePaidUntil(tx *user.Tx) error {
	var paidUntil time.Time
	if err := tx.WhereOwned().Model(&purchase{}).Select("max(expires_at)").Row().Scan(&paidUntil); err != nil {
		return fmt.Errorf("read latest expiry: %w", err)
	}
	if tx.User.PaidUntil != nil && tx.User.PaidUntil.Equal(paidUntil) {
		return nil
	}
	tx.User.PaidUntil = &paidUntil
	return changefeed.SaveProfile(tx, "paid_until")
}

// verifyRenewals continues past a purchase that fails, which keeps its expiry until the next sweep.
func (s *service) verifyRenewals(ctx context.Context) error {
	now := s.Clock.Now()
	var batch []purchase
	return s.DB.WithContext(ctx).
		Where("expires_at > ?", now.Add(-billingRetryPeriod)).
		Where("verified_at < ? OR expires_at BETWEEN ? AND ?", now.Add(-24*time.Hour), now.Add(-renewalWindow), now.Add(renewalWindow)).
		FindInBatches(&batch, sweepBatchSize, func(*gorm.DB, int) error {
			for _, stored := range batch {
				if _, err := s.applyReceipt(ctx, stored.UserID, stored.Receipt); err != nil {
					s.Logger.WarnContext(ctx, "purchase was not verified again", "user_id", stored.UserID, "error", err)
				}
			}
			return ctx.Err()
		}).Error
}
