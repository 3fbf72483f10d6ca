// Package realtime holds the WebSocket connections and carries events to them across server instances.
package realtime

import (
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"spindrift/server/internal/platform"
)

const publishTimeout = time.Second

// Delivery addresses an event to devices. The publisher reads the recipients from PostgreSQL, so a
// removed member or a revoked token gets no later event, whatever state its socket is in.
type Delivery struct {
	AuthSessionIDs []uuid.UUID
	// CrewID limits the delivery to sockets that have joined the crew, unless it is uuid.Nil.
	CrewID uuid.UUID
	Event  any
}

// command is the payload of the Redis channel.
type command struct {
	AuthSessionIDs []uuid.UUID     `json:"authSessionIds,omitempty"`
	CrewID         uuid.UUID       `json:"crewId,omitzero"`
	Frame          json.RawMessage `json:"frame,omitempty"`
	// DisconnectID is an auth session id or a user id whose sockets are closed.
	DisconnectID uuid.UUID `json:"disconnectId,omitzero"`
}

// PublishEvents sends each event to its recipients' sockets on every instance. A failure is only
// logged, because clients catch up over HTTP.
func PublishEvents(ctx context.Context, p *platform.Platform, deliveries ...Delivery) {
	var commands []command
	for _, delivery := range deliveries {
		if len(delivery.AuthSessionIDs) > 0 {
			commands = append(commands, command{
				AuthSessionIDs: delivery.AuthSessionIDs, CrewID: delivery.CrewID, Frame: mustEncodeJSON(delivery.Event),
			})
		}
	}
	publishCommands(ctx, p, commands...)
}

// publishCommands delays its caller by at most publishTimeout, for any number of commands.
func publishCommands(ctx context.Context, p *platform.Platform, commands ...command) {
	// The change is already committed, so the publish outlives a cancelled request.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()
	for _, payload := range commands {
		if err := p.Redis.Publish(ctx, getChannelName(p), mustEncodeJSON(payload)).Err(); err != nil {
			p.Logger.WarnContext(ctx, "socket event was not published", "error", err)
		}
	}
}

func getChannelName(p *platform.Platform) string { return p.Config.RedisNamespace + ":sockets" }

// mustEncodeJSON is for event structs, which hold no value that JSON cannot represent.
func mustEncodeJSON(value any) []byte {
	content, err := json.Marshal(value)
	if err != nil {
		panic(err)
	}
	return content
}
