package realtime

import (
	"context"
	"sync"
	"time"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"golang.org/x/time/rate"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/auth"
)

const (
	// SendBufferSize is the number of unsent frames at which a slow client is dropped.
	SendBufferSize = 256

	maxFrameBytes     = 32 << 10
	framesPerSecond   = 20
	frameBurstSize    = 100
	frameTimeout      = 10 * time.Second
	writeTimeout      = 10 * time.Second
	heartbeatInterval = 25 * time.Second
	pongTimeout       = 60 * time.Second
)

// HeartbeatEvent lets a client detect a dead connection, because JavaScript cannot observe a ping.
type HeartbeatEvent struct {
	Type string `json:"type" enum:"heartbeat"`
}

// FrameHandler handles one client frame. The socket's token has just been verified as principal.
type FrameHandler func(ctx context.Context, socket *Socket, principal *auth.Principal, frame []byte)

// Socket is one device's connection.
type Socket struct {
	userID        uuid.UUID
	authSessionID uuid.UUID
	token         string
	frames        chan []byte
	joinedCrewIDs sync.Map
	// cancel closes the connection without blocking.
	cancel context.CancelFunc
}

type socketKey struct{}

// JoinCrew makes the socket receive the crew's deliveries.
func (s *Socket) JoinCrew(crewID uuid.UUID) { s.joinedCrewIDs.Store(crewID, true) }

// SendEvent queues event for this socket only.
func (s *Socket) SendEvent(event any) { s.enqueueFrame(mustEncodeJSON(event)) }

func (s *Socket) hasJoined(crewID uuid.UUID) bool {
	_, hasJoined := s.joinedCrewIDs.Load(crewID)
	return hasJoined
}

func (s *Socket) enqueueFrame(frame []byte) {
	select {
	case s.frames <- frame:
	default:
		s.cancel()
	}
}

// NewHandler returns the handler of the WebSocket route. It must follow auth's RequireToken.
func (h *Hub) NewHandler(handleFrame FrameHandler) fiber.Handler {
	upgrade := websocket.New(func(conn *websocket.Conn) {
		h.serveSocket(conn, conn.Locals(socketKey{}).(*Socket), handleFrame)
	})
	return func(c fiber.Ctx) error {
		if !h.isAvailable() {
			return apierror.New(apierror.Unavailable, "chat sockets are unavailable; use the HTTP routes")
		}
		principal := auth.GetPrincipal(c.Context())
		c.Locals(socketKey{}, &Socket{
			userID: principal.User.ID, authSessionID: principal.AuthSessionID, token: auth.GetBearerToken(c),
			frames: make(chan []byte, SendBufferSize),
		})
		return upgrade(c)
	}
}

func (h *Hub) serveSocket(conn *websocket.Conn, socket *Socket, handleFrame FrameHandler) {
	ctx, cancel := context.WithCancel(context.Background())
	socket.cancel = cancel
	// Closing the connection interrupts a blocked read or write.
	context.AfterFunc(ctx, func() { _ = conn.Close() })
	if !h.addSocket(socket) {
		cancel()
		return
	}
	defer h.removeSocket(socket)

	var writer sync.WaitGroup
	defer writer.Wait()
	defer cancel()
	writer.Go(func() {
		defer cancel()
		h.writeFrames(ctx, conn, socket)
	})
	h.readFrames(ctx, conn, socket, handleFrame)
}

func (h *Hub) readFrames(ctx context.Context, conn *websocket.Conn, socket *Socket, handleFrame FrameHandler) {
	extendDeadline := func(string) error { return conn.SetReadDeadline(time.Now().Add(pongTimeout)) }
	conn.SetPongHandler(extendDeadline)
	conn.SetReadLimit(maxFrameBytes)
	limiter := rate.NewLimiter(framesPerSecond, frameBurstSize)
	for limiter.Wait(ctx) == nil && extendDeadline("") == nil {
		_, frame, err := conn.ReadMessage()
		if err != nil {
			return
		}
		principal, err := h.authenticateSocket(ctx, socket)
		if err != nil {
			return
		}
		frameCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), frameTimeout)
		handleFrame(frameCtx, socket, principal, frame)
		cancel()
	}
}

// writeFrames is the connection's only writer. Each heartbeat also verifies the token again.
func (h *Hub) writeFrames(ctx context.Context, conn *websocket.Conn, socket *Socket) {
	writeFrame := func(frameType int, frame []byte) bool {
		return conn.SetWriteDeadline(time.Now().Add(writeTimeout)) == nil && conn.WriteMessage(frameType, frame) == nil
	}
	heartbeat := time.NewTicker(heartbeatInterval)
	defer heartbeat.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case frame := <-socket.frames:
			if !writeFrame(websocket.TextMessage, frame) {
				return
			}
		case <-heartbeat.C:
			if _, err := h.authenticateSocket(ctx, socket); err != nil || !writeFrame(websocket.PingMessage, nil) {
				return
			}
			socket.SendEvent(HeartbeatEvent{Type: "heartbeat"})
		}
	}
}

func (h *Hub) authenticateSocket(ctx context.Context, socket *Socket) (*auth.Principal, error) {
	ctx, cancel := context.WithTimeout(ctx, frameTimeout)
	defer cancel()
	return h.platform.Tokens.Authenticate(ctx, socket.token)
}
