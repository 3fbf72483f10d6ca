package main

import (
	"context"
	"fmt"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"spindrift/server/dev/demo"
	"spindrift/server/internal/apierror"
	"spindrift/server/internal/platform"
)

var demoRiders = []demo.Rider{
	{Email: "free@spindrift.test", Preset: demo.Beginner, DisplayName: "Sam"},
	{Email: "member@spindrift.test", Preset: demo.Expert, DisplayName: "Maya", IsPaid: true},
	{Email: "new@spindrift.test", Preset: demo.New},
}

func seedDemoRiders(ctx context.Context, p *platform.Platform) error {
	fmt.Println("Test logins (this log shows each sign-in code):")
	userIDByPreset := map[demo.Preset]uuid.UUID{}
	for _, rider := range demoRiders {
		userID, err := demo.EnsureRider(ctx, p, rider)
		if err != nil {
			return fmt.Errorf("seed %s: %w", rider.Email, err)
		}
		userIDByPreset[rider.Preset] = userID
		fmt.Printf("  %-24s%s\n", rider.Email, rider.Preset)
	}
	fmt.Println("Invite code of the demo crew:", demo.CrewInviteCode)
	return demo.EnsureCrew(ctx, p, userIDByPreset[demo.Expert], userIDByPreset[demo.Beginner])
}

// handleCreateRider handles POST /dev/riders.
func handleCreateRider(p *platform.Platform) fiber.Handler {
	return func(c fiber.Ctx) error {
		var rider demo.Rider
		if err := c.Bind().JSON(&rider); err != nil {
			return apierror.New(apierror.InvalidRequest, "%v", err)
		}
		userID, err := demo.EnsureRider(c.Context(), p, rider)
		if err != nil {
			return err
		}
		result, err := p.Tokens.IssueToken(c.Context(), userID)
		if err != nil {
			return err
		}
		return c.JSON(result)
	}
}
