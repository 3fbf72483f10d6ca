package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"os"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"spindrift/server/internal/platform"
)

const (
	subscriptionPingInterval = 10 * time.Second
	resubscribeDelay         = time.Second
)

// Hub holds the sockets of one server instance, at most one per device. It has sockets only while
// it is subscribed to Redis, so an open socket never misses events silently.
type Hub struct {
	platform *platform.Platform

	mutex             sync.Mutex
	isSubscribed      bool
	socketBySessionID map[uuid.UUID]*Socket
	handlers          sync.WaitGroup
}

// NewHub returns a hub that runs with the platform, and closes the sockets of revoked tokens and
// deleted accounts.
func NewHub(p *platform.Platform) *Hub {
	hub := &Hub{platform: p, socketBySessionID: map[uuid.UUID]*Socket{}}
	p.AddBackgroundTask(hub.runSubscription)
	p.Tokens.OnRevoke = func(ctx context.Context, authSessionID uuid.UUID) {
		publishCommands(ctx, p, command{DisconnectID: authSessionID})
	}
	p.UserData.RegisterAfterCommitStep(func(ctx context.Context, userID uuid.UUID) error {
		publishCommands(ctx, p, command{DisconnectID: userID})
		return nil
	})
	return hub
}

func (h *Hub) runSubscription(ctx context.Context) error {
	defer h.handlers.Wait()
	for {
		err := h.receiveCommands(ctx)
		h.setSubscribed(false)
		if ctx.Err() == nil {
			h.platform.Logger.WarnContext(ctx, "socket subscription was lost", "error", err)
		}
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(resubscribeDelay):
		}
	}
}

// receiveCommands does not use PubSub.Channel, which would hide a reconnection and its lost events.
func (h *Hub) receiveCommands(ctx context.Context) error {
	subscription := h.platform.Redis.Subscribe(ctx, getChannelName(h.platform))
	defer subscription.Close()
	defer context.AfterFunc(ctx, func() { _ = subscription.Close() })()

	isPingPending := false
	for {
		received, err := subscription.ReceiveTimeout(ctx, subscriptionPingInterval)
		isPingPending = errors.Is(err, os.ErrDeadlineExceeded) && !isPingPending
		if isPingPending {
			err = subscription.Ping(ctx)
		}
		if err != nil {
			return err
		}
		switch message := received.(type) {
		case *redis.Subscription:
			h.setSubscribed(true)
		case *redis.Message:
			var payload command
			if err := json.Unmarshal([]byte(message.Payload), &payload); err != nil {
				return fmt.Errorf("decode command: %w", err)
			}
			h.applyCommand(payload)
		}
	}
}

func (h *Hub) applyCommand(payload command) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, authSessionID := range payload.AuthSessionIDs {
		socket := h.socketBySessionID[authSessionID]
		if socket != nil && (payload.CrewID == uuid.Nil || socket.hasJoined(payload.CrewID)) {
			socket.enqueueFrame(payload.Frame)
		}
	}
	if payload.DisconnectID == uuid.Nil {
		return
	}
	for authSessionID, socket := range h.socketBySessionID {
		if authSessionID == payload.DisconnectID || socket.userID == payload.DisconnectID {
			socket.cancel()
		}
	}
}

func (h *Hub) setSubscribed(isSubscribed bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isSubscribed = isSubscribed
	if !isSubscribed {
		for _, socket := range h.socketBySessionID {
			socket.cancel()
		}
	}
}

func (h *Hub) isAvailable() bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return h.isSubscribed
}

// addSocket replaces the device's previous socket. It reports false while the hub is not subscribed.
func (h *Hub) addSocket(socket *Socket) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isSubscribed {
		return false
	}
	if previous := h.socketBySessionID[socket.authSessionID]; previous != nil {
		previous.cancel()
	}
	h.socketBySessionID[socket.authSessionID] = socket
	h.handlers.Add(1)
	return true
}

func (h *Hub) removeSocket(socket *Socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.socketBySessionID[socket.authSessionID] == socket {
		delete(h.socketBySessionID, socket.authSessionID)
	}
	h.handlers.Done()
}
