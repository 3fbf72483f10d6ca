package database_test

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"

	"spindrift/server/internal/database"
	"spindrift/server/test"
)

const concurrentReadCount = 200

type readResult struct {
	values []int
	err    error
}

func scanInteger(row pgx.Row) (value int, err error) {
	err = row.Scan(&value)
	return value, err
}

func readIntegers(t *testing.T, reader *database.Reader, query string, argument any) readResult {
	values, err := database.QueryRows(t.Context(), reader, scanInteger, query, argument)
	return readResult{values, err}
}

func TestConcurrentReadsEachGetTheirOwnRows(t *testing.T) {
	t.Parallel()
	reader := test.NewServer(t).Reader

	results := test.RunConcurrently(concurrentReadCount, func(index int) readResult {
		return readIntegers(t, reader, "SELECT generate_series($1::int, $1 + 1)", index)
	})

	for index, result := range results {
		assert.Equal(t, readResult{values: []int{index, index + 1}}, result)
	}
}

func TestFailingReadDoesNotAffectConcurrentOnes(t *testing.T) {
	t.Parallel()
	reader := test.NewServer(t).Reader
	for name, failing := range map[string]struct {
		query    string
		argument any
	}{
		"invalid SQL":      {"SELECT $1::int FROM missing_table", 1},
		"invalid argument": {"SELECT $1::int", struct{}{}},
		"invalid text":     {"SELECT length($1::text)", "\xff"},
		"second row fails": {"SELECT 1 / (2 - n) FROM generate_series(1, $1::int) n", 2},
		"scan fails":       {"SELECT $1::text", "not an integer"},
	} {
		t.Run(name, func(t *testing.T) {
			isFailing := func(index int) bool { return index%10 == 5 }

			results := test.RunConcurrently(concurrentReadCount, func(index int) readResult {
				if isFailing(index) {
					return readIntegers(t, reader, failing.query, failing.argument)
				}
				return readIntegers(t, reader, "SELECT $1::int", index)
			})

			for index, result := range results {
				if isFailing(index) {
					assert.Error(t, result.err)
				} else {
					assert.Equal(t, readResult{values: []int{index}}, result)
				}
			}
		})
	}
}
