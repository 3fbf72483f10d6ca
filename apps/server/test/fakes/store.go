package fakes

import (
	"context"
	"sync"
	"time"

	"spindrift/server/internal/subscription"
)

// Store is a subscription.ReceiptVerifier that knows the receipts given to SetExpiry.
type Store struct {
	mutex     sync.Mutex
	expiresAt map[string]time.Time
	err       error
}

// SetExpiry creates, renews or refunds the purchase whose id and receipt are both receipt.
func (s *Store) SetExpiry(receipt string, expiresAt time.Time) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.expiresAt == nil {
		s.expiresAt = map[string]time.Time{}
	}
	s.expiresAt[receipt] = expiresAt
}

// SetError makes every verification fail with err.
func (s *Store) SetError(err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.err = err
}

// VerifyReceipt implements subscription.ReceiptVerifier.
func (s *Store) VerifyReceipt(_ context.Context, receipt string) (subscription.VerifiedPurchase, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	expiresAt, isKnown := s.expiresAt[receipt]
	if s.err == nil && !isKnown {
		return subscription.VerifiedPurchase{}, subscription.ErrInvalidReceipt
	}
	return subscription.VerifiedPurchase{ID: receipt, ExpiresAt: expiresAt}, s.err
}
