package httpapi

import (
	"context"

	"gravelnote/server/internal/api"
)

// UploadPhoto handles POST /media.
func (s *Server) UploadPhoto(ctx context.Context, request api.UploadPhotoRequestObject) (api.UploadPhotoResponseObject, error) {
	return api.UploadPhoto204Response{}, s.media.SavePhoto(ctx, getUserID(ctx), request.Params.ID, request.Body)
}

// DownloadPhoto handles GET /media/{id}. The generated response closes the file.
func (s *Server) DownloadPhoto(ctx context.Context, request api.DownloadPhotoRequestObject) (api.DownloadPhotoResponseObject, error) {
	content, byteCount, err := s.media.OpenPhoto(ctx, getUserID(ctx), request.ID)
	return api.DownloadPhoto200ImageJpegResponse{Body: content, ContentLength: byteCount}, err
}
