package event

import (
	"context"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
	"gravelnote/server/internal/store"
)

// PublishResults computes the event's results and replaces the published ones.
func (s *Service) PublishResults(ctx context.Context, userID, eventID uuid.UUID) (publication api.ResultPublication, err error) {
	err = s.database.WithUserTx(ctx, userID, func(tx *store.Tx) error {
		event, err := authorizeUser(ctx, &tx.Queries, userID, eventID, roleOrganiser)
		if err != nil {
			return err
		}
		// The counter lock blocks changes to the organiser's records. These block changes to the entrants.
		if err := tx.LockEvent(ctx, eventID); err != nil {
			return err
		}
		if err := tx.LockEntrants(ctx, eventID); err != nil {
			return err
		}
		results, pendingLogCount, err := computeEventResults(ctx, &tx.Queries, *event)
		if err != nil {
			return err
		}
		publishedAt := store.NewInstant(s.now())
		publication = api.ResultPublication{PublishedAt: int64(publishedAt), ResultCount: len(results), PendingLogCount: pendingLogCount}
		return tx.ReplaceResults(ctx, eventID, results, publishedAt)
	})
	return publication, err
}

// ListResults returns a page of the published results.
func (s *Service) ListResults(ctx context.Context, userID, eventID uuid.UUID, cursor *string) (page api.ResultPage, err error) {
	getKey := func(result store.Result) store.PageKey { return store.PageKey{Position: result.Position} }
	err = s.readEvent(ctx, userID, eventID, roleVisitor, func(queries *store.Queries, event store.Event) error {
		results, nextCursor, err := loadPage(cursor, resultPageSize, getKey, func(page store.Page) ([]store.Result, error) {
			return queries.ListResults(ctx, eventID, page)
		})
		page = api.ResultPage{PublishedAt: (*int64)(event.ResultsPublishedAt), Items: mapRows(results, toResult), NextCursor: nextCursor}
		return err
	})
	return page, err
}

// GetRiderResult returns the user's published result with the checkpoints that made up its points.
func (s *Service) GetRiderResult(ctx context.Context, userID, eventID uuid.UUID) (api.RiderResult, error) {
	riderResult := api.RiderResult{Checkpoints: []api.ScoredCheckpoint{}}
	err := s.readEvent(ctx, userID, eventID, roleEntrant, func(queries *store.Queries, _ store.Event) error {
		result, err := queries.FindResult(ctx, eventID, userID)
		if err != nil || result == nil {
			return err
		}
		checkpointIDs := mapRows(result.ScoringLogs.Data, func(log store.ScoringLog) uuid.UUID { return log.CheckpointID })
		checkpoints, err := loadCheckpointsByID(ctx, queries, checkpointIDs)
		riderResult.Result = new(toResult(*result))
		riderResult.Checkpoints = mapRows(result.ScoringLogs.Data, func(log store.ScoringLog) api.ScoredCheckpoint {
			return toScoredCheckpoint(log, checkpoints[log.CheckpointID])
		})
		return err
	})
	return riderResult, err
}

func computeEventResults(ctx context.Context, queries *store.Queries, event store.Event) (results []store.Result, pendingLogCount int, err error) {
	if !event.IsListed {
		return nil, 0, apperror.New(api.ErrorCodeEventNotPublished, "event %s is not published", event.ID)
	}
	if event.Publication == api.PublicationCancelled {
		return nil, 0, newCancelledError(event.ID)
	}
	results, err = queries.ListUnscoredResults(ctx, event.ID)
	if err != nil {
		return nil, 0, err
	}
	checkpoints, err := queries.ListCheckpoints(ctx, event.ID)
	if err != nil {
		return nil, 0, err
	}
	tally := newLogTally(checkpoints)
	if err := queries.VisitLogOutcomes(ctx, event.ID, tally.addOutcome); err != nil {
		return nil, 0, err
	}
	computeResults(results, tally.scoringLogsByRider)
	return results, tally.pendingLogCount, nil
}

func toResult(result store.Result) api.Result {
	return api.Result{
		RiderID:         result.RiderID,
		DisplayName:     result.DisplayName,
		CategoryID:      result.CategoryID,
		Rank:            result.Rank,
		Points:          result.Points,
		CheckpointCount: result.CheckpointCount,
		TracksCompleted: result.TracksCompleted,
		LastLoggedAt:    (*int64)(result.LastLoggedAt),
		Prize:           result.Prize,
	}
}

func toScoredCheckpoint(log store.ScoringLog, checkpoint store.Checkpoint) api.ScoredCheckpoint {
	return api.ScoredCheckpoint{
		CheckpointID: log.CheckpointID,
		Code:         checkpoint.Code,
		TrackID:      checkpoint.TrackID,
		TrackName:    checkpoint.TrackName,
		Points:       log.Points,
		LoggedAt:     int64(log.LoggedAt),
		IsManual:     log.IsManual,
	}
}
