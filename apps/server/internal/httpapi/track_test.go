package httpapi

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
)

func TestChunkIsImmutable(t *testing.T) {
	phone, ride := newTestServer(t).signUp(), newRide()
	chunk := newChunk(ride.ID, 0, 2)
	phone.storeRecords(ride, chunk)

	result := phone.pushRecord(editRecord(chunk, func(data *api.TrackChunkData) { data.Lat = []int64{1, 1} }))

	requireSameJSON(t, chunk, result.Record)
}

func TestChunkIndexCannotBeTakenTwice(t *testing.T) {
	phone, ride := newTestServer(t).signUp(), newRide()
	phone.storeRecords(ride, newChunk(ride.ID, 0, 2))

	requireRejected(t, api.ErrorCodeConflict, "", phone.pushRecord(newChunk(ride.ID, 0, 2)))
}

func TestChunkIndexMustBeBelowTheChunkCount(t *testing.T) {
	phone, ride := newTestServer(t).signUp(), newRide()
	phone.storeRecords(ride)

	requireRejected(t, api.ErrorCodeInvalidRecord, "data.chunkIndex", phone.pushRecord(newChunk(ride.ID, ride.Data.ChunkCount, 2)))
}

func TestChunkOf1001PointsIsRejected(t *testing.T) {
	requireRejected(t, api.ErrorCodeInvalidRecord, "data.accuracyM", newTestServer(t).signUp().pushRecord(newChunk(uuid.New(), 0, 1001)))
}

func TestTrackSkipsChunksThatHaveNotArrived(t *testing.T) {
	phone, ride := newTestServer(t).signUp(), newRide()
	first, third := newChunk(ride.ID, 0, 2), newChunk(ride.ID, 2, 2)
	phone.storeRecords(ride, third, first)

	page := decodeBody[api.TrackPage](phone.sendGet("/rides/" + ride.ID.String() + "/track"))

	requireSameJSON(t, []any{first, third}, page.Chunks)
}

func TestTrackRefusesANegativeChunkIndex(t *testing.T) {
	response := newTestServer(t).signUp().sendGet("/rides/" + uuid.NewString() + "/track?fromChunkIndex=-1")

	requireEqual(t, "fromChunkIndex", *response.requireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest).Field)
}
