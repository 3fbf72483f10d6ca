package database

import (
	"context"
	"database/sql"
	"sync/atomic"

	"github.com/jackc/pgx/v5"
)

const (
	// poolSizePerPipeline leaves three quarters of the pool to writes and jobs.
	poolSizePerPipeline = 4
	// initialRowCapacity holds a page of 20 rows and the row that shows whether another page exists.
	initialRowCapacity = 21
)

// Reader sends the queries of concurrent requests in one round trip, which saves a third of the CPU
// time of a list. It is only for short, read-only queries, because they wait for each other.
type Reader struct {
	pool      *sql.DB
	pipelines []Batcher[read]
	readCount atomic.Int64
}

type read struct {
	query     string
	arguments []any
	scanRow   func(row pgx.Row) error

	hasScannedRow, hasSucceeded bool
}

// NewReader returns a Reader on a pool of poolSize connections.
func NewReader(pool *sql.DB, poolSize int) *Reader {
	reader := &Reader{pool: pool, pipelines: make([]Batcher[read], max(1, poolSize/poolSizePerPipeline))}
	for index := range reader.pipelines {
		reader.pipelines[index].LoadItems = reader.sendReads
	}
	return reader
}

// ForEachRow is like the function ForEachRow, but scanRow can run on another request's goroutine.
// It must not block or make a query.
func (r *Reader) ForEachRow(ctx context.Context, scanRow func(row pgx.Row) error, query string, arguments ...any) error {
	item := &read{query: query, arguments: arguments, scanRow: scanRow}
	pipelineIndex := r.readCount.Add(1) % int64(len(r.pipelines))
	err := r.pipelines[pipelineIndex].LoadItem(ctx, item)
	switch {
	case item.hasSucceeded:
		return nil
	case item.hasScannedRow:
		return err
	default:
		// A batch ends at its first error or at its timeout, which another request may have caused.
		return ForEachRow(ctx, r.pool, scanRow, query, arguments...)
	}
}

func (r *Reader) sendReads(ctx context.Context, reads []*read) error {
	var queries pgx.Batch
	for _, item := range reads {
		queries.Queue(item.query, item.arguments...).Query(func(rows pgx.Rows) error {
			err := scanRows(rows, func(row pgx.Row) error {
				item.hasScannedRow = true
				return item.scanRow(row)
			})
			item.hasSucceeded = err == nil
			return err
		})
	}
	return useConnection(ctx, r.pool, func(conn *pgx.Conn) error { return conn.SendBatch(ctx, &queries).Close() })
}

// QueryRows is reader.ForEachRow that collects the results of scanRow. It never returns a nil slice.
func QueryRows[T any](
	ctx context.Context, reader *Reader, scanRow func(row pgx.Row) (T, error), query string, arguments ...any,
) ([]T, error) {
	items := make([]T, 0, initialRowCapacity)
	err := reader.ForEachRow(ctx, func(row pgx.Row) error {
		item, err := scanRow(row)
		items = append(items, item)
		return err
	}, query, arguments...)
	return items, err
}
