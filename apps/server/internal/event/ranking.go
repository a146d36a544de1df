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

// selectScoringLogs returns the accepted logs of checkpoints that are not archived, with their points.
func selectScoringLogs(outcomes []store.LogOutcome, checkpoints map[uuid.UUID]store.Checkpoint) (logs []store.ScoringLog, pendingLogCount int) {
	for _, outcome := range outcomes {
		checkpoint := checkpoints[outcome.CheckpointID]
		if outcome.Review == api.ReviewPending {
			pendingLogCount++
		}
		if outcome.Review == api.ReviewAccepted && !checkpoint.Archived {
			outcome.Points = checkpoint.Points
			logs = append(logs, outcome.ScoringLog)
		}
	}
	return logs, pendingLogCount
}

// computeResults scores each entrant's result in place, and sorts the results by category and rank.
func computeResults(results []store.Result, logs []store.ScoringLog) {
	logsByRider := groupRows(logs, func(log store.ScoringLog) uuid.UUID { return log.RiderID })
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
	for _, log := range logs {
		if isScored[log.CheckpointID] {
			continue
		}
		isScored[log.CheckpointID] = true
		result.Points += log.Points
		result.CheckpointCount++
		result.LastLoggedAt = &log.LoggedAt
		result.ScoringLogs.Data = append(result.ScoringLogs.Data, log)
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
