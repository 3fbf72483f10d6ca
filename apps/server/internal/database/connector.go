package database

import (
	"context"
	"database/sql/driver"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5/stdlib"
)

// connector opens pgx connections with JIT compilation disabled. PostgreSQL compiles a statement on
// every execution if its estimated cost is high. That takes 100 to 300 ms, and the estimate is far
// too high for a ListQuery with a row limit and for a refresh of many chat summaries.
type connector struct{ driver.Connector }

func newConnector(url string) (connector, error) {
	pgxConnector, err := stdlib.GetDefaultDriver().(driver.DriverContext).OpenConnector(url)
	return connector{pgxConnector}, err
}

// Connect implements driver.Connector.
func (c connector) Connect(ctx context.Context) (driver.Conn, error) {
	conn, err := c.Connector.Connect(ctx)
	if err != nil {
		return nil, err
	}
	if err := conn.(*stdlib.Conn).Conn().PgConn().Exec(ctx, "SET jit = off").Close(); err != nil {
		return nil, errors.Join(fmt.Errorf("disable JIT: %w", err), conn.Close())
	}
	return conn, nil
}
