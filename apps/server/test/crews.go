package test

import (
	"encoding/json"
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/chat"
	"spindrift/server/internal/crews"
	"spindrift/server/internal/moderation"
)

// EventTimeout is how long a test waits for an asynchronous result. It is shorter than the
// socket's heartbeat interval, so the periodic token check cannot make a test pass.
const EventTimeout = 20 * time.Second

// Crew is a crew that a test has created.
type Crew struct {
	ID         uuid.UUID
	Path       string
	InviteCode string
}

// CreateCrew creates a crew that the rider owns, and joins members to it in order.
func (c *Client) CreateCrew(members ...*Client) Crew {
	crew := Crew{ID: uuid.New()}
	crew.Path = "/crews/" + crew.ID.String()
	c.Put(crew.Path, JSON{"name": "Dawn Raiders"}).RequireSuccess()
	summaries := c.ListCrews()
	crew.InviteCode = *summaries[len(summaries)-1].InviteCode
	for _, member := range members {
		member.JoinCrew(crew.InviteCode).RequireSuccess()
	}
	return crew
}

// JoinCrew submits an invite code.
func (c *Client) JoinCrew(code string) Response { return c.Post("/crews/join", JSON{"code": code}) }

// RemoveMember removes member from the crew, or leaves it if member is the rider.
func (c *Client) RemoveMember(crew Crew, member *Client) Response {
	return c.Delete(crew.Path + "/members/" + member.UserID.String())
}

// BlockRider blocks other.
func (c *Client) BlockRider(other *Client) {
	c.Put("/blocks/"+other.UserID.String(), nil).RequireSuccess()
}

// UnblockRider removes the block of other.
func (c *Client) UnblockRider(other *Client) {
	c.Delete("/blocks/" + other.UserID.String()).RequireSuccess()
}

// ListCrews returns the rider's crews in the order of joining.
func (c *Client) ListCrews() []crews.CrewSummary {
	return DecodeBody[crews.CrewList](c.Get("/crews")).Crews
}

// PutMessage sends a message with a new id over HTTP.
func (c *Client) PutMessage(crew Crew, text string) Response {
	return c.Put(crew.Path+"/messages/"+uuid.NewString(), JSON{"text": text})
}

// SendMessage is PutMessage that requires success.
func (c *Client) SendMessage(crew Crew, text string) chat.Message {
	return DecodeBody[chat.Message](c.PutMessage(crew, text))
}

// ListMessages returns the crew's latest page.
func (c *Client) ListMessages(crew Crew) []chat.Message {
	return DecodeBody[chat.MessagePage](c.Get(crew.Path + "/messages")).Messages
}

// MarkRead marks the crew's messages up to sequenceNumber as read.
func (c *Client) MarkRead(crew Crew, sequenceNumber int64) Response {
	return c.Patch(crew.Path+"/membership", JSON{"lastReadSequenceNumber": sequenceNumber})
}

// HideMessage reports and hides the message as a new moderator.
func (s *Server) HideMessage(message chat.Message) {
	moderator := s.CreateRider()
	moderator.SetUserColumn("is_moderator", true)
	moderator.Post("/reports", JSON{"targetType": "message", "targetId": message.ID, "reason": "spam"}).RequireSuccess()
	for _, report := range DecodeBody[moderation.ReportPage](moderator.Get("/staff/reports")).Reports {
		if report.TargetID == message.ID {
			moderator.Patch("/staff/reports/"+report.ID.String(), JSON{"status": "hidden"}).RequireSuccess()
		}
	}
}

// RegisterPushDevice registers and returns a new push token.
func (c *Client) RegisterPushDevice() string {
	token := uuid.NewString()
	c.Put("/push/device", JSON{"platform": "ios", "token": token}).RequireSuccess()
	return token
}

// WaitForPushes waits until the workers have run the push job of every message.
func (s *Server) WaitForPushes() {
	require.Eventually(s.t, func() bool {
		var pendingCount int64
		return s.DB.Table("messages").Where("is_push_pending").Count(&pendingCount).Error == nil && pendingCount == 0
	}, EventTimeout, 20*time.Millisecond)
}

// SocketEvent has the fields of every server event.
type SocketEvent struct {
	Type           string
	CrewID         uuid.UUID
	MessageID      uuid.UUID
	Message        chat.Message
	Error          apierror.Error
	RedactionCount int64
}

// Socket is an open chat socket.
type Socket struct {
	*websocket.Conn
	t testing.TB
}

// DialSocket returns the connection, or nil, and the status of the handshake.
func (c *Client) DialSocket(query string) (*websocket.Conn, int) {
	t := c.server.t
	t.Helper()
	url := strings.Replace(c.server.URL, "http", "ws", 1) + "/socket" + query
	conn, response, err := websocket.DefaultDialer.DialContext(t.Context(), url, http.Header{"Authorization": {"Bearer " + c.Token}})
	require.NotNil(t, response, "dial error: %v", err)
	require.NoError(t, response.Body.Close())
	return conn, response.StatusCode
}

// OpenSocket opens a socket, as soon as the instance has subscribed to Redis, and joins the crews.
func (c *Client) OpenSocket(joinedCrews ...Crew) *Socket {
	t := c.server.t
	t.Helper()
	conn, status := c.DialSocket("")
	for deadline := time.Now().Add(EventTimeout); status == http.StatusServiceUnavailable && time.Now().Before(deadline); {
		time.Sleep(10 * time.Millisecond)
		conn, status = c.DialSocket("")
	}
	require.Equal(t, http.StatusSwitchingProtocols, status)
	t.Cleanup(func() { _ = conn.Close() })
	socket := &Socket{Conn: conn, t: t}
	for _, crew := range joinedCrews {
		socket.SendJoin(crew)
		socket.RequireEvent("joined")
	}
	return socket
}

// SendJoin sends a join event.
func (s *Socket) SendJoin(crew Crew) {
	require.NoError(s.t, s.WriteJSON(chat.ClientEvent{Type: "join", CrewID: crew.ID}))
}

// SendMessage sends a message:send event.
func (s *Socket) SendMessage(crew Crew, messageID uuid.UUID, text string) {
	require.NoError(s.t, s.WriteJSON(chat.ClientEvent{Type: "message:send", CrewID: crew.ID, MessageID: messageID, Text: text}))
}

// RequireEvent returns the next event, which must have expectedType. It skips heartbeats, and
// crew:changed events unless one is expected.
func (s *Socket) RequireEvent(expectedType string) SocketEvent {
	s.t.Helper()
	require.NoError(s.t, s.SetReadDeadline(time.Now().Add(EventTimeout)))
	for {
		_, frame, err := s.ReadMessage()
		require.NoError(s.t, err)
		var event SocketEvent
		require.NoError(s.t, json.Unmarshal(frame, &event))
		if event.Type == expectedType {
			return event
		}
		require.Contains(s.t, []string{"heartbeat", "crew:changed"}, event.Type, "frame: %.300s", frame)
	}
}

// RequireClosed reads until the server closes the socket, and returns the messages that it read.
func (s *Socket) RequireClosed() []chat.Message {
	s.t.Helper()
	require.NoError(s.t, s.SetReadDeadline(time.Now().Add(EventTimeout)))
	var messages []chat.Message
	for {
		var event SocketEvent
		if err := s.ReadJSON(&event); err != nil {
			require.False(s.t, os.IsTimeout(err), "the socket is still open")
			return messages
		}
		if event.Type == "message:new" {
			messages = append(messages, event.Message)
		}
	}
}
