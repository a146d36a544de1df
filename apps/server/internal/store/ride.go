package store

import (
	"context"

	"github.com/google/uuid"
)

const fromTrackChunks = ` FROM track_chunks c STRAIGHT_JOIN records r ON r.type = 'trackChunk' AND r.id = c.record_id`

// ListChunkIndexes returns the indexes at which the ride has a chunk.
func (q *Queries) ListChunkIndexes(ctx context.Context, rideID uuid.UUID) ([]int, error) {
	return listRows[int](ctx, q, `SELECT chunk_index FROM track_chunks WHERE ride_id = ?`, rideID)
}

// InsertTrackChunk assigns a stored trackChunk record to its index in the ride.
func (tx *Tx) InsertTrackChunk(rideID uuid.UUID, chunkIndex int, recordID uuid.UUID) {
	tx.bufferInsert(`INSERT INTO track_chunks (ride_id, chunk_index, record_id, owner_id)`, rideID, chunkIndex, recordID, tx.UserID)
}

// DeleteTrackChunks erases the ride's chunks and their records.
func (tx *Tx) DeleteTrackChunks(ctx context.Context, rideID uuid.UUID) error {
	return tx.runStatement(ctx, `DELETE c, r`+fromTrackChunks+` WHERE c.ride_id = ? AND c.owner_id = ?`, rideID, tx.UserID)
}

// ListTrackChunkSizes returns the sizes of the ride's chunks from firstIndex on. Position is the chunk index.
func (q *Queries) ListTrackChunkSizes(ctx context.Context, rideID uuid.UUID, firstIndex int64, limit int) ([]RecordSize, error) {
	return listRows[RecordSize](ctx, q,
		`SELECT c.chunk_index AS position, r.data_size`+fromTrackChunks+`
		 WHERE c.ride_id = ? AND c.chunk_index >= ? ORDER BY c.chunk_index LIMIT ?`,
		rideID, firstIndex, limit)
}

// ListTrackChunks returns the ride's chunks from firstIndex to lastIndex inclusive.
func (q *Queries) ListTrackChunks(ctx context.Context, rideID uuid.UUID, firstIndex, lastIndex int64) ([]Record, error) {
	return listRows[Record](ctx, q,
		`SELECT `+recordColumns+fromTrackChunks+` WHERE c.ride_id = ? AND c.chunk_index BETWEEN ? AND ? ORDER BY c.chunk_index`,
		rideID, firstIndex, lastIndex)
}
