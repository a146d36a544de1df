package syncer

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
	"gravelnote/server/internal/record"
	"gravelnote/server/internal/store"
)

// Push stores the user's records in order, in one transaction, and returns a result for each.
func (s *Service) Push(ctx context.Context, userID uuid.UUID, route record.Route, records []api.SyncRecord) (api.PushResponse, error) {
	if records == nil {
		return api.PushResponse{}, apperror.NewInvalidField("records", "must be an array")
	}
	if len(records) > record.MaxBatchCount {
		return api.PushResponse{}, apperror.NewInvalidField("records", "must have at most %d items, got %d", record.MaxBatchCount, len(records))
	}
	// Decoding is most of the work, so it runs before a connection and the user's lock are held.
	batch := make([]pushedRecord, len(records))
	for index, sent := range records {
		batch[index] = s.decodeRecord(userID, route, sent)
	}

	response := api.PushResponse{Results: make([]api.PushResult, len(batch))}
	err := s.database.WithUserTx(ctx, userID, func(tx *store.Tx) (err error) {
		for index, pushed := range batch {
			if response.Results[index], err = s.pushRecord(ctx, tx, pushed); err != nil {
				return err
			}
		}
		response.Epoch, err = tx.GetSyncEpoch(ctx)
		return err
	})
	return response, err
}

// pushRecord returns an error only for a failure that must roll back the batch.
func (s *Service) pushRecord(ctx context.Context, tx *store.Tx, pushed pushedRecord) (api.PushResult, error) {
	result := api.PushResult{Type: pushed.sentType, ID: pushed.sentID, Status: api.PushStatusApplied}
	if pushed.err != nil {
		return refuseRecord(result, pushed.err)
	}
	winner, err := s.applyChange(ctx, tx, pushed.change)
	if err != nil {
		return refuseRecord(result, err)
	}
	if winner == nil {
		return result, nil
	}
	winningRecord, err := record.ToAPI[api.SyncRecord](*winner)
	result.Status, result.Record = api.PushStatusSuperseded, &winningRecord
	return result, err
}

// refuseRecord reports a coded error in the record's result, and returns any other error.
func refuseRecord(result api.PushResult, err error) (api.PushResult, error) {
	coded, isCoded := errors.AsType[*apperror.Error](err)
	if !isCoded {
		return result, err
	}
	result.Status, result.Error = api.PushStatusRejected, new(coded.ToAPI())
	if coded.Code == api.ErrorCodeParentMissing {
		result.Status = api.PushStatusDeferred
	}
	if coded.Code == api.ErrorCodeInvalidRequest {
		result.Error.Code = api.ErrorCodeInvalidRecord
	}
	return result, nil
}
