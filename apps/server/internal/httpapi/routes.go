package httpapi

import (
	"context"
	"errors"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/go-chi/chi/v5"
	nethttpmiddleware "github.com/oapi-codegen/nethttp-middleware"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
	"gravelnote/server/internal/schema"
	"gravelnote/server/internal/throttle"
)

const (
	requestSlotCount     = 32
	photoUploadSlotCount = 128
)

// newRouteMiddleware returns the middleware that applies each route's authentication, limits and validation.
// A route that is not listed gets all three.
func (s *Server) newRouteMiddleware() (api.MiddlewareFunc, error) {
	validate, err := s.newRequestValidator()
	if err != nil {
		return nil, err
	}
	largeBodies := newLargeBodyThrottles()
	readBody := s.readJSONBody(maxBodyBytes, largeBodies)
	readCredentials := s.readJSONBody(maxCredentialsBytes, largeBodies)
	limitRequests := s.limitConcurrency(throttle.New(requestSlotCount, throttle.DefaultBacklogTimeout))
	limitUploads := s.limitConcurrency(throttle.New(photoUploadSlotCount, throttle.DefaultBacklogTimeout))
	compress := newCompressor().Handler

	// The body is read before a slot is taken, so that slow uploads cannot block other requests.
	defaultChain := chi.Chain(s.requireSession, readBody, limitRequests, compress, validate)
	// The syncer validates each record; the validator would fail the whole batch for one.
	pushChain := chi.Chain(s.requireSession, readBody, limitRequests)
	revalidatedChain := chi.Chain(s.requireSession, readBody, limitRequests, compress, validate, s.applyETag)
	chains := map[string]chi.Middlewares{
		"GET /healthz": {},
		// These three wait for bcrypt's own throttle, and hold no request slot meanwhile.
		"POST /auth/signup":      {readCredentials, validate},
		"POST /auth/login":       {readCredentials, validate},
		"DELETE /account":        {s.requireSession, readCredentials, validate},
		"POST /sync/push":        pushChain,
		"POST /events/{id}/join": pushChain,
		"POST /checkpoint-logs":  pushChain,
		// Photos are streamed; the validator would hold each in memory.
		"POST /media":     {s.requireSession, limitUploads, s.extendDeadlines, s.limitPhotoBody},
		"GET /media/{id}": {s.requireSession, s.extendDeadlines},
	}

	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			chain, isListed := chains[getRouteName(r)]
			switch {
			case isListed:
			case isRevalidatedRoute(getRouteName(r)):
				chain = revalidatedChain
			default:
				chain = defaultChain
			}
			chain.Handler(next).ServeHTTP(w, r)
		})
	}, nil
}

func getRouteName(r *http.Request) string {
	return r.Method + " " + chi.RouteContext(r.Context()).RoutePattern()
}

func (s *Server) newRequestValidator() (func(http.Handler) http.Handler, error) {
	spec, err := api.GetSpec()
	if err != nil {
		return nil, err
	}
	// requireSession has already run. The validator would answer 401 even for a database outage.
	spec.Security = nil
	return nethttpmiddleware.OapiRequestValidatorWithOptions(spec, &nethttpmiddleware.Options{
		Options: openapi3filter.Options{SchemaValidationOptions: schema.GetValidationOptions()},
		ErrorHandlerWithOpts: func(_ context.Context, err error, w http.ResponseWriter, r *http.Request, _ nethttpmiddleware.ErrorHandlerOpts) {
			if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
				s.writeError(w, r, apperror.NewInvalidField(requestError.Parameter.Name, "%v", requestError.Err))
				return
			}
			s.writeError(w, r, schema.ConvertError(err))
		},
	}), nil
}
