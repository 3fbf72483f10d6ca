package database

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
)

// initialRowCapacity holds a page of 20 rows and the row that shows whether another page exists.
const initialRowCapacity = 21

// ForEachRow calls scanRow for each row of query. It is for frequent reads, and uses the pgx
// connection under pool: GORM's reflection costs more than such a query, and database/sql starts a
// goroutine for each query with a deadline and converts each value twice. Pass a UUID as a string,
// because pgx encodes a uuid.UUID only after a failed binary attempt.
func ForEachRow(ctx context.Context, pool *sql.DB, scanRow func(row pgx.Row) error, query string, arguments ...any) error {
	conn, err := pool.Conn(ctx)
	if err != nil {
		return fmt.Errorf("acquire connection: %w", err)
	}
	defer conn.Close()
	return conn.Raw(func(driverConn any) error {
		rows, err := driverConn.(*stdlib.Conn).Conn().Query(ctx, query, arguments...)
		if err != nil {
			return fmt.Errorf("run query: %w", err)
		}
		defer rows.Close()
		for rows.Next() {
			if err := scanRow(rows); err != nil {
				return fmt.Errorf("scan row: %w", err)
			}
		}
		return rows.Err()
	})
}

// QueryRows is ForEachRow that collects the results of scanRow. It never returns a nil slice.
func QueryRows[T any](
	ctx context.Context, pool *sql.DB, scanRow func(row pgx.Row) (T, error), query string, arguments ...any,
) ([]T, error) {
	items := make([]T, 0, initialRowCapacity)
	err := ForEachRow(ctx, pool, func(row pgx.Row) error {
		item, err := scanRow(row)
		items = append(items, item)
		return err
	}, query, arguments...)
	return items, err
}
