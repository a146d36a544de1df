package httpapi

import (
	"context"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
	"gravelnote/server/internal/event"
)

// JoinEvent handles POST /events/{id}/join.
func (s *Server) JoinEvent(ctx context.Context, request api.JoinEventRequestObject) (api.JoinEventResponseObject, error) {
	for _, sent := range request.Body.Records {
		// The syncer rejects a malformed record in its own result.
		participation, err := sent.AsParticipationRecord()
		if err == nil && participation.Data != nil && participation.Data.EventID != request.ID {
			return nil, apperror.NewInvalidField("records", "data.eventId must be the id in the path, %s", request.ID)
		}
	}
	response, err := s.syncer.Push(ctx, getUserID(ctx), event.RouteJoin, request.Body.Records)
	return api.JoinEvent200JSONResponse(response), err
}

// PushCheckpointLogs handles POST /checkpoint-logs.
func (s *Server) PushCheckpointLogs(ctx context.Context, request api.PushCheckpointLogsRequestObject) (api.PushCheckpointLogsResponseObject, error) {
	response, err := s.syncer.Push(ctx, getUserID(ctx), event.RouteCheckpointLogs, request.Body.Records)
	return api.PushCheckpointLogs200JSONResponse(response), err
}

// ListEntrants handles GET /events/{id}/entrants.
func (s *Server) ListEntrants(ctx context.Context, request api.ListEntrantsRequestObject) (api.ListEntrantsResponseObject, error) {
	page, err := s.events.ListEntrants(ctx, getUserID(ctx), request.ID, request.Params.Cursor)
	return api.ListEntrants200JSONResponse(page), err
}

// ListEventLogs handles GET /events/{id}/logs.
func (s *Server) ListEventLogs(ctx context.Context, request api.ListEventLogsRequestObject) (api.ListEventLogsResponseObject, error) {
	page, err := s.events.ListEventLogs(ctx, getUserID(ctx), request.ID, request.Params.Cursor)
	return api.ListEventLogs200JSONResponse(page), err
}

// ListMyLogs handles GET /events/{id}/my-logs.
func (s *Server) ListMyLogs(ctx context.Context, request api.ListMyLogsRequestObject) (api.ListMyLogsResponseObject, error) {
	page, err := s.events.ListRiderLogs(ctx, getUserID(ctx), request.ID, request.Params.Cursor)
	return api.ListMyLogs200JSONResponse(page), err
}
