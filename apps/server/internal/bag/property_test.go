package bag_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"spindrift/server/internal/bag"
	"spindrift/server/internal/sessions"
	"spindrift/server/internal/user"
	"spindrift/server/test"
)

var trickIDs = []string{test.KiteTrickID, test.OtherKiteTrickID}

// model holds the marks and attempts that the server is expected to have.
type model struct {
	server   *test.Server
	rider    *test.Client
	marks    map[string]bag.MarkFields
	attempts map[uuid.UUID]sessions.Attempt
	// uploads includes deleted sessions, so that later requests target them too.
	uploads    []sessions.SessionUpload
	deletedIDs map[uuid.UUID]bool
}

func (m *model) drawAttempt(t *rapid.T) sessions.AttemptFields {
	return sessions.AttemptFields{
		TrickID: rapid.SampledFrom(trickIDs).Draw(t, "trickID"),
		Result:  rapid.SampledFrom([]string{"landed", "landed", "landed", "bailed"}).Draw(t, "result"),
		At:      m.drawTime(t),
	}
}

// drawTime has a small range, so that marks and attempts tie.
func (m *model) drawTime(t *rapid.T) int64 {
	return m.server.Clock.Now().UnixMilli() - rapid.Int64Range(0, 5).Draw(t, "age")
}

func (m *model) drawUpload(t *rapid.T) sessions.SessionUpload {
	return m.uploads[rapid.IntRange(0, len(m.uploads)-1).Draw(t, "uploadIndex")]
}

func (m *model) drawAttemptPath(t *rapid.T) (sessionID, attemptID uuid.UUID, path string) {
	upload := m.drawUpload(t)
	attemptID = upload.Attempts[rapid.IntRange(0, len(upload.Attempts)-1).Draw(t, "attemptIndex")].ID
	return upload.ID, attemptID, "/sessions/" + upload.ID.String() + "/attempts/" + attemptID.String()
}

func (m *model) uploadSession(t *rapid.T) {
	upload := m.server.BuildSession()
	for range rapid.IntRange(4, 12).Draw(t, "attemptCount") {
		attempt := sessions.AttemptUpload{ID: uuid.New(), AttemptFields: m.drawAttempt(t)}
		upload.Attempts = append(upload.Attempts, attempt)
		m.attempts[attempt.ID] = sessions.Attempt{SessionID: upload.ID, AttemptFields: attempt.AttemptFields}
	}
	m.uploads = append(m.uploads, upload)
	m.rider.Post("/sessions", upload).RequireSuccess()
}

func (m *model) replayUpload(t *rapid.T) { m.rider.Post("/sessions", m.drawUpload(t)).RequireSuccess() }

func (m *model) deleteSession(t *rapid.T) {
	sessionID := m.drawUpload(t).ID
	m.deletedIDs[sessionID] = true
	maps.DeleteFunc(m.attempts, func(_ uuid.UUID, attempt sessions.Attempt) bool { return attempt.SessionID == sessionID })
	m.rider.Delete("/sessions/" + sessionID.String()).RequireSuccess()
}

func (m *model) saveAttempt(t *rapid.T) {
	sessionID, attemptID, path := m.drawAttemptPath(t)
	fields := m.drawAttempt(t)
	if !m.deletedIDs[sessionID] && !m.deletedIDs[attemptID] {
		m.attempts[attemptID] = sessions.Attempt{SessionID: sessionID, AttemptFields: fields}
	}
	m.rider.Put(path, fields).RequireSuccess()
}

func (m *model) deleteAttempt(t *rapid.T) {
	_, attemptID, path := m.drawAttemptPath(t)
	m.deletedIDs[attemptID] = true
	delete(m.attempts, attemptID)
	m.rider.Delete(path).RequireSuccess()
}

func (m *model) toggleMark(t *rapid.T) {
	trickID := rapid.SampledFrom(trickIDs).Draw(t, "trickID")
	if _, isMarked := m.marks[trickID]; isMarked {
		delete(m.marks, trickID)
		m.rider.Delete("/marks/" + trickID).RequireSuccess()
		return
	}
	m.marks[trickID] = bag.MarkFields{Source: "manual", MarkedAt: m.drawTime(t)}
	m.rider.Put("/marks/"+trickID, m.marks[trickID]).RequireSuccess()
}

// deriveEntries is a full derivation that shares no code with the server's.
func (m *model) deriveEntries() []bag.BagEntry {
	entries := []bag.BagEntry{}
	for _, trickID := range trickIDs {
		var times []int64
		sessionIDs := map[uuid.UUID]bool{}
		for _, attempt := range m.attempts {
			if attempt.TrickID == trickID && attempt.Result == "landed" {
				times = append(times, attempt.At)
				sessionIDs[attempt.SessionID] = true
			}
		}
		entry := bag.BagEntry{TrickID: trickID, State: "landed", LandCount: len(times), SessionCount: len(sessionIDs)}
		if len(times) >= 10 && len(sessionIDs) >= 3 {
			entry.State = "mastered"
		}
		mark, isMarked := m.marks[trickID]
		switch {
		case isMarked && (len(times) == 0 || mark.MarkedAt <= slices.Min(times)):
			entry.FirstLandedAt, entry.Source = mark.MarkedAt, mark.Source
		case len(times) > 0:
			entry.FirstLandedAt, entry.Source = slices.Min(times), "session"
		default:
			continue
		}
		entries = append(entries, entry)
	}
	return entries
}

func (m *model) checkBag(t *rapid.T) {
	actual := m.rider.GetBag()
	require.Equal(t, m.deriveEntries(), actual.Entries)

	var account user.User
	require.NoError(t, m.server.DB.Take(&account, "id = ?", m.rider.UserID).Error)
	require.InDelta(t, actual.Points, account.Points, 0)
}

func TestStoredBagEqualsAFullDerivation(t *testing.T) {
	test.ConfigureRapid(t, 12)
	server := test.NewServer(t)
	rapid.Check(t, func(t *rapid.T) {
		m := &model{
			server: server, rider: server.CreateRider(), marks: map[string]bag.MarkFields{},
			attempts: map[uuid.UUID]sessions.Attempt{}, deletedIDs: map[uuid.UUID]bool{},
		}
		for range 3 {
			m.uploadSession(t)
		}
		t.Repeat(map[string]func(*rapid.T){
			"uploadSession": m.uploadSession,
			"replayUpload":  m.replayUpload,
			"deleteSession": m.deleteSession,
			"saveAttempt":   m.saveAttempt,
			"deleteAttempt": m.deleteAttempt,
			"toggleMark":    m.toggleMark,
			"":              m.checkBag,
		})
	})
}
