package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"
	"strings"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
	"gravelnote/server/internal/throttle"
)

const photoTransferTimeout = 5 * time.Minute

type sessionContextKey struct{}

type session struct {
	userID uuid.UUID
	token  string
}

// getSession returns the caller's session. It panics on a route without requireSession.
func getSession(ctx context.Context) session {
	return ctx.Value(sessionContextKey{}).(session)
}

func getUserID(ctx context.Context) uuid.UUID {
	return getSession(ctx).userID
}

func (s *Server) requireSession(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
		if !strings.EqualFold(scheme, "Bearer") {
			s.writeError(w, r, apperror.New(api.ErrorCodeUnauthorized, "the Authorization header must hold a bearer token"))
			return
		}
		userID, err := s.accounts.Authenticate(r.Context(), token)
		if err != nil {
			s.writeError(w, r, err)
			return
		}
		// The phone keeps its own copies. An HTTP cache would outlive sign-out and account deletion.
		w.Header().Set("Cache-Control", "no-store")
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), sessionContextKey{}, session{userID, token})))
	})
}

// limitConcurrency holds a slot until the response starts, so that a slow download blocks nobody.
func (s *Server) limitConcurrency(slots *throttle.Throttle) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			release, err := slots.Acquire(r.Context())
			if err != nil {
				s.writeError(w, r, err)
				return
			}
			defer release()
			next.ServeHTTP(slotReleasingWriter{w, release}, r)
		})
	}
}

type slotReleasingWriter struct {
	http.ResponseWriter
	release func()
}

func (w slotReleasingWriter) Write(data []byte) (int, error) {
	w.release()
	return w.ResponseWriter.Write(data)
}

// Unwrap lets http.ResponseController reach the connection.
func (w slotReleasingWriter) Unwrap() http.ResponseWriter {
	return w.ResponseWriter
}

// extendDeadlines replaces http.Server's timeouts, which are too short for a photo on a weak signal.
func (s *Server) extendDeadlines(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		controller := http.NewResponseController(w)
		deadline := time.Now().Add(photoTransferTimeout)
		if err := errors.Join(controller.SetReadDeadline(deadline), controller.SetWriteDeadline(deadline)); err != nil {
			s.writeError(w, r, err)
			return
		}
		next.ServeHTTP(w, r)
	})
}

// logRequest logs the route's pattern, never its query, headers or body.
func (s *Server) logRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		startTime := time.Now()
		response := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
		next.ServeHTTP(response, r)
		s.logger.Info("request", "route", getRouteName(r), "status", response.Status(), "duration_ms", time.Since(startTime).Milliseconds())
	})
}

// recoverPanic answers in the one error shape; chi's Recoverer sends no body.
func (s *Server) recoverPanic(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if value := recover(); value != nil {
				s.writeError(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}
