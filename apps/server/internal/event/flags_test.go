package event

import (
	"slices"
	"testing"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/store"
)

func TestLogFlagThresholds(t *testing.T) {
	const endsAt, dayMs = 2000, 86_400_000
	event := store.Event{StartsAt: new(store.Instant(1000)), EndsAt: new(store.Instant(endsAt))}
	cases := []struct {
		name     string
		log      store.CheckpointLog
		expected []api.LogFlag
	}{
		{"accuracyM of 30", store.CheckpointLog{LoggedAt: 1500, ReceivedAt: 1600, AccuracyM: 30}, nil},
		{"accuracyM above 30", store.CheckpointLog{LoggedAt: 1500, ReceivedAt: 1600, AccuracyM: 30.1}, []api.LogFlag{api.LogFlagLowAccuracy}},
		{"received 24 h after the end", store.CheckpointLog{LoggedAt: 1500, ReceivedAt: endsAt + dayMs}, nil},
		{"received over 24 h after the end", store.CheckpointLog{LoggedAt: 1500, ReceivedAt: endsAt + dayMs + 1}, []api.LogFlag{api.LogFlagReceivedLate}},
		{"logged at the receive time", store.CheckpointLog{LoggedAt: 1500, ReceivedAt: 1500}, nil},
		{"logged after the receive time", store.CheckpointLog{LoggedAt: 1501, ReceivedAt: 1500}, []api.LogFlag{api.LogFlagLoggedInFuture}},
	}
	for _, c := range cases {
		t.Run(c.name, func(t *testing.T) {
			if actual := listLogFlags(c.log, store.Checkpoint{RadiusM: 100}, event); !slices.Equal(c.expected, actual) {
				t.Fatalf("expected %v, got %v", c.expected, actual)
			}
		})
	}
}
