package database

import (
	"context"
	"database/sql"
	"encoding/binary"
	"fmt"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

const (
	// poolSizePerPipeline leaves three quarters of the pool to writes and jobs.
	poolSizePerPipeline = 4
	// initialRowCapacity holds a page of 20 rows and the row that shows whether another page exists.
	initialRowCapacity = 21
)

// Reader sends the list queries of concurrent requests in one round trip, with one statement for
// each distinct query. PostgreSQL still reads each request's rows separately.
type Reader struct {
	pool      *sql.DB
	pipelines []Batcher[read]
	readCount atomic.Int64
}

type read struct {
	query     ListQuery
	arguments []any
	// destinations ends in nil, which skips the position column.
	destinations []any
	addRow       func() error
	hasSucceeded bool
}

// NewReader returns a Reader on a pool of poolSize connections.
func NewReader(pool *sql.DB, poolSize int) *Reader {
	reader := &Reader{pool: pool, pipelines: make([]Batcher[read], max(1, poolSize/poolSizePerPipeline))}
	for index := range reader.pipelines {
		reader.pipelines[index].LoadItems = reader.sendReads
	}
	return reader
}

// QueryRows scans each row of query into destinations, and collects the results of buildItem. It never
// returns a nil slice. buildItem can run on another request's goroutine, so it must not block or make a query.
func QueryRows[T any](
	ctx context.Context, reader *Reader, query ListQuery, arguments, destinations []any, buildItem func() (T, error),
) ([]T, error) {
	items := make([]T, 0, initialRowCapacity)
	request := &read{query: query, arguments: arguments, destinations: append(destinations, nil), addRow: func() error {
		item, err := buildItem()
		items = append(items, item)
		return err
	}}
	pipelineIndex := reader.readCount.Add(1) % int64(len(reader.pipelines))
	if err := reader.pipelines[pipelineIndex].LoadItem(ctx, request); err == nil || request.hasSucceeded {
		return items, nil
	}
	// A batch ends at its first error or at its timeout, which another request may have caused.
	items = items[:0]
	err := reader.sendReads(ctx, []*read{request})
	return items, err
}

func (r *Reader) sendReads(ctx context.Context, reads []*read) error {
	readsByQuery := map[ListQuery][]*read{}
	for _, request := range reads {
		readsByQuery[request.query] = append(readsByQuery[request.query], request)
	}
	var statements pgx.Batch
	for query, requests := range readsByQuery {
		statements.Queue(query.statement, transposeArguments(requests)...).Query(func(rows pgx.Rows) error {
			return distributeRows(rows, requests)
		})
	}
	return useConnection(ctx, r.pool, func(conn *pgx.Conn) error { return conn.SendBatch(ctx, &statements).Close() })
}

// transposeArguments returns an array for each parameter, with an element for each request.
func transposeArguments(requests []*read) []any {
	arrays := make([]any, len(requests[0].arguments))
	for parameterIndex := range arrays {
		array := make([]any, len(requests))
		for requestIndex, request := range requests {
			array[requestIndex] = request.arguments[parameterIndex]
			// pgx would format a uuid.UUID as text and parse it again.
			if id, isUUID := array[requestIndex].(uuid.UUID); isUUID {
				array[requestIndex] = pgtype.UUID{Bytes: id, Valid: true}
			}
		}
		arrays[parameterIndex] = array
	}
	return arrays
}

func distributeRows(rows pgx.Rows, requests []*read) error {
	for rows.Next() {
		// pgx receives a bigint in binary format.
		values := rows.RawValues()
		position := binary.BigEndian.Uint64(values[len(values)-1])
		request := requests[position-1]
		if err := rows.Scan(request.destinations...); err != nil {
			return fmt.Errorf("scan row: %w", err)
		}
		if err := request.addRow(); err != nil {
			return err
		}
	}
	for _, request := range requests {
		request.hasSucceeded = rows.Err() == nil
	}
	return rows.Err()
}
