package httpapi

import (
	"context"

	"gravelnote/server/internal/api"
)

// ListResults handles GET /events/{id}/results.
func (s *Server) ListResults(ctx context.Context, request api.ListResultsRequestObject) (api.ListResultsResponseObject, error) {
	page, err := s.events.ListResults(ctx, getUserID(ctx), request.ID, request.Params.Cursor)
	return api.ListResults200JSONResponse(page), err
}

// GetMyResult handles GET /events/{id}/my-result.
func (s *Server) GetMyResult(ctx context.Context, request api.GetMyResultRequestObject) (api.GetMyResultResponseObject, error) {
	result, err := s.events.GetRiderResult(ctx, getUserID(ctx), request.ID)
	return api.GetMyResult200JSONResponse(result), err
}

// PreviewResults handles GET /events/{id}/results/preview.
func (s *Server) PreviewResults(ctx context.Context, request api.PreviewResultsRequestObject) (api.PreviewResultsResponseObject, error) {
	page, err := s.events.PreviewResults(ctx, getUserID(ctx), request.ID, request.Params.Cursor)
	return api.PreviewResults200JSONResponse(page), err
}

// PublishResults handles POST /events/{id}/results/publish.
func (s *Server) PublishResults(ctx context.Context, request api.PublishResultsRequestObject) (api.PublishResultsResponseObject, error) {
	publication, err := s.events.PublishResults(ctx, getUserID(ctx), request.ID)
	return api.PublishResults200JSONResponse(publication), err
}
