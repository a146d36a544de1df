// Package media holds the rules for photos and notes, and stores photo files.
package media

import (
	"context"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
	"gravelnote/server/internal/record"
	"gravelnote/server/internal/store"
)

// NewRules returns the rules for media records.
func NewRules(files *Files) record.Rules[api.MediaData] {
	return record.Rules[api.MediaData]{
		Type:         record.TypeMedia,
		IsDeletable:  true,
		ValidateData: validateMedia,
		GetParent:    getParent,
		AfterDelete: func(_ context.Context, tx *store.Tx, id uuid.UUID) error {
			files.deletePhoto(tx, id)
			return nil
		},
	}
}

func validateMedia(media api.MediaData) error {
	if (media.RideID == nil) == (media.RoadbookID == nil) {
		return apperror.NewInvalidField("data.rideId", "exactly one of rideId and roadbookId must be set")
	}
	return nil
}

func getParent(media api.MediaData) store.RecordKey {
	if media.RideID != nil {
		return store.RecordKey{Type: record.TypeRide, ID: *media.RideID}
	}
	return store.RecordKey{Type: record.TypeRoadbook, ID: *media.RoadbookID}
}
