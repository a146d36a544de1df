package httpapi

import (
	"bytes"
	"encoding/json"
	"image"
	"image/jpeg"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/record"
)

func newRecord[T any](recordType string, data T) record.Envelope[T] {
	return record.Envelope[T]{Type: recordType, ID: uuid.New(), UpdatedAt: testStartTimeMs, Data: &data}
}

func newTombstone[T any](live record.Envelope[T]) anyRecord {
	return anyRecord{Type: live.Type, ID: live.ID, UpdatedAt: live.UpdatedAt + 1, Deleted: true}
}

// editRecord returns the next version of a record.
func editRecord[T any](previous record.Envelope[T], edit func(*T)) record.Envelope[T] {
	data := *previous.Data
	edit(&data)
	previous.UpdatedAt, previous.Data = previous.UpdatedAt+1, &data
	return previous
}

func newRide() record.Envelope[api.RideData] {
	return newRecord(record.TypeRide, api.RideData{
		Title: "Morning loop", StartedAt: testStartTimeMs - 60_000, EndedAt: testStartTimeMs,
		DistanceM: 1000.5, DurationS: 60, PointCount: 10_000, ChunkCount: 10, PreviewLines: []string{"_p~iF~ps|U_ulLnnqC"},
	})
}

func newChunk(rideID uuid.UUID, chunkIndex, pointCount int) record.Envelope[api.TrackChunkData] {
	createDeltas := func(first, step int64) []int64 {
		return append([]int64{first}, slices.Repeat([]int64{step}, pointCount-1)...)
	}
	return newRecord(record.TypeTrackChunk, api.TrackChunkData{
		RideID: rideID, ChunkIndex: chunkIndex, SegmentStarts: []int{0},
		T: createDeltas(testStartTimeMs, 1000), Lat: createDeltas(-37_123_456, 90), Lon: createDeltas(145_123_456, -70),
		AccuracyM: createDeltas(5, 0), AltM: slices.Repeat([]*int64{new(int64(1))}, pointCount), SpeedMs: make([]*int64, pointCount),
	})
}

func newRidePhoto(rideID uuid.UUID) record.Envelope[api.MediaData] {
	return newRecord(record.TypeMedia, api.MediaData{
		RideID: &rideID, Kind: api.MediaKindPhoto, Text: new("Creek crossing"), Lat: -37.123456, Lon: 145.123456, CreatedAt: testStartTimeMs,
	})
}

func newRoadbookPhoto(roadbookID uuid.UUID) record.Envelope[api.MediaData] {
	return editRecord(newRidePhoto(uuid.Nil), func(media *api.MediaData) { media.RideID, media.RoadbookID = nil, &roadbookID })
}

func newWaypoint(routeDistanceM float64) api.Waypoint {
	return api.Waypoint{
		ID: uuid.New(), Lat: -37.1, Lon: 145.1, RouteDistanceM: routeDistanceM,
		Instruction: api.WaypointInstructionStraight, OtherRoadAnglesDeg: []int{90}, Surface: api.WaypointSurfaceGravel,
	}
}

func newRoadbook() record.Envelope[api.RoadbookData] {
	return newRecord(record.TypeRoadbook, api.RoadbookData{
		Title: "Ridge line", Status: api.RoadbookDataStatusDraft, Route: "_p~iF~ps|U_ulLnnqC", Gaps: []api.RouteGap{},
		Bounds:    api.Bounds{South: -37.2, West: 145.1, North: -37.1, East: 145.2},
		DistanceM: 1000, Waypoints: []api.Waypoint{newWaypoint(0), newWaypoint(1000)},
	})
}

func createJPEG(t testing.TB) []byte {
	t.Helper()
	var buffer bytes.Buffer
	require.NoError(t, jpeg.Encode(&buffer, image.NewGray(image.Rect(0, 0, 16, 16)), nil))
	return buffer.Bytes()
}

func requirePushStatus(t testing.TB, expected api.PushStatus, result api.PushResult) {
	t.Helper()
	if result.Status != expected {
		t.Fatalf("expected status %s, got %s", expected, encodeJSON(t, result))
	}
}

// requireRejected checks a result's error code and field; expectedField is empty for an error without one.
func requireRejected(t testing.TB, expectedCode api.ErrorCode, expectedField string, result api.PushResult) {
	t.Helper()
	requirePushStatus(t, api.PushStatusRejected, result)
	requireEqual(t, expectedCode, result.Error.Code)
	requireEqual(t, expectedField, getValueOrZero(result.Error.Field))
}

// requireSameJSON compares two values by their JSON, whatever their Go types.
func requireSameJSON(t testing.TB, expected, actual any) {
	t.Helper()
	var expectedValue, actualValue any
	require.NoError(t, json.Unmarshal(encodeJSON(t, expected), &expectedValue))
	require.NoError(t, json.Unmarshal(encodeJSON(t, actual), &actualValue))
	requireEqual(t, expectedValue, actualValue)
}
