package access_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/crews"
	"spindrift/server/test"
)

// registerMembersOnly checks that a non-member's request about the owner's crew gets not_found.
func registerMembersOnly(operationID string, send func(r riders, crew test.Crew) test.Response) {
	registerIsolation(operationID, func(t *testing.T, r riders) {
		crew := r.owner.CreateCrew()
		r.owner.SendMessage(crew, "Members only")
		r.server.WaitForPushes()
		r.assertOwnerUnchanged(t, func() { send(r, crew).RequireError(apierror.NotFound) })
	})
}

func init() {
	for operationID, suffix := range map[string]string{"listMembers": "/members", "getLeaderboard": "/leaderboard", "listMessages": "/messages"} {
		registerMembersOnly(operationID, func(r riders, crew test.Crew) test.Response { return r.nonOwner.Get(crew.Path + suffix) })
	}
	registerMembersOnly("createCrew", func(r riders, crew test.Crew) test.Response {
		return r.nonOwner.Put(crew.Path, test.JSON{"name": "Taken over"})
	})
	registerMembersOnly("deleteCrew", func(r riders, crew test.Crew) test.Response { return r.nonOwner.Delete(crew.Path) })
	registerMembersOnly("removeMember", func(r riders, crew test.Crew) test.Response { return r.nonOwner.RemoveMember(crew, r.owner) })
	registerMembersOnly("sendMessage", func(r riders, crew test.Crew) test.Response { return r.nonOwner.PutMessage(crew, "Hello") })
	registerMembersOnly("updateMembership", func(r riders, crew test.Crew) test.Response {
		return r.nonOwner.Patch(crew.Path+"/membership", test.JSON{"isMuted": true})
	})
	registerIsolation("listCrews", func(t *testing.T, r riders) {
		r.owner.CreateCrew()
		assert.Empty(t, r.nonOwner.ListCrews())
	})
	registerIsolation("joinCrew", func(_ *testing.T, r riders) {
		r.owner.CreateCrew()
		r.nonOwner.JoinCrew("000000").RequireError(crews.InvalidInviteCode)
	})
	registerIsolation("openSocket", func(t *testing.T, r riders) {
		socket := r.nonOwner.OpenSocket()
		socket.SendJoin(r.owner.CreateCrew())
		assert.Equal(t, apierror.NotFound, socket.RequireEvent("error").Error.Code)
	})
	registerIsolation("registerPushDevice", func(t *testing.T, r riders) {
		expected := []string{r.owner.RegisterPushDevice(), r.nonOwner.RegisterPushDevice()}
		var actual []string
		require.NoError(t, r.server.DB.Table("push_devices").Pluck("token", &actual).Error)
		assert.ElementsMatch(t, expected, actual)
	})
}
