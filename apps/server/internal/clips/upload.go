package clips

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/auth"
	"spindrift/server/internal/ratelimit"
	"spindrift/server/internal/user"
)

// uploadTimeout exceeds the router's read timeout, which bounds the transfer itself.
const uploadTimeout = 11 * time.Minute

var (
	uploadRule  = ratelimit.Rule{Name: "clip uploads", Limit: 120, Window: time.Hour}
	errTooLarge = apierror.New(apierror.PayloadTooLarge, "the file must have at most %d bytes", MaxSizeBytes)
	errEmpty    = apierror.New(apierror.InvalidRequest, "the request body must be the video file")
	// Clients retry only 429 and 5xx.
	errIncomplete = apierror.New(apierror.Unavailable, "the request body ended early")
)

// handleUpload handles PUT /clips/{id}/video. It ignores the body of a clip that has its file.
func (s *service) handleUpload(c fiber.Ctx) error {
	ctx, cancel := context.WithTimeout(c.Context(), uploadTimeout)
	defer cancel()
	userID := auth.GetUserID(ctx)
	id, err := uuid.Parse(c.Params("id"))
	if err != nil {
		return errClipNotFound
	}
	if err := s.Limiter.CountRequest(ctx, uploadRule, userID.String()); err != nil {
		return err
	}
	row, err := findClip(s.DB.WithContext(ctx).Where("user_id = ?", userID), id)
	if err != nil {
		return err
	}
	if row.Status == statusUploading {
		if err := s.storeUpload(ctx, row, c.Request().BodyStream(), c.Request().Header.ContentLength()); err != nil {
			return err
		}
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func (s *service) storeUpload(ctx context.Context, row clipRow, body io.Reader, contentLength int) error {
	err := s.files.UseTemporaryDirectory(func(directory string) error {
		path := filepath.Join(directory, row.getSourceName())
		if err := writeBody(path, body, contentLength); err != nil {
			return err
		}
		return s.runIfUnchanged(ctx, row, func(tx *user.Tx) error {
			if err := s.files.MoveFile(tx, path, row.getSourceName()); err != nil {
				return err
			}
			return s.setStatus(tx.DB, row.ID, statusProcessing, nil)
		})
	})
	if errors.Is(err, errTooLarge) {
		if err := s.failClip(ctx, row, reasonTooLarge); err != nil {
			return err
		}
	}
	if err != nil {
		return err
	}
	s.Jobs.TryEnqueueJob(ctx, ProcessJobName, row.ID.String())
	return nil
}

// writeBody streams body to path. contentLength is negative for a chunked body.
func writeBody(path string, body io.Reader, contentLength int) error {
	if contentLength > MaxSizeBytes {
		return errTooLarge
	}
	if body == nil || contentLength == 0 {
		return errEmpty
	}
	file, err := os.Create(filepath.Clean(path))
	if err != nil {
		return err
	}
	defer file.Close()
	byteCount, err := io.Copy(file, io.LimitReader(body, MaxSizeBytes+1))
	if _, isDiskError := errors.AsType[*fs.PathError](err); isDiskError {
		return err
	}
	switch {
	case err != nil, byteCount < int64(contentLength):
		return errIncomplete
	case byteCount > MaxSizeBytes:
		return errTooLarge
	default:
		// Flushing here keeps the slow part out of the transaction that moves the file.
		return file.Sync()
	}
}
