package event

import (
	"encoding/json"
	"math"
	"os"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/store"
)

// loadFixture reads a file that the app's tests also run.
func loadFixture[T any](t *testing.T, name string) (fixture T) {
	t.Helper()
	encoded, err := os.ReadFile(filepath.Join("..", "..", "..", "..", "test", "fixtures", name))
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(encoded, &fixture))
	return fixture
}

type eligibilityCase struct {
	Name, Expected             string
	IsJoined                   bool
	StartsAt, EndsAt, LoggedAt time.Time
	Checkpoint                 store.Checkpoint
	Fix                        store.CheckpointLog
}

// getOutcome expresses the server's flags as the app's outcome.
func getOutcome(c eligibilityCase) string {
	log := c.Fix
	log.LoggedAt = store.NewInstant(c.LoggedAt)
	event := store.Event{StartsAt: new(store.NewInstant(c.StartsAt)), EndsAt: new(store.NewInstant(c.EndsAt))}
	flags := listLogFlags(log, c.Checkpoint, event)
	switch {
	case slices.Contains(flags, api.LogFlagOutsideHours):
		return "outsideHours"
	case slices.Contains(flags, api.LogFlagOutOfRange):
		return "outOfRange"
	default:
		return "eligible"
	}
}

func TestEligibilityMatchesTheApp(t *testing.T) {
	// A log without a join is deferred and never reaches the flags. The HTTP tests cover that.
	cases := slices.DeleteFunc(loadFixture[[]eligibilityCase](t, "checkpointEligibility.json"),
		func(c eligibilityCase) bool { return !c.IsJoined })
	for _, c := range cases {
		t.Run(c.Name, func(t *testing.T) {
			if actual := getOutcome(c); actual != c.Expected {
				t.Fatalf("expected %s, got %s", c.Expected, actual)
			}
		})
	}
}

func TestDistanceMatchesTheApp(t *testing.T) {
	type distanceCase struct {
		Name              string
		From              store.CheckpointLog
		To                store.Checkpoint
		ExpectedDistanceM float64
	}
	for _, c := range loadFixture[[]distanceCase](t, "distances.json") {
		t.Run(c.Name, func(t *testing.T) {
			if actual := computeDistanceM(c.From, c.To); math.Abs(actual-c.ExpectedDistanceM) > 0.0005 {
				t.Fatalf("expected %v m, got %v m", c.ExpectedDistanceM, actual)
			}
		})
	}
}

func TestDerivedIDsMatchTheApp(t *testing.T) {
	fixture := loadFixture[struct {
		SubjectID, RiderID uuid.UUID
		ExpectedIDs        map[string]uuid.UUID
	}](t, "derivedIds.json")

	for _, recordType := range []string{TypeParticipation, TypeCheckpointLog, TypeTrackCompletion, TypeManualLog, TypePrize} {
		if actual := DeriveRecordID(recordType, fixture.SubjectID, fixture.RiderID); actual != fixture.ExpectedIDs[recordType] {
			t.Errorf("%s: expected %s, got %s", recordType, fixture.ExpectedIDs[recordType], actual)
		}
	}
}
