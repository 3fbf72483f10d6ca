package purge_test

import (
	"testing"

	"github.com/google/uuid"

	"spindrift/server/test"
)

func init() {
	registerRows(func(t *testing.T, r riders) {
		r.target.Put("/me/avatar", test.BuildJPEG(t, 8)).RequireSuccess()
		r.target.ReserveClip(uuid.New())
		r.target.Delete("/clips/" + r.target.PublishClip(test.BuildVideo(t, 1)).ID).RequireSuccess()
		clip := r.target.PublishClip(test.BuildVideo(t, 1))
		r.other.Post("/reports", test.JSON{"targetType": "clip", "targetId": clip.ID, "reason": "spam"}).RequireSuccess()
	})
}
