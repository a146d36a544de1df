package ride

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
	"gravelnote/server/internal/record"
	"gravelnote/server/internal/store"
)

const (
	maxInstantMs       = 253_402_300_799_999
	maxLatMicrodegrees = 90_000_000
	maxLonMicrodegrees = 180_000_000
	// Far outside any real altitude, accuracy or speed: a sensor glitch must not make a ride unsyncable.
	maxSensorValue = 1_000_000_000
)

// NewChunkRules returns the rules for trackChunk records.
func NewChunkRules() record.Rules[api.TrackChunkData] {
	return record.Rules[api.TrackChunkData]{
		Type:              record.TypeTrackChunk,
		IsImmutable:       true,
		IsOmittedFromPull: true,
		ValidateData:      validateChunk,
		GetParent:         func(chunk api.TrackChunkData) store.RecordKey { return getRideKey(chunk.RideID) },
		Decode:            decodeChunk,
		ValidateWrite:     validateChunkIndex,
		AfterWrite:        insertChunk,
	}
}

// validateChunk checks that the chunk decodes to points on the globe.
func validateChunk(chunk api.TrackChunkData) error {
	pointCount := len(chunk.T)
	columns := []struct {
		field    string
		deltas   []int64
		min, max int64
	}{
		{"data.t", chunk.T, 0, maxInstantMs},
		{"data.lat", chunk.Lat, -maxLatMicrodegrees, maxLatMicrodegrees},
		{"data.lon", chunk.Lon, -maxLonMicrodegrees, maxLonMicrodegrees},
		{"data.altM", replaceNullDeltas(chunk.AltM), -maxSensorValue, maxSensorValue},
		{"data.accuracyM", chunk.AccuracyM, 0, maxSensorValue},
		{"data.speedMs", replaceNullDeltas(chunk.SpeedMs), -maxSensorValue, maxSensorValue},
	}
	for _, column := range columns {
		if len(column.deltas) != pointCount {
			return apperror.NewInvalidField(column.field, "length must equal that of data.t, %d, got %d", pointCount, len(column.deltas))
		}
		var value int64
		for index, delta := range column.deltas {
			// An overflow wraps to a value far outside every range.
			value += delta
			if value < column.min || value > column.max {
				field := fmt.Sprintf("%s.%d", column.field, index)
				return apperror.NewInvalidField(field, "running sum must be between %d and %d", column.min, column.max)
			}
		}
	}
	return validateSegmentStarts(chunk.SegmentStarts, pointCount)
}

func replaceNullDeltas(deltas []*int64) []int64 {
	replaced := make([]int64, len(deltas))
	for index, delta := range deltas {
		if delta != nil {
			replaced[index] = *delta
		}
	}
	return replaced
}

func validateSegmentStarts(segmentStarts []int, pointCount int) error {
	previousStart := -1
	for _, start := range segmentStarts {
		if start <= previousStart || start >= pointCount {
			return apperror.NewInvalidField("data.segmentStarts", "must ascend and be less than %d, got %d", pointCount, start)
		}
		previousStart = start
	}
	return nil
}

// chunkUsageKey memoizes the result of loadChunkUsage for a ride.
type chunkUsageKey uuid.UUID

// loadChunkUsage returns, for each index below the ride's chunkCount, whether a chunk is stored there.
func loadChunkUsage(ctx context.Context, tx *store.Tx, rideID uuid.UUID) ([]bool, error) {
	return store.Memoize(tx, chunkUsageKey(rideID), func() ([]bool, error) {
		ride, err := record.GetOwnedData[api.RideData](ctx, &tx.Queries, tx.UserID, getRideKey(rideID))
		if err != nil {
			return nil, err
		}
		storedIndexes, err := tx.ListChunkIndexes(ctx, rideID)
		isStored := make([]bool, ride.ChunkCount)
		for index := range isStored {
			isStored[index] = slices.Contains(storedIndexes, index)
		}
		return isStored, err
	})
}

func validateChunkIndex(ctx context.Context, tx *store.Tx, write record.Write[api.TrackChunkData]) error {
	chunk := write.Data
	isStored, err := loadChunkUsage(ctx, tx, chunk.RideID)
	switch {
	case err != nil:
		return err
	case chunk.ChunkIndex >= len(isStored):
		return apperror.NewInvalidField("data.chunkIndex", "must be less than the ride's chunkCount, %d, got %d", len(isStored), chunk.ChunkIndex)
	case isStored[chunk.ChunkIndex]:
		return apperror.New(api.ErrorCodeConflict, "chunkIndex %d of ride %s is stored under another id", chunk.ChunkIndex, chunk.RideID)
	}
	return nil
}

func insertChunk(ctx context.Context, tx *store.Tx, write record.Write[api.TrackChunkData]) error {
	isStored, err := loadChunkUsage(ctx, tx, write.Data.RideID)
	if err != nil {
		return err
	}
	isStored[write.Data.ChunkIndex] = true
	tx.InsertTrackChunk(write.Data.RideID, write.Data.ChunkIndex, write.ID)
	return nil
}
