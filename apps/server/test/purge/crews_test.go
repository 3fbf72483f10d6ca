package purge_test

import (
	"testing"

	"spindrift/server/test"
)

func init() {
	registerRows(func(_ *testing.T, r riders) {
		r.leaver.SendMessage(r.leaver.CreateCrew(), "A crew of one")
		r.leaver.SendMessage(r.leaver.CreateCrew(r.other), "A crew that passes on")
		r.leaver.RegisterPushDevice()
		for rider, target := range map[*test.Client]*test.Client{r.leaver: r.other, r.other: r.leaver} {
			rider.Post("/reports", test.JSON{"targetType": "user", "targetId": target.UserID, "reason": "spam"}).RequireSuccess()
		}
		r.leaver.BlockRider(r.other)
		r.server.CreateRider().BlockRider(r.leaver)
	})
}
