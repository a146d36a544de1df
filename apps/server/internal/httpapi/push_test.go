package httpapi

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/record"
)

func renameRide(ride record.Envelope[api.RideData], title string) record.Envelope[api.RideData] {
	return editRecord(ride, func(data *api.RideData) { data.Title = title })
}

func TestPushedRecordsReachASecondPhoneUnchanged(t *testing.T) {
	phone := newTestServer(t).signUp()
	ride := renameRide(newRide(), "<Ñandú> 峠 🏍️")
	photo, roadbook := newRidePhoto(ride.ID), newRoadbook()

	phone.storeRecords(ride, photo, roadbook)

	requireSameJSON(t, []any{ride, photo, roadbook}, phone.signInSecondPhone().pullPage("").Records[1:])
}

func TestRepeatedPushIsAppliedWithoutANewRevision(t *testing.T) {
	phone := newTestServer(t).signUp()
	ride := newRide()
	chunk := newChunk(ride.ID, 0, 2)
	phone.storeRecords(ride, chunk)
	cursor := phone.pullPage("").Cursor

	phone.storeRecords(ride, chunk)

	requireEqual(t, 0, len(phone.pullPage(cursor).Records))
}

func TestNewerEditReplacesTheStoredVersion(t *testing.T) {
	phone := newTestServer(t).signUp()
	ride := newRide()
	renamed := renameRide(ride, "Renamed")

	phone.storeRecords(ride, renamed)

	requireSameJSON(t, []any{renamed}, phone.pullRecords(record.TypeRide))
}

func TestOlderEditIsSupersededByTheWinningVersion(t *testing.T) {
	phone := newTestServer(t).signUp()
	ride := newRide()
	renamed := renameRide(ride, "Renamed")
	phone.storeRecords(renamed)

	result := phone.pushRecord(ride)

	requirePushStatus(t, api.PushStatusSuperseded, result)
	requireSameJSON(t, renamed, result.Record)
}

func TestTieOnUpdatedAtHasOneWinnerInEitherOrder(t *testing.T) {
	server := newTestServer(t)
	for _, titles := range [][]string{{"A", "B"}, {"B", "A"}} {
		phone, ride := server.signUp(), newRide()

		phone.sendPush(renameRide(ride, titles[0]), renameRide(ride, titles[1]))

		requireSameJSON(t, []any{renameRide(ride, "B")}, phone.pullRecords(record.TypeRide))
	}
}

func TestUpdatedAtIsStoredUnchangedAtBothEndsOfItsRange(t *testing.T) {
	server := newTestServer(t)
	for _, updatedAt := range []int64{0, 253_402_300_799_999} {
		phone, ride := server.signUp(), newRide()
		ride.UpdatedAt = updatedAt

		phone.storeRecords(ride)

		requireEqual(t, updatedAt, phone.pullRecords(record.TypeRide)[0].UpdatedAt)
	}
}

func TestChildIsDeferredUntilItsParentIsStored(t *testing.T) {
	phone := newTestServer(t).signUp()
	ride := newRide()
	photo := newRidePhoto(ride.ID)

	requirePushStatus(t, api.PushStatusDeferred, phone.pushRecord(photo))

	phone.storeRecords(ride, photo)
}

func TestMediaCannotMoveToAnotherParent(t *testing.T) {
	phone := newTestServer(t).signUp()
	firstRide, secondRide := newRide(), newRide()
	photo := newRidePhoto(firstRide.ID)
	phone.storeRecords(firstRide, secondRide, photo)

	result := phone.pushRecord(editRecord(photo, func(data *api.MediaData) { data.RideID = &secondRide.ID }))

	requireRejected(t, api.ErrorCodeInvalidRecord, "data", result)
}

func TestInvalidRecordLeavesTheRestOfItsBatchApplied(t *testing.T) {
	phone := newTestServer(t).signUp()
	first, last := newRide(), newRide()

	phone.sendPush(first, renameRide(newRide(), strings.Repeat("a", 121)), "not a record", nil, last).requireStatus(http.StatusOK)

	requireSameJSON(t, []any{first, last}, phone.pullRecords(record.TypeRide))
}

func TestInvalidRecordIsRejectedWithItsField(t *testing.T) {
	phone := newTestServer(t).signUp()
	rideID := uuid.New()
	editPhoto := func(edit func(*api.MediaData)) any { return editRecord(newRidePhoto(rideID), edit) }
	replaceField := func(name string, value any) any {
		fields := map[string]any{"type": "ride", "id": rideID, "updatedAt": 1, "deleted": false, "data": newRide().Data}
		fields[name] = value
		return fields
	}
	tests := []struct {
		name, expectedField string
		record              any
	}{
		{"unknown type", "type", replaceField("type", "motorcycle")},
		{"malformed id", "id", replaceField("id", "42")},
		{"negative updatedAt", "updatedAt", replaceField("updatedAt", -1)},
		{"fractional updatedAt", "updatedAt", replaceField("updatedAt", 1.5)},
		{"tombstone with data", "data", replaceField("deleted", true)},
		{"live record without data", "data", anyRecord{Type: record.TypeRide, ID: rideID}},
		{"profile tombstone", "deleted", anyRecord{Type: record.TypeProfile, ID: phone.user.ID, Deleted: true}},
		{"title of 121 characters", "data.title", renameRide(newRide(), strings.Repeat("🏍", 121))},
		{"empty ride title", "data.title", renameRide(newRide(), "")},
		{"empty roadbook title", "data.title", editRecord(newRoadbook(), func(d *api.RoadbookData) { d.Title = "" })},
		{"ride of 501 chunks", "data.chunkCount", editRecord(newRide(), func(d *api.RideData) { d.ChunkCount = 501 })},
		{"ride of 500,001 points", "data.pointCount", editRecord(newRide(), func(d *api.RideData) { d.PointCount = 500_001 })},
		{"note of 2,001 characters", "data.text", editPhoto(func(d *api.MediaData) { d.Text = new(strings.Repeat("a", 2001)) })},
		{"latitude above 90", "data.lat", editPhoto(func(d *api.MediaData) { d.Lat = 90.1 })},
		{"media without a parent", "data.rideId", editPhoto(func(d *api.MediaData) { d.RideID = nil })},
		{"media with two parents", "data.rideId", editPhoto(func(d *api.MediaData) { d.RoadbookID = &rideID })},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			requireRejected(t, api.ErrorCodeInvalidRecord, test.expectedField, phone.pushRecord(test.record))
		})
	}
}

func TestTitleOf120EmojiIsStored(t *testing.T) {
	phone := newTestServer(t).signUp()
	ride := renameRide(newRide(), strings.Repeat("🏍", 120))

	phone.storeRecords(ride)

	requireSameJSON(t, []any{ride}, phone.pullRecords(record.TypeRide))
}

func TestFieldNameInAnotherCaseCannotBypassALimit(t *testing.T) {
	phone := newTestServer(t).signUp()
	ride := newRide()
	body := strings.Replace(string(encodeJSON(t, ride)), `"}}`, `","TITLE":"`+strings.Repeat("a", 121)+`"}}`, 1)

	phone.sendRequest(http.MethodPost, "/sync/push", strings.NewReader(`{"records":[`+body+`]}`)).requireStatus(http.StatusOK)

	requireSameJSON(t, []any{ride}, phone.pullRecords(record.TypeRide))
}

func TestPushRefusesMoreThan100Records(t *testing.T) {
	response := newTestServer(t).signUp().sendPush(slices.Repeat([]any{newRide()}, 101)...)

	requireEqual(t, "records", *response.requireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest).Field)
}
