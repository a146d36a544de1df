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

// Past this much data in winning versions, further superseded records are deferred to the next push.
// Otherwise 100 small stale edits of roadbooks would get a response of 100 MB.
const maxWinnerBytes = 1 << 20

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

	var response api.PushResponse
	err := s.database.WithUserTx(ctx, userID, func(tx *store.Tx) (err error) {
		if response.Results, err = s.applyBatch(ctx, tx, batch); err != nil {
			return err
		}
		response.Epoch, err = tx.GetSyncEpoch(ctx)
		return err
	})
	return response, err
}

// applyBatch returns an error only for a failure that must roll back the batch.
func (s *Service) applyBatch(ctx context.Context, tx *store.Tx, batch []pushedRecord) ([]api.PushResult, error) {
	headers, err := loadHeaderCache(ctx, tx, batch)
	if err != nil {
		return nil, err
	}
	results := make([]api.PushResult, len(batch))
	winnerBytes := 0
	for index, pushed := range batch {
		var winner *store.Record
		refusal := pushed.err
		if refusal == nil {
			winner, refusal = s.applyChange(ctx, tx, headers, pushed.change)
		}
		result := api.PushResult{Type: pushed.sentType, ID: pushed.sentID, Status: api.PushStatusApplied}
		switch {
		case refusal != nil:
			result, err = refuseRecord(result, refusal)
		case winner != nil && winnerBytes > maxWinnerBytes:
			result.Status = api.PushStatusDeferred
		case winner != nil:
			winnerBytes += len(winner.Data)
			result, err = supersedeRecord(result, *winner)
		}
		if err != nil {
			return nil, err
		}
		results[index] = result
	}
	return results, nil
}

func supersedeRecord(result api.PushResult, winner store.Record) (api.PushResult, error) {
	winningRecord, err := record.ToAPI[api.SyncRecord](winner)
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
