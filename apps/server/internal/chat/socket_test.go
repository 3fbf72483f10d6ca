package chat_test

import (
	"log/slog"
	"net/http"
	"strings"
	"testing"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/chat"
	"spindrift/server/internal/crews"
	"spindrift/server/internal/realtime"
	"spindrift/server/test"
)

// assertNoAccess checks reading and sending in f.crew, over HTTP and over socket.
func (f fixture) assertNoAccess(t *testing.T, rider *test.Client, socket *test.Socket) {
	rider.Get(f.crew.Path + "/messages").RequireError(apierror.NotFound)
	rider.PutMessage(f.crew, "Hello").RequireError(apierror.NotFound)
	socket.SendJoin(f.crew)
	assert.Equal(t, apierror.NotFound, socket.RequireEvent("error").Error.Code)
	socket.SendMessage(f.crew, uuid.New(), "Hello")
	assert.Equal(t, apierror.NotFound, socket.RequireEvent("error").Error.Code)

	// Events arrive in order, so the private message would precede the shared one.
	sharedCrew := f.owner.CreateCrew(rider)
	socket.SendJoin(sharedCrew)
	socket.RequireEvent("joined")
	f.owner.SendMessage(f.crew, "Private")
	f.owner.SendMessage(sharedCrew, "Shared")
	assert.Equal(t, "Shared", socket.RequireEvent("message:new").Message.Text)
}

func TestNonMemberCanNeitherReadNorSend(t *testing.T) {
	f := newFixture(t)
	nonMember := f.server.CreateRider()

	f.assertNoAccess(t, nonMember, nonMember.OpenSocket())
}

func TestRemovedMemberCanNeitherReadNorSend(t *testing.T) {
	f := newFixture(t)
	socket := f.member.OpenSocket(f.crew)

	f.owner.RemoveMember(f.crew, f.member).RequireSuccess()

	f.assertNoAccess(t, f.member, socket)
}

func TestRevokedTokenCanNeitherReadNorSend(t *testing.T) {
	f := newFixture(t)
	socket := f.member.OpenSocket(f.crew)

	// Deleting the row directly sends no disconnect command, as when that command is lost.
	require.NoError(t, f.server.DB.Exec("DELETE FROM auth_sessions WHERE user_id = ?", f.member.UserID).Error)
	f.owner.SendMessage(f.crew, "Private")
	socket.SendMessage(f.crew, uuid.New(), "Hello")

	assert.Empty(t, socket.RequireClosed())
	assert.Len(t, f.owner.ListMessages(f.crew), 1)
	f.member.Get(f.crew.Path + "/messages").RequireError(apierror.Unauthorized)
	_, status := f.member.DialSocket("")
	assert.Equal(t, http.StatusUnauthorized, status)
}

func TestSocketOnAnotherInstanceCloses(t *testing.T) {
	causes := map[string]func(rider *test.Client) test.Response{
		"sign-out":         func(rider *test.Client) test.Response { return rider.Post("/auth/sign-out", nil) },
		"account deletion": func(rider *test.Client) test.Response { return rider.Delete("/me") },
	}
	for name, sendRequest := range causes {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			socket := f.server.StartInstance().NewClient(f.member.Token).OpenSocket(f.crew)

			sendRequest(f.member).RequireSuccess()

			socket.RequireClosed()
		})
	}
}

func TestHandshakeIgnoresATokenInTheQuery(t *testing.T) {
	f := newFixture(t)

	_, status := f.server.NewClient("").DialSocket("?previewToken=" + f.member.Token)

	assert.Equal(t, http.StatusUnauthorized, status)
}

func TestTwoInstancesDeliverToEachOthersClients(t *testing.T) {
	f := newFixture(t)
	first := f.owner.OpenSocket(f.crew)
	second := f.server.StartInstance().NewClient(f.member.Token).OpenSocket(f.crew)

	for _, pair := range [][2]*test.Socket{{first, second}, {second, first}} {
		messageID := uuid.New()
		pair[0].SendMessage(f.crew, messageID, "Hello")
		acknowledged := pair[0].RequireEvent("message:new").Message
		assert.Equal(t, messageID, acknowledged.ID)
		assert.Equal(t, acknowledged, pair[1].RequireEvent("message:new").Message)
	}
}

func TestRetryIsAcknowledgedWithTheStoredMessage(t *testing.T) {
	f := newFixture(t)
	expected := f.owner.SendMessage(f.crew, "Once")
	socket := f.owner.OpenSocket(f.crew)

	socket.SendMessage(f.crew, expected.ID, "Once")

	assert.Equal(t, expected, socket.RequireEvent("message:new").Message)
}

func TestSocketWithholdsABlockedRidersText(t *testing.T) {
	f := newFixture(t)
	socket := f.member.OpenSocket(f.crew)
	f.member.BlockRider(f.owner)

	f.owner.SendMessage(f.crew, "Hello")

	actual := socket.RequireEvent("message:new").Message
	assert.Equal(t, chat.StatusBlocked, actual.Status)
	assert.Empty(t, actual.Text)
}

func TestHidingEmitsMessageHidden(t *testing.T) {
	f := newFixture(t)
	message := f.owner.SendMessage(f.crew, "Spam")
	socket := f.owner.OpenSocket(f.crew)

	f.server.HideMessage(message)

	assert.Equal(t, message.ID, socket.RequireEvent("message:hidden").MessageID)
}

func (f fixture) getRedactionCount() int64 {
	socket := f.member.OpenSocket()
	socket.SendJoin(f.crew)
	return socket.RequireEvent("joined").RedactionCount
}

func TestJoinCountsAHiddenMessageAsARedaction(t *testing.T) {
	f := newFixture(t)
	f.owner.SendMessage(f.crew, "Hello")

	f.server.HideMessage(f.owner.SendMessage(f.crew, "Spam"))

	assert.EqualValues(t, 1, f.getRedactionCount())
}

func TestJoinCountsADeletedRidersMessageAsARedaction(t *testing.T) {
	f := newFixture(t)
	f.owner.SendMessage(f.crew, "Goodbye")

	f.owner.Delete("/me").RequireSuccess()

	assert.EqualValues(t, 1, f.getRedactionCount())
}

func TestMalformedFrameGetsAnError(t *testing.T) {
	socket := newFixture(t).owner.OpenSocket()

	for _, frame := range []string{"not json", `{"type":"dance"}`, `{"type":"message:send"}`} {
		require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte(frame)))
		assert.Equal(t, apierror.InvalidRequest, socket.RequireEvent("error").Error.Code, frame)
	}
}

func TestOversizedFrameClosesTheSocket(t *testing.T) {
	f := newFixture(t)
	socket := f.owner.OpenSocket()

	_ = socket.WriteMessage(websocket.TextMessage, make([]byte, 40<<10)) // The server may close first.

	socket.RequireClosed()
}

func TestSlowClientIsDroppedWithoutDelayingOthers(t *testing.T) {
	f := newFixture(t)
	slow, fast := f.owner.OpenSocket(f.crew), f.member.OpenSocket(f.crew)
	recipientIDs, err := crews.ListAuthSessionIDs(f.server.DB, f.crew.ID)
	require.NoError(t, err)
	// The frames overflow the kernel's buffers and then the socket's send buffer.
	const frameCount = 4 * realtime.SendBufferSize
	event := chat.MessageNewEvent{Type: "message:new", Message: chat.Message{Text: strings.Repeat("a", 24<<10)}}

	for range frameCount {
		realtime.PublishEvents(t.Context(), f.server.Platform, realtime.Delivery{AuthSessionIDs: recipientIDs, Event: event})
		fast.RequireEvent("message:new")
	}

	assert.Less(t, len(slow.RequireClosed()), frameCount)
}

func TestShutdownClosesSockets(t *testing.T) {
	f := newFixture(t)
	socket := f.owner.OpenSocket(f.crew)

	f.server.Stop()

	socket.RequireClosed()
}

func TestWithoutRedisChatWorksOverHTTPOnly(t *testing.T) {
	f := newFixture(t)
	rider := f.server.StartInstance(func(options *test.Options) {
		options.Config.RedisURL = "redis://" + test.GetClosedAddress(t)
		options.Logger = slog.New(slog.DiscardHandler)
	}).NewClient(f.owner.Token)

	_, status := rider.DialSocket("")
	rider.SendMessage(f.crew, "Hello")

	assert.Equal(t, http.StatusServiceUnavailable, status)
	assert.Len(t, rider.ListMessages(f.crew), 1)
}
