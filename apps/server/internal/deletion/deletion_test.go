package deletion_test

import (
	"context"
	"errors"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/auth"
	"spindrift/server/internal/deletion"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/user"
	"spindrift/server/internal/userdata"
	"spindrift/server/test"
)

var errStep = errors.New("step failed")

func countRows(t *testing.T, server *test.Server, table, column string, userID uuid.UUID) int64 {
	var rowCount int64
	assert.NoError(t, server.DB.Table(table).Where(column+" = ?", userID).Count(&rowCount).Error)
	return rowCount
}

func isPurged(t *testing.T, server *test.Server, rider *test.Client) bool {
	return countRows(t, server, "users", "id", rider.UserID) == 0
}

func withRegistry(register func(registry *userdata.Registry)) func(options *test.Options) {
	return func(options *test.Options) {
		options.BeforeServe = func(p *platform.Platform) { register(&p.UserData) }
	}
}

// withFailingPurge keeps a deleted account's rows in the database while isFailing returns true.
func withFailingPurge(isFailing func(userID uuid.UUID) bool) func(options *test.Options) {
	return withRegistry(func(registry *userdata.Registry) {
		registry.RegisterPurgeStep(func(_ context.Context, userID uuid.UUID) error {
			if isFailing(userID) {
				return errStep
			}
			return nil
		})
	})
}

var withoutPurge = withFailingPurge(func(uuid.UUID) bool { return true })

func TestCountsDescribeTheAccount(t *testing.T) {
	rider := test.NewServer(t).CreateRider()
	rider.UploadSession(test.KiteTrickID, test.OtherKiteTrickID)
	rider.CreateSpot()

	actual := test.DecodeBody[deletion.DataCounts](rider.Get("/me/data-counts"))

	assert.Subset(t, actual.Counts, []deletion.DataCount{
		{Kind: userdata.CardCount, Count: 2}, {Kind: userdata.SessionCount, Count: 1},
		{Kind: userdata.SpotCount, Count: 1}, {Kind: userdata.PlanCount, Count: 0},
	})
}

func TestEveryDeviceIsRefusedBeforeThePurge(t *testing.T) {
	server := test.NewServer(t, withoutPurge)
	rider := server.CreateRider()
	secondDevice, err := server.Tokens.IssueToken(t.Context(), rider.UserID)
	require.NoError(t, err)

	rider.Delete("/me").RequireSuccess()

	rider.Get("/me").RequireError(apierror.AccountDeleted)
	server.NewClient(secondDevice.Token).Get("/sync").RequireError(apierror.AccountDeleted)
}

func TestRepeatedDeletionAfterThePurgeReportsAccountDeleted(t *testing.T) {
	server := test.NewServer(t)
	rider := server.CreateRider()
	rider.Delete("/me").RequireSuccess()
	require.NoError(t, server.Jobs.RunJob(t.Context(), deletion.PurgeSweep, ""))

	rider.Delete("/me").RequireError(apierror.AccountDeleted)
}

func TestRevokedTokenOfADeletedAccountReportsAccountDeleted(t *testing.T) {
	server := test.NewServer(t)
	rider := server.CreateRider()
	secondDevice, err := server.Tokens.IssueToken(t.Context(), rider.UserID)
	require.NoError(t, err)
	signedOut := server.NewClient(secondDevice.Token)
	signedOut.Post("/auth/sign-out", nil).RequireSuccess()

	rider.Delete("/me").RequireSuccess()

	signedOut.Post("/auth/sign-out", nil).RequireError(apierror.AccountDeleted)
}

func TestSigningInAgainBeforeThePurgeCreatesAnEmptyAccount(t *testing.T) {
	server := test.NewServer(t, withoutPurge)
	rider, anonymous := server.CreateRider(), server.NewClient("")
	rider.UploadSession(test.KiteTrickID)
	rider.Delete("/me").RequireSuccess()

	anonymous.Post("/auth/code", test.JSON{"email": rider.Email}).RequireSuccess()
	actual := test.DecodeBody[auth.SignInResult](
		anonymous.Post("/auth/verify", test.JSON{"email": rider.Email, "code": server.Mailbox.GetCode(rider.Email)}))

	assert.NotEqual(t, rider.UserID, actual.Profile.ID)
	assert.Empty(t, server.NewClient(actual.Token).GetBag().Entries)
}

func TestFailedDeletionStepLeavesTheAccountIntact(t *testing.T) {
	rider := test.NewServer(t, withRegistry(func(registry *userdata.Registry) {
		registry.RegisterDeletionStep(func(*user.Tx) error { return errStep })
	})).CreateRider()

	rider.Delete("/me").RequireError(apierror.Internal)

	assert.Equal(t, rider.Email, test.DecodeBody[user.Profile](rider.Get("/me")).Email)
}

func TestFailedAfterCommitStepDoesNotFailTheDeletion(t *testing.T) {
	rider := test.NewServer(t, withRegistry(func(registry *userdata.Registry) {
		registry.RegisterAfterCommitStep(func(context.Context, uuid.UUID) error { return errStep })
	})).CreateRider()

	assert.Equal(t, http.StatusNoContent, rider.Delete("/me").Status)
}

func TestUploadThatWaitsForTheDeletionCreatesNoRow(t *testing.T) {
	isLocked, mayCommit := make(chan struct{}), make(chan struct{})
	server := test.NewServer(t, withRegistry(func(registry *userdata.Registry) {
		registry.RegisterDeletionStep(func(*user.Tx) error {
			close(isLocked)
			<-mayCommit
			return nil
		})
	}))
	rider := server.CreateRider()
	responses := make(chan test.Response, 2)
	go func() { responses <- rider.Delete("/me") }()
	<-isLocked
	go func() { responses <- rider.Post("/sessions", server.BuildSession(test.KiteTrickID)) }()
	assert.Eventually(t, func() bool {
		var isWaiting bool
		const query = "SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock')"
		return server.DB.Raw(query).Scan(&isWaiting).Error == nil && isWaiting
	}, time.Minute, 10*time.Millisecond)

	close(mayCommit)

	actual := test.CountStatuses([]test.Response{<-responses, <-responses})
	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusUnauthorized: 1}, actual)
	assert.Zero(t, countRows(t, server, "sessions", "user_id", rider.UserID))
}

func TestWorkerPurgesADeletedAccount(t *testing.T) {
	server := test.NewServer(t)
	rider := server.CreateRider()

	rider.Delete("/me").RequireSuccess()

	assert.Eventually(t, func() bool { return isPurged(t, server, rider) }, time.Minute, 20*time.Millisecond)
}

func TestSweepPurgesAnAccountDeletedWithoutRedis(t *testing.T) {
	server := test.NewServer(t)
	rider := server.CreateRider()
	withoutRedis := server.StartInstance(func(options *test.Options) {
		options.Config.RedisURL = "redis://" + test.GetClosedAddress(t)
	})
	withoutRedis.NewClient(rider.Token).Delete("/me").RequireSuccess()
	require.False(t, isPurged(t, server, rider))

	require.NoError(t, server.Jobs.RunJob(t.Context(), deletion.PurgeSweep, ""))

	assert.True(t, isPurged(t, server, rider))
}

func TestSweepCompletesAnInterruptedPurge(t *testing.T) {
	var hasRecovered atomic.Bool
	server := test.NewServer(t, withFailingPurge(func(uuid.UUID) bool { return !hasRecovered.Load() }))
	rider := server.CreateRider()
	rider.Delete("/me").RequireSuccess()
	require.ErrorIs(t, server.Jobs.RunJob(t.Context(), deletion.PurgeJob, rider.UserID.String()), errStep)
	hasRecovered.Store(true)

	require.NoError(t, server.Jobs.RunJob(t.Context(), deletion.PurgeSweep, ""))

	assert.True(t, isPurged(t, server, rider))
}

func TestSweepContinuesPastAFailingPurge(t *testing.T) {
	var failingID uuid.UUID
	server := test.NewServer(t, withFailingPurge(func(userID uuid.UUID) bool { return userID == failingID }))
	failing, next := server.CreateRider(), server.CreateRider()
	failingID = failing.UserID
	failing.SetUserColumn("deleted_at", server.Clock.Now().Add(-time.Hour))
	next.SetUserColumn("deleted_at", server.Clock.Now())

	require.ErrorIs(t, server.Jobs.RunJob(t.Context(), deletion.PurgeSweep, ""), errStep)

	assert.True(t, isPurged(t, server, next))
}

func TestConcurrentPurgesOfOneAccountAllSucceed(t *testing.T) {
	server := test.NewServer(t)
	rider := server.CreateRider()
	rider.UploadSession(test.KiteTrickID)
	rider.Delete("/me").RequireSuccess()

	actual := test.RunConcurrently(4, func(int) error {
		return server.Jobs.RunJob(t.Context(), deletion.PurgeJob, rider.UserID.String())
	})

	assert.NoError(t, errors.Join(actual...))
}

func TestPurgeIgnoresAnActiveAccount(t *testing.T) {
	server := test.NewServer(t)
	rider := server.CreateRider()

	require.NoError(t, server.Jobs.RunJob(t.Context(), deletion.PurgeJob, rider.UserID.String()))

	assert.False(t, isPurged(t, server, rider))
}
