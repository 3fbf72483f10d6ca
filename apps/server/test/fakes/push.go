package fakes

import (
	"context"
	"slices"
	"sync"

	"spindrift/server/internal/push"
)

// InvalidPushToken is the token that PushGateway reports as invalid.
const InvalidPushToken = "invalid-push-token"

// PushGateway is a push.Sender that keeps notifications until they are taken.
type PushGateway struct {
	mutex         sync.Mutex
	notifications []push.Notification
}

// SendNotifications implements push.Sender.
func (g *PushGateway) SendNotifications(_ context.Context, notifications []push.Notification) ([]string, error) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	var invalidTokens []string
	for _, notification := range notifications {
		if notification.Token == InvalidPushToken {
			invalidTokens = append(invalidTokens, notification.Token)
		} else {
			g.notifications = append(g.notifications, notification)
		}
	}
	return invalidTokens, nil
}

// TakeNotifications removes and returns the notifications for token, oldest first.
func (g *PushGateway) TakeNotifications(token string) []push.Notification {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	taken := []push.Notification{}
	g.notifications = slices.DeleteFunc(g.notifications, func(notification push.Notification) bool {
		if notification.Token == token {
			taken = append(taken, notification)
		}
		return notification.Token == token
	})
	return taken
}
