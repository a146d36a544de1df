package event

import (
	"math"
	"time"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/store"
)

// The app applies the same range and hours rules before it logs (packages/domain/src/checkpoints/eligibility.ts).
const (
	earthRadiusM          = 6_371_008.8
	radiansPerDegree      = math.Pi / 180
	maxAccuracyAllowanceM = 50

	maxUnflaggedAccuracyM = 30
	maxUnflaggedDelay     = store.Instant(24 * time.Hour / time.Millisecond)
)

// listLogFlags returns the reasons to look at a log before accepting it, the most serious first.
// An event with logs is listed, so it has hours.
func listLogFlags(log store.CheckpointLog, checkpoint store.Checkpoint, event store.Event) []api.LogFlag {
	rangeM := float64(checkpoint.RadiusM) + min(log.AccuracyM, maxAccuracyAllowanceM)
	checks := []struct {
		flag     api.LogFlag
		isRaised bool
	}{
		{api.LogFlagMockedLocation, log.Mocked},
		{api.LogFlagOutOfRange, computeDistanceM(log, checkpoint) > rangeM},
		{api.LogFlagOutsideHours, log.LoggedAt < *event.StartsAt || log.LoggedAt > *event.EndsAt},
		{api.LogFlagArchivedCheckpoint, checkpoint.Archived},
		{api.LogFlagLoggedInFuture, log.LoggedAt > log.ReceivedAt},
		{api.LogFlagReceivedLate, log.ReceivedAt-*event.EndsAt > maxUnflaggedDelay},
		{api.LogFlagLowAccuracy, log.AccuracyM > maxUnflaggedAccuracyM},
	}
	flags := []api.LogFlag{}
	for _, check := range checks {
		if check.isRaised {
			flags = append(flags, check.flag)
		}
	}
	return flags
}

func listEntrantFlags(entrant store.Entrant, event store.Event) []api.EntrantFlag {
	flags := []api.EntrantFlag{}
	if entrant.IsCategoryArchived {
		flags = append(flags, api.EntrantFlagArchivedCategory)
	}
	if entrant.ReceivedAt > *event.EndsAt {
		flags = append(flags, api.EntrantFlagReceivedAfterEnd)
	}
	return flags
}

// computeDistanceM returns the haversine distance from a log to its checkpoint.
func computeDistanceM(log store.CheckpointLog, checkpoint store.Checkpoint) float64 {
	latSine := math.Sin((checkpoint.Lat - log.Lat) * radiansPerDegree / 2)
	lonSine := math.Sin((checkpoint.Lon - log.Lon) * radiansPerDegree / 2)
	latCosines := math.Cos(log.Lat*radiansPerDegree) * math.Cos(checkpoint.Lat*radiansPerDegree)
	haversine := latSine*latSine + latCosines*lonSine*lonSine
	return 2 * earthRadiusM * math.Asin(min(1, math.Sqrt(haversine)))
}
