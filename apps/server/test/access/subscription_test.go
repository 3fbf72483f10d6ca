package access_test

import (
	"testing"
	"time"

	"spindrift/server/internal/subscription"
	"spindrift/server/test"
)

func init() {
	registerIsolation("submitReceipt", func(t *testing.T, r riders) {
		r.server.Store.SetExpiry("receipt-1", r.server.Clock.Now().Add(time.Hour))
		body := test.JSON{"receipt": "receipt-1"}
		r.owner.Post("/subscription/receipts", body).RequireSuccess()
		r.assertOwnerUnchanged(t, func() {
			r.nonOwner.Post("/subscription/receipts", body).RequireError(subscription.ReceiptInUse)
		})
	})
}
