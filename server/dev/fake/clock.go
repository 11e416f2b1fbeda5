// Package fake provides the stand-ins that the dev entry point and the tests hand to the server.
package fake

import (
	"sync/atomic"
	"time"
)

// Clock is real time plus an adjustable offset. Its zero value shows real time.
type Clock struct {
	offset atomic.Int64
}

// Now implements clock.Clock.
func (c *Clock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load()))
}

// Advance moves the clock by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}

// Set moves the clock to instant, from where it keeps running.
func (c *Clock) Set(instant time.Time) {
	c.offset.Store(int64(time.Until(instant)))
}
