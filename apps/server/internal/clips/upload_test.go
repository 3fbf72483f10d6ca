package clips_test

import (
	"bytes"
	"fmt"
	"io"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/clips"
	"spindrift/server/internal/media"
	"spindrift/server/test"
)

const oversizeByteCount = 51_000_000

func countClips(rider *test.Client) int64 {
	return test.DecodeBody[clips.ClipUsage](rider.Get("/me/clip-usage")).ClipCount
}

func postClip(rider *test.Client) test.Response {
	return rider.Post("/clips", clips.ClipRequest{ID: uuid.New(), TrickID: test.KiteTrickID})
}

// sendRawUpload writes the header and the body as given, stops sending, and returns the response.
func sendRawUpload(t *testing.T, server *test.Server, rider *test.Client, id uuid.UUID, header string, body []byte) string {
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(server.URL, "http://"))
	require.NoError(t, err)
	defer connection.Close()
	head := fmt.Sprintf("PUT %s HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer %s\r\n%s\r\n\r\n", rider.ReserveClip(id).UploadURL, rider.Token, header)
	// The server may answer and close before the body is sent, so transfer errors are expected.
	_, _ = io.Copy(connection, io.MultiReader(strings.NewReader(head), bytes.NewReader(body)))
	_ = connection.(*net.TCPConn).CloseWrite()
	response, _ := io.ReadAll(connection)
	return string(response)
}

func TestTheFreeLimitHoldsUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()

	responses := test.RunConcurrently(15, func(int) test.Response { return postClip(rider) })

	assert.Equal(t, map[int]int{http.StatusOK: 10, http.StatusForbidden: 5}, test.CountStatuses(responses))
	postClip(rider).RequireError(apierror.FreeLimitReached)
}

func TestALapsedMemberKeepsClipsButCannotAdd(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider := server.CreateRider()
	rider.SetUserColumn("paid_until", server.Clock.Now().Add(time.Minute))
	for range 11 {
		postClip(rider).RequireSuccess()
	}

	server.Clock.Advance(time.Minute)

	postClip(rider).RequireError(apierror.FreeLimitReached)
	assert.EqualValues(t, 11, countClips(rider))
}

func TestARepeatedReservationTakesOneSlot(t *testing.T) {
	t.Parallel()
	rider, id := test.NewServer(t).CreateRider(), uuid.New()

	test.RunConcurrently(3, func(int) clips.UploadTarget { return rider.ReserveClip(id) })

	assert.EqualValues(t, 1, countClips(rider))
}

func TestADeletedClipCannotBeReservedAgain(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()
	clip := rider.PublishClip(test.BuildVideo(t, 1))

	rider.Delete("/clips/" + clip.ID).RequireSuccess()

	assert.Equal(t, "deleted", rider.ReserveClip(uuid.MustParse(clip.ID)).Status)
	assert.Zero(t, countClips(rider))
}

func TestACancelledReservationCanBeMadeAgain(t *testing.T) {
	t.Parallel()
	rider, id := test.NewServer(t).CreateRider(), uuid.New()
	rider.ReserveClip(id)

	rider.Delete("/clips/" + id.String()).RequireSuccess()

	assert.Equal(t, "uploading", rider.ReserveClip(id).Status)
}

func TestAnUnknownTrickIsRefused(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()

	rider.Post("/clips", clips.ClipRequest{ID: uuid.New(), TrickID: "kite-unknown"}).RequireError(apierror.UnknownTrick)
}

func TestADeclaredSizeOf51MBIsRefusedBeforeItsTransfer(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider, id := server.CreateRider(), uuid.New()

	response := sendRawUpload(t, server, rider, id, fmt.Sprint("Content-Length: ", oversizeByteCount), make([]byte, 20_000))

	assert.Contains(t, response, "payload_too_large")
	assert.Equal(t, "too_large", rider.ReserveClip(id).FailureReason)
	assert.Zero(t, countClips(rider))
}

func TestAChunkedBodyOf51MBIsRefused(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider, id := server.CreateRider(), uuid.New()
	body := fmt.Appendf(nil, "%x\r\n%s\r\n0\r\n\r\n", oversizeByteCount, make([]byte, oversizeByteCount))

	sendRawUpload(t, server, rider, id, "Transfer-Encoding: chunked", body)

	assert.Equal(t, "too_large", rider.ReserveClip(id).FailureReason)
	assert.Empty(t, server.ListMediaFiles())
}

func TestATruncatedUploadLeavesNoFile(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)

	sendRawUpload(t, server, server.CreateRider(), uuid.New(), "Content-Length: 5000000", make([]byte, 100_000))

	assert.Empty(t, server.ListMediaFiles())
}

func TestATruncatedUploadCanBeRepeated(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider, id := server.CreateRider(), uuid.New()
	sendRawUpload(t, server, rider, id, "Content-Length: 5000000", make([]byte, 100_000))

	rider.Put(rider.ReserveClip(id).UploadURL, test.BuildVideo(t, 1)).RequireSuccess()

	assert.Equal(t, "ready", rider.WaitUntilProcessed(id).Status)
}

func TestAnEmptyBodyIsRefused(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()

	rider.Put(rider.ReserveClip(uuid.New()).UploadURL, nil).RequireError(apierror.InvalidRequest)
}

func TestASecondUploadDoesNotReplaceAPublishedClip(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()
	clip := rider.PublishClip(test.BuildVideo(t, 1))
	expected := download(rider, clip.VideoURL)

	rider.Put("/clips/"+clip.ID+"/video", []byte("other content")).RequireSuccess()

	assert.Equal(t, expected, download(rider, clip.VideoURL))
}

func TestTheSweepDeletesOnlyAbandonedUploads(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider := server.CreateRider()
	rider.PublishClip(test.BuildVideo(t, 1))
	postClip(rider).RequireSuccess()
	server.Clock.Advance(25 * time.Hour)
	postClip(rider).RequireSuccess()

	require.NoError(t, server.Jobs.RunJob(t.Context(), clips.SweepName, ""))

	assert.EqualValues(t, 2, countClips(rider))
}

func TestTheSweepProcessesAClipThatWasUploadedWithoutRedis(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider, id := server.CreateRider(), uuid.New()
	withoutRedis := server.StartInstance(func(options *test.Options) { options.Config.RedisURL = "redis://" + test.GetClosedAddress(t) })
	withoutRedis.NewClient(rider.Token).Put(rider.ReserveClip(id).UploadURL, test.BuildVideo(t, 1)).RequireSuccess()
	server.Clock.Advance(6 * time.Minute)

	require.NoError(t, server.Jobs.RunJob(t.Context(), clips.SweepName, ""))

	assert.Equal(t, "ready", rider.WaitUntilProcessed(id).Status)
}

func TestTheSweepRemovesOnlyStaleTemporaryFiles(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	directory := filepath.Join(server.Config.MediaDirectory, "tmp")
	require.NoError(t, os.MkdirAll(directory, 0o750))
	for name, age := range map[string]time.Duration{"stale": 2 * time.Hour, "active": time.Minute} {
		require.NoError(t, os.WriteFile(filepath.Join(directory, name), nil, 0o600))
		require.NoError(t, os.Chtimes(filepath.Join(directory, name), time.Time{}, time.Now().Add(-age)))
	}

	require.NoError(t, server.Jobs.RunJob(t.Context(), media.SweepName, ""))

	assert.Equal(t, []string{"active"}, server.ListMediaFiles())
}
