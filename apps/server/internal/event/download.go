package event

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/record"
	"gravelnote/server/internal/store"
)

// GetDownload returns the manifest of what a phone needs to ride the event offline.
func (s *Service) GetDownload(ctx context.Context, userID, eventID uuid.UUID) (download api.EventDownload, err error) {
	err = s.readEvent(ctx, userID, eventID, roleEntrant, func(queries *store.Queries, event store.Event) error {
		tracks, err := queries.ListTrackManifests(ctx, eventID)
		if err != nil {
			return err
		}
		checkpoints, err := queries.ListCheckpoints(ctx, eventID)
		if err != nil {
			return err
		}
		checkpoints = slices.DeleteFunc(checkpoints, func(checkpoint store.Checkpoint) bool { return checkpoint.Archived })
		checkpointsByTrack := groupRows(checkpoints, func(checkpoint store.Checkpoint) uuid.UUID { return checkpoint.TrackID })
		download.Version = event.DownloadVersion
		download.Tracks = mapRows(tracks, func(track store.TrackManifest) api.TrackDownload {
			return toTrackDownload(track, checkpointsByTrack[track.ID])
		})
		return nil
	})
	return download, err
}

// GetRoadbook returns the roadbook of one of the event's visible tracks.
func (s *Service) GetRoadbook(ctx context.Context, userID, eventID, roadbookID uuid.UUID) (roadbook api.EventRoadbook, err error) {
	err = s.readEvent(ctx, userID, eventID, roleEntrant, func(queries *store.Queries, event store.Event) error {
		isInEvent, err := queries.IsRoadbookInEvent(ctx, roadbookID, eventID)
		if err != nil {
			return err
		}
		if !isInEvent {
			return record.NewNotFoundError(getRoadbookKey(roadbookID))
		}
		roadbook, err = loadRoadbook(ctx, queries, roadbookID)
		// The source ride is the organiser's private record.
		roadbook.Data.SourceRideID = nil
		if event.IsListed {
			roadbook.Data.Status = api.RoadbookDataStatusPublished
		}
		return err
	})
	return roadbook, err
}

func toTrackDownload(track store.TrackManifest, checkpoints []store.Checkpoint) api.TrackDownload {
	roadbook := track.Roadbook.Data
	return api.TrackDownload{
		ID:              track.ID,
		RoadbookID:      roadbook.RoadbookID,
		RoadbookVersion: roadbook.Version,
		Bounds:          roadbook.Bounds,
		PhotoIds:        roadbook.PhotoIDs,
		Checkpoints:     mapRows(checkpoints, toCheckpointDownload),
	}
}

func toCheckpointDownload(checkpoint store.Checkpoint) api.CheckpointDownload {
	return api.CheckpointDownload{
		ID:      checkpoint.ID,
		Code:    checkpoint.Code,
		Lat:     checkpoint.Lat,
		Lon:     checkpoint.Lon,
		RadiusM: checkpoint.RadiusM,
		Points:  checkpoint.Points,
	}
}
