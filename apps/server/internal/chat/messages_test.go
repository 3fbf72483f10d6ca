package chat_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/chat"
	"spindrift/server/test"
)

type fixture struct {
	server        *test.Server
	owner, member *test.Client
	crew          test.Crew
}

func newFixture(t *testing.T, configure ...func(*test.Options)) fixture {
	t.Parallel()
	server := test.NewServer(t, configure...)
	owner, member := server.CreateRider(), server.CreateRider()
	return fixture{server: server, owner: owner, member: member, crew: owner.CreateCrew(member)}
}

func listSequenceNumbers(messages []chat.Message) []int64 {
	var sequenceNumbers []int64
	for _, message := range messages {
		sequenceNumbers = append(sequenceNumbers, message.SequenceNumber)
	}
	return sequenceNumbers
}

func TestConcurrentRetriesStoreOneMessage(t *testing.T) {
	f := newFixture(t)
	path := f.crew.Path + "/messages/" + uuid.NewString()

	for _, response := range test.RunConcurrently(8, func(int) test.Response { return f.owner.Put(path, test.JSON{"text": "Once"}) }) {
		response.RequireSuccess()
	}

	assert.Len(t, f.member.ListMessages(f.crew), 1)
}

func TestConcurrentMessagesGetConsecutiveSequenceNumbers(t *testing.T) {
	f := newFixture(t)
	senders := []*test.Client{f.owner, f.member}

	test.RunConcurrently(10, func(index int) test.Response { return senders[index%2].PutMessage(f.crew, "Hello") })

	assert.Equal(t, []int64{1, 2, 3, 4, 5, 6, 7, 8, 9, 10}, listSequenceNumbers(f.owner.ListMessages(f.crew)))
}

func TestAnotherRidersMessageIDIsRefused(t *testing.T) {
	f := newFixture(t)
	message := f.owner.SendMessage(f.crew, "Original")

	f.member.Put(f.crew.Path+"/messages/"+message.ID.String(), test.JSON{"text": "Other"}).RequireError(apierror.InvalidRequest)
}

func TestPaging(t *testing.T) {
	f := newFixture(t)
	for range 5 {
		f.owner.SendMessage(f.crew, "Hello")
	}
	cases := []struct {
		query           string
		expected        []int64
		expectedHasMore bool
	}{
		{"limit=2", []int64{4, 5}, true},
		{"limit=2&before=3", []int64{1, 2}, false},
		{"limit=2&after=0", []int64{1, 2}, true},
		{"limit=2&after=3", []int64{4, 5}, false},
		{"after=5", nil, false},
	}
	for _, testCase := range cases {
		page := test.DecodeBody[chat.MessagePage](f.member.Get(f.crew.Path + "/messages?" + testCase.query))
		assert.Equal(t, testCase.expected, listSequenceNumbers(page.Messages), testCase.query)
		assert.Equal(t, testCase.expectedHasMore, page.HasMore, testCase.query)
	}
}

func TestTextIsTrimmedAndKeepsItsLines(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, "Olá\n'; 🤙", f.owner.SendMessage(f.crew, "  Olá\r\n'; 🤙\a \n").Text)
}

func TestTextLengthIsLimited(t *testing.T) {
	f := newFixture(t)

	f.owner.PutMessage(f.crew, strings.Repeat("é", chat.MaxTextLength)).RequireSuccess()
	f.owner.PutMessage(f.crew, strings.Repeat("é", chat.MaxTextLength+1)).RequireError(apierror.InvalidRequest)
	f.owner.PutMessage(f.crew, " \n ").RequireError(apierror.InvalidRequest)
}

func TestSendingIsRateLimited(t *testing.T) {
	f := newFixture(t)
	for range chat.MaxMessagesPerMinute {
		f.owner.SendMessage(f.crew, "Hello")
	}

	f.owner.PutMessage(f.crew, "Hello").RequireError(apierror.RateLimited)
}

func TestHiddenMessageLosesItsText(t *testing.T) {
	f := newFixture(t)

	f.server.HideMessage(f.owner.SendMessage(f.crew, "Spam"))

	actual := f.member.ListMessages(f.crew)[0]
	assert.Equal(t, chat.StatusHidden, actual.Status)
	assert.Empty(t, actual.Text)
}

func TestNonMemberCannotReportAMessage(t *testing.T) {
	f := newFixture(t)
	message := f.owner.SendMessage(f.crew, "Hello")

	f.server.CreateRider().Post("/reports", test.JSON{"targetType": "message", "targetId": message.ID, "reason": "spam"}).
		RequireError(apierror.NotFound)
}

func TestHistoryWithholdsABlockedRidersText(t *testing.T) {
	f := newFixture(t)
	f.owner.SendMessage(f.crew, "Hello")

	f.member.BlockRider(f.owner)

	actual := f.member.ListMessages(f.crew)[0]
	assert.Equal(t, chat.StatusBlocked, actual.Status)
	assert.Empty(t, actual.Text)
}

func TestDeletedRidersMessageStaysWithoutASender(t *testing.T) {
	f := newFixture(t)
	expected := f.owner.SendMessage(f.crew, "Goodbye")
	expected.SenderID, expected.SenderName = nil, ""

	f.owner.Delete("/me").RequireSuccess()

	assert.Equal(t, []chat.Message{expected}, f.member.ListMessages(f.crew))
}

func TestExportHasOnlyTheRidersMessages(t *testing.T) {
	f := newFixture(t)
	f.owner.SendMessage(f.crew, "Mine")
	f.member.SendMessage(f.crew, "Theirs")

	export := test.DecodeBody[struct{ Messages []chat.Message }](f.owner.Get("/me/export"))

	require.Len(t, export.Messages, 1)
	assert.Equal(t, "Mine", export.Messages[0].Text)
}
