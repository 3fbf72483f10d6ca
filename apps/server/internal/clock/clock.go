// Package clock abstracts the current time, so that tests can control it.
package clock

import "time"

// Clock returns the current time.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now returns the current time.
func (System) Now() time.Time { return time.Now() }
