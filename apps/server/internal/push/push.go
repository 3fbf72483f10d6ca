// Package push stores devices' push tokens and sends notifications through a Sender.
package push

import (
	"context"
	"fmt"
	"net/http"

	"github.com/danielgtaylor/huma/v2"
	"gorm.io/gorm"

	"spindrift/server/internal/auth"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/user"
)

// PushDevice is a native APNs or FCM token.
type PushDevice struct {
	Platform string `json:"platform" enum:"ios,android"`
	Token    string `json:"token" minLength:"1" maxLength:"1024"`
}

// Notification is one alert for one device.
type Notification struct {
	PushDevice
	// ID is the same when a notification is sent again, so the gateway can collapse duplicates.
	ID    string            `json:"id"`
	Title string            `json:"title"`
	Body  string            `json:"body"`
	Data  map[string]string `json:"data"`
}

// Sender delivers notifications to devices.
type Sender interface {
	// SendNotifications returns the tokens that APNs or FCM no longer accepts.
	SendNotifications(ctx context.Context, notifications []Notification) (invalidTokens []string, err error)
}

type registerDeviceInput struct {
	Body PushDevice
}

// Register adds the device route.
func Register(p *platform.Platform) {
	huma.Register(p.API, huma.Operation{
		OperationID: "registerPushDevice", Method: http.MethodPut, Path: "/push/device",
		Summary: "Set this device's push token. Sign-out removes it",
	}, func(ctx context.Context, input *registerDeviceInput) (*struct{}, error) {
		principal := auth.GetPrincipal(ctx)
		return nil, p.Users.RunWrite(ctx, principal.User.ID, func(tx *user.Tx) error {
			// The token moves to this sign-in if an earlier one on the phone ended offline.
			err := tx.DB.Exec("DELETE FROM push_devices WHERE token = ? OR auth_session_id = ?", input.Body.Token, principal.AuthSessionID).Error
			if err != nil {
				return fmt.Errorf("delete previous push device: %w", err)
			}
			return tx.DB.Exec("INSERT INTO push_devices (auth_session_id, platform, token) VALUES (?, ?, ?)",
				principal.AuthSessionID, input.Body.Platform, input.Body.Token).Error
		})
	})
}

// DeliverNotifications sends notifications and deletes the devices whose tokens are invalid.
func DeliverNotifications(ctx context.Context, db *gorm.DB, sender Sender, notifications []Notification) error {
	if len(notifications) == 0 {
		return nil
	}
	invalidTokens, err := sender.SendNotifications(ctx, notifications)
	if err != nil || len(invalidTokens) == 0 {
		return err
	}
	return db.WithContext(ctx).Exec("DELETE FROM push_devices WHERE token IN ?", invalidTokens).Error
}
