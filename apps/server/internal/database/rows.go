package database

import (
	"context"
	"database/sql"
	"fmt"
)

// QueryRows returns the result of scanRow for each row of query, and never a nil slice. It is for
// frequent list routes, where GORM's reflection costs more than the query.
func QueryRows[T any](
	ctx context.Context, pool *sql.DB, scanRow func(rows *sql.Rows) (T, error), query string, arguments ...any,
) ([]T, error) {
	rows, err := pool.QueryContext(ctx, query, arguments...)
	if err != nil {
		return nil, fmt.Errorf("run query: %w", err)
	}
	defer rows.Close()
	items := []T{}
	for rows.Next() {
		item, err := scanRow(rows)
		if err != nil {
			return nil, fmt.Errorf("scan row: %w", err)
		}
		items = append(items, item)
	}
	return items, rows.Err()
}
