package crews_test

import (
	"fmt"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"spindrift/server/internal/chat"
	"spindrift/server/internal/crews"
	"spindrift/server/test"
)

func renameRider(rider *test.Client, name string) {
	rider.Put("/me", test.JSON{"displayName": name}).RequireSuccess()
}

func TestUnreadCountHasOthersMessagesAfterTheReadMark(t *testing.T) {
	f := newFixture(t)
	first := f.owner.SendMessage(f.crew, "First")
	f.member.SendMessage(f.crew, "Own")
	f.owner.SendMessage(f.crew, "Last")

	f.member.MarkRead(f.crew, first.SequenceNumber).RequireSuccess()

	summary := f.member.ListCrews()[0]
	assert.Equal(t, 1, summary.UnreadCount)
	assert.Equal(t, "Last", summary.LastMessage.Text)
}

func TestListOmitsMessagesOfABlockedRider(t *testing.T) {
	f := newFixture(t)
	f.owner.SendMessage(f.crew, "Hello")

	f.member.BlockRider(f.owner)

	summary := f.member.ListCrews()[0]
	assert.Zero(t, summary.UnreadCount)
	assert.Nil(t, summary.LastMessage)
}

func TestCrewWithoutMessagesDoesNotGetThePreviousCrewsPreview(t *testing.T) {
	f := newFixture(t)
	f.owner.SendMessage(f.crew, "Hello")

	f.member.CreateCrew()

	assert.Nil(t, f.member.ListCrews()[1].LastMessage)
}

func TestUnreadCountStopsAt100(t *testing.T) {
	f := newFixture(t)
	other := f.server.CreateRider()
	other.JoinCrew(f.crew.InviteCode).RequireSuccess()

	for range 51 {
		f.owner.SendMessage(f.crew, "Wind is on")
		other.SendMessage(f.crew, "Coming")
	}

	assert.Equal(t, 100, f.member.ListCrews()[0].UnreadCount)
}

func TestPreviewHasTheSendersCurrentName(t *testing.T) {
	f := newFixture(t)
	f.owner.SendMessage(f.crew, "Hello")

	renameRider(f.owner, "Noor")

	assert.Equal(t, "Noor", f.member.ListCrews()[0].LastMessage.SenderName)
}

func TestPreviewHasAFormerMembersCurrentName(t *testing.T) {
	f := newFixture(t)
	f.member.SendMessage(f.crew, "Goodbye")
	f.member.RemoveMember(f.crew, f.member).RequireSuccess()

	renameRider(f.member, "Noor")

	assert.Equal(t, "Noor", f.owner.ListCrews()[0].LastMessage.SenderName)
}

func TestPreviewLosesTheNameOfADeletedFormerMember(t *testing.T) {
	f := newFixture(t)
	message := f.member.SendMessage(f.crew, "Goodbye")
	f.member.RemoveMember(f.crew, f.member).RequireSuccess()

	f.member.Delete("/me").RequireSuccess()

	assert.Equal(t, &crews.MessagePreview{Text: "Goodbye", SentAt: message.SentAt}, f.owner.ListCrews()[0].LastMessage)
}

// computeSummary derives a member's summary from the chat and the member list as they see them.
func (f fixture) computeSummary(t require.TestingT, member *test.Client) crews.CrewSummary {
	var lastReadSequenceNumber int64
	require.NoError(t, f.server.DB.Raw("SELECT last_read_sequence_number FROM crew_members WHERE user_id = ?", member.UserID).
		Scan(&lastReadSequenceNumber).Error)
	summary := crews.CrewSummary{MemberCount: len(test.DecodeBody[crews.MemberList](member.Get(f.crew.Path + "/members")).Members)}
	for _, message := range member.ListMessages(f.crew) {
		if message.Status != chat.StatusVisible {
			continue
		}
		summary.LastMessage = &crews.MessagePreview{
			SenderID: message.SenderID, SenderName: message.SenderName, Text: fmt.Sprintf("%.140s", message.Text), SentAt: message.SentAt,
		}
		isOwn := message.SenderID != nil && *message.SenderID == member.UserID
		if message.SequenceNumber > lastReadSequenceNumber && !isOwn {
			summary.UnreadCount++
		}
	}
	return summary
}

func (f fixture) requireCurrentSummaries(t require.TestingT, members []*test.Client) {
	for _, member := range members {
		stored := member.ListCrews()[0]
		actual := crews.CrewSummary{MemberCount: stored.MemberCount, UnreadCount: stored.UnreadCount, LastMessage: stored.LastMessage}
		require.Equal(t, f.computeSummary(t, member), actual)
	}
}

func TestSummariesAgreeWithTheChatAfterAnyHistory(t *testing.T) {
	test.ConfigureRapid(t, 8)
	server := test.NewServer(t)
	rapid.Check(t, func(t *rapid.T) {
		members := []*test.Client{server.CreateRider(), server.CreateRider(), server.CreateRider()}
		f := fixture{server: server, crew: members[0].CreateCrew(members[1:]...)}
		messages := []chat.Message{members[0].SendMessage(f.crew, "First")}

		for stepIndex := range 20 {
			shuffled := rapid.Permutation(members).Draw(t, "members")
			member, other := shuffled[0], shuffled[1]
			message := rapid.SampledFrom(messages[max(0, len(messages)-3):]).Draw(t, "message")
			replaceMember := func() {
				newMember := server.CreateRider()
				newMember.JoinCrew(f.crew.InviteCode).RequireSuccess()
				members[slices.Index(members, member)] = newMember
			}
			switch rapid.SampledFrom([]string{"send", "send", "read", "block", "unblock", "hide", "rename", "leave", "delete"}).Draw(t, "action") {
			case "send":
				messages = append(messages, member.SendMessage(f.crew, strings.Repeat("é", 130+stepIndex)))
			case "read":
				member.MarkRead(f.crew, message.SequenceNumber).RequireSuccess()
			case "block":
				member.BlockRider(other)
			case "unblock":
				member.UnblockRider(other)
			case "hide":
				server.HideMessage(message)
			case "rename":
				renameRider(member, fmt.Sprintf("Rider %d", stepIndex))
			case "leave":
				member.RemoveMember(f.crew, member).RequireSuccess()
				replaceMember()
			case "delete":
				member.Delete("/me").RequireSuccess()
				replaceMember()
			}
			f.requireCurrentSummaries(t, members)
		}
	})
}

func TestSummariesAgreeWithTheChatAfterConcurrentChanges(t *testing.T) {
	changes := map[string]func(f fixture, earlier chat.Message){
		"read mark": func(f fixture, earlier chat.Message) {
			f.member.MarkRead(f.crew, earlier.SequenceNumber).RequireSuccess()
		},
		"block":  func(f fixture, _ chat.Message) { f.member.BlockRider(f.owner) },
		"rename": func(f fixture, _ chat.Message) { renameRider(f.owner, "Noor") },
		"hiding": func(f fixture, earlier chat.Message) { f.server.HideMessage(earlier) },
	}
	for name, change := range changes {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			earlier := f.owner.SendMessage(f.crew, "Earlier")
			// This transaction is a send that has updated the summaries and has not committed.
			send := f.server.DB.Begin()
			defer send.Rollback()
			messageID := uuid.New()
			require.NoError(t, send.Exec("UPDATE crews SET last_sequence_number = 2").Error)
			require.NoError(t, send.Exec("INSERT INTO messages VALUES (?, ?, 2, ?, 'Later', now(), false, false)",
				messageID, f.crew.ID, f.owner.UserID).Error)
			require.NoError(t, crews.AddMessageToSummaries(send, messageID))

			var group sync.WaitGroup
			group.Go(func() { change(f, earlier) })
			waitForBlockedQueries(t, f.server, 1)
			require.NoError(t, send.Commit().Error)
			group.Wait()

			f.requireCurrentSummaries(t, []*test.Client{f.owner, f.member})
		})
	}
}
