package access_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"spindrift/server/internal/deletion"
	"spindrift/server/test"
)

func init() {
	registerPublic("listIdentityProviders", "createNonce", "verifyIdToken")

	registerIsolation("countAccountData", func(t *testing.T, r riders) {
		r.owner.UploadSession(test.KiteTrickID)
		for _, actual := range test.DecodeBody[deletion.DataCounts](r.nonOwner.Get("/me/data-counts")).Counts {
			assert.Zero(t, actual.Count, actual.Kind)
		}
	})
	registerIsolation("exportAccountData", func(t *testing.T, r riders) {
		session := r.owner.UploadSession(test.KiteTrickID)
		response := r.nonOwner.Get("/me/export")
		response.RequireSuccess()
		assert.NotContains(t, string(response.Body), session.ID.String())
	})
	registerIsolation("deleteAccount", func(t *testing.T, r riders) {
		r.owner.UploadSession(test.KiteTrickID)
		r.assertOwnerUnchanged(t, func() {
			r.nonOwner.Delete("/me").RequireSuccess()
			assert.NoError(t, r.server.Jobs.RunJob(t.Context(), deletion.PurgeSweep, ""))
		})
	})
}
