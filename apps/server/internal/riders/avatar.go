package riders

import (
	"bytes"
	"context"
	"fmt"
	"image/jpeg"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/changefeed"
	"spindrift/server/internal/media"
	"spindrift/server/internal/ratelimit"
	"spindrift/server/internal/user"
)

const (
	maxAvatarBytes      = 2_000_000
	maxAvatarSidePixels = 1024
	avatarQuality       = 85
	// avatarFileName is replaced in place. The key in the URL changes instead, for the phones' caches.
	avatarFileName = "avatar.jpg"
)

var (
	avatarRoute = media.Route{
		OperationID: "getAvatar", Summary: "Get an avatar by signed URL",
		Prefix: "/media/avatars/", ContentType: "image/jpeg", MinLifetime: 24 * time.Hour,
	}
	avatarRule       = ratelimit.Rule{Name: "avatar uploads", Limit: 60, Window: time.Hour}
	errInvalidAvatar = apierror.New(apierror.InvalidRequest,
		"the body must be a JPEG image of at most %d x %d pixels", maxAvatarSidePixels, maxAvatarSidePixels)
)

// reencodeAvatar keeps only the pixels. It checks the dimensions before it allocates them.
func reencodeAvatar(content []byte) ([]byte, error) {
	header, err := jpeg.DecodeConfig(bytes.NewReader(content))
	if err != nil || max(header.Width, header.Height) > maxAvatarSidePixels {
		return nil, errInvalidAvatar
	}
	picture, err := jpeg.Decode(bytes.NewReader(content))
	if err != nil {
		return nil, errInvalidAvatar
	}
	var output bytes.Buffer
	err = jpeg.Encode(&output, picture, &jpeg.Options{Quality: avatarQuality})
	return output.Bytes(), err
}

func (s *service) saveAvatar(ctx context.Context, userID uuid.UUID, content []byte) error {
	if err := s.Limiter.CountRequest(ctx, avatarRule, userID.String()); err != nil {
		return err
	}
	avatar, err := reencodeAvatar(content)
	if err != nil {
		return err
	}
	return s.files.UseTemporaryDirectory(func(directory string) error {
		path := filepath.Join(directory, avatarFileName)
		if err := os.WriteFile(path, avatar, 0o600); err != nil {
			return err
		}
		return s.Users.RunWrite(ctx, userID, func(tx *user.Tx) error {
			tx.User.AvatarKey = new(uuid.NewString())
			if err := changefeed.SaveProfile(tx, "avatar_key"); err != nil {
				return err
			}
			return s.files.MoveFile(tx, path, avatarFileName)
		})
	})
}

func (s *service) deleteAvatar(tx *user.Tx) error {
	tx.User.AvatarKey = nil
	if err := changefeed.SaveProfile(tx, "avatar_key"); err != nil {
		return err
	}
	return s.files.RemoveFiles(tx.User.ID, avatarFileName)
}

func (s *service) findAvatarFile(ctx context.Context, avatarKey uuid.UUID) (string, error) {
	var userIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Model(&user.User{}).
		Where("avatar_key = ? AND deleted_at IS NULL", avatarKey.String()).Pluck("id", &userIDs).Error
	if err != nil {
		return "", fmt.Errorf("find avatar: %w", err)
	}
	if len(userIDs) == 0 {
		return "", apierror.New(apierror.NotFound, "avatar does not exist")
	}
	return s.files.GetPath(userIDs[0], avatarFileName), nil
}
