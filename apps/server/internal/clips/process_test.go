package clips_test

import (
	"bytes"
	"image/jpeg"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/clips"
	"spindrift/server/test"
)

func writeFile(t *testing.T, content []byte) string {
	path := filepath.Join(t.TempDir(), "input")
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}

// describeVideo returns ffprobe's dump of the container, streams and tags.
func describeVideo(t *testing.T, content []byte) string {
	output, err := exec.CommandContext(t.Context(), "ffprobe", "-v", "error", "-show_format", "-show_streams", writeFile(t, content)).Output()
	require.NoError(t, err)
	return string(output)
}

func download(rider *test.Client, url string) []byte {
	response := rider.Get(url)
	response.RequireSuccess()
	return response.Body
}

func TestAClipWithoutAudioIsPublished(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()

	clip := rider.PublishClip(test.BuildVideo(t, 45))

	assert.Equal(t, 45, clip.DurationS)
	assert.Contains(t, describeVideo(t, download(rider, clip.VideoURL)), "codec_name=h264")
}

func TestAnHEVCMovieWithPCMAudioBecomesAnMP4ThatPhonesPlay(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()
	movie := test.RunFFmpeg(t, ".mov", "-f", "lavfi", "-i", "testsrc=size=96x64:rate=2:duration=2", "-f", "lavfi", "-i", "sine=duration=2",
		"-c:v", "libx265", "-preset", "ultrafast", "-pix_fmt", "yuv420p", "-c:a", "pcm_s16le")

	actual := describeVideo(t, download(rider, rider.PublishClip(movie).VideoURL))

	assert.Contains(t, actual, "major_brand=isom")
	assert.Contains(t, actual, "codec_tag_string=hvc1")
	assert.Contains(t, actual, "codec_name=aac")
}

func TestAPortraitClipStaysUpright(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()
	// A phone stores portrait video as landscape frames, with a rotation matrix in the track header.
	source := test.BuildVideo(t, 2)
	const matrixOffset = 44
	quarterTurn := []byte{0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 0, 0xff, 0xff, 0, 0, 0, 0, 0, 0}
	copy(source[bytes.LastIndex(source, []byte("tkhd"))+matrixOffset:], quarterTurn)

	clip := rider.PublishClip(source)

	assert.Contains(t, describeVideo(t, download(rider, clip.VideoURL)), "rotation=-90")
	poster, err := jpeg.DecodeConfig(bytes.NewReader(download(rider, clip.PosterURL)))
	require.NoError(t, err)
	assert.Equal(t, []int{64, 96}, []int{poster.Width, poster.Height})
}

func TestTwoFramesWithOneTimestampAreAccepted(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()
	// The delay gives one frame its own entry, the second, in the table of frame durations.
	source := test.BuildVideo(t, 10, "-bsf:v", `setts=ts=TS+gte(N\,10)*100`)
	const secondDurationOffset = 24
	copy(source[bytes.LastIndex(source, []byte("stts"))+secondDurationOffset:], []byte{0, 0, 0, 0})

	_, actual := rider.UploadClip(source)

	assert.Equal(t, "ready", actual.Status)
}

func TestLocationMetadataIsRemoved(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()
	const location = "+36.0200-005.6300/"
	source := test.BuildVideo(t, 1, "-movflags", "use_metadata_tags", "-metadata", "location="+location,
		"-metadata", "com.apple.quicktime.location.ISO6709="+location, "-metadata:s:v", "handler_name="+location)
	require.Contains(t, describeVideo(t, source), location)

	actual := download(rider, rider.PublishClip(source).VideoURL)

	assert.NotContains(t, describeVideo(t, actual), "TAG:location")
	assert.NotContains(t, string(actual), location)
}

func TestTheIndexIsMovedToTheFront(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()

	actual := download(rider, rider.PublishClip(test.BuildVideo(t, 1)).VideoURL)

	assert.Less(t, bytes.Index(actual, []byte("moov")), bytes.Index(actual, []byte("mdat")))
}

func TestExactlySixtySecondsIsAccepted(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()

	assert.Equal(t, 60, rider.PublishClip(test.BuildVideo(t, 60)).DurationS)
}

func TestABadFileGetsAReasonAndFreesItsSlot(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	indexFirst := test.BuildVideo(t, 20, "-movflags", "+faststart")
	cases := map[string]struct {
		content  []byte
		expected string
	}{
		"61 seconds":     {test.BuildVideo(t, 61), "too_long"},
		"text":           {[]byte("not a video"), "unsupported_format"},
		"image":          {test.BuildJPEG(t, 8), "unsupported_format"},
		"audio only":     {test.RunFFmpeg(t, ".mp4", "-f", "lavfi", "-i", "sine=duration=1"), "unsupported_format"},
		"Matroska":       {test.BuildVideo(t, 1, "-c:v", "libx264", "-f", "matroska"), "unsupported_format"},
		"truncated file": {indexFirst[:len(indexFirst)/2], "unsupported_format"},
		"playlist":       {[]byte("ffconcat version 1.0\nfile " + writeFile(t, indexFirst) + "\n"), "unsupported_format"},
	}
	for name, testCase := range cases {
		rider := server.CreateRider()

		_, actual := rider.UploadClip(testCase.content)

		assert.Equal(t, []string{"failed", testCase.expected}, []string{actual.Status, actual.FailureReason}, name)
		assert.Zero(t, countClips(rider), name)
		assert.Empty(t, server.ListMediaFiles(), name)
	}
}

func TestProcessingTwiceChangesNothing(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider := server.CreateRider()
	clip := rider.PublishClip(test.BuildVideo(t, 1))

	require.NoError(t, server.Jobs.RunJob(t.Context(), clips.ProcessJobName, clip.ID))

	assert.Equal(t, []clips.Clip{clip.Clip}, listClips(rider, trickClipsPath).Clips)
}
