package throttle

import (
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/require"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
)

func acquireSlot(t *testing.T, slots *Throttle) (release func()) {
	t.Helper()
	release, err := slots.Acquire(t.Context())
	require.NoError(t, err)
	return release
}

func requireBusy(t *testing.T, slots *Throttle) {
	t.Helper()
	_, err := slots.Acquire(t.Context())
	var coded *apperror.Error
	require.ErrorAs(t, err, &coded)
	require.Equal(t, api.ErrorCodeServerBusy, coded.Code)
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
