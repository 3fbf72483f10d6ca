package clips

import (
	"context"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"

	"spindrift/server/internal/database"
	"spindrift/server/internal/media"
	"spindrift/server/internal/user"
)

const urlLifetime = 30 * time.Minute

var (
	videoRoute = media.Route{
		OperationID: "getClipVideo", Summary: "Get a clip's video by signed URL",
		Prefix: "/media/videos/", ContentType: "video/mp4", MinLifetime: urlLifetime,
	}
	posterRoute = media.Route{
		OperationID: "getClipPoster", Summary: "Get a clip's poster by signed URL",
		Prefix: "/media/posters/", ContentType: "image/jpeg", MinLifetime: urlLifetime,
	}
)

const pageSize = 20

var (
	byTrick = newClipsQuery("trick_id", "text")
	byRider = newClipsQuery("user_id", "uuid")
	byID    = newClipsQuery("clips.id", "uuid")
)

// newClipsQuery selects the clips that the viewer can see and whose keyColumn has the request's key.
// A block hides clips in both directions. The row after the page shows that another page exists.
func newClipsQuery(keyColumn, keyType string) database.ListQuery {
	return database.NewListQuery([]string{"viewer_id uuid", "cursor bigint", "key " + keyType}, fmt.Sprintf(`
		SELECT clips.id, trick_id, duration_s, clips.created_at, publish_order, user_id, display_name, avatar_key
		FROM clips JOIN users ON users.id = user_id
		WHERE %s = request.key AND status = 'ready' AND publish_order < request.cursor
			AND user_id <> ALL (ARRAY(
				SELECT blocked_id FROM blocks WHERE user_id = request.viewer_id
				UNION ALL SELECT user_id FROM blocks WHERE blocked_id = request.viewer_id))
		ORDER BY publish_order DESC LIMIT %d`, keyColumn, pageSize+1))
}

// listClips returns the page after cursor, which is 0 for the first page.
func (s *service) listClips(ctx context.Context, viewerID uuid.UUID, query database.ListQuery, key any, cursor int64) (ClipPage, error) {
	if cursor == 0 {
		cursor = math.MaxInt64
	}
	var clip Clip
	var createdAt time.Time
	var avatarKey *string
	destinations := []any{&clip.ID, &clip.TrickID, &clip.DurationS, &createdAt, &clip.publishOrder, &clip.UserID, &clip.DisplayName, &avatarKey}
	clips, err := database.QueryRows(ctx, s.Reader, query, []any{viewerID, cursor, key}, destinations, func() (Clip, error) {
		clip.CreatedAt = createdAt.UnixMilli()
		clip.PosterURL, clip.AvatarURL = s.files.SignURL(posterRoute, clip.ID), s.Users.BuildAvatarURL(avatarKey)
		return clip, nil
	})
	if len(clips) > pageSize {
		return ClipPage{Clips: clips[:pageSize], NextCursor: &clips[pageSize-1].publishOrder}, err
	}
	return ClipPage{Clips: clips}, err
}

func (s *service) getPlayableClip(ctx context.Context, viewerID, id uuid.UUID) (PlayableClip, error) {
	page, err := s.listClips(ctx, viewerID, byID, id, 0)
	if err != nil {
		return PlayableClip{}, err
	}
	if len(page.Clips) == 0 {
		return PlayableClip{}, errClipNotFound
	}
	return PlayableClip{Clip: page.Clips[0], VideoURL: s.files.SignURL(videoRoute, id.String())}, nil
}

func (s *service) createFileFinder(getName func(clipRow) string) media.FindFile {
	return func(ctx context.Context, id uuid.UUID) (string, error) {
		row, err := findClip(s.DB.WithContext(ctx).Where("status = ?", statusReady), id)
		return s.files.GetPath(row.UserID, getName(row)), err
	}
}

// hideOwnedClips is the step of account deletion that takes effect before the purge.
func (s *service) hideOwnedClips(tx *user.Tx) error {
	return tx.WhereOwned().Model(&clipRow{}).Update("status", statusHidden).Error
}
