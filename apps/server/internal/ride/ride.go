// Package ride holds the rules for rides and their track chunks.
package ride

import (
	"context"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/record"
	"gravelnote/server/internal/store"
)

// NewRules returns the rules for ride records.
func NewRules() record.Rules[api.RideData] {
	return record.Rules[api.RideData]{
		Type:        record.TypeRide,
		IsDeletable: true,
		AfterDelete: func(ctx context.Context, tx *store.Tx, id uuid.UUID) error {
			return tx.DeleteTrackChunks(ctx, id)
		},
	}
}

// GetTrackPage returns the stored chunks of one of the user's rides, from fromChunkIndex on.
func GetTrackPage(ctx context.Context, database *store.Store, userID, rideID uuid.UUID, fromChunkIndex int) (api.TrackPage, error) {
	page := api.TrackPage{Chunks: []api.TrackChunkRecord{}}
	err := database.WithSnapshot(ctx, func(queries *store.Queries) error {
		if _, err := record.GetOwnedData[api.RideData](ctx, queries, userID, getRideKey(rideID)); err != nil {
			return err
		}
		sizes, err := queries.ListTrackChunkSizes(ctx, rideID, int64(fromChunkIndex), record.MaxBatchCount+1)
		if err != nil || len(sizes) == 0 {
			return err
		}
		chunkCount := record.CountPageRecords(sizes)
		if chunkCount < len(sizes) {
			page.NextChunkIndex = new(int(sizes[chunkCount].Position))
		}
		chunks, err := queries.ListTrackChunks(ctx, rideID, sizes[0].Position, sizes[chunkCount-1].Position)
		if err != nil {
			return err
		}
		page.Chunks, err = record.ToAPIList[api.TrackChunkRecord](chunks)
		return err
	})
	return page, err
}

func getRideKey(rideID uuid.UUID) store.RecordKey {
	return store.RecordKey{Type: record.TypeRide, ID: rideID}
}
