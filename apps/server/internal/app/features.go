package app

import (
	"spindrift/server/internal/bag"
	"spindrift/server/internal/changefeed"
	"spindrift/server/internal/chat"
	"spindrift/server/internal/clips"
	"spindrift/server/internal/conditions"
	"spindrift/server/internal/crews"
	"spindrift/server/internal/deletion"
	"spindrift/server/internal/export"
	"spindrift/server/internal/goals"
	"spindrift/server/internal/health"
	"spindrift/server/internal/mail"
	"spindrift/server/internal/media"
	"spindrift/server/internal/moderation"
	"spindrift/server/internal/plans"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/profile"
	"spindrift/server/internal/push"
	"spindrift/server/internal/riders"
	"spindrift/server/internal/sessions"
	"spindrift/server/internal/signin"
	"spindrift/server/internal/socialsignin"
	"spindrift/server/internal/spots"
	"spindrift/server/internal/subscription"
)

// Adapters are the external services. Each entry point supplies its own implementations.
type Adapters struct {
	Mailer            mail.Sender
	IdentityProviders []socialsignin.Provider
	// Forecast is nil when no feed is configured.
	Forecast conditions.Provider
	Receipts subscription.ReceiptVerifier
	// Push is nil when no gateway is configured.
	Push push.Sender
}

// registerFeatures must do no I/O, because cmd/openapi calls it with no database and zero Adapters.
func registerFeatures(p *platform.Platform, adapters Adapters) {
	health.Register(p)
	signin.Register(p, adapters.Mailer)
	socialsignin.Register(p, adapters.IdentityProviders)
	profile.Register(p)
	deletion.Register(p)
	export.Register(p)
	changefeed.Register(p)
	bag.Register(p)
	goals.Register(p)
	spots.Register(p, sessions.DetachSpot)
	plans.Register(p)
	sessions.Register(p)
	conditions.Register(p, adapters.Forecast)
	subscription.Register(p, adapters.Receipts)
	crews.Register(p)
	push.Register(p)
	messages := chat.Register(p, adapters.Push)
	files := media.Register(p)
	riders.Register(p, files)
	clipTarget := clips.Register(p, files)
	moderation.Register(p, moderation.Targets{moderation.MessageTarget: messages, moderation.ClipTarget: clipTarget})
}
