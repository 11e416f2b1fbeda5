// Package fake provides the stand-ins that the dev entry point and the tests hand to the server.
package fake

import (
	"sync/atomic"
	"time"
)

// Clock is a base time plus an adjustable offset. The base of its zero value is real time.
type Clock struct {
	startTime time.Time
	offset    atomic.Int64
	step      atomic.Int64
}

// NewSteppingClock returns a Clock that ignores real time. It starts at startTime, and each call of
// Now advances it by one microsecond, so that stored times keep the order of their events.
func NewSteppingClock(startTime time.Time) *Clock {
	clock := &Clock{startTime: startTime}
	clock.step.Store(int64(time.Microsecond))
	return clock
}

// Now implements clock.Clock.
func (c *Clock) Now() time.Time {
	return c.getBaseTime().Add(time.Duration(c.offset.Add(c.step.Load())))
}

// Advance moves the clock by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}

// Set moves the clock to instant.
func (c *Clock) Set(instant time.Time) {
	c.offset.Store(int64(instant.Sub(c.getBaseTime())))
}

// Freeze stops the steps of a stepping clock. Advance and Set still move it.
func (c *Clock) Freeze() {
	c.step.Store(0)
}

func (c *Clock) getBaseTime() time.Time {
	if c.startTime.IsZero() {
		return time.Now()
	}
	return c.startTime
}
