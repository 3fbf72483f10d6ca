package sessions_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/bag"
	"spindrift/server/internal/sessions"
	"spindrift/server/test"
)

// getAttemptPath returns the path of the upload's first attempt.
func getAttemptPath(upload sessions.SessionUpload) string {
	return getSessionPath(upload) + "/attempts/" + upload.Attempts[0].ID.String()
}

func correctToBailed(rider *test.Client, upload sessions.SessionUpload) {
	fields := upload.Attempts[0].AttemptFields
	fields.Result, fields.Edited = "bailed", true
	rider.Put(getAttemptPath(upload), fields).RequireSuccess()
}

func TestCorrectionRemovesTheCard(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()
	upload := rider.UploadSession(test.KiteTrickID)

	correctToBailed(rider, upload)

	assert.Empty(t, rider.GetBag().Entries)
}

func TestReplayedUploadKeepsACorrection(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()
	upload := rider.UploadSession(test.KiteTrickID)
	correctToBailed(rider, upload)

	rider.Post("/sessions", upload).RequireSuccess()

	assert.Empty(t, rider.GetBag().Entries)
}

func TestCorrectionRevokesMastery(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()
	rider.UploadSession(slices.Repeat([]string{test.KiteTrickID}, 8)...)
	rider.UploadSession(test.KiteTrickID)
	upload := rider.UploadSession(test.KiteTrickID)
	require.Equal(t, bag.StateMastered, rider.GetBag().Entries[0].State)

	correctToBailed(rider, upload)

	assert.Equal(t, bag.StateLanded, rider.GetBag().Entries[0].State)
}

func TestAddedAttemptCounts(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()
	upload := rider.UploadSession(test.KiteTrickID)

	rider.Put(getSessionPath(upload)+"/attempts/"+uuid.NewString(), upload.Attempts[0].AttemptFields).RequireSuccess()

	assert.Equal(t, 2, rider.GetBag().Entries[0].LandCount)
}

func TestAttemptDeletedBeforeItsUploadIsSkipped(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	rider := server.CreateRider()
	upload := server.BuildSession(test.KiteTrickID, test.KiteTrickID)

	rider.Delete(getAttemptPath(upload)).RequireSuccess()
	rider.Post("/sessions", upload).RequireSuccess()

	assert.Equal(t, 1, rider.GetBag().Entries[0].LandCount)
}

func TestAttemptCannotMoveToAnotherSession(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()
	upload := rider.UploadSession(test.KiteTrickID)
	upload.ID = rider.UploadSession().ID

	rider.Put(getAttemptPath(upload), upload.Attempts[0].AttemptFields).RequireError(apierror.InvalidRequest)

	assert.Len(t, rider.GetBag().Entries, 1)
}

func TestFullSessionAcceptsCorrectionsButNoAdditions(t *testing.T) {
	t.Parallel()
	rider := test.NewServer(t).CreateRider()
	upload := rider.UploadSession(slices.Repeat([]string{test.KiteTrickID}, 2000)...)

	correctToBailed(rider, upload)

	path := getSessionPath(upload) + "/attempts/" + uuid.NewString()
	rider.Put(path, upload.Attempts[0].AttemptFields).RequireError(apierror.InvalidRequest)
}
