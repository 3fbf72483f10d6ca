package deletion_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"spindrift/server/test"
)

func TestDeletionNotifiesCrewMembers(t *testing.T) {
	server := test.NewServer(t)
	rider, member := server.CreateRider(), server.CreateRider()
	crew := member.CreateCrew(rider)
	socket := member.OpenSocket(crew)

	rider.Delete("/me").RequireSuccess()

	assert.Equal(t, crew.ID, socket.RequireEvent("crew:changed").CrewID)
}

func TestDeletionNotifiesAFormerCrewThatHoldsTheRidersMessages(t *testing.T) {
	server := test.NewServer(t)
	rider, member := server.CreateRider(), server.CreateRider()
	crew := member.CreateCrew(rider)
	rider.SendMessage(crew, "Wind is on")
	rider.RemoveMember(crew, rider).RequireSuccess()
	socket := member.OpenSocket(crew)

	rider.Delete("/me").RequireSuccess()

	assert.Equal(t, crew.ID, socket.RequireEvent("crew:changed").CrewID)
}

func TestDeletionNotifiesEachOfSeveralCrews(t *testing.T) {
	server := test.NewServer(t)
	rider, member := server.CreateRider(), server.CreateRider()
	first, second := member.CreateCrew(rider), member.CreateCrew(rider)
	socket := member.OpenSocket(first, second)

	rider.Delete("/me").RequireSuccess()

	actual := []uuid.UUID{socket.RequireEvent("crew:changed").CrewID, socket.RequireEvent("crew:changed").CrewID}
	assert.ElementsMatch(t, []uuid.UUID{first.ID, second.ID}, actual)
}
