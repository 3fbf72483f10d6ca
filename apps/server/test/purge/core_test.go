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
		spotID := r.leaver.CreateSpot()
		r.leaver.Put("/me", test.JSON{"homeSpotId": spotID}).RequireSuccess()
		r.leaver.Put("/marks/"+test.WakeTrickID, bag.MarkFields{Source: "manual", MarkedAt: 1}).RequireSuccess()
		r.leaver.Put("/goals/kite", test.JSON{"trickId": test.OtherKiteTrickID}).RequireSuccess()
		r.leaver.Put("/plans/"+uuid.NewString(), test.BuildPlan()).RequireSuccess()

		session := r.server.BuildSession(test.KiteTrickID)
		session.SpotID = &spotID
		r.leaver.Post("/sessions", session).RequireSuccess()

		r.server.Store.SetExpiry("purged-receipt", r.server.Clock.Now().Add(time.Hour))
		r.leaver.Post("/subscription/receipts", test.JSON{"receipt": "purged-receipt"}).RequireSuccess()

		claims := test.JSON{"sub": "leaver", "email": r.leaver.Email, "email_verified": true}
		r.server.SubmitIDToken(r.server.CreateIDToken(r.google, claims)).RequireSuccess()
	})
}
