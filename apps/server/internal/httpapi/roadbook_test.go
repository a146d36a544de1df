package httpapi

import (
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/record"
)

func createWaypoints(count int, note string) []api.Waypoint {
	waypoints := make([]api.Waypoint, count)
	for index := range waypoints {
		waypoints[index] = newWaypoint(float64(index))
		waypoints[index].Note = &note
	}
	return waypoints
}

func TestRoadbookAtItsLimitsIsStored(t *testing.T) {
	phone := newTestServer(t).signUp()
	roadbook := editRecord(newRoadbook(), func(data *api.RoadbookData) {
		data.Route, data.Waypoints = strings.Repeat("AA", 100_000), createWaypoints(1000, strings.Repeat("<", 500))
	})

	phone.storeRecords(roadbook)

	requireSameJSON(t, []any{roadbook}, phone.pullRecords(record.TypeRoadbook))
}

func TestRoadbookAcrossTheAntimeridianIsStored(t *testing.T) {
	roadbook := editRecord(newRoadbook(), func(data *api.RoadbookData) { data.Bounds.West, data.Bounds.East = 179.9, 180.1 })

	requirePushStatus(t, api.PushStatusApplied, newTestServer(t).signUp().pushRecord(roadbook))
}

func TestRoadbookIsNotDeferredForAMissingSourceRide(t *testing.T) {
	roadbook := editRecord(newRoadbook(), func(data *api.RoadbookData) { data.SourceRideID = new(uuid.New()) })

	requirePushStatus(t, api.PushStatusApplied, newTestServer(t).signUp().pushRecord(roadbook))
}

func TestInvalidRoadbookIsRejectedWithItsField(t *testing.T) {
	phone := newTestServer(t).signUp()
	type data = api.RoadbookData
	tests := []struct {
		name, expectedField string
		edit                func(*data)
	}{
		{"one waypoint", "data.waypoints", func(d *data) { d.Waypoints = d.Waypoints[:1] }},
		{"1,001 waypoints", "data.waypoints", func(d *data) { d.Waypoints = createWaypoints(1001, "") }},
		{"over 1 MB", "data", func(d *data) { d.Waypoints = createWaypoints(600, strings.Repeat("a", 2000)) }},
		{"100,001 route points", "data.route", func(d *data) { d.Route = strings.Repeat("AA", 100_001) }},
		{"route that ends inside a value", "data.route", func(d *data) { d.Route = "AA_" }},
		{"route without its last longitude", "data.route", func(d *data) { d.Route = "AAA" }},
		{"route with a character outside the encoding", "data.route", func(d *data) { d.Route = "A A" }},
		{"repeated waypoint id", "data.waypoints.2.id", func(d *data) { d.Waypoints = slices.Repeat(d.Waypoints, 2) }},
		{"hazard level 4", "data.waypoints.1.hazardLevel", func(d *data) { d.Waypoints[1].HazardLevel = 4 }},
		{"long hazard text", "data.waypoints.1.hazardText", func(d *data) { d.Waypoints[1].HazardText = new(strings.Repeat("a", 121)) }},
		{"unknown surface", "data.waypoints.0.surface", func(d *data) { d.Waypoints[0].Surface = "ice" }},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			requireRejected(t, api.ErrorCodeInvalidRecord, test.expectedField, phone.pushRecord(editRecord(newRoadbook(), test.edit)))
		})
	}
}
