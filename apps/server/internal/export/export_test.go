package export_test

import (
	"errors"
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/bag"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/sessions"
	"spindrift/server/internal/track"
	"spindrift/server/internal/user"
	"spindrift/server/internal/userdata"
	"spindrift/server/test"
)

type document struct {
	Profile  user.Profile
	Cards    []bag.BagEntry
	Sessions []sessions.Session
	Attempts []sessions.Attempt
	Tracks   []struct {
		SessionID uuid.UUID
		Points    []track.TrackPoint
	}
	Purchases []map[string]any
}

// largeItem exceeds every buffer between the export and its client.
var largeItem = strings.Repeat("x", 1<<20)

func fetchExport(rider *test.Client) document {
	return test.DecodeBody[document](rider.Get("/me/export"))
}

func withSection(export userdata.ExportFunc) func(options *test.Options) {
	return func(options *test.Options) {
		options.BeforeServe = func(p *platform.Platform) { p.UserData.RegisterExportSection("extra", export) }
	}
}

func writeUntilFailure(_ *gorm.DB, _ uuid.UUID, writeItem func(any) error) error {
	for {
		if err := writeItem(largeItem); err != nil {
			return err
		}
	}
}

// openExport returns the response as soon as its header has arrived.
func openExport(t *testing.T, server *test.Server) *http.Response {
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, server.URL+"/me/export", nil)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+server.CreateRider().Token)
	request.Close = true
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	return response
}

func TestExportHoldsTheProfile(t *testing.T) {
	rider := test.NewServer(t).CreateRider()
	expected := test.DecodeBody[user.Profile](rider.Put("/me", test.JSON{"displayName": `Zoë "Z" <3`}))

	assert.Equal(t, expected, fetchExport(rider).Profile)
}

func TestExportHoldsASessionWithItsAttemptsAndTrack(t *testing.T) {
	rider := test.NewServer(t).CreateRider()
	expected := rider.UploadSession(test.KiteTrickID, test.OtherKiteTrickID)

	actual := fetchExport(rider)

	require.Len(t, actual.Sessions, 1)
	assert.Equal(t, expected.SessionFields, actual.Sessions[0].SessionFields)
	assert.Len(t, actual.Attempts, 2)
	require.Len(t, actual.Tracks, 1)
	assert.Equal(t, expected.ID, actual.Tracks[0].SessionID)
	assert.Equal(t, expected.Track, actual.Tracks[0].Points)
}

func TestExportHoldsTheBag(t *testing.T) {
	rider := test.NewServer(t).CreateRider()
	rider.UploadSession(test.KiteTrickID, test.OtherKiteTrickID)

	assert.ElementsMatch(t, rider.GetBag().Entries, fetchExport(rider).Cards)
}

func TestExportOmitsADeletedSession(t *testing.T) {
	rider := test.NewServer(t).CreateRider()
	sessionID := rider.UploadSession(test.KiteTrickID).ID.String()
	rider.Delete("/sessions/" + sessionID).RequireSuccess()

	response := rider.Get("/me/export")

	response.RequireSuccess()
	assert.NotContains(t, string(response.Body), sessionID)
}

func TestExportHoldsPurchasesWithoutReceipts(t *testing.T) {
	server := test.NewServer(t)
	rider, expiresAt := server.CreateRider(), server.Clock.Now().Add(time.Hour)
	server.Store.SetExpiry("receipt-1", expiresAt)
	rider.Post("/subscription/receipts", test.JSON{"receipt": "receipt-1"}).RequireSuccess()

	actual := fetchExport(rider).Purchases

	require.Len(t, actual, 1)
	assert.EqualValues(t, expiresAt.UnixMilli(), actual[0]["expiresAt"])
	assert.NotContains(t, actual[0], "receipt")
}

func TestEleventhExportInAnHourIsRefused(t *testing.T) {
	rider := test.NewServer(t).CreateRider()
	for range 10 {
		rider.Get("/me/export").RequireSuccess()
	}

	rider.Get("/me/export").RequireError(apierror.RateLimited)
}

func TestFailureDuringTheTransferAbortsTheConnection(t *testing.T) {
	server := test.NewServer(t, withSection(func(_ *gorm.DB, _ uuid.UUID, writeItem func(any) error) error {
		return errors.Join(writeItem(largeItem), errors.New("query failed"))
	}))
	response := openExport(t, server)
	defer response.Body.Close()

	_, err := io.Copy(io.Discard, response.Body)

	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
}

func TestExportBeyondThePoolShareIsRefused(t *testing.T) {
	server := test.NewServer(t, withSection(writeUntilFailure))
	running := openExport(t, server)
	defer running.Body.Close()

	server.CreateRider().Get("/me/export").RequireError(apierror.Unavailable)
}

func TestDisconnectedClientReleasesItsSlot(t *testing.T) {
	server := test.NewServer(t, withSection(writeUntilFailure))
	require.NoError(t, openExport(t, server).Body.Close())

	assert.Eventually(t, func() bool {
		response := openExport(t, server)
		defer response.Body.Close()
		return response.StatusCode == http.StatusOK
	}, time.Minute, 20*time.Millisecond)
}
