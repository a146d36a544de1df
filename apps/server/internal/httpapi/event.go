package httpapi

import (
	"context"

	"gravelnote/server/internal/api"
)

// ListEvents handles GET /events.
func (s *Server) ListEvents(ctx context.Context, request api.ListEventsRequestObject) (api.ListEventsResponseObject, error) {
	page, err := s.events.ListEvents(ctx, getUserID(ctx), request.Params.Scope, request.Params.Cursor)
	return api.ListEvents200JSONResponse(page), err
}

// GetEvent handles GET /events/{id}.
func (s *Server) GetEvent(ctx context.Context, request api.GetEventRequestObject) (api.GetEventResponseObject, error) {
	detail, err := s.events.GetEvent(ctx, getUserID(ctx), request.ID)
	return api.GetEvent200JSONResponse(detail), err
}

// GetEventDownload handles GET /events/{id}/download.
func (s *Server) GetEventDownload(ctx context.Context, request api.GetEventDownloadRequestObject) (api.GetEventDownloadResponseObject, error) {
	download, err := s.events.GetDownload(ctx, getUserID(ctx), request.ID)
	return api.GetEventDownload200JSONResponse(download), err
}

// GetEventRoadbook handles GET /events/{id}/roadbooks/{roadbookId}.
func (s *Server) GetEventRoadbook(ctx context.Context, request api.GetEventRoadbookRequestObject) (api.GetEventRoadbookResponseObject, error) {
	roadbook, err := s.events.GetRoadbook(ctx, getUserID(ctx), request.ID, request.RoadbookID)
	return api.GetEventRoadbook200JSONResponse(roadbook), err
}

// ListEventUpdates handles GET /events/{id}/updates.
func (s *Server) ListEventUpdates(ctx context.Context, request api.ListEventUpdatesRequestObject) (api.ListEventUpdatesResponseObject, error) {
	page, err := s.events.ListEventUpdates(ctx, getUserID(ctx), request.ID, request.Params.Cursor)
	return api.ListEventUpdates200JSONResponse(page), err
}

// ListCommunityUpdates handles GET /updates.
func (s *Server) ListCommunityUpdates(ctx context.Context, request api.ListCommunityUpdatesRequestObject) (api.ListCommunityUpdatesResponseObject, error) {
	page, err := s.events.ListCommunityUpdates(ctx, getUserID(ctx), request.Params.Cursor)
	return api.ListCommunityUpdates200JSONResponse(page), err
}
