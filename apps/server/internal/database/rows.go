package database

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
)

// ForEachRow calls scanRow for each row of query. It is for frequent reads, and uses the pgx
// connection under pool: GORM's reflection costs more than such a query, and database/sql starts a
// goroutine for each query with a deadline and converts each value twice. Pass a UUID as a string,
// because pgx encodes a uuid.UUID only after a failed binary attempt.
func ForEachRow(ctx context.Context, pool *sql.DB, scanRow func(row pgx.Row) error, query string, arguments ...any) error {
	return useConnection(ctx, pool, func(conn *pgx.Conn) error {
		rows, err := conn.Query(ctx, query, arguments...)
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

func useConnection(ctx context.Context, pool *sql.DB, use func(conn *pgx.Conn) error) error {
	conn, err := pool.Conn(ctx)
	if err != nil {
		return fmt.Errorf("acquire connection: %w", err)
	}
	defer conn.Close()
	return conn.Raw(func(driverConn any) error { return use(driverConn.(*stdlib.Conn).Conn()) })
}
