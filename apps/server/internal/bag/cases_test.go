package bag_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/bag"
	"spindrift/server/internal/catalog"
	"spindrift/server/internal/sessions"
	"spindrift/server/internal/user"
	"spindrift/server/test"
)

type bagCase struct {
	Name     string
	Bands    map[string]catalog.Band
	Marks    []bag.TrickMark
	Attempts []struct {
		SessionID string
		sessions.AttemptFields
	}
	Expected json.RawMessage
}

type sharedCases struct {
	Bags   []bagCase
	Levels []struct {
		Points float64
		Level  int
	}
}

func loadSharedCases(t *testing.T) sharedCases {
	content, err := os.ReadFile("../../../../packages/domain/src/bag/bag-cases.json")
	require.NoError(t, err)
	var cases sharedCases
	require.NoError(t, json.Unmarshal(content, &cases))
	require.NotEmpty(t, cases.Bags)
	require.NotEmpty(t, cases.Levels)
	return cases
}

// storeCase inserts rows directly, because the tricks of the cases are not in the catalogue.
func storeCase(t *testing.T, tx *user.Tx, bagCase bagCase, sessionFields sessions.SessionFields) error {
	var trickIDs []string
	for _, mark := range bagCase.Marks {
		mark.UserID = tx.User.ID
		require.NoError(t, tx.DB.Create(&mark).Error)
		trickIDs = append(trickIDs, mark.TrickID)
	}
	sessionIDs := map[string]uuid.UUID{}
	for _, attempt := range bagCase.Attempts {
		if _, isStored := sessionIDs[attempt.SessionID]; !isStored {
			sessionFields.ID = uuid.New()
			sessionIDs[attempt.SessionID] = sessionFields.ID
			require.NoError(t, tx.DB.Create(&sessions.Session{UserID: tx.User.ID, SessionFields: sessionFields}).Error)
		}
		require.NoError(t, tx.DB.Create(&sessions.Attempt{
			UserID: tx.User.ID, ID: uuid.New(), SessionID: sessionIDs[attempt.SessionID], AttemptFields: attempt.AttemptFields,
		}).Error)
		trickIDs = append(trickIDs, attempt.TrickID)
	}
	return bag.RecomputeEntries(tx, trickIDs...)
}

func TestSharedBagCases(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	for _, bagCase := range loadSharedCases(t).Bags {
		t.Run(bagCase.Name, func(t *testing.T) {
			rider := server.CreateRider()
			require.NoError(t, server.Users.RunWrite(t.Context(), rider.UserID, func(tx *user.Tx) error {
				return storeCase(t, tx, bagCase, server.BuildSession().SessionFields)
			}))

			entries := rider.GetBag().Entries
			points := bag.ComputePoints(entries, func(trickID string) catalog.Band { return bagCase.Bands[trickID] })

			actual, err := json.Marshal(bag.Bag{Entries: entries, Points: points, Level: bag.ComputeLevel(points)})
			require.NoError(t, err)
			assert.JSONEq(t, string(bagCase.Expected), string(actual))
		})
	}
}

func TestSharedLevelCases(t *testing.T) {
	for _, levelCase := range loadSharedCases(t).Levels {
		assert.Equal(t, levelCase.Level, bag.ComputeLevel(levelCase.Points), "points: %g", levelCase.Points)
	}
}
