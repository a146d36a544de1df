package httpapi

import (
	"net/http"
	"testing"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/record"
)

func TestTombstoneOverridesAStoredLaterEdit(t *testing.T) {
	phone, ride := newTestServer(t).signUp(), newRide()
	tombstone := newTombstone(ride)
	ride.UpdatedAt += 60_000

	phone.storeRecords(ride, tombstone)

	requireSameJSON(t, []any{tombstone}, phone.pullRecords(record.TypeRide))
}

func TestTombstoneThatArrivesFirstIsKept(t *testing.T) {
	phone, ride := newTestServer(t).signUp(), newRide()
	phone.storeRecords(newTombstone(ride))

	requirePushStatus(t, api.PushStatusSuperseded, phone.pushRecord(ride))
}

func TestDeletingARideErasesItsTitleAndNotes(t *testing.T) {
	phone := newTestServer(t).signUp()
	ride, photo := phone.storeRideWithPhoto()

	phone.storeRecords(newTombstone(ride))

	requireEqual(t, nil, findStoredRecord(t, getKey(ride)).Data)
	requireEqual(t, nil, findStoredRecord(t, getKey(photo)).Data)
}

func TestDeletingARideErasesItsChunks(t *testing.T) {
	phone, ride := newTestServer(t).signUp(), newRide()
	chunk := newChunk(ride.ID, 0, 2)

	phone.storeRecords(ride, chunk, newTombstone(ride))

	requireEqual(t, nil, findStoredRecord(t, getKey(chunk)))
}

func TestDeletingARideErasesOnlyItsOwnFiles(t *testing.T) {
	server := newTestServer(t)
	phone := server.signUp()
	ride, _ := phone.storeRideWithPhoto()
	_, keptPhoto := phone.storeRideWithPhoto()

	phone.storeRecords(newTombstone(ride))

	requireEqual(t, []string{keptPhoto.ID.String() + ".jpg"}, server.listMediaFiles())
}

func TestDeletingAPhotoErasesItsFile(t *testing.T) {
	server := newTestServer(t)
	phone := server.signUp()
	_, photo := phone.storeRideWithPhoto()

	phone.storeRecords(newTombstone(photo))

	requireEqual(t, nil, server.listMediaFiles())
}

func TestRepeatedTombstoneIsAppliedWithoutANewRevision(t *testing.T) {
	phone := newTestServer(t).signUp()
	ride, _ := phone.storeRideWithPhoto()
	phone.storeRecords(newTombstone(ride))
	cursor := phone.pullPage("").Cursor

	phone.storeRecords(newTombstone(ride))

	requireEqual(t, 0, len(phone.pullPage(cursor).Records))
}

func TestNewChildOfADeletedRideIsSupersededByItsOwnTombstone(t *testing.T) {
	phone, ride := newTestServer(t).signUp(), newRide()
	photo := newRidePhoto(ride.ID)
	phone.storeRecords(ride, newTombstone(ride))

	result := phone.pushRecord(photo)

	requirePushStatus(t, api.PushStatusSuperseded, result)
	requireSameJSON(t, newTombstone(photo), result.Record)
}

func TestRoadbookAndItsPhotoSurviveTheSourceRide(t *testing.T) {
	phone, ride := newTestServer(t).signUp(), newRide()
	roadbook := editRecord(newRoadbook(), func(data *api.RoadbookData) { data.SourceRideID = &ride.ID })
	photo := newRoadbookPhoto(roadbook.ID)
	phone.storeRecords(ride, roadbook, photo)
	phone.sendPhoto(photo.ID, createJPEG(t)).requireStatus(http.StatusNoContent)

	phone.storeRecords(newTombstone(ride))

	requireSameJSON(t, []any{roadbook}, phone.pullRecords(record.TypeRoadbook))
	phone.getPhoto(photo.ID).requireStatus(http.StatusOK)
}

func TestDeletingARoadbookDeletesItsPhotos(t *testing.T) {
	phone, roadbook := newTestServer(t).signUp(), newRoadbook()
	photo := newRoadbookPhoto(roadbook.ID)

	phone.storeRecords(roadbook, photo, newTombstone(roadbook))

	phone.getPhoto(photo.ID).requireError(http.StatusGone, api.ErrorCodeRecordDeleted)
}
