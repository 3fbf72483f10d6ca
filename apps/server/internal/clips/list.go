package clips

import (
	"context"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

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

// listQuery selects the clips that the viewer $1 can see. A block hides clips in both directions.
type listQuery string

// The literal limit and the subqueries around $2 and $3 let PostgreSQL reuse one plan. Otherwise it
// plans every call, which takes longer than running it.
const (
	queryStart = `
		SELECT clips.id, trick_id, duration_s, clips.created_at, publish_order, user_id, display_name, avatar_key
		FROM clips JOIN users ON users.id = user_id
		WHERE status = 'ready' AND publish_order < (SELECT $2::bigint)
			AND user_id <> ALL (ARRAY(
				SELECT blocked_id FROM blocks WHERE user_id = $1 UNION ALL SELECT user_id FROM blocks WHERE blocked_id = $1))
			AND `
	// The row after the page shows that another page exists.
	queryEnd = " ORDER BY publish_order DESC LIMIT 21"
	pageSize = 20

	byTrick listQuery = queryStart + "trick_id = (SELECT $3::text)" + queryEnd
	byRider listQuery = queryStart + "user_id = (SELECT $3::uuid)" + queryEnd
	byID    listQuery = queryStart + "clips.id = (SELECT $3::uuid)" + queryEnd
)

// listClips returns the page after cursor, which is 0 for the first page.
func (s *service) listClips(ctx context.Context, viewerID uuid.UUID, query listQuery, key string, cursor int64) (ClipPage, error) {
	if cursor == 0 {
		cursor = math.MaxInt64
	}
	page := ClipPage{Clips: make([]Clip, 0, pageSize)}
	var publishOrder int64
	err := s.Reader.ForEachRow(ctx, func(row pgx.Row) error {
		if len(page.Clips) == pageSize {
			page.NextCursor = &publishOrder
			return nil
		}
		var clip Clip
		var createdAt time.Time
		var avatarKey *string
		err := row.Scan(&clip.ID, &clip.TrickID, &clip.DurationS, &createdAt, &publishOrder, &clip.UserID, &clip.DisplayName, &avatarKey)
		clip.CreatedAt = createdAt.UnixMilli()
		clip.PosterURL, clip.AvatarURL = s.files.SignURL(posterRoute, clip.ID), s.Users.BuildAvatarURL(avatarKey)
		page.Clips = append(page.Clips, clip)
		return err
	}, string(query), viewerID.String(), cursor, key)
	return page, err
}

func (s *service) getPlayableClip(ctx context.Context, viewerID, id uuid.UUID) (PlayableClip, error) {
	page, err := s.listClips(ctx, viewerID, byID, id.String(), 0)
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
