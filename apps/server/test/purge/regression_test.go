package purge_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/test"
)

func TestACrewOwnerWithSessionsClipsReportsAndMessagesIsDeletedCompletely(t *testing.T) {
	server := test.NewServer(t)
	r := riders{server: server, target: server.CreateRider(), other: server.CreateRider()}
	crew := r.target.CreateCrew(r.other)
	r.target.UploadSession(test.KiteTrickID)
	r.target.SendMessage(crew, "Wind is on")
	clip := r.target.PublishClip(test.BuildVideo(t, 1))
	r.target.Post("/reports", test.JSON{"targetType": "user", "targetId": r.other.UserID, "reason": "spam"}).RequireSuccess()
	r.other.Post("/reports", test.JSON{"targetType": "clip", "targetId": clip.ID, "reason": "spam"}).RequireSuccess()

	r.deleteAndPurge(t)

	for _, table := range r.listTables(t, allTablesQuery) {
		assert.Empty(t, r.listTargetRows(t, table), "table %s", table)
	}
	assert.Empty(t, server.ListMediaFiles())
	messages := r.other.ListMessages(crew)
	require.Len(t, messages, 1)
	assert.Nil(t, messages[0].SenderID, "the app shows a message without a sender as from a deleted rider")
}
