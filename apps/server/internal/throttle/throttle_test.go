package throttle

import (
	"testing"
	"testing/synctest"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
)

func acquireSlot(t *testing.T, slots *Throttle) (release func()) {
	t.Helper()
	release, err := slots.Acquire(t.Context())
	if err != nil {
		t.Fatal(err)
	}
	return release
}

func requireBusy(t *testing.T, slots *Throttle) {
	t.Helper()
	if _, err := slots.Acquire(t.Context()); !apperror.HasCode(err, api.ErrorCodeServerBusy) {
		t.Errorf("expected server_busy, got %v", err)
	}
}

func TestAcquireFailsWithServerBusyAfterTheBacklogTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		slots := New(1, DefaultBacklogTimeout)
		acquireSlot(t, slots)

		requireBusy(t, slots)
	})
}

func TestReleasingTwiceFreesOneSlot(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		slots := New(1, DefaultBacklogTimeout)
		release := acquireSlot(t, slots)

		release()
		release()

		acquireSlot(t, slots)
		requireBusy(t, slots)
	})
}
