// Package video inspects and converts uploaded videos with ffprobe and ffmpeg.
package video

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"slices"
	"strconv"
	"strings"
	"time"
)

const (
	commandTimeout = time.Minute
	maxSidePixels  = 4096
	posterFilter   = "scale='min(720,iw)':'min(720,ih)':force_original_aspect_ratio=decrease"
)

// ErrUnsupported means that a file is not a complete H.264 or HEVC video in MP4 or MOV.
var ErrUnsupported = errors.New("file is not a supported video")

// Info describes a supported video.
type Info struct {
	DurationS  float64
	VideoCodec string
	// AudioCodec is empty without an audio stream.
	AudioCodec string
}

// CheckCommands returns an error unless ffmpeg and ffprobe are on PATH.
func CheckCommands() error {
	_, ffmpegErr := exec.LookPath("ffmpeg")
	_, ffprobeErr := exec.LookPath("ffprobe")
	return errors.Join(ffmpegErr, ffprobeErr)
}

// ProbeFile reads the container's index.
func ProbeFile(ctx context.Context, path string) (Info, error) {
	output, err := runCommand(ctx, "ffprobe", nil, path,
		"-of", "json", "-show_entries", "format=duration:stream=codec_type,codec_name,width,height")
	if err != nil {
		return Info{}, err
	}
	var result struct {
		Format struct {
			DurationS float64 `json:"duration,string"`
		}
		Streams []struct {
			Type          string `json:"codec_type"`
			Codec         string `json:"codec_name"`
			Width, Height int
		}
	}
	if err := json.Unmarshal(output, &result); err != nil {
		return Info{}, fmt.Errorf("decode ffprobe output: %w", err)
	}
	info := Info{DurationS: result.Format.DurationS}
	sidePixels := 0
	// In reverse, so that the first stream of each type wins, as it does in RemuxFile.
	for _, stream := range slices.Backward(result.Streams) {
		switch stream.Type {
		case "video":
			info.VideoCodec, sidePixels = stream.Codec, max(stream.Width, stream.Height)
		case "audio":
			info.AudioCodec = stream.Codec
		}
	}
	if (info.VideoCodec != "h264" && info.VideoCodec != "hevc") || sidePixels > maxSidePixels || info.DurationS <= 0 {
		return Info{}, fmt.Errorf("%w: codec %q, %d pixels, %g s", ErrUnsupported, info.VideoCodec, sidePixels, info.DurationS)
	}
	return info, nil
}

// CheckPackets returns ErrUnsupported when a packet of the index is missing from the file.
// It is a separate pass, because -xerror makes the MP4 muxer refuse two frames with one timestamp.
func CheckPackets(ctx context.Context, path string) error {
	_, err := runCommand(ctx, "ffmpeg", nil, path, "-xerror", "-map", "0:v:0", "-map", "0:a:0?", "-c", "copy", "-f", "null", "-")
	return err
}

// RemuxFile writes an MP4 with its index first, and with only the first video and audio streams.
// It keeps the rotation, and drops all tags and data streams, which can hold a location.
func RemuxFile(ctx context.Context, sourcePath string, source Info, outputPath string) error {
	arguments := []string{"-map", "0:v:0", "-map", "0:a:0?", "-map_metadata", "-1", "-map_chapters", "-1", "-c", "copy"}
	if source.VideoCodec == "hevc" {
		arguments = append(arguments, "-tag:v", "hvc1") // iOS does not play the default tag, hev1.
	}
	if source.AudioCodec != "aac" {
		arguments = append(arguments, "-c:a", "aac")
	}
	_, err := runCommand(ctx, "ffmpeg", nil, sourcePath,
		append(arguments, "-movflags", "+faststart", "-f", "mp4", "file:"+outputPath)...)
	return err
}

// WritePoster writes the last key frame before atS as an upright JPEG.
func WritePoster(ctx context.Context, sourcePath string, atS float64, outputPath string) error {
	seekOptions := []string{"-noaccurate_seek", "-ss", strconv.FormatFloat(atS, 'f', 3, 64)}
	image, err := runCommand(ctx, "ffmpeg", seekOptions, sourcePath,
		"-vf", posterFilter, "-vsync", "passthrough", "-frames:v", "1", "-q:v", "4", "-f", "mjpeg", "pipe:1")
	if err != nil {
		return err
	}
	if len(image) == 0 {
		return fmt.Errorf("%w: no frame could be decoded", ErrUnsupported)
	}
	return os.WriteFile(outputPath, image, 0o600)
}

// runCommand forces the MP4/MOV demuxer and the file protocol, so an uploaded playlist cannot make
// the command open another file or a URL.
func runCommand(ctx context.Context, name string, inputOptions []string, inputPath string, outputOptions ...string) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, commandTimeout)
	defer cancel()
	arguments := slices.Concat([]string{"-v", "error"}, inputOptions,
		[]string{"-protocol_whitelist", "file", "-f", "mov", "-i", "file:" + inputPath}, outputOptions)
	output, err := exec.CommandContext(ctx, name, arguments...).Output() //nolint:gosec // No argument comes from a request.
	if err == nil {
		return output, nil
	}
	// A timeout, a missing command and a full disk are not the file's fault, and are retried.
	exitError, hasExited := errors.AsType[*exec.ExitError](err)
	if !hasExited || !exitError.Exited() || bytes.Contains(exitError.Stderr, []byte("No space left")) {
		return nil, fmt.Errorf("run %s: %w", name, err)
	}
	return nil, fmt.Errorf("%w: %.200s", ErrUnsupported, strings.TrimSpace(string(exitError.Stderr)))
}
