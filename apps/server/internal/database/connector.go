package database

import (
	"context"
	"database/sql/driver"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5/stdlib"
)

// plannerSettings suit short queries on data that is in memory or on an SSD.
//
// With jit, PostgreSQL compiles a statement on every execution if its estimated cost is high. That
// takes 100 to 300 ms, and the estimate is far too high for a ListQuery with a row limit.
// With the default random_page_cost, it reads all clips of a trick, or all of a few thousand users,
// for a page of 20.
const plannerSettings = "SET jit = off; SET random_page_cost = 1.1"

// connector opens pgx connections with plannerSettings.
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
	if err := conn.(*stdlib.Conn).Conn().PgConn().Exec(ctx, plannerSettings).Close(); err != nil {
		return nil, errors.Join(fmt.Errorf("apply planner settings: %w", err), conn.Close())
	}
	return conn, nil
}
