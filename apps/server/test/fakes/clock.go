package fakes

import (
	"sync/atomic"
	"time"
)

var startTime = time.Date(2026, time.June, 15, 12, 0, 0, 0, time.UTC)

// Clock starts at 2026-06-15T12:00Z and changes only through Advance.
type Clock struct {
	elapsed atomic.Int64
}

// Now returns the simulated time.
func (c *Clock) Now() time.Time { return startTime.Add(time.Duration(c.elapsed.Load())) }

// Advance adds duration to the simulated time.
func (c *Clock) Advance(duration time.Duration) { c.elapsed.Add(int64(duration)) }
