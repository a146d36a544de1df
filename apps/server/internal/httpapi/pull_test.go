package httpapi

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/record"
	"gravelnote/server/internal/testdb"
)

func TestPullReturnsOnlyChangesAfterTheCursor(t *testing.T) {
	phone := newTestServer(t).signUp()
	unchanged, ride := newRide(), newRide()
	phone.storeRecords(unchanged, ride)
	cursor := phone.pullPage("").Cursor
	renamed := renameRide(ride, "Renamed")

	phone.storeRecords(renamed)

	requireSameJSON(t, []any{renamed}, phone.pullPage(cursor).Records)
}

func TestPullFindsARecordWhoseUpdatedAtIsOlderThanTheCursor(t *testing.T) {
	phone := newTestServer(t).signUp()
	phone.storeRecords(newRide())
	cursor := phone.pullPage("").Cursor
	rideRecordedOffline := newRide()
	rideRecordedOffline.UpdatedAt = 1

	phone.storeRecords(rideRecordedOffline)

	requireSameJSON(t, []any{rideRecordedOffline}, phone.pullPage(cursor).Records)
}

func TestPullPageStaysWithin64kB(t *testing.T) {
	phone, ride := newTestServer(t).signUp(), newRide()
	phone.storeRecords(ride)
	for range 20 {
		phone.storeRecords(editRecord(newRidePhoto(ride.ID), func(data *api.MediaData) { data.Text = new(strings.Repeat("🏍", 2000)) }))
	}

	firstPage := phone.sendGet("/sync/pull")

	requireEqual(t, true, len(firstPage.body) <= 64_000)
	requireEqual(t, 20, len(phone.pullRecords(record.TypeMedia)))
}

func TestRecordOver64kBIsPulledInItsOwnPage(t *testing.T) {
	phone := newTestServer(t).signUp()
	cursor := phone.pullPage("").Cursor
	roadbook := editRecord(newRoadbook(), func(data *api.RoadbookData) { data.Route = strings.Repeat("_ibE_ibE", 100_000) })

	phone.storeRecords(roadbook, newRide())

	requireSameJSON(t, []any{roadbook}, phone.pullPage(cursor).Records)
}

func TestPushAndPullReportTheSameEpoch(t *testing.T) {
	phone := newTestServer(t).signUp()

	pushResponse := decodeBody[api.PushResponse](phone.sendPush().requireStatus(http.StatusOK))

	requireEqual(t, phone.pullPage("").Epoch, pushResponse.Epoch)
}

func TestCursorAheadOfARestoredDatabaseMissesNothingAfterRotation(t *testing.T) {
	database := testdb.New(t)
	phone, ride := newTestServer(t, useDatabase(database)).signUp(), newRide()
	cursorBeforeRestore := phone.pullPage("").Epoch + ".5000"
	require.NoError(t, database.RotateSyncEpoch(t.Context()))

	phone.storeRecords(ride)

	requireSameJSON(t, []any{ride}, phone.pullPage(cursorBeforeRestore).Records[1:])
}

func TestTwoProcessesShareOneDatabase(t *testing.T) {
	phone, ride := newTestServer(t).signUp(), newRide()
	phone.storeRecords(ride)

	phone.server = newTestServer(t)

	requireSameJSON(t, []any{ride}, phone.pullRecords(record.TypeRide))
}
