package demo

import (
	"bytes"
	"context"
	"fmt"
	"math"
	"os"
	"os/exec"
	"path/filepath"
)

const (
	frameWidth    = 270
	frameHeight   = 480
	framesPerS    = 15
	videoDuration = 3
)

type rgb [3]float64

// scenePalette holds the sky from top to bottom, and the water from far to near.
type scenePalette struct{ skyTop, skyBottom, farWater, nearWater rgb }

var scenePalettes = []scenePalette{
	{rgb{64, 42, 122}, rgb{255, 168, 102}, rgb{226, 84, 72}, rgb{92, 24, 58}},
	{rgb{56, 156, 232}, rgb{214, 242, 255}, rgb{62, 214, 200}, rgb{8, 84, 104}},
	{rgb{250, 186, 168}, rgb{255, 240, 206}, rgb{82, 160, 232}, rgb{14, 48, 112}},
	{rgb{10, 32, 72}, rgb{18, 150, 160}, rgb{24, 110, 140}, rgb{6, 28, 48}},
}

// RenderVideo returns a looping portrait MP4 of a kiter's jump. sceneIndex selects the colours.
func RenderVideo(ctx context.Context, sceneIndex uint) ([]byte, error) {
	directory, err := os.MkdirTemp("", "spindrift-video-")
	if err != nil {
		return nil, err
	}
	defer os.RemoveAll(directory)

	const frameCount = framesPerS * videoDuration
	var frames []byte
	for index := range frameCount {
		frames = appendFrame(frames, scenePalettes[sceneIndex%uint(len(scenePalettes))], float64(index)/frameCount)
	}
	path := filepath.Join(directory, "video.mp4")
	command := exec.CommandContext(ctx, "ffmpeg", "-v", "error", "-f", "rawvideo", "-pix_fmt", "rgb24",
		"-s", fmt.Sprintf("%dx%d", frameWidth, frameHeight), "-r", fmt.Sprint(framesPerS), "-i", "pipe:0",
		"-pix_fmt", "yuv420p", "-preset", "ultrafast", "-crf", "20", "-g", "5", path)
	command.Stdin = bytes.NewReader(frames)
	if output, err := command.CombinedOutput(); err != nil {
		return nil, fmt.Errorf("run ffmpeg: %w: %s", err, output)
	}
	return os.ReadFile(path)
}

// stroke is a line segment with round ends.
type stroke struct{ x1, y1, x2, y2, radius float64 }

// computeCoverage returns how much of the pixel at x, y the stroke covers, from 0 to 1.
func (s stroke) computeCoverage(x, y float64) float64 {
	dx, dy := s.x2-s.x1, s.y2-s.y1
	along := clamp(((x-s.x1)*dx + (y-s.y1)*dy) / (dx*dx + dy*dy + 1e-9))
	offsetX, offsetY := x-s.x1-along*dx, y-s.y1-along*dy
	return clamp(s.radius + 0.5 - math.Sqrt(offsetX*offsetX+offsetY*offsetY))
}

// listKiterStrokes returns the rider, board, lines and kite at progress, from 0 to 1, of the jump.
func listKiterStrokes(progress float64) []stroke {
	x, y := 40+170*progress, 345-125*math.Sin(math.Pi*progress)
	kiteX, kiteY := x+50, y-135
	strokes := []stroke{
		{x - 13, y - 31, x - 13, y - 31, 6}, {x - 10, y - 20, x - 2, y, 5.5}, {x - 9, y - 19, x + 9, y - 27, 2.5},
		{x - 2, y, x + 15, y + 1, 3.5}, {x + 15, y + 1, x + 24, y + 13, 3}, {x - 2, y, x + 4, y + 24, 3.5},
		{x - 10, y + 35, x + 38, y + 10, 2.5}, {x + 9, y - 27, kiteX - 30, kiteY, 0.2}, {x + 9, y - 27, kiteX + 30, kiteY, 0.2},
	}
	const kiteSegmentCount = 10
	for index := range kiteSegmentCount {
		start, end := math.Pi*float64(index)/kiteSegmentCount, math.Pi*float64(index+1)/kiteSegmentCount
		strokes = append(strokes, stroke{
			kiteX - 30*math.Cos(start), kiteY - 20*math.Sin(start), kiteX - 30*math.Cos(end), kiteY - 20*math.Sin(end),
			1 + 4*math.Sin((start+end)/2),
		})
	}
	return strokes
}

func appendFrame(pixels []byte, palette scenePalette, progress float64) []byte {
	const waveCount = 4
	var waveTops [frameWidth][waveCount]float64
	for column := range frameWidth {
		for index := range waveCount {
			depth := float64(index)
			waveTops[column][index] = 335 + 30*depth + (4+3*depth)*math.Sin(float64(column)/(22+7*depth)+2*math.Pi*progress+2*depth)
		}
	}
	sun, kiter := stroke{170, 290, 170, 290, 58}, listKiterStrokes(progress)
	for row := range frameHeight {
		for column := range frameWidth {
			x, y := float64(column), float64(row)
			color := blendColors(blendColors(palette.skyTop, palette.skyBottom, clamp(y/340)), rgb{255, 246, 214}, 0.85*sun.computeCoverage(x, y))
			for index, top := range waveTops[column] {
				color = blendColors(color, blendColors(palette.farWater, palette.nearWater, float64(index)/(waveCount-1)), clamp(y-top))
			}
			for _, part := range kiter {
				if math.Abs(2*y-part.y1-part.y2) < math.Abs(part.y2-part.y1)+2*part.radius+2 {
					color = blendColors(color, rgb{7, 22, 34}, part.computeCoverage(x, y))
				}
			}
			pixels = append(pixels, byte(color[0]), byte(color[1]), byte(color[2]))
		}
	}
	return pixels
}

func clamp(value float64) float64 { return min(1, max(0, value)) }

func blendColors(from, to rgb, fraction float64) rgb {
	return rgb{from[0] + (to[0]-from[0])*fraction, from[1] + (to[1]-from[1])*fraction, from[2] + (to[2]-from[2])*fraction}
}
