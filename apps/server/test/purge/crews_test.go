package purge_test

import (
	"testing"

	"spindrift/server/test"
)

func init() {
	registerRows(func(_ *testing.T, r riders) {
		r.target.SendMessage(r.target.CreateCrew(), "A crew of one")
		r.target.SendMessage(r.target.CreateCrew(r.other), "A crew that passes on")
		r.target.RegisterPushDevice()
		for rider, target := range map[*test.Client]*test.Client{r.target: r.other, r.other: r.target} {
			rider.Post("/reports", test.JSON{"targetType": "user", "targetId": target.UserID, "reason": "spam"}).RequireSuccess()
		}
		r.target.BlockRider(r.other)
		r.server.CreateRider().BlockRider(r.target)
	})
}
