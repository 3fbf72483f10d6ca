package purge_test

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"spindrift/server/internal/bag"
	"spindrift/server/test"
)

func init() {
	registerRows(func(_ *testing.T, r riders) {
		spotID := r.target.CreateSpot()
		r.target.Put("/me", test.JSON{"homeSpotId": spotID}).RequireSuccess()
		r.target.Put("/marks/"+test.WakeTrickID, bag.MarkFields{Source: "manual", MarkedAt: 1}).RequireSuccess()
		r.target.Put("/goals/kite", test.JSON{"trickId": test.OtherKiteTrickID}).RequireSuccess()
		r.target.Put("/plans/"+uuid.NewString(), test.BuildPlan()).RequireSuccess()

		session := r.server.BuildSession(test.KiteTrickID)
		session.SpotID = &spotID
		r.target.Post("/sessions", session).RequireSuccess()

		r.server.Store.SetExpiry("purged-receipt", r.server.Clock.Now().Add(time.Hour))
		r.target.Post("/subscription/receipts", test.JSON{"receipt": "purged-receipt"}).RequireSuccess()

		claims := test.JSON{"sub": "target", "email": r.target.Email, "email_verified": true}
		r.server.SubmitIDToken(r.server.CreateIDToken(r.google, claims)).RequireSuccess()
	})
}
