package crews_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/crews"
	"spindrift/server/test"
)

type fixture struct {
	server        *test.Server
	owner, member *test.Client
	crew          test.Crew
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := test.NewServer(t)
	owner, member := server.CreateRider(), server.CreateRider()
	return fixture{server: server, owner: owner, member: member, crew: owner.CreateCrew(member)}
}

func waitForBlockedQueries(t *testing.T, server *test.Server, expectedCount int) {
	require.Eventually(t, func() bool {
		var blockedCount int
		const query = "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
		return server.DB.Raw(query).Scan(&blockedCount).Error == nil && blockedCount == expectedCount
	}, test.EventTimeout, 10*time.Millisecond)
}

func TestInviteCodeHasNoLookAlikeCharacters(t *testing.T) {
	assert.Regexp(t, "^[2-9A-HJKMNP-Z]{6}$", newFixture(t).crew.InviteCode)
}

func TestOnlyTheOwnerGetsTheInviteCode(t *testing.T) {
	assert.Nil(t, newFixture(t).member.ListCrews()[0].InviteCode)
}

func TestRepeatedCreateChangesNothing(t *testing.T) {
	f := newFixture(t)
	expected := f.owner.ListCrews()

	f.owner.Put(f.crew.Path, test.JSON{"name": "Dawn Raiders"}).RequireSuccess()

	assert.Equal(t, expected, f.owner.ListCrews())
}

func TestRepeatedJoinChangesNothing(t *testing.T) {
	f := newFixture(t)
	expected := f.owner.ListCrews()

	f.member.JoinCrew(f.crew.InviteCode).RequireSuccess()

	assert.Equal(t, expected, f.owner.ListCrews())
}

func TestNameLengthIsCheckedAfterTrimming(t *testing.T) {
	newFixture(t).owner.Put("/crews/"+uuid.NewString(), test.JSON{"name": "  A  "}).RequireError(apierror.InvalidRequest)
}

func TestInviteCodeIgnoresCaseAndSeparators(t *testing.T) {
	f := newFixture(t)
	code := strings.ToLower(f.crew.InviteCode)

	result := test.DecodeBody[crews.JoinResult](f.server.CreateRider().JoinCrew(" " + code[:3] + "- " + code[3:]))

	assert.Equal(t, f.crew.ID, result.CrewID)
}

func TestGuessesAreRateLimited(t *testing.T) {
	f := newFixture(t)
	guesser := f.server.CreateRider()
	for range crews.MaxJoinsPerHour {
		guesser.JoinCrew("000000").RequireError(crews.InvalidInviteCode)
	}

	guesser.JoinCrew(f.crew.InviteCode).RequireError(apierror.RateLimited)
}

func TestMemberLimitHoldsUnderConcurrentJoins(t *testing.T) {
	f := newFixture(t)
	riders := test.RunConcurrently(60, func(int) *test.Client { return f.server.CreateRider() })

	responses := test.RunConcurrently(len(riders), func(index int) test.Response { return riders[index].JoinCrew(f.crew.InviteCode) })

	assert.Equal(t, map[int]int{http.StatusOK: 48, http.StatusConflict: 12}, test.CountStatuses(responses))
	assert.Equal(t, crews.MaxMemberCount, f.owner.ListCrews()[0].MemberCount)
}

func TestCrewsPerRiderAreLimited(t *testing.T) {
	f := newFixture(t)
	for range crews.MaxCrewsPerRider - 1 {
		f.owner.CreateCrew()
	}

	f.owner.Put("/crews/"+uuid.NewString(), test.JSON{"name": "One more"}).RequireError(crews.TooManyCrews)
}

func TestRemovalRotatesTheInviteCode(t *testing.T) {
	f := newFixture(t)

	f.owner.RemoveMember(f.crew, f.member).RequireSuccess()

	f.member.JoinCrew(f.crew.InviteCode).RequireError(crews.InvalidInviteCode)
}

func TestRemovedMemberIsToldOverTheSocket(t *testing.T) {
	f := newFixture(t)
	socket := f.member.OpenSocket(f.crew)

	f.owner.RemoveMember(f.crew, f.member).RequireSuccess()

	assert.Equal(t, f.crew.ID, socket.RequireEvent("crew:changed").CrewID)
}

func TestMemberCannotRemoveOrDelete(t *testing.T) {
	f := newFixture(t)

	f.member.RemoveMember(f.crew, f.owner).RequireError(apierror.Forbidden)
	f.member.Delete(f.crew.Path).RequireError(apierror.Forbidden)
}

func TestOwnerDeletesTheCrewForEveryone(t *testing.T) {
	f := newFixture(t)
	f.member.SendMessage(f.crew, "Hello")

	f.owner.Delete(f.crew.Path).RequireSuccess()

	assert.Empty(t, f.member.ListCrews())
}

func TestCrewPassesToTheLongestStandingMember(t *testing.T) {
	departures := map[string]func(f fixture) test.Response{
		"leaving":          func(f fixture) test.Response { return f.owner.RemoveMember(f.crew, f.owner) },
		"account deletion": func(f fixture) test.Response { return f.owner.Delete("/me") },
	}
	for name, depart := range departures {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.server.CreateRider().JoinCrew(f.crew.InviteCode).RequireSuccess()

			depart(f).RequireSuccess()

			assert.Equal(t, f.member.UserID, f.member.ListCrews()[0].OwnerID)
		})
	}
}

func TestLastMemberLeavingDeletesTheCrew(t *testing.T) {
	f := newFixture(t)

	f.member.RemoveMember(f.crew, f.member).RequireSuccess()
	f.owner.RemoveMember(f.crew, f.owner).RequireSuccess()

	f.member.JoinCrew(f.crew.InviteCode).RequireError(crews.InvalidInviteCode)
}

func TestConcurrentAccountDeletionsDoNotDeadlock(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	// Each deletion deletes a crew that holds a message of the other rider.
	riders := []*test.Client{server.CreateRider(), server.CreateRider()}
	for index, owner := range riders {
		formerMember := riders[1-index]
		crew := owner.CreateCrew(formerMember)
		formerMember.SendMessage(crew, "Goodbye")
		formerMember.RemoveMember(crew, formerMember).RequireSuccess()
	}
	server.WaitForPushes()
	// The barrier makes both transactions reach the messages at the same time.
	barrier := server.DB.Begin()
	defer barrier.Rollback()
	require.NoError(t, barrier.Exec("SELECT FROM messages FOR UPDATE").Error)

	responses := make(chan test.Response, len(riders))
	for _, rider := range riders {
		go func() { responses <- rider.Delete("/me") }()
	}
	waitForBlockedQueries(t, server, len(riders))
	barrier.Rollback()

	assert.Equal(t, map[int]int{http.StatusNoContent: 2}, test.CountStatuses([]test.Response{<-responses, <-responses}))
}
