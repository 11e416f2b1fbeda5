// Package fake provides the stand-ins that the dev entry point and the tests hand to the server.
package fake

import (
	"sync/atomic"
	"time"
)

// Clock is real time plus an adjustable offset. Its zero value shows real time.
type Clock struct {
	offset     atomic.Int64
	frozenTime atomic.Pointer[time.Time]
}

// Now implements clock.Clock.
func (c *Clock) Now() time.Time {
	baseTime := time.Now()
	if frozenTime := c.frozenTime.Load(); frozenTime != nil {
		baseTime = *frozenTime
	}
	return baseTime.Add(time.Duration(c.offset.Load()))
}

// Advance moves the clock by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}

// Set moves the clock to instant.
func (c *Clock) Set(instant time.Time) {
	c.Advance(instant.Sub(c.Now()))
}

// Freeze stops the clock from following real time. Advance and Set still move it.
func (c *Clock) Freeze() {
	c.frozenTime.Store(new(time.Now().Truncate(time.Microsecond)))
}
