package event

import (
	"context"
	"crypto/sha256"
	"encoding/hex"

	"github.com/google/uuid"
	"github.com/twpayne/go-polyline"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
	"gravelnote/server/internal/record"
	"gravelnote/server/internal/store"
)

const maxPreviewPointCount = 100

// AddAttachmentRules extends the rules of roadbooks: an attached roadbook cannot be deleted, and a change to it
// reaches the tracks that use it.
func AddAttachmentRules(rules record.Rules[api.RoadbookData]) record.Rules[api.RoadbookData] {
	rules.ValidateDelete = validateRoadbookDelete
	rules.AfterWrite = refreshAttachedTracks
	return rules
}

func validateRoadbookDelete(ctx context.Context, tx *store.Tx, roadbookID uuid.UUID) error {
	attachments, err := tx.ListAttachments(ctx, roadbookID)
	if len(attachments) > 0 {
		return apperror.New(api.ErrorCodeRoadbookAttached, "roadbook %s is attached to track %s", roadbookID, attachments[0].TrackID)
	}
	return err
}

func refreshAttachedTracks(ctx context.Context, tx *store.Tx, write record.Write[api.RoadbookData]) error {
	attachments, err := tx.ListAttachments(ctx, write.ID)
	if err != nil || len(attachments) == 0 {
		return err
	}
	summary, err := loadRoadbookSummary(ctx, tx, write.ID)
	if err != nil {
		return err
	}
	for _, attachment := range attachments {
		if err := tx.SaveTrackRoadbook(ctx, attachment.TrackID, summary); err != nil {
			return err
		}
		if err := tx.RenewDownloadVersion(ctx, attachment.EventID); err != nil {
			return err
		}
	}
	return nil
}

// validateAttachment checks that the roadbook is a live record of the transaction's user.
func validateAttachment(ctx context.Context, tx *store.Tx, roadbookID uuid.UUID) error {
	stored, err := tx.FindRecordHeader(ctx, getRoadbookKey(roadbookID))
	switch {
	case err != nil:
		return err
	case stored == nil:
		return apperror.New(api.ErrorCodeParentMissing, "roadbook %s is not stored yet", roadbookID)
	case stored.OwnerID != tx.UserID:
		return apperror.New(api.ErrorCodeForbidden, "roadbook %s belongs to another account", roadbookID)
	case stored.Deleted:
		return apperror.New(api.ErrorCodeRecordDeleted, "roadbook %s has been deleted", roadbookID)
	}
	return nil
}

func loadRoadbookSummary(ctx context.Context, tx *store.Tx, roadbookID uuid.UUID) (store.RoadbookSummary, error) {
	roadbook, err := loadRoadbook(ctx, &tx.Queries, roadbookID)
	if err != nil {
		return store.RoadbookSummary{}, err
	}
	photoIDs := []uuid.UUID{}
	for _, waypoint := range roadbook.Data.Waypoints {
		if waypoint.PhotoID != nil {
			photoIDs = append(photoIDs, *waypoint.PhotoID)
		}
	}
	return store.RoadbookSummary{
		DistanceM:   roadbook.Data.DistanceM,
		PreviewLine: createPreviewLine(roadbook.Data.Route),
		Manifest: store.RoadbookManifest{
			RoadbookID: roadbookID, Version: roadbook.Version, Bounds: roadbook.Data.Bounds, PhotoIDs: photoIDs,
		},
	}, nil
}

// loadRoadbook returns a roadbook, whoever owns it. Its version is a hash of its data.
func loadRoadbook(ctx context.Context, queries *store.Queries, roadbookID uuid.UUID) (api.EventRoadbook, error) {
	key := getRoadbookKey(roadbookID)
	stored, err := queries.FindRecord(ctx, key)
	if err != nil {
		return api.EventRoadbook{}, err
	}
	if stored == nil || stored.Deleted {
		return api.EventRoadbook{}, record.NewNotFoundError(key)
	}
	hash := sha256.Sum256(stored.Data)
	data, err := record.DecodeData[api.RoadbookData](stored)
	return api.EventRoadbook{ID: roadbookID, Version: hex.EncodeToString(hash[:8]), Data: data}, err
}

// createPreviewLine samples the route for a thumbnail, keeping both ends. It returns nil for a route with no line.
func createPreviewLine(route string) *string {
	points, _, err := polyline.Codec{Dim: 2, Scale: 1e6}.DecodeCoords([]byte(route))
	if err != nil || len(points) < 2 {
		return nil
	}
	samples := make([][]float64, min(len(points), maxPreviewPointCount))
	for index := range samples {
		samples[index] = points[index*(len(points)-1)/(len(samples)-1)]
	}
	return new(string(polyline.EncodeCoords(samples)))
}

func getRoadbookKey(roadbookID uuid.UUID) store.RecordKey {
	return store.RecordKey{Type: record.TypeRoadbook, ID: roadbookID}
}
