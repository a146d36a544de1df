package httpapi

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"github.com/twpayne/go-polyline"

	"gravelnote/server/internal/api"
)

func (r *testRally) getDownload(client *testClient) api.EventDownload {
	r.t.Helper()
	return getJSON[api.EventDownload](client, r.getPath("/download"))
}

func (r *testRally) getRoadbookPath() string {
	return r.getPath("/roadbooks/" + r.roadbook.ID.String())
}

// storeWaypointPhoto adds a photo with its file to the roadbook's first waypoint.
func (r *testRally) storeWaypointPhoto() uuid.UUID {
	r.t.Helper()
	photo := newRoadbookPhoto(r.roadbook.ID)
	saveEdit(r, &r.roadbook, func(roadbook *api.RoadbookData) { roadbook.Waypoints[0].PhotoID = &photo.ID })
	r.organiser.storeRecords(photo)
	r.organiser.sendPhoto(photo.ID, createJPEG(r.t)).requireStatus(http.StatusNoContent)
	return photo.ID
}

func TestDownloadListsRoadbookPhotosAndActiveCheckpoints(t *testing.T) {
	r := publishRally(t)
	photoID := r.storeWaypointPhoto()
	saveEdit(r, &r.checkpoints[0], archiveCheckpoint)
	rider := r.addRider()

	requireEqual(t, []api.TrackDownload{{
		ID:              r.track.ID,
		RoadbookID:      r.roadbook.ID,
		RoadbookVersion: getJSON[api.EventRoadbook](rider, r.getRoadbookPath()).Version,
		Bounds:          r.roadbook.Data.Bounds,
		PhotoIds:        []uuid.UUID{photoID},
		Checkpoints:     []api.CheckpointDownload{{ID: r.checkpoints[1].ID, Code: "CP", Lat: -37.123456, Lon: 145.123456, RadiusM: 100, Points: 20}},
	}}, r.getDownload(rider).Tracks)
}

func TestRiderReceivesTheRoadbookAsPublishedWithoutItsSourceRide(t *testing.T) {
	r := publishRally(t)
	expected := *r.roadbook.Data
	expected.Status = api.RoadbookDataStatusPublished

	saveEdit(r, &r.roadbook, func(roadbook *api.RoadbookData) { roadbook.SourceRideID = new(uuid.New()) })

	requireEqual(t, expected, getJSON[api.EventRoadbook](r.addRider(), r.getRoadbookPath()).Data)
}

func TestRoadbookOutsideTheEventIsNotServed(t *testing.T) {
	r := publishRally(t)
	private := newRoadbook()
	r.organiser.storeRecords(private)

	r.addRider().sendGet(r.getPath("/roadbooks/"+private.ID.String())).requireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestRoadbookOfAnArchivedTrackIsNotServed(t *testing.T) {
	r := publishRally(t)

	saveEdit(r, &r.track, archiveTrack)

	r.addRider().sendGet(r.getRoadbookPath()).requireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestPhotoOutsideTheEventsRoadbooksIsNotServedEvenIfAWaypointNamesIt(t *testing.T) {
	r := publishRally(t)
	ride := newRide()
	photo := newRidePhoto(ride.ID)
	r.organiser.storeRecords(ride, photo)
	r.organiser.sendPhoto(photo.ID, createJPEG(t)).requireStatus(http.StatusNoContent)

	saveEdit(r, &r.roadbook, func(roadbook *api.RoadbookData) { roadbook.Waypoints[0].PhotoID = &photo.ID })

	r.addRider().getPhoto(photo.ID).requireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDownloadVersionChangesOnlyWithTheDownloadsContent(t *testing.T) {
	cases := []struct {
		name          string
		expectsChange bool
		change        func(*testRally)
	}{
		{"roadbook edited", true, func(r *testRally) {
			saveEdit(r, &r.roadbook, func(roadbook *api.RoadbookData) { roadbook.Waypoints[0].HazardLevel = 2 })
		}},
		{"checkpoint moved", true, func(r *testRally) {
			saveEdit(r, &r.checkpoints[0], func(checkpoint *api.CheckpointData) { checkpoint.Lat += 0.01 })
		}},
		{"track archived", true, func(r *testRally) { saveEdit(r, &r.track, archiveTrack) }},
		{"description edited", false, func(r *testRally) {
			saveEdit(r, &r.event, func(event *api.EventData) { event.Description = "Bring water" })
		}},
		{"rider joined", false, func(r *testRally) { r.addRider() }},
	}
	for _, c := range cases {
		t.Run(c.name, func(t *testing.T) {
			r := publishRally(t)
			rider := r.addRider()
			downloadedVersion := r.getDownload(rider).Version

			c.change(r)

			requireEqual(t, c.expectsChange, *r.getDetail(rider).DownloadVersion != downloadedVersion)
		})
	}
}

func TestTrackLengthFollowsItsRoadbook(t *testing.T) {
	r := publishRally(t)

	saveEdit(r, &r.roadbook, func(roadbook *api.RoadbookData) { roadbook.DistanceM = 86_000 })

	requireEqual(t, 86_000, r.getDetail(r.organiser).Tracks[0].DistanceM)
}

func TestJoinedRiderSeesA100PointPreviewWithBothEndsOfTheRoute(t *testing.T) {
	r := publishRally(t)
	route := make([][]float64, 1001)
	for index := range route {
		route[index] = []float64{-37, 145 + float64(index)/1000}
	}
	saveEdit(r, &r.roadbook, func(roadbook *api.RoadbookData) {
		roadbook.Route = string(polyline.Codec{Dim: 2, Scale: 1e6}.EncodeCoords(nil, route))
	})

	preview, _, err := polyline.DecodeCoords([]byte(*r.getDetail(r.addRider()).Tracks[0].PreviewLine))

	require.NoError(t, err)
	requireEqual(t, 100, len(preview))
	requireEqual(t, "[-37.00000 145.00000] [-37.00000 146.00000]", fmt.Sprintf("%.5f %.5f", preview[0], preview[99]))
}
