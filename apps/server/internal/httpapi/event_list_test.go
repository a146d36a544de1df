package httpapi

import (
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/event"
)

func listEventIDs(client *testClient, query string) []uuid.UUID {
	client.server.t.Helper()
	return mapItems(getJSON[api.EventPage](client, "/events"+query).Items, func(detail api.EventDetail) uuid.UUID { return detail.ID })
}

func listUpdateTitles(client *testClient, path string) []string {
	client.server.t.Helper()
	return mapItems(getJSON[api.UpdatePage](client, path).Items, func(update api.Update) string { return update.Title })
}

func TestEventIsUpcomingUntilTheInstantItEnds(t *testing.T) {
	r := newUnsentRally(t, newIsolatedTestServer(t)).storeAllRecords()
	visitor := r.server.signUp()

	for nowMs, expected := range map[int64][]uuid.UUID{rallyStartsAt - 1: {r.event.ID}, rallyEndsAt: {r.event.ID}, rallyEndsAt + 1: {}} {
		r.server.nowMs.Store(nowMs)

		requireEqual(t, expected, listEventIDs(visitor, "?scope=upcoming"))
	}
}

func TestOnlyAPublishedEventIsUpcoming(t *testing.T) {
	for _, publication := range []api.Publication{api.PublicationDraft, api.PublicationCancelled} {
		t.Run(string(publication), func(t *testing.T) {
			r := newUnsentRally(t, newIsolatedTestServer(t))
			r.event.Data.Publication = publication
			r.storeAllRecords()

			requireEqual(t, []uuid.UUID{}, listEventIDs(r.server.signUp(), ""))
		})
	}
}

func TestJoinedEventStaysListedAfterItEnds(t *testing.T) {
	r := publishRally(t)
	rider := r.addRider()

	r.server.nowMs.Store(rallyEndsAt + 1)

	requireEqual(t, []uuid.UUID{r.event.ID}, listEventIDs(rider, "?scope=joined"))
}

func TestEventThatIsJoinedAndUpcomingIsListedOnce(t *testing.T) {
	r := newUnsentRally(t, newIsolatedTestServer(t)).storeAllRecords()

	requireEqual(t, []uuid.UUID{r.event.ID}, listEventIDs(r.addRider(), ""))
}

func TestEventPagesCoverEventsThatStartTogetherOnce(t *testing.T) {
	server := newIsolatedTestServer(t)
	expectedIDs := map[uuid.UUID]int{}
	for range 21 {
		expectedIDs[newUnsentRally(t, server).storeAllRecords().event.ID] = 1
	}
	visitor := server.signUp()

	firstPage := getJSON[api.EventPage](visitor, "/events")
	lastPage := getJSON[api.EventPage](visitor, "/events?cursor="+*firstPage.NextCursor)

	listedIDs := map[uuid.UUID]int{}
	for _, detail := range slices.Concat(firstPage.Items, lastPage.Items) {
		listedIDs[detail.ID]++
	}
	requireEqual(t, expectedIDs, listedIDs)
	requireEqual(t, nil, lastPage.NextCursor)
}

func TestMalformedPageCursorIsRefused(t *testing.T) {
	response := newTestServer(t).signUp().sendGet("/events?cursor=page-2")

	requireEqual(t, new("cursor"), response.requireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest).Field)
}

func TestUnchangedResponseAnswers304(t *testing.T) {
	r := publishRally(t)
	tag := r.organiser.sendGet(r.getPath("")).header.Get("ETag")

	r.organiser.withHeader("If-None-Match", tag).sendGet(r.getPath("")).requireStatus(http.StatusNotModified)
}

func TestChangedResponseIgnoresTheOldETag(t *testing.T) {
	r := publishRally(t)
	tag := r.organiser.sendGet(r.getPath("")).header.Get("ETag")

	saveEdit(r, &r.event, func(event *api.EventData) { event.HasMedical = true })

	requireEqual(t, true, r.getDetail(r.organiser.withHeader("If-None-Match", tag)).HasMedical)
}

func TestUpdatesArePagedNewestFirst(t *testing.T) {
	r := publishRally(t)
	for index := range int64(21) {
		r.organiser.storeRecords(r.newUpdate(fmt.Sprint("Update ", index), testStartTimeMs+index))
	}

	firstPage := getJSON[api.UpdatePage](r.organiser, r.getPath("/updates"))

	requireEqual(t, "Update 20", firstPage.Items[0].Title)
	requireEqual(t, []string{"Update 0"}, listUpdateTitles(r.organiser, r.getPath("/updates?cursor="+*firstPage.NextCursor)))
}

func TestDeletedUpdateIsNotListed(t *testing.T) {
	r := publishRally(t)
	update := r.newUpdate("Bridge closed", testStartTimeMs)

	r.organiser.storeRecords(update, newTombstone(update))

	requireEqual(t, []string{}, listUpdateTitles(r.organiser, r.getPath("/updates")))
}

func TestCommunityUpdatesAreOfJoinedEventsAndTheOperator(t *testing.T) {
	server := newIsolatedTestServer(t)
	joined, other := newUnsentRally(t, server).storeAllRecords(), newUnsentRally(t, server).storeAllRecords()
	joined.organiser.storeRecords(joined.newUpdate("Joined event", testStartTimeMs+1))
	other.organiser.storeRecords(other.newUpdate("Other event", testStartTimeMs+2))
	require.NoError(t, event.NewService(server.deps.Database, server.deps.Now).PublishOperatorUpdate(t.Context(), "Operator", "Hello"))

	requireEqual(t, []string{"Joined event", "Operator"}, listUpdateTitles(joined.addRider(), "/updates"))
}

func TestCommunityUpdatePagesCoverUpdatesPostedTogetherOnce(t *testing.T) {
	r := newUnsentRally(t, newIsolatedTestServer(t)).storeAllRecords()
	rider := r.addRider()
	var expectedIDs []uuid.UUID
	for range 21 {
		update := r.newUpdate("Fuel", testStartTimeMs)
		r.organiser.storeRecords(update)
		expectedIDs = append(expectedIDs, update.ID)
	}

	firstPage := getJSON[api.UpdatePage](rider, "/updates")
	lastPage := getJSON[api.UpdatePage](rider, "/updates?cursor="+*firstPage.NextCursor)

	updates := slices.Concat(firstPage.Items, lastPage.Items)
	require.ElementsMatch(t, expectedIDs, mapItems(updates, func(update api.Update) uuid.UUID { return update.ID }))
}
