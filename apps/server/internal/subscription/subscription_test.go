package subscription_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/subscription"
	"spindrift/server/internal/user"
	"spindrift/server/test"
)

const (
	receipt = "receipt-1"
	month   = 30 * 24 * time.Hour
)

func submitReceipt(rider *test.Client) test.Response {
	return rider.Post("/subscription/receipts", test.JSON{"receipt": receipt})
}

func isPaid(rider *test.Client) bool { return test.DecodeBody[user.Profile](rider.Get("/me")).IsPaid }

func createMember(t *testing.T) (*test.Server, *test.Client) {
	server := test.NewServer(t)
	rider := server.CreateRider()
	server.Store.SetExpiry(receipt, server.Clock.Now().Add(month))
	submitReceipt(rider).RequireSuccess()
	return server, rider
}

func runRenewalSweep(t *testing.T, server *test.Server) {
	require.NoError(t, server.Jobs.RunJob(t.Context(), subscription.RenewalSweep, ""))
}

func TestVerifiedReceiptReachesOtherPhonesThroughSync(t *testing.T) {
	server, rider := createMember(t)

	profile := test.PullEntities[user.Profile](rider, "profile")[rider.UserID.String()]

	assert.Equal(t, new(server.Clock.Now().Add(month).UnixMilli()), profile.PaidUntil)
}

func TestUnknownReceiptIsRefused(t *testing.T) {
	rider := test.NewServer(t).CreateRider()

	submitReceipt(rider).RequireError(subscription.InvalidReceipt)
}

func TestServerWithoutStoreRefusesEveryReceipt(t *testing.T) {
	server := test.NewServer(t, func(options *test.Options) { options.Adapters.Receipts = subscription.RefusingVerifier{} })

	submitReceipt(server.CreateRider()).RequireError(subscription.InvalidReceipt)
}

func TestClientCannotSetPaidUntil(t *testing.T) {
	rider := test.NewServer(t).CreateRider()

	rider.Put("/me", test.JSON{"paidUntil": 4102444800000}).RequireError(apierror.InvalidRequest)
}

func TestUnreachableStoreIsTemporaryError(t *testing.T) {
	server := test.NewServer(t)
	server.Store.SetError(errors.New("connection reset"))

	submitReceipt(server.CreateRider()).RequireError(apierror.Unavailable)
}

func TestConcurrentSubmissionsTiePurchaseToOneAccount(t *testing.T) {
	server := test.NewServer(t)
	server.Store.SetExpiry(receipt, server.Clock.Now().Add(month))
	riders := []*test.Client{server.CreateRider(), server.CreateRider(), server.CreateRider()}

	responses := test.RunConcurrently(len(riders), func(index int) test.Response { return submitReceipt(riders[index]) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 2}, test.CountStatuses(responses))
}

func TestPurchaseOfDeletedAccountCanBeRestored(t *testing.T) {
	server, deletedRider := createMember(t)
	deletedRider.SetUserColumn("deleted_at", server.Clock.Now())
	rider := server.CreateRider()

	submitReceipt(rider).RequireSuccess()

	assert.True(t, isPaid(rider))
}

func TestMembershipLapsesWithClock(t *testing.T) {
	server, rider := createMember(t)

	server.Clock.Advance(month)

	assert.False(t, isPaid(rider))
}

func TestSweepAppliesRenewal(t *testing.T) {
	server, rider := createMember(t)
	server.Clock.Advance(month)
	server.Store.SetExpiry(receipt, server.Clock.Now().Add(month))

	runRenewalSweep(t, server)

	assert.True(t, isPaid(rider))
}

func TestSweepAppliesRefund(t *testing.T) {
	server, rider := createMember(t)
	server.Store.SetExpiry(receipt, server.Clock.Now())
	server.Clock.Advance(25 * time.Hour)

	runRenewalSweep(t, server)

	assert.False(t, isPaid(rider))
}

func TestStoreOutageDuringSweepKeepsMembership(t *testing.T) {
	server, rider := createMember(t)
	server.Store.SetError(errors.New("connection reset"))
	server.Clock.Advance(25 * time.Hour)

	runRenewalSweep(t, server)

	assert.True(t, isPaid(rider))
}
