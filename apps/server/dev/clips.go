package main

import (
	"bytes"
	"context"
	"fmt"
	"net/http"
	"net/http/httptest"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"spindrift/server/dev/demo"
	"spindrift/server/internal/platform"
)

const clipOwnerEmail = "member@spindrift.test"

var demoClipTrickIDs = []string{"kite-back-roll", "kite-front-roll", "kite-back-roll", "kite-front-roll"}

// serveVideo handles GET /dev/video.
func serveVideo(c fiber.Ctx) error {
	content, err := demo.RenderVideo(c.Context(), fiber.Query[uint](c, "scene"))
	if err != nil {
		return err
	}
	return c.Type("mp4").Send(content)
}

// seedDemoClips uploads the demo member's clips through the API, unless the member has any.
func seedDemoClips(ctx context.Context, p *platform.Platform) error {
	userID, err := p.Users.FindOrCreateUser(ctx, new(clipOwnerEmail))
	if err != nil {
		return err
	}
	var clipCount int64
	if err := p.DB.WithContext(ctx).Table("clips").Where("user_id = ?", userID).Count(&clipCount).Error; err != nil || clipCount > 0 {
		return err
	}
	signIn, err := p.Tokens.IssueToken(ctx, userID)
	if err != nil {
		return err
	}
	sendRequest := func(method, path string, body []byte) error {
		request := httptest.NewRequestWithContext(ctx, method, path, bytes.NewReader(body))
		request.Header.Set("Authorization", "Bearer "+signIn.Token)
		response, err := p.Router.Test(request, fiber.TestConfig{})
		if err != nil {
			return err
		}
		defer response.Body.Close()
		if response.StatusCode >= http.StatusMultipleChoices {
			return fmt.Errorf("seed clips: %s %s returned %d", method, path, response.StatusCode)
		}
		return nil
	}
	for index, trickID := range demoClipTrickIDs {
		content, err := demo.RenderVideo(ctx, uint(index))
		if err != nil {
			return err
		}
		id := uuid.NewString()
		if err := sendRequest(http.MethodPost, "/clips", fmt.Appendf(nil, `{"id": %q, "trickId": %q}`, id, trickID)); err != nil {
			return err
		}
		if err := sendRequest(http.MethodPut, "/clips/"+id+"/video", content); err != nil {
			return err
		}
	}
	return nil
}
