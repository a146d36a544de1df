// Package httpapi serves the routes of api/openapi.yaml. Its handlers only translate; rules live in the features.
package httpapi

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/cors"

	"gravelnote/server/internal/account"
	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
	"gravelnote/server/internal/event"
	"gravelnote/server/internal/media"
	"gravelnote/server/internal/store"
	"gravelnote/server/internal/syncer"
)

const healthCheckTimeout = 3 * time.Second

// Dependencies is everything that the handler takes from outside.
type Dependencies struct {
	Database  *store.Store
	Files     *media.Files
	Passwords *account.Passwords
	Logger    *slog.Logger
	Now       func() time.Time
	// AllowedOrigins may call the API from a browser.
	AllowedOrigins []string
	// TrustedProxyCIDRs are the peers whose X-Forwarded-For header is believed.
	TrustedProxyCIDRs []string
}

// Server implements api.StrictServerInterface, with a file for each feature.
type Server struct {
	database *store.Store
	logger   *slog.Logger
	accounts *account.Service
	syncer   *syncer.Service
	media    *media.Service
	events   *event.Service
}

// NewHandler returns the whole API.
func NewHandler(deps Dependencies) (http.Handler, error) {
	server := &Server{
		database: deps.Database,
		logger:   deps.Logger,
		accounts: account.NewService(deps.Database, deps.Files, deps.Passwords, deps.Now),
		syncer:   syncer.NewService(deps.Database, deps.Files, deps.Now),
		media:    media.NewService(deps.Database, deps.Files),
		events:   event.NewService(deps.Database, deps.Now),
	}
	routeMiddleware, err := server.newRouteMiddleware()
	if err != nil {
		return nil, err
	}
	// The generated defaults answer in plain text, with the raw error.
	strictHandler := api.NewStrictHandlerWithOptions(server, nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  server.writeRequestError,
		ResponseErrorHandlerFunc: server.writeError,
	})
	return api.HandlerWithOptions(strictHandler, api.ChiServerOptions{
		BaseRouter:       server.newRouter(deps),
		Middlewares:      []api.MiddlewareFunc{routeMiddleware},
		ErrorHandlerFunc: server.writeRequestError,
	}), nil
}

func (s *Server) newRouter(deps Dependencies) chi.Router {
	router := chi.NewRouter()
	router.Use(s.logRequest, s.recoverPanic, middleware.SetHeader("X-Content-Type-Options", "nosniff"))
	if len(deps.TrustedProxyCIDRs) > 0 {
		router.Use(middleware.ClientIPFromXFF(deps.TrustedProxyCIDRs...))
	} else {
		router.Use(middleware.ClientIPFromRemoteAddr)
	}
	// To the cors package, an empty list means every origin.
	if len(deps.AllowedOrigins) > 0 {
		router.Use(cors.Handler(cors.Options{
			AllowedOrigins: deps.AllowedOrigins,
			AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodDelete},
			AllowedHeaders: []string{"Authorization", "Content-Encoding", "Content-Type", "If-None-Match"},
			ExposedHeaders: []string{"ETag", "Retry-After"},
			MaxAge:         int(time.Hour.Seconds()),
		}))
	}
	router.NotFound(func(w http.ResponseWriter, r *http.Request) {
		s.writeError(w, r, apperror.New(api.ErrorCodeNotFound, "no route has this path"))
	})
	router.MethodNotAllowed(func(w http.ResponseWriter, r *http.Request) {
		s.writeError(w, r, apperror.New(api.ErrorCodeMethodNotAllowed, "this path does not accept %s", r.Method))
	})
	return router
}

// GetHealth handles GET /healthz.
func (s *Server) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, healthCheckTimeout)
	defer cancel()
	if err := s.database.Ping(ctx); err != nil {
		s.logger.Error("health check", "error", err)
		return nil, apperror.New(api.ErrorCodeUnavailable, "the database is unreachable")
	}
	return api.GetHealth200JSONResponse{Status: api.HealthStatusOk}, nil
}
