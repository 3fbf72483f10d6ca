package access_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/clips"
	"spindrift/server/test"
)

func (r riders) reserveOwnerClip() string {
	id := uuid.New()
	r.owner.ReserveClip(id)
	return id.String()
}

func init() {
	registerPublic("getClipVideo", "getClipPoster", "getAvatar")

	registerIsolation("createClip", func(t *testing.T, r riders) {
		id := r.reserveOwnerClip()
		r.assertOwnerUnchanged(t, func() {
			r.nonOwner.Post("/clips", test.JSON{"id": id, "trickId": test.KiteTrickID}).RequireError(apierror.Forbidden)
		})
	})
	registerIsolation("uploadClipVideo", func(_ *testing.T, r riders) {
		r.nonOwner.Put("/clips/"+r.reserveOwnerClip()+"/video", []byte("video")).RequireError(apierror.NotFound)
	})
	registerIsolation("deleteClip", func(t *testing.T, r riders) {
		clip := r.owner.PublishClip(test.BuildVideo(t, 1))
		r.assertOwnerUnchanged(t, func() { r.nonOwner.Delete("/clips/" + clip.ID).RequireSuccess() })
		r.owner.Get(clip.VideoURL).RequireSuccess()
	})
	registerIsolation("getClip", func(_ *testing.T, r riders) {
		r.nonOwner.Get("/clips/" + r.reserveOwnerClip()).RequireError(apierror.NotFound)
	})
	registerIsolation("getClipUsage", func(t *testing.T, r riders) {
		r.reserveOwnerClip()
		assert.Zero(t, test.DecodeBody[clips.ClipUsage](r.nonOwner.Get("/me/clip-usage")).ClipCount)
	})
	registerIsolation("listTrickClips", func(t *testing.T, r riders) {
		r.reserveOwnerClip()
		assert.Empty(t, test.DecodeBody[clips.ClipPage](r.nonOwner.Get("/tricks/"+test.KiteTrickID+"/clips")).Clips)
	})
	registerIsolation("listRiderClips", func(t *testing.T, r riders) {
		r.reserveOwnerClip()
		assert.Empty(t, test.DecodeBody[clips.ClipPage](r.nonOwner.Get("/riders/"+r.owner.UserID.String()+"/clips")).Clips)
	})
	registerIsolation("getRider", func(t *testing.T, r riders) {
		response := r.nonOwner.Get("/riders/" + r.owner.UserID.String())
		response.RequireSuccess()
		assert.NotContains(t, string(response.Body), r.owner.Email)
	})
	registerIsolation("saveAvatar", func(t *testing.T, r riders) {
		r.assertOwnerUnchanged(t, func() { r.nonOwner.Put("/me/avatar", test.BuildJPEG(t, 8)).RequireSuccess() })
	})
	registerIsolation("deleteAvatar", func(t *testing.T, r riders) {
		r.owner.Put("/me/avatar", test.BuildJPEG(t, 8)).RequireSuccess()
		r.assertOwnerUnchanged(t, func() { r.nonOwner.Delete("/me/avatar").RequireSuccess() })
	})
}
