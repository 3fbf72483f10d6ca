package moderation

import (
	"context"

	"github.com/google/uuid"

	"spindrift/server/internal/platform"
)

func registerUserData(p *platform.Platform) {
	// A deleted rider's messages stay, and so do the reports about them.
	p.UserData.RegisterPurgeStep(func(ctx context.Context, userID uuid.UUID) error {
		return p.DB.WithContext(ctx).Delete(&report{}, "author_id = ? AND target_type <> ?", userID, MessageTarget).Error
	})
	p.UserData.RegisterExportQuery("blocks", `
		SELECT blocked_id AS "userId", epoch_ms(created_at) AS "createdAt" FROM blocks WHERE user_id = $1 ORDER BY created_at`)
	p.UserData.RegisterExportQuery("reports", `
		SELECT target_type AS "targetType", target_id AS "targetId", reason, epoch_ms(created_at) AS "createdAt"
		FROM reports WHERE user_id = $1 ORDER BY id`)
}
