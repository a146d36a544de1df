package httpapi

import (
	"net/http"
	"strings"
	"testing"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/event"
)

func TestPublishedEventIsVisibleToAnyAccount(t *testing.T) {
	r := publishRally(t)

	detail := r.getDetail(r.server.signUp())

	requireEqual(t, api.EventDetail{
		ID: r.event.ID, Name: "High Country Rally", Description: "Two days of ridges", LocationText: "Mansfield",
		StartsAt: r.event.Data.StartsAt, EndsAt: r.event.Data.EndsAt, Timezone: "Australia/Melbourne", Publication: api.PublicationPublished,
		Categories: []api.CategorySummary{{ID: r.category.ID, Name: "Adventure twin"}},
		Tracks: []api.TrackSummary{{
			ID: r.track.ID, Name: "Ridge Run", Difficulty: api.DifficultyAdvanced, DistanceM: 1000, CheckpointCount: 2, HasRoadbook: true,
		}},
	}, detail)
}

func TestEventKeepsLongTextWithEmoji(t *testing.T) {
	r := publishRally(t)
	text := strings.Repeat("🏍", 20_000)

	saveEdit(r, &r.event, func(event *api.EventData) { event.SafetyInfo = &text })

	requireEqual(t, &text, r.getDetail(r.organiser).SafetyInfo)
}

func TestDraftIsVisibleToItsOrganiser(t *testing.T) {
	r := storeDraftRally(t)

	requireEqual(t, api.PublicationDraft, r.getDetail(r.organiser).Publication)
}

func TestPublishingADraftShowsItToRiders(t *testing.T) {
	r := storeDraftRally(t)

	saveEdit(r, &r.event, func(event *api.EventData) { event.Publication = api.PublicationPublished })

	requireEqual(t, r.event.ID, r.getDetail(r.server.signUp()).ID)
}

func TestPublishedEventStaysHiddenUntilTheWriteThatCompletesIt(t *testing.T) {
	cases := map[string]func(r *testRally) (earlier []any, last any){
		"category":   func(r *testRally) ([]any, any) { return []any{r.track, r.checkpoints[0]}, r.category },
		"checkpoint": func(r *testRally) ([]any, any) { return []any{r.category, r.track}, r.checkpoints[0] },
		"roadbook": func(r *testRally) ([]any, any) {
			attached := editRecord(r.track, func(*api.EventTrackData) {})
			r.track.Data.RoadbookID = nil
			return []any{r.category, r.track, r.checkpoints[0]}, attached
		},
	}
	for name, splitRecords := range cases {
		t.Run(name, func(t *testing.T) {
			r := newUnsentRally(t, newTestServer(t))
			visitor := r.server.signUp()
			earlier, last := splitRecords(r)

			r.organiser.storeRecords(append([]any{r.roadbook, r.event}, earlier...)...)
			visitor.sendGet(r.getPath("")).requireError(http.StatusNotFound, api.ErrorCodeNotFound)

			r.organiser.storeRecords(last)
			visitor.sendGet(r.getPath("")).requireStatus(http.StatusOK)
		})
	}
}

func TestInvalidEventIsRejectedNamingTheField(t *testing.T) {
	cases := []struct {
		name, expectedField string
		edit                func(*api.EventData)
	}{
		{"published without hours", "data.startsAt", func(event *api.EventData) { event.EndsAt = nil }},
		{"ends at its start", "data.endsAt", func(event *api.EventData) { event.EndsAt = event.StartsAt }},
		{"unknown time zone", "data.timezone", func(event *api.EventData) { event.Timezone = "Australia/Mansfield" }},
		{"the host's time zone", "data.timezone", func(event *api.EventData) { event.Timezone = "Local" }},
		{"long name", "data.name", func(event *api.EventData) { event.Name = strings.Repeat("a", 121) }},
		{"long description", "data.description", func(event *api.EventData) { event.Description = strings.Repeat("a", 20_001) }},
	}
	for _, c := range cases {
		t.Run(c.name, func(t *testing.T) {
			r := newUnsentRally(t, newTestServer(t))

			requireRejected(t, api.ErrorCodeInvalidRecord, c.expectedField, r.organiser.pushRecord(editRecord(r.event, c.edit)))
		})
	}
}

func TestDraftNeedsNoHours(t *testing.T) {
	r := storeDraftRally(t)

	saveEdit(r, &r.event, func(event *api.EventData) { event.StartsAt, event.EndsAt = nil, nil })

	requireEqual(t, nil, r.getDetail(r.organiser).StartsAt)
}

func TestPublishedEventNeverReturnsToDraft(t *testing.T) {
	r := publishRally(t)

	result := r.organiser.pushRecord(editRecord(r.event, func(event *api.EventData) { event.Publication = api.PublicationDraft }))

	requirePushStatus(t, api.PushStatusSuperseded, result)
	requireSameJSON(t, r.event, result.Record)
}

func TestCancelledEventIsNeverPublishedAgain(t *testing.T) {
	r := publishRally(t)
	saveEdit(r, &r.event, cancelEvent)

	result := r.organiser.pushRecord(editRecord(r.event, func(event *api.EventData) { event.Publication = api.PublicationPublished }))

	requirePushStatus(t, api.PushStatusSuperseded, result)
}

func TestEntrantsSeeThatAnEventIsCancelled(t *testing.T) {
	r := publishRally(t)
	rider := r.addRider()

	saveEdit(r, &r.event, cancelEvent)

	requireEqual(t, api.PublicationCancelled, getJSON[api.EventPage](rider, "/events?scope=joined").Items[0].Publication)
}

func TestDeletingADraftErasesIt(t *testing.T) {
	r := storeDraftRally(t)

	r.organiser.storeRecords(newTombstone(r.event))

	r.organiser.sendGet(r.getPath("")).requireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDeletingADraftDeletesItsCheckpointRecords(t *testing.T) {
	r := storeDraftRally(t)

	r.organiser.storeRecords(newTombstone(r.event))

	isDeleted := mapItems(r.organiser.pullRecords(event.TypeCheckpoint), func(pulled anyRecord) bool { return pulled.Deleted })
	requireEqual(t, []bool{true, true}, isDeleted)
}

func TestPublishedEventCannotBeDeleted(t *testing.T) {
	r := publishRally(t)

	result := r.organiser.pushRecord(newTombstone(r.event))

	requirePushStatus(t, api.PushStatusSuperseded, result)
	requireSameJSON(t, r.event, result.Record)
}
