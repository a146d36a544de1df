package httpapi

import (
	"context"

	"github.com/go-chi/chi/v5/middleware"

	"gravelnote/server/internal/api"
)

// SignUp handles POST /auth/signup.
func (s *Server) SignUp(ctx context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	session, err := s.accounts.SignUp(ctx, *request.Body)
	return api.SignUp201JSONResponse(session), err
}

// LogIn handles POST /auth/login.
func (s *Server) LogIn(ctx context.Context, request api.LogInRequestObject) (api.LogInResponseObject, error) {
	session, err := s.accounts.LogIn(ctx, *request.Body, middleware.GetClientIP(ctx))
	return api.LogIn200JSONResponse(session), err
}

// LogOut handles POST /auth/logout.
func (s *Server) LogOut(ctx context.Context, _ api.LogOutRequestObject) (api.LogOutResponseObject, error) {
	return api.LogOut204Response{}, s.accounts.LogOut(ctx, getSession(ctx).token)
}

// DeleteAccount handles DELETE /account.
func (s *Server) DeleteAccount(ctx context.Context, request api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	err := s.accounts.Delete(ctx, getUserID(ctx), request.Body.Password, middleware.GetClientIP(ctx))
	return api.DeleteAccount204Response{}, err
}
