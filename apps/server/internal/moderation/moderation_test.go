package moderation_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/moderation"
	"spindrift/server/test"
)

type fixture struct{ reporter, reported, moderator *test.Client }

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := test.NewServer(t)
	f := fixture{reporter: server.CreateRider(), reported: server.CreateRider(), moderator: server.CreateRider()}
	f.moderator.SetUserColumn("is_moderator", true)
	return f
}

func reportRider(reporter *test.Client, userID uuid.UUID) test.Response {
	return reporter.Post("/reports", test.JSON{"targetType": "user", "targetId": userID, "reason": "spam"})
}

func (f fixture) listReports(query string) []moderation.Report {
	return test.DecodeBody[moderation.ReportPage](f.moderator.Get("/staff/reports" + query)).Reports
}

func (f fixture) resolveFirstReport(status string) test.Response {
	return f.moderator.Patch("/staff/reports/"+f.listReports("")[0].ID.String(), test.JSON{"status": status})
}

func (f fixture) listBlocks() []moderation.BlockedRider {
	return test.DecodeBody[moderation.BlockList](f.reporter.Get("/blocks")).Riders
}

func TestModeratorSeesAReportedMessage(t *testing.T) {
	f := newFixture(t)
	message := f.reported.SendMessage(f.reported.CreateCrew(f.reporter), "Buy my kite")

	f.reporter.Post("/reports", test.JSON{"targetType": "message", "targetId": message.ID, "reason": "spam"}).RequireSuccess()

	assert.Equal(t, &moderation.ReportedContent{AuthorID: &f.reported.UserID, Text: "Buy my kite"}, f.listReports("")[0].Content)
}

func TestRepeatedReportIsStoredOnce(t *testing.T) {
	f := newFixture(t)

	reportRider(f.reporter, f.reported.UserID).RequireSuccess()
	reportRider(f.reporter, f.reported.UserID).RequireSuccess()

	assert.Len(t, f.listReports(""), 1)
}

func TestReportOfAnUnknownTargetIsRefused(t *testing.T) {
	reportRider(newFixture(t).reporter, uuid.New()).RequireError(apierror.NotFound)
}

func TestReportsPageAfterAnID(t *testing.T) {
	f := newFixture(t)
	reportRider(f.reporter, f.reported.UserID).RequireSuccess()
	reportRider(f.reported, f.reporter.UserID).RequireSuccess()
	reports := f.listReports("")

	assert.Equal(t, reports[1:], f.listReports("?after="+reports[0].ID.String()))
}

func TestReportsBeyondTheLimitAreLeftForTheNextPage(t *testing.T) {
	f := newFixture(t)
	reportRider(f.reporter, f.reported.UserID).RequireSuccess()
	reportRider(f.reported, f.reporter.UserID).RequireSuccess()

	page := test.DecodeBody[moderation.ReportPage](f.moderator.Get("/staff/reports?limit=1"))

	assert.Equal(t, moderation.ReportPage{Reports: f.listReports("")[:1], HasMore: true}, page)
}

func TestReportOfADeletedTargetHasNoContent(t *testing.T) {
	f := newFixture(t)
	crew := f.reported.CreateCrew(f.reporter)
	message := f.reported.SendMessage(crew, "Buy my kite")
	f.reporter.Post("/reports", test.JSON{"targetType": "message", "targetId": message.ID, "reason": "spam"}).RequireSuccess()

	f.reported.Delete(crew.Path).RequireSuccess()

	assert.Nil(t, f.listReports("")[0].Content)
}

func TestReportOfADeletedTargetDoesNotGetThePreviousReportsContent(t *testing.T) {
	f := newFixture(t)
	crew := f.reported.CreateCrew(f.reporter)
	message := f.reported.SendMessage(crew, "Buy my kite")
	reportRider(f.reporter, f.reported.UserID).RequireSuccess()
	f.reporter.Post("/reports", test.JSON{"targetType": "message", "targetId": message.ID, "reason": "spam"}).RequireSuccess()

	f.reported.Delete(crew.Path).RequireSuccess()

	assert.Nil(t, f.listReports("")[1].Content)
}

func TestDismissingResolvesEveryReportOfTheTarget(t *testing.T) {
	f := newFixture(t)
	reportRider(f.reporter, f.reported.UserID).RequireSuccess()
	reportRider(f.moderator, f.reported.UserID).RequireSuccess()

	f.resolveFirstReport("dismissed").RequireSuccess()

	assert.Empty(t, f.listReports(""))
	assert.Len(t, f.listReports("?status=dismissed"), 2)
}

func TestRiderCannotBeHidden(t *testing.T) {
	f := newFixture(t)
	reportRider(f.reporter, f.reported.UserID).RequireSuccess()

	f.resolveFirstReport("hidden").RequireError(apierror.InvalidRequest)
}

func TestBlockIsListedUntilItIsRemoved(t *testing.T) {
	f := newFixture(t)

	f.reporter.BlockRider(f.reported)
	require.Equal(t, f.reported.UserID, f.listBlocks()[0].UserID)
	f.reporter.Delete("/blocks/" + f.reported.UserID.String()).RequireSuccess()

	assert.Empty(t, f.listBlocks())
}

func TestRiderCannotBlockThemselves(t *testing.T) {
	rider := newFixture(t).reporter

	rider.Put("/blocks/"+rider.UserID.String(), nil).RequireError(apierror.InvalidRequest)
}
