package access_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/bag"
	"spindrift/server/internal/sessions"
	"spindrift/server/internal/user"
	"spindrift/server/test"
)

func init() {
	registerPublic("getHealth", "getReadiness", "sendCode", "verifyCode")

	registerIsolation("signOut", func(t *testing.T, r riders) {
		r.assertOwnerUnchanged(t, func() { r.nonOwner.Post("/auth/sign-out", nil).RequireSuccess() })
	})
	registerIsolation("getProfile", func(t *testing.T, r riders) {
		assert.Equal(t, r.nonOwner.UserID, test.DecodeBody[user.Profile](r.nonOwner.Get("/me")).ID)
	})
	registerIsolation("updateProfile", func(t *testing.T, r riders) {
		body := test.JSON{"displayName": "Renamed", "homeSpotId": r.owner.CreateSpot()}
		r.assertOwnerUnchanged(t, func() {
			assert.Nil(t, test.DecodeBody[user.Profile](r.nonOwner.Put("/me", body)).HomeSpotID)
		})
	})
	registerIsolation("listChanges", func(t *testing.T, r riders) {
		r.owner.UploadSession(test.KiteTrickID)
		r.nonOwner.CreateSpot()
		assert.Empty(t, test.PullEntities[sessions.Session](r.nonOwner, "session"))
	})
	registerIsolation("getBag", func(t *testing.T, r riders) {
		r.owner.UploadSession(test.KiteTrickID)
		assert.Empty(t, r.nonOwner.GetBag().Entries)
	})

	renamedSpot, renamedPlan := test.BuildSpot(), test.BuildPlan()
	renamedSpot.Name, renamedPlan.Name = "Renamed", "Renamed"
	registerResource("Mark", "/marks/"+test.KiteTrickID,
		bag.MarkFields{Source: "manual", MarkedAt: 1}, bag.MarkFields{Source: "manual", MarkedAt: 2})
	registerResource("Goal", "/goals/kite", test.JSON{"trickId": test.KiteTrickID}, test.JSON{"trickId": test.OtherKiteTrickID})
	registerResource("Spot", "/spots/"+uuid.NewString(), test.BuildSpot(), renamedSpot)
	registerResource("Plan", "/plans/"+uuid.NewString(), test.BuildPlan(), renamedPlan)

	registerSessionIsolation("createSession", func(r riders, session sessions.SessionUpload, _ string) {
		session.Name = "Renamed"
		r.nonOwner.Post("/sessions", session).RequireSuccess()
	})
	registerSessionIsolation("updateSession", func(r riders, _ sessions.SessionUpload, path string) {
		r.nonOwner.Patch(path, test.JSON{"name": "Renamed"}).RequireError(apierror.NotFound)
	})
	registerSessionIsolation("deleteSession", func(r riders, _ sessions.SessionUpload, path string) {
		r.nonOwner.Delete(path).RequireSuccess()
	})
	registerSessionIsolation("getTrack", func(r riders, _ sessions.SessionUpload, path string) {
		r.nonOwner.Get(path + "/track").RequireError(apierror.NotFound)
	})
	registerSessionIsolation("saveAttempt", func(r riders, session sessions.SessionUpload, path string) {
		attempt := session.Attempts[0]
		attempt.Result = "bailed"
		r.nonOwner.Put(path+"/attempts/"+attempt.ID.String(), attempt.AttemptFields).RequireError(apierror.NotFound)
	})
	registerSessionIsolation("deleteAttempt", func(r riders, session sessions.SessionUpload, path string) {
		r.nonOwner.Delete(path + "/attempts/" + session.Attempts[0].ID.String()).RequireSuccess()
	})
}

// registerResource checks that PUT and DELETE of the owner's path act on nonOwner's own rows.
func registerResource(name, path string, ownerBody, nonOwnerBody any) {
	buildCheck := func(method string, body any) isolationCheck {
		return func(t *testing.T, r riders) {
			r.owner.Put(path, ownerBody).RequireSuccess()
			r.assertOwnerUnchanged(t, func() { r.nonOwner.Send(method, path, body).RequireSuccess() })
		}
	}
	registerIsolation("save"+name, buildCheck(http.MethodPut, nonOwnerBody))
	registerIsolation("delete"+name, buildCheck(http.MethodDelete, nil))
}

func registerSessionIsolation(operationID string, intrude func(r riders, session sessions.SessionUpload, path string)) {
	registerIsolation(operationID, func(t *testing.T, r riders) {
		session := r.owner.UploadSession(test.KiteTrickID)
		r.assertOwnerUnchanged(t, func() { intrude(r, session, "/sessions/"+session.ID.String()) })
	})
}
