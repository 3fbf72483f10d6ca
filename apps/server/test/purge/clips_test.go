package purge_test

import (
	"testing"

	"github.com/google/uuid"

	"spindrift/server/test"
)

func init() {
	registerRows(func(t *testing.T, r riders) {
		r.leaver.Put("/me/avatar", test.BuildJPEG(t, 8)).RequireSuccess()
		r.leaver.ReserveClip(uuid.New())
		r.leaver.Delete("/clips/" + r.leaver.PublishClip(test.BuildVideo(t, 1)).ID).RequireSuccess()
		clip := r.leaver.PublishClip(test.BuildVideo(t, 1))
		r.other.Post("/reports", test.JSON{"targetType": "clip", "targetId": clip.ID, "reason": "spam"}).RequireSuccess()
	})
}
