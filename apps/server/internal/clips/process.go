package clips

import (
	"context"
	"errors"
	"fmt"
	"math"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"spindrift/server/internal/user"
	"spindrift/server/internal/video"
)

// The names of the job that makes an uploaded clip ready, and of the sweep behind it.
const (
	ProcessJobName = "clips:process"
	SweepName      = "clips:sweep"
)

const sweepInterval = 5 * time.Minute

// retentionByStatus is how long a clip can keep a status before the sweep deletes it.
var retentionByStatus = map[string]time.Duration{
	statusUploading:  24 * time.Hour,
	statusProcessing: 24 * time.Hour,
	statusFailed:     7 * 24 * time.Hour,
	statusHidden:     30 * 24 * time.Hour,
}

var errTooLong = errors.New("video is too long")

func (s *service) processClip(ctx context.Context, id string) error {
	clipID, err := uuid.Parse(id)
	if err != nil {
		return err
	}
	row, err := findClip(s.DB.WithContext(ctx).Where("status = ?", statusProcessing), clipID)
	if err == nil {
		err = s.files.UseTemporaryDirectory(func(directory string) error { return s.publishClip(ctx, row, directory) })
	}
	switch {
	case errors.Is(err, errTooLong):
		err = s.failClip(ctx, row, reasonTooLong)
	case errors.Is(err, video.ErrUnsupported):
		s.Logger.InfoContext(ctx, "clip is unsupported", "clip_id", id, "error", err)
		err = s.failClip(ctx, row, reasonUnsupported)
	}
	if errors.Is(err, errClipNotFound) || errors.Is(err, user.ErrDeleted) {
		return nil
	}
	return err
}

func (s *service) publishClip(ctx context.Context, row clipRow, directory string) error {
	videoPath, posterPath := filepath.Join(directory, row.getVideoName()), filepath.Join(directory, row.getPosterName())
	durationS, err := convertVideo(ctx, s.files.GetPath(row.UserID, row.getSourceName()), videoPath, posterPath)
	if err != nil {
		return err
	}
	videoFile, err := os.Stat(videoPath)
	if err != nil {
		return err
	}
	err = s.runIfUnchanged(ctx, row, func(tx *user.Tx) error {
		return errors.Join(
			s.files.MoveFile(tx, videoPath, row.getVideoName()),
			s.files.MoveFile(tx, posterPath, row.getPosterName()),
			s.setStatus(tx.DB, row.ID, statusReady, map[string]any{
				"duration_s": durationS, "size_bytes": videoFile.Size(), "publish_order": gorm.Expr("nextval('clips_publish_order')"),
			}))
	})
	if err != nil {
		return err
	}
	return s.files.RemoveFiles(row.UserID, row.getSourceName())
}

// convertVideo returns the duration in whole seconds. It measures the output, because the source's
// header can state any duration.
func convertVideo(ctx context.Context, sourcePath, videoPath, posterPath string) (int, error) {
	source, err := video.ProbeFile(ctx, sourcePath)
	if err != nil {
		return 0, err
	}
	if err := video.CheckPackets(ctx, sourcePath); err != nil {
		return 0, err
	}
	if err := video.RemuxFile(ctx, sourcePath, source, videoPath); err != nil {
		return 0, err
	}
	output, err := video.ProbeFile(ctx, videoPath)
	if err != nil {
		return 0, err
	}
	// Rounding admits the audio padding that an encoder adds to a 60 s video.
	durationS := max(1, math.Round(output.DurationS))
	if durationS > maxDurationS {
		return 0, errTooLong
	}
	return int(durationS), video.WritePoster(ctx, videoPath, output.DurationS/2, posterPath)
}

// sweepClips deletes the clips past their retention, and enqueues those whose job was lost.
func (s *service) sweepClips(ctx context.Context) error {
	var sweepErr error
	for status, retention := range retentionByStatus {
		rows, err := s.listClipsOlderThan(ctx, status, retention)
		sweepErr = errors.Join(sweepErr, err)
		for _, row := range rows {
			err := s.runIfUnchanged(ctx, row, func(tx *user.Tx) error { return s.deleteClip(tx, row.ID) })
			if !errors.Is(err, user.ErrDeleted) {
				sweepErr = errors.Join(sweepErr, err)
			}
		}
	}
	rows, err := s.listClipsOlderThan(ctx, statusProcessing, sweepInterval)
	for _, row := range rows {
		sweepErr = errors.Join(sweepErr, s.Jobs.EnqueueJob(ctx, ProcessJobName, row.ID.String()))
	}
	return errors.Join(sweepErr, err)
}

func (s *service) listClipsOlderThan(ctx context.Context, status string, age time.Duration) ([]clipRow, error) {
	var rows []clipRow
	// The first condition lets a cached plan use the partial index clips_not_ready.
	err := s.DB.WithContext(ctx).
		Find(&rows, "status <> 'ready' AND status = ? AND status_changed_at < ?", status, s.Clock.Now().Add(-age)).Error
	if err != nil {
		return nil, fmt.Errorf("list %s clips: %w", status, err)
	}
	return rows, nil
}
