package database_test

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"

	"spindrift/server/internal/database"
	"spindrift/server/test"
)

const concurrentReadCount = 200

var countdownQuery = database.NewListQuery([]string{"start int"}, "SELECT n FROM generate_series(1, request.start) n ORDER BY n DESC")

type readResult struct {
	values []int
	err    error
}

func readIntegers(t *testing.T, reader *database.Reader, query database.ListQuery, argument any) readResult {
	var value int
	values, err := database.QueryRows(t.Context(), reader, query, []any{argument}, []any{&value}, func() (int, error) {
		if value < 0 {
			return 0, errors.New("value is negative")
		}
		return value, nil
	})
	return readResult{values, err}
}

func TestConcurrentReadsEachGetTheirOwnRowsInOrder(t *testing.T) {
	t.Parallel()
	reader := test.NewServer(t).Reader
	expectedValues := [][]int{{}, {1}, {2, 1}, {3, 2, 1}}

	results := test.RunConcurrently(concurrentReadCount, func(index int) readResult {
		return readIntegers(t, reader, countdownQuery, index%len(expectedValues))
	})

	for index, result := range results {
		assert.Equal(t, readResult{values: expectedValues[index%len(expectedValues)]}, result)
	}
}

func TestFailingReadDoesNotAffectConcurrentOnes(t *testing.T) {
	t.Parallel()
	reader := test.NewServer(t).Reader
	// For the argument "2", the query returns 3 and 6. For "1" it divides by zero in its second row.
	divisionQuery := database.NewListQuery([]string{"divisor text"}, "SELECT 6 / (request.divisor::int - n) FROM generate_series(0, 1) n")
	for name, failing := range map[string]struct {
		query    database.ListQuery
		argument any
	}{
		"invalid SQL":      {database.NewListQuery([]string{"id int"}, "SELECT id FROM missing_table"), 1},
		"scan fails":       {database.NewListQuery([]string{"name text"}, "SELECT request.name"), "not an integer"},
		"invalid argument": {divisionQuery, struct{}{}},
		"invalid text":     {divisionQuery, "\xff"},
		"second row fails": {divisionQuery, "1"},
		"buildItem fails":  {divisionQuery, "-2"},
	} {
		t.Run(name, func(t *testing.T) {
			isFailing := func(index int) bool { return index%10 == 5 }

			results := test.RunConcurrently(concurrentReadCount, func(index int) readResult {
				if isFailing(index) {
					return readIntegers(t, reader, failing.query, failing.argument)
				}
				return readIntegers(t, reader, divisionQuery, "2")
			})

			for index, result := range results {
				if isFailing(index) {
					assert.Error(t, result.err)
				} else {
					assert.Equal(t, readResult{values: []int{3, 6}}, result)
				}
			}
		})
	}
}
