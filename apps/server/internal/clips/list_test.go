package clips_test

import (
	"fmt"
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/clips"
	"spindrift/server/internal/moderation"
	"spindrift/server/test"
)

const trickClipsPath = "/tricks/" + test.KiteTrickID + "/clips"

func listClips(rider *test.Client, path string) clips.ClipPage {
	return test.DecodeBody[clips.ClipPage](rider.Get(path))
}

// publishedClip is the fixture of a clip by owner that viewer can see.
type publishedClip struct {
	clips.PlayableClip
	server        *test.Server
	owner, viewer *test.Client
}

func publishClip(t *testing.T) publishedClip {
	server := test.NewServer(t)
	owner := server.CreateRider()
	return publishedClip{PlayableClip: owner.PublishClip(test.BuildVideo(t, 1)), server: server, owner: owner, viewer: server.CreateRider()}
}

func (c publishedClip) requireUnavailable(t *testing.T) {
	t.Helper()
	for _, url := range []string{c.VideoURL, c.PosterURL, "/clips/" + c.ID} {
		c.viewer.Get(url).RequireError(apierror.NotFound)
	}
	require.Empty(t, listClips(c.viewer, trickClipsPath).Clips)
}

func TestAReadyClipIsOnTheTrickAndTheProfile(t *testing.T) {
	t.Parallel()
	clip := publishClip(t)

	for _, path := range []string{trickClipsPath, "/riders/" + clip.UserID + "/clips"} {
		assert.Equal(t, clips.ClipPage{Clips: []clips.Clip{clip.Clip}}, listClips(clip.viewer, path))
	}
}

func TestPagesAreNewestFirstAndUnaffectedByNewClips(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider := server.CreateRider()
	insertReadyClip := func() string {
		id := uuid.NewString()
		require.NoError(t, server.DB.Exec(`INSERT INTO clips VALUES (?, ?, ?, 'ready', NULL, 1, 1, nextval('clips_publish_order'), now(), now())`,
			id, rider.UserID, test.KiteTrickID).Error)
		return id
	}
	var expected, actual []string
	for range 23 {
		expected = append([]string{insertReadyClip()}, expected...)
	}

	firstPage := listClips(rider, trickClipsPath)
	insertReadyClip()
	lastPage := listClips(rider, fmt.Sprint(trickClipsPath, "?cursor=", *firstPage.NextCursor))

	for _, clip := range append(firstPage.Clips, lastPage.Clips...) {
		actual = append(actual, clip.ID)
	}
	assert.Equal(t, expected, actual)
	assert.Nil(t, lastPage.NextCursor)
}

func TestAVideoIsServedInRangesWithoutAToken(t *testing.T) {
	t.Parallel()
	clip := publishClip(t)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, clip.server.URL+clip.VideoURL, nil)
	require.NoError(t, err)
	request.Header.Set("Range", "bytes=4-7")
	request.Close = true

	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	assert.Equal(t, http.StatusPartialContent, response.StatusCode)
	assert.Equal(t, "video/mp4", response.Header.Get("Content-Type"))
	assert.Equal(t, "ftyp", string(body))
}

func TestAURLExpires(t *testing.T) {
	t.Parallel()
	clip := publishClip(t)

	clip.server.Clock.Advance(30 * time.Minute)
	clip.viewer.Get(clip.VideoURL).RequireSuccess()
	clip.server.Clock.Advance(30 * time.Minute)
	clip.viewer.Get(clip.VideoURL).RequireError(apierror.Forbidden)
}

func TestAnAlteredURLIsRefused(t *testing.T) {
	t.Parallel()
	clip := publishClip(t)

	for _, url := range []string{
		strings.Replace(clip.VideoURL, clip.ID, uuid.NewString(), 1),
		strings.Replace(clip.VideoURL, "expires=1", "expires=2", 1),
		strings.Replace(clip.PosterURL, "posters", "videos", 1),
		clip.VideoURL + "A",
		"/media/videos/" + clip.ID,
	} {
		clip.viewer.Get(url).RequireError(apierror.Forbidden)
	}
}

func TestADeletedClipIsUnavailable(t *testing.T) {
	t.Parallel()
	clip := publishClip(t)

	clip.owner.Delete("/clips/" + clip.ID).RequireSuccess()

	clip.requireUnavailable(t)
}

func TestADeletedClipLeavesNoFile(t *testing.T) {
	t.Parallel()
	clip := publishClip(t)

	clip.owner.Delete("/clips/" + clip.ID).RequireSuccess()

	assert.Empty(t, clip.server.ListMediaFiles())
}

func TestAModeratorHidesAReportedClip(t *testing.T) {
	t.Parallel()
	clip := publishClip(t)
	clip.viewer.Post("/reports", test.JSON{"targetType": "clip", "targetId": clip.ID, "reason": "spam"}).RequireSuccess()
	moderator := clip.server.CreateRider()
	moderator.SetUserColumn("is_moderator", true)
	report := test.DecodeBody[moderation.ReportPage](moderator.Get("/staff/reports")).Reports[0]
	moderator.Get(*report.Content.MediaURL).RequireSuccess()

	moderator.Patch("/staff/reports/"+report.ID.String(), test.JSON{"status": "hidden"}).RequireSuccess()

	clip.requireUnavailable(t)
}

func TestTheClipsOfADeletedAccountStopPlayingBeforeThePurge(t *testing.T) {
	t.Parallel()
	clip := publishClip(t)

	clip.owner.Delete("/me").RequireSuccess()

	clip.requireUnavailable(t)
}

func TestABlockHidesClipsInBothDirections(t *testing.T) {
	t.Parallel()
	clip := publishClip(t)
	blockedRider := clip.server.CreateRider()

	clip.viewer.Put("/blocks/"+clip.UserID, nil).RequireSuccess()
	clip.owner.Put("/blocks/"+blockedRider.UserID.String(), nil).RequireSuccess()

	assert.Empty(t, listClips(clip.viewer, trickClipsPath).Clips)
	assert.Empty(t, listClips(blockedRider, trickClipsPath).Clips)
	assert.Len(t, listClips(clip.server.CreateRider(), trickClipsPath).Clips, 1)
}

func TestTheExportListsClips(t *testing.T) {
	t.Parallel()
	clip := publishClip(t)

	actual := test.DecodeBody[struct{ Clips []clips.Clip }](clip.owner.Get("/me/export")).Clips

	assert.Equal(t, []clips.Clip{{ID: clip.ID, TrickID: clip.TrickID, DurationS: 1, CreatedAt: clip.CreatedAt}}, actual)
}
