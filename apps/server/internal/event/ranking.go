package event

import (
	"bytes"
	"cmp"
	"math"
	"slices"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/store"
)

// logTally collects the accepted logs of checkpoints that are not archived, with their points.
type logTally struct {
	checkpoints        map[uuid.UUID]store.Checkpoint
	scoringLogsByRider map[uuid.UUID][]store.ScoringLog
	pendingLogCount    int
}

func newLogTally(checkpoints []store.Checkpoint) *logTally {
	return &logTally{checkpoints: indexCheckpoints(checkpoints), scoringLogsByRider: map[uuid.UUID][]store.ScoringLog{}}
}

func (t *logTally) addOutcome(outcome store.LogOutcome) {
	checkpoint := t.checkpoints[outcome.CheckpointID]
	if outcome.Review == api.ReviewPending {
		t.pendingLogCount++
	}
	if outcome.Review == api.ReviewAccepted && !checkpoint.Archived {
		outcome.Points = checkpoint.Points
		t.scoringLogsByRider[outcome.RiderID] = append(t.scoringLogsByRider[outcome.RiderID], outcome.ScoringLog)
	}
}

// computeResults scores each entrant's result in place, and sorts the results by category and rank.
func computeResults(results []store.Result, logsByRider map[uuid.UUID][]store.ScoringLog) {
	for index := range results {
		scoreResult(&results[index], logsByRider[results[index].RiderID])
	}
	// The ids make the order of tied riders the same on every page and in every publication.
	slices.SortFunc(results, func(a, b store.Result) int {
		return cmp.Or(
			cmp.Compare(a.CategoryOrder, b.CategoryOrder), compareIDs(a.CategoryID, b.CategoryID),
			compareScores(a, b), compareIDs(a.RiderID, b.RiderID))
	})
	assignRanks(results)
}

// scoreResult counts each checkpoint once, at the time of its earliest log.
func scoreResult(result *store.Result, logs []store.ScoringLog) {
	slices.SortFunc(logs, func(a, b store.ScoringLog) int {
		return cmp.Or(cmp.Compare(a.LoggedAt, b.LoggedAt), compareIDs(a.CheckpointID, b.CheckpointID))
	})
	isScored := make(map[uuid.UUID]bool, len(logs))
	logs = slices.DeleteFunc(logs, func(log store.ScoringLog) bool {
		isRepeated := isScored[log.CheckpointID]
		isScored[log.CheckpointID] = true
		return isRepeated
	})
	result.ScoringLogs.Data, result.CheckpointCount = logs, len(logs)
	for index, log := range logs {
		result.Points += log.Points
		result.LastLoggedAt = &logs[index].LoggedAt
	}
}

// assignRanks numbers sorted results within each category. Tied riders share a rank, and the next is skipped: 1, 1, 3.
func assignRanks(results []store.Result) {
	categoryStart := 0
	for index := range results {
		result := &results[index]
		if result.CategoryID != results[categoryStart].CategoryID {
			categoryStart = index
		}
		result.Position = int64(index + 1)
		result.Rank = index - categoryStart + 1
		if index > categoryStart && compareScores(*result, results[index-1]) == 0 {
			result.Rank = results[index-1].Rank
		}
	}
}

// compareScores puts more points first, then the earlier last log. A rider with no scoring log comes last.
func compareScores(a, b store.Result) int {
	return cmp.Or(cmp.Compare(b.Points, a.Points), cmp.Compare(getTieBreakTime(a), getTieBreakTime(b)))
}

func getTieBreakTime(result store.Result) store.Instant {
	if result.LastLoggedAt == nil {
		return math.MaxInt64
	}
	return *result.LastLoggedAt
}

func compareIDs(a, b uuid.UUID) int {
	return bytes.Compare(a[:], b[:])
}
