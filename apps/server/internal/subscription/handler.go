package subscription

import (
	"context"
	"net/http"
	"time"

	"github.com/danielgtaylor/huma/v2"

	"spindrift/server/internal/auth"
	"spindrift/server/internal/httpapi"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/user"
)

// RenewalSweep verifies stored receipts again, so renewals and refunds arrive without the app.
const RenewalSweep = "subscription:verify-renewals"

// ReceiptSubmission is a receipt as the store gave it to the app.
type ReceiptSubmission struct {
	Receipt string `json:"receipt" minLength:"1" maxLength:"50000"`
}

type submitReceiptInput struct {
	Body ReceiptSubmission
}

// Register adds the receipt route and the renewal sweep.
func Register(p *platform.Platform, verifier ReceiptVerifier) {
	s := &service{Platform: p, verifier: verifier}
	p.Jobs.RegisterSweep(RenewalSweep, 15*time.Minute, s.verifyRenewals)

	huma.Register(p.API, huma.Operation{
		OperationID: "submitReceipt", Method: http.MethodPost, Path: "/subscription/receipts",
		Summary: "Verify a store receipt and tie its subscription to the caller",
	}, func(ctx context.Context, input *submitReceiptInput) (*httpapi.Response[user.Profile], error) {
		profile, err := s.submitReceipt(ctx, auth.GetUserID(ctx), input.Body.Receipt)
		return &httpapi.Response[user.Profile]{Body: profile}, err
	})
}
