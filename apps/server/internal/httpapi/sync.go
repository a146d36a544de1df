package httpapi

import (
	"context"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/record"
	"gravelnote/server/internal/ride"
)

// PushRecords handles POST /sync/push.
func (s *Server) PushRecords(ctx context.Context, request api.PushRecordsRequestObject) (api.PushRecordsResponseObject, error) {
	response, err := s.syncer.Push(ctx, getUserID(ctx), record.RouteSyncPush, request.Body.Records)
	return api.PushRecords200JSONResponse(response), err
}

// PullRecords handles GET /sync/pull.
func (s *Server) PullRecords(ctx context.Context, request api.PullRecordsRequestObject) (api.PullRecordsResponseObject, error) {
	page, err := s.syncer.Pull(ctx, getUserID(ctx), getValueOrZero(request.Params.Since))
	return api.PullRecords200JSONResponse(page), err
}

// GetRideTrack handles GET /rides/{id}/track.
func (s *Server) GetRideTrack(ctx context.Context, request api.GetRideTrackRequestObject) (api.GetRideTrackResponseObject, error) {
	page, err := ride.GetTrackPage(ctx, s.database, getUserID(ctx), request.ID, getValueOrZero(request.Params.FromChunkIndex))
	return api.GetRideTrack200JSONResponse(page), err
}

func getValueOrZero[T any](parameter *T) (value T) {
	if parameter != nil {
		return *parameter
	}
	return value
}
