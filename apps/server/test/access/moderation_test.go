package access_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/moderation"
	"spindrift/server/test"
)

func init() {
	registerIsolation("createReport", func(t *testing.T, r riders) {
		r.assertOwnerUnchanged(t, func() {
			r.nonOwner.Post("/reports", test.JSON{"targetType": "user", "targetId": r.owner.UserID, "reason": "Spam"}).RequireSuccess()
		})
	})
	registerIsolation("listReports", func(_ *testing.T, r riders) {
		r.nonOwner.Get("/staff/reports").RequireError(apierror.Forbidden)
	})
	registerIsolation("resolveReport", func(_ *testing.T, r riders) {
		r.nonOwner.Patch("/staff/reports/"+uuid.NewString(), test.JSON{"status": "dismissed"}).RequireError(apierror.Forbidden)
	})
	registerIsolation("listBlocks", func(t *testing.T, r riders) {
		r.owner.Put("/blocks/"+r.nonOwner.UserID.String(), nil).RequireSuccess()
		assert.Empty(t, test.DecodeBody[moderation.BlockList](r.nonOwner.Get("/blocks")).Riders)
	})
	registerIsolation("blockRider", func(t *testing.T, r riders) {
		r.assertOwnerUnchanged(t, func() { r.nonOwner.Put("/blocks/"+r.owner.UserID.String(), nil).RequireSuccess() })
	})
	registerIsolation("unblockRider", func(t *testing.T, r riders) {
		r.owner.Put("/blocks/"+r.nonOwner.UserID.String(), nil).RequireSuccess()
		r.assertOwnerUnchanged(t, func() { r.nonOwner.Delete("/blocks/" + r.nonOwner.UserID.String()).RequireSuccess() })
	})
}
