package event

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/store"
)

// ListEntrants returns a page of the joined riders to the organiser.
func (s *Service) ListEntrants(ctx context.Context, userID, eventID uuid.UUID, cursor *string) (page api.EntrantPage, err error) {
	getKey := func(entrant store.Entrant) store.PageKey { return store.PageKey{Position: entrant.Sequence} }
	err = s.readEvent(ctx, userID, eventID, roleOrganiser, func(queries *store.Queries, event store.Event) error {
		entrants, nextCursor, err := loadPage(cursor, rowPageSize, getKey, func(page store.Page) ([]store.Entrant, error) {
			return queries.ListEntrants(ctx, eventID, page)
		})
		page.NextCursor = nextCursor
		page.Items = mapRows(entrants, func(entrant store.Entrant) api.Entrant { return toEntrant(entrant, event) })
		return err
	})
	return page, err
}

// ListEventLogs returns a page of every rider's logs to the organiser.
func (s *Service) ListEventLogs(ctx context.Context, userID, eventID uuid.UUID, cursor *string) (page api.EventLogPage, err error) {
	getKey := func(log store.CheckpointLog) store.PageKey { return store.PageKey{Position: log.Sequence} }
	err = s.readEvent(ctx, userID, eventID, roleOrganiser, func(queries *store.Queries, event store.Event) error {
		logs, nextCursor, err := loadPage(cursor, rowPageSize, getKey, func(page store.Page) ([]store.CheckpointLog, error) {
			return queries.ListEventLogs(ctx, eventID, page)
		})
		if err != nil {
			return err
		}
		checkpointIDs := mapRows(logs, func(log store.CheckpointLog) uuid.UUID { return log.CheckpointID })
		checkpoints, err := loadCheckpointsByID(ctx, queries, checkpointIDs)
		page.NextCursor = nextCursor
		page.Items = mapRows(logs, func(log store.CheckpointLog) api.EventLog {
			return toEventLog(log, checkpoints[log.CheckpointID], event)
		})
		return err
	})
	return page, err
}

// ListRiderLogs returns a page of the reviews of the user's own logs.
func (s *Service) ListRiderLogs(ctx context.Context, userID, eventID uuid.UUID, cursor *string) (page api.RiderLogPage, err error) {
	getKey := func(log store.RiderLog) store.PageKey { return store.PageKey{ID: log.CheckpointID} }
	err = s.readEvent(ctx, userID, eventID, roleEntrant, func(queries *store.Queries, _ store.Event) error {
		logs, nextCursor, err := loadPage(cursor, rowPageSize, getKey, func(page store.Page) ([]store.RiderLog, error) {
			return queries.ListRiderLogs(ctx, eventID, userID, page)
		})
		page = api.RiderLogPage{Items: mapRows(logs, toRiderLog), NextCursor: nextCursor}
		return err
	})
	return page, err
}

// loadCheckpointsByID reads only the given checkpoints, because an event can have 25,000. An id may repeat.
func loadCheckpointsByID(ctx context.Context, queries *store.Queries, ids []uuid.UUID) (map[uuid.UUID]store.Checkpoint, error) {
	distinctIDs := slices.Compact(slices.SortedFunc(slices.Values(ids), compareIDs))
	checkpoints, err := queries.ListCheckpointsByIDs(ctx, distinctIDs)
	return indexCheckpoints(checkpoints), err
}

func indexCheckpoints(checkpoints []store.Checkpoint) map[uuid.UUID]store.Checkpoint {
	checkpointsByID := make(map[uuid.UUID]store.Checkpoint, len(checkpoints))
	for _, checkpoint := range checkpoints {
		checkpointsByID[checkpoint.ID] = checkpoint
	}
	return checkpointsByID
}

func toEntrant(entrant store.Entrant, event store.Event) api.Entrant {
	return api.Entrant{
		RiderID:     entrant.RiderID,
		DisplayName: entrant.DisplayName,
		CategoryID:  entrant.CategoryID,
		JoinedAt:    int64(entrant.JoinedAt),
		Flags:       listEntrantFlags(entrant, event),
	}
}

func toEventLog(log store.CheckpointLog, checkpoint store.Checkpoint, event store.Event) api.EventLog {
	return api.EventLog{
		ID:           log.ID,
		CheckpointID: log.CheckpointID,
		RiderID:      log.RiderID,
		DisplayName:  log.DisplayName,
		LoggedAt:     int64(log.LoggedAt),
		ReceivedAt:   int64(log.ReceivedAt),
		Lat:          log.Lat,
		Lon:          log.Lon,
		AccuracyM:    log.AccuracyM,
		DistanceM:    computeDistanceM(log, checkpoint),
		Flags:        listLogFlags(log, checkpoint, event),
		Review:       log.Review,
		Reason:       log.Reason,
		DecidedAt:    (*int64)(log.DecidedAt),
	}
}

func toRiderLog(log store.RiderLog) api.RiderLog {
	return api.RiderLog{
		CheckpointID: log.CheckpointID,
		Code:         log.Code,
		TrackName:    log.TrackName,
		LoggedAt:     int64(log.LoggedAt),
		Review:       log.Review,
		Reason:       log.Reason,
		IsManual:     log.IsManual,
	}
}
