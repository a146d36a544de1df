package httpapi

import (
	"net/http"
	"testing"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/record"
)

func TestNoAccountCanWriteAnothersRecordsOrAttachToThem(t *testing.T) {
	server := newTestServer(t)
	owner, stranger := server.signUp(), server.signUp()
	ride, roadbook, strangerRide := newRide(), newRoadbook(), newRide()
	chunk, photo := newChunk(ride.ID, 0, 2), newRidePhoto(ride.ID)
	owner.storeRecords(ride, chunk, photo, roadbook)
	stranger.storeRecords(strangerRide)
	ownerCursor := owner.pullPage("").Cursor

	tests := map[string]any{
		"edit the ride":        renameRide(ride, "Stolen"),
		"delete the ride":      newTombstone(ride),
		"edit the roadbook":    editRecord(roadbook, func(data *api.RoadbookData) { data.Title = "Stolen" }),
		"delete the roadbook":  newTombstone(roadbook),
		"move the chunk":       editRecord(chunk, func(data *api.TrackChunkData) { data.RideID = strangerRide.ID }),
		"move the photo":       editRecord(photo, func(data *api.MediaData) { data.RideID = &strangerRide.ID }),
		"delete the photo":     newTombstone(photo),
		"add a chunk":          newChunk(ride.ID, 1, 2),
		"add a ride photo":     newRidePhoto(ride.ID),
		"add a roadbook photo": newRoadbookPhoto(roadbook.ID),
	}
	for name, pushed := range tests {
		t.Run(name, func(t *testing.T) {
			requireRejected(t, api.ErrorCodeForbidden, "", stranger.pushRecord(pushed))
		})
	}
	requireEqual(t, 0, len(owner.pullPage(ownerCursor).Records))
}

func TestOlderEditOfAnothersRecordDoesNotRevealIt(t *testing.T) {
	server, ride := newTestServer(t), newRide()
	server.signUp().storeRecords(renameRide(ride, "Private"))

	result := server.signUp().pushRecord(ride)

	requireEqual(t, true, result.Record == nil)
}

func TestRoadbookCannotReferenceAnothersRide(t *testing.T) {
	server, ride := newTestServer(t), newRide()
	server.signUp().storeRecords(ride)

	result := server.signUp().pushRecord(editRecord(newRoadbook(), func(data *api.RoadbookData) { data.SourceRideID = &ride.ID }))

	requireRejected(t, api.ErrorCodeForbidden, "data.sourceRideId", result)
}

func TestPullHoldsOnlyTheCallersRecords(t *testing.T) {
	server := newTestServer(t)
	server.signUp().storeRecords(newRide())

	requireEqual(t, 0, len(server.signUp().pullRecords(record.TypeRide)))
}

func TestAnotherAccountCannotReplaceAPhotoFile(t *testing.T) {
	server := newTestServer(t)
	owner := server.signUp()
	_, photo := owner.storeRideWithPhoto()

	server.signUp().sendPhoto(photo.ID, append(createJPEG(t), 0)).requireError(http.StatusNotFound, api.ErrorCodeNotFound)

	requireEqual(t, createJPEG(t), owner.getPhoto(photo.ID).body)
}
