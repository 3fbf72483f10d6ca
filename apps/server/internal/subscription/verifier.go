// Package subscription verifies store receipts and derives each user's paid_until from them.
package subscription

import (
	"context"
	"errors"
	"time"
)

// ErrInvalidReceipt means that the store does not recognise a receipt.
var ErrInvalidReceipt = errors.New("receipt is not valid")

// VerifiedPurchase is the store's current view of one subscription.
type VerifiedPurchase struct {
	// ID stays the same across renewals.
	ID string
	// ExpiresAt is the end of the paid period, or the time of a refund.
	ExpiresAt time.Time
}

// ReceiptVerifier asks a store about a receipt. An error other than ErrInvalidReceipt is temporary.
type ReceiptVerifier interface {
	VerifyReceipt(ctx context.Context, receipt string) (VerifiedPurchase, error)
}

// RefusingVerifier is the ReceiptVerifier of a server that is connected to no store.
type RefusingVerifier struct{}

// VerifyReceipt always returns ErrInvalidReceipt.
func (RefusingVerifier) VerifyReceipt(context.Context, string) (VerifiedPurchase, error) {
	return VerifiedPurchase{}, ErrInvalidReceipt
}
