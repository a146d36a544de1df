// Package roadbook holds the rules for roadbooks.
package roadbook

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
	"gravelnote/server/internal/record"
	"gravelnote/server/internal/store"
)

const (
	// The app stops at 1,000,000 bytes. The margin covers differences between JSON encoders.
	maxDataBytes       = 1 << 20
	maxRoutePointCount = 100_000
)

// NewRules returns the rules for roadbook records.
func NewRules() record.Rules[api.RoadbookData] {
	return record.Rules[api.RoadbookData]{
		Type:          record.TypeRoadbook,
		IsDeletable:   true,
		ValidateData:  validateRoadbook,
		ValidateWrite: validateSourceRide,
	}
}

func validateRoadbook(roadbook api.RoadbookData) error {
	encoded, err := record.EncodeData(roadbook)
	if err != nil {
		return err
	}
	if len(encoded) > maxDataBytes {
		return apperror.NewInvalidField("data", "must be at most %d bytes of JSON, got %d", maxDataBytes, len(encoded))
	}
	pointCount, isValid := countPolylinePoints(roadbook.Route)
	if !isValid {
		return apperror.NewInvalidField("data.route", "must be an encoded polyline")
	}
	if pointCount > maxRoutePointCount {
		return apperror.NewInvalidField("data.route", "must have at most %d points, got %d", maxRoutePointCount, pointCount)
	}
	return validateWaypointIDs(roadbook.Waypoints)
}

// countPolylinePoints counts points without decoding them. Each value is a run of characters from '_' to '~'
// that ends with one from '?' to '^', and a point is two values.
func countPolylinePoints(polyline string) (pointCount int, isValid bool) {
	valueCount := 0
	isValueComplete := true
	for _, character := range polyline {
		if character < '?' || character > '~' {
			return 0, false
		}
		if isValueComplete = character < '_'; isValueComplete {
			valueCount++
		}
	}
	return valueCount / 2, isValueComplete && valueCount%2 == 0
}

func validateWaypointIDs(waypoints []api.Waypoint) error {
	seenIDs := make(map[uuid.UUID]bool, len(waypoints))
	for index, waypoint := range waypoints {
		if seenIDs[waypoint.ID] {
			return apperror.NewInvalidField(fmt.Sprintf("data.waypoints.%d.id", index), "must be unique in the roadbook")
		}
		seenIDs[waypoint.ID] = true
	}
	return nil
}

func validateSourceRide(ctx context.Context, tx *store.Tx, write record.Write[api.RoadbookData]) error {
	if write.Data.SourceRideID == nil {
		return nil
	}
	return record.ValidateReference(ctx, tx, "data.sourceRideId", store.RecordKey{Type: record.TypeRide, ID: *write.Data.SourceRideID})
}
