package main

import (
	"context"
	"encoding/json"
	"time"

	"spindrift/server/internal/subscription"
)

// trustingVerifier accepts the unsigned JSON receipts of the app's billing stand-in.
type trustingVerifier struct{}

func (trustingVerifier) VerifyReceipt(_ context.Context, receipt string) (subscription.VerifiedPurchase, error) {
	var fields struct {
		PurchaseID string `json:"purchaseId"`
		PaidUntil  int64  `json:"paidUntil"`
	}
	if err := json.Unmarshal([]byte(receipt), &fields); err != nil || fields.PurchaseID == "" {
		return subscription.VerifiedPurchase{}, subscription.ErrInvalidReceipt
	}
	return subscription.VerifiedPurchase{ID: fields.PurchaseID, ExpiresAt: time.UnixMilli(fields.PaidUntil)}, nil
}
