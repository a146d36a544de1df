// Package throttle bounds concurrent work.
package throttle

import (
	"context"
	"sync"
	"time"

	"golang.org/x/sync/semaphore"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
)

// DefaultBacklogTimeout is below the app's 15 s request timeout, so that the app receives the 429.
const DefaultBacklogTimeout = 12 * time.Second

// Throttle grants a fixed number of slots, first come first served.
type Throttle struct {
	slots          *semaphore.Weighted
	backlogTimeout time.Duration
}

// New returns a throttle whose callers wait at most backlogTimeout for one of slotCount slots.
func New(slotCount int, backlogTimeout time.Duration) *Throttle {
	return &Throttle{slots: semaphore.NewWeighted(int64(slotCount)), backlogTimeout: backlogTimeout}
}

// Acquire waits for a slot, or fails with server_busy. Calling release more than once is safe.
func (t *Throttle) Acquire(ctx context.Context) (release func(), err error) {
	ctx, cancel := context.WithTimeout(ctx, t.backlogTimeout)
	defer cancel()
	if err := t.slots.Acquire(ctx, 1); err != nil {
		return nil, apperror.New(api.ErrorCodeServerBusy, "no slot became free within %s", t.backlogTimeout)
	}
	return sync.OnceFunc(func() { t.slots.Release(1) }), nil
}
