package test

import (
	"bytes"
	"image"
	"image/jpeg"
	"io/fs"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/clips"
)

const (
	processingTimeout = time.Minute
	pollInterval      = 50 * time.Millisecond
)

// RunFFmpeg returns the content of the file, with the given extension, that ffmpeg writes.
func RunFFmpeg(t testing.TB, extension string, arguments ...string) []byte {
	t.Helper()
	path := filepath.Join(t.TempDir(), "output"+extension)
	output, err := exec.CommandContext(t.Context(), "ffmpeg", append(append([]string{"-v", "error"}, arguments...), path)...).CombinedOutput()
	require.NoError(t, err, "%s", output)
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	return content
}

// BuildVideo returns a 96 x 64 H.264 MP4 without audio, whose index is at its end.
func BuildVideo(t testing.TB, durationS int, outputOptions ...string) []byte {
	t.Helper()
	arguments := []string{"-f", "lavfi", "-i", "testsrc=size=96x64:rate=2:duration=" + strconv.Itoa(durationS)}
	return RunFFmpeg(t, ".mp4", append(append(arguments, outputOptions...), "-pix_fmt", "yuv420p", "-preset", "ultrafast")...)
}

// BuildJPEG returns a black square.
func BuildJPEG(t testing.TB, sidePixels int) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, sidePixels, sidePixels)), nil))
	return content.Bytes()
}

// ReserveClip creates the clip of KiteTrickID with id, or returns its current state.
func (c *Client) ReserveClip(id uuid.UUID) clips.UploadTarget {
	return DecodeBody[clips.UploadTarget](c.Post("/clips", clips.ClipRequest{ID: id, TrickID: KiteTrickID}))
}

// WaitUntilProcessed returns the state of the clip once its job has finished.
func (c *Client) WaitUntilProcessed(id uuid.UUID) clips.UploadTarget {
	c.server.t.Helper()
	deadline := time.Now().Add(processingTimeout)
	for {
		if target := c.ReserveClip(id); target.Status != "processing" {
			return target
		}
		require.True(c.server.t, time.Now().Before(deadline), "clip %s is still processing", id)
		time.Sleep(pollInterval)
	}
}

// UploadClip uploads content as a new clip, and returns its id and its state after processing.
func (c *Client) UploadClip(content []byte) (uuid.UUID, clips.UploadTarget) {
	id := uuid.New()
	c.Put(c.ReserveClip(id).UploadURL, content).RequireSuccess()
	return id, c.WaitUntilProcessed(id)
}

// PublishClip uploads content, requires that it becomes ready, and returns the clip.
func (c *Client) PublishClip(content []byte) clips.PlayableClip {
	c.server.t.Helper()
	id, target := c.UploadClip(content)
	require.Equal(c.server.t, "ready", target.Status, target.FailureReason)
	return DecodeBody[clips.PlayableClip](c.Get("/clips/" + id.String()))
}

// ListMediaFiles returns the name of every file under the media directory.
func (s *Server) ListMediaFiles() []string {
	var names []string
	// The callback ignores errors, because a job can remove its temporary directory during the walk.
	_ = filepath.WalkDir(s.Config.MediaDirectory, func(_ string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			names = append(names, entry.Name())
		}
		return nil
	})
	return names
}
