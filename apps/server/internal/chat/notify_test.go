package chat_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/chat"
	"spindrift/server/internal/push"
	"spindrift/server/test"
	"spindrift/server/test/fakes"
)

// sendAndWaitForPush sends a message as the owner, and waits until the worker has run its job.
func (f fixture) sendAndWaitForPush() chat.Message {
	message := f.owner.SendMessage(f.crew, "Wind is on")
	f.server.WaitForPushes()
	return message
}

func TestMemberGetsAPush(t *testing.T) {
	f := newFixture(t)
	f.owner.SetUserColumn("display_name", "Maya")
	token := f.member.RegisterPushDevice()

	message := f.sendAndWaitForPush()

	assert.Equal(t, []push.Notification{{
		PushDevice: push.PushDevice{Platform: "ios", Token: token},
		ID:         message.ID.String(), Title: "Dawn Raiders", Body: "Maya: Wind is on", Data: map[string]string{"crewId": f.crew.ID.String()},
	}}, f.server.Push.TakeNotifications(token))
}

func TestPushHasNoPreviewWhenPreviewsAreOff(t *testing.T) {
	f := newFixture(t)
	token := f.member.RegisterPushDevice()
	f.member.Put("/me", test.JSON{"showMessagePreviews": false}).RequireSuccess()

	f.sendAndWaitForPush()

	assert.Equal(t, "New message", f.server.Push.TakeNotifications(token)[0].Body)
}

func TestSenderGetsNoPush(t *testing.T) {
	f := newFixture(t)
	token := f.owner.RegisterPushDevice()

	f.sendAndWaitForPush()

	assert.Empty(t, f.server.Push.TakeNotifications(token))
}

func TestMemberGetsNoPush(t *testing.T) {
	causes := map[string]func(f fixture){
		"muted crew": func(f fixture) {
			f.member.Patch(f.crew.Path+"/membership", test.JSON{"isMuted": true}).RequireSuccess()
		},
		"notifications off": func(f fixture) { f.member.Put("/me", test.JSON{"notifyCrewMessages": false}).RequireSuccess() },
		"blocked sender":    func(f fixture) { f.member.BlockRider(f.owner) },
		"blocked by sender": func(f fixture) { f.owner.BlockRider(f.member) },
		"signed out":        func(f fixture) { f.member.Post("/auth/sign-out", nil).RequireSuccess() },
		"removed":           func(f fixture) { f.owner.RemoveMember(f.crew, f.member).RequireSuccess() },
	}
	for name, applyCause := range causes {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			token := f.member.RegisterPushDevice()
			applyCause(f)

			f.sendAndWaitForPush()

			assert.Empty(t, f.server.Push.TakeNotifications(token))
		})
	}
}

func TestTokenMovesToThePhonesNextAccount(t *testing.T) {
	f := newFixture(t)
	token := f.member.RegisterPushDevice()
	f.server.CreateRider().Put("/push/device", test.JSON{"platform": "ios", "token": token}).RequireSuccess()

	f.sendAndWaitForPush()

	assert.Empty(t, f.server.Push.TakeNotifications(token))
}

func TestRepeatedJobSendsNothing(t *testing.T) {
	f := newFixture(t)
	token := f.member.RegisterPushDevice()
	message := f.sendAndWaitForPush()

	require.NoError(t, f.server.Jobs.RunJob(t.Context(), chat.PushJob, message.ID.String()))

	assert.Len(t, f.server.Push.TakeNotifications(token), 1)
}

func TestSweepSendsAPushWhoseJobWasLost(t *testing.T) {
	f := newFixture(t)
	f.sendAndWaitForPush()
	token := f.member.RegisterPushDevice()
	require.NoError(t, f.server.DB.Exec("UPDATE messages SET is_push_pending = true").Error)
	f.server.Clock.Advance(2 * time.Minute)

	require.NoError(t, f.server.Jobs.RunJob(t.Context(), chat.PushSweep, ""))

	assert.Len(t, f.server.Push.TakeNotifications(token), 1)
}

func TestInvalidTokenIsDeleted(t *testing.T) {
	f := newFixture(t)
	f.member.Put("/push/device", test.JSON{"platform": "android", "token": fakes.InvalidPushToken}).RequireSuccess()

	f.sendAndWaitForPush()

	var deviceCount int64
	require.NoError(t, f.server.DB.Table("push_devices").Count(&deviceCount).Error)
	assert.Zero(t, deviceCount)
}

func TestChatWorksWithPushOff(t *testing.T) {
	f := newFixture(t, func(options *test.Options) { options.Adapters.Push = nil })
	socket := f.member.OpenSocket(f.crew)

	f.sendAndWaitForPush()

	assert.Equal(t, "Wind is on", socket.RequireEvent("message:new").Message.Text)
}
