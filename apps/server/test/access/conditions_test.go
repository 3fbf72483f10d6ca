package access_test

import (
	"testing"

	"spindrift/server/test"
)

func init() {
	registerIsolation("getConditions", func(t *testing.T, r riders) {
		r.owner.CreateSpot()
		spot := test.BuildSpot()
		r.assertOwnerUnchanged(t, func() {
			r.nonOwner.Post("/conditions", test.JSON{"lat": spot.Lat, "lon": spot.Lon, "tideStationId": nil}).RequireSuccess()
		})
	})
}
