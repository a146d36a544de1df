package httpapi

import (
	"encoding/json"
	"errors"
	"net/http"
	"strconv"

	"gravelnote/server/internal/account"
	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
)

// statusByCode maps each code to its HTTP status. A code that is not listed is a 400.
var statusByCode = map[api.ErrorCode]int{
	api.ErrorCodeUnauthorized:         http.StatusUnauthorized,
	api.ErrorCodeAccountDeleted:       http.StatusUnauthorized,
	api.ErrorCodeInvalidCredentials:   http.StatusUnauthorized,
	api.ErrorCodeWrongPassword:        http.StatusForbidden,
	api.ErrorCodeForbidden:            http.StatusForbidden,
	api.ErrorCodeNotFound:             http.StatusNotFound,
	api.ErrorCodeFileNotUploaded:      http.StatusNotFound,
	api.ErrorCodeMethodNotAllowed:     http.StatusMethodNotAllowed,
	api.ErrorCodeRequestTimeout:       http.StatusRequestTimeout,
	api.ErrorCodeEmailTaken:           http.StatusConflict,
	api.ErrorCodeConflict:             http.StatusConflict,
	api.ErrorCodeEventCancelled:       http.StatusConflict,
	api.ErrorCodeEventNotPublished:    http.StatusConflict,
	api.ErrorCodeRecordDeleted:        http.StatusGone,
	api.ErrorCodeBodyTooLarge:         http.StatusRequestEntityTooLarge,
	api.ErrorCodeUnsupportedMediaType: http.StatusUnsupportedMediaType,
	api.ErrorCodeTooManyAttempts:      http.StatusTooManyRequests,
	api.ErrorCodeServerBusy:           http.StatusTooManyRequests,
	api.ErrorCodeInternal:             http.StatusInternalServerError,
	api.ErrorCodeUnavailable:          http.StatusServiceUnavailable,
}

// writeError answers with a coded error. Any other error is logged and hidden behind a 500.
func (s *Server) writeError(w http.ResponseWriter, r *http.Request, err error) {
	coded, isCoded := errors.AsType[*apperror.Error](err)
	switch {
	case isCoded:
	case r.Context().Err() != nil:
		coded = &apperror.Error{Code: api.ErrorCodeRequestTimeout, Message: "the client closed the connection"}
	default:
		s.logger.Error("request failed", "route", getRouteName(r), "error", err)
		coded = &apperror.Error{Code: api.ErrorCodeInternal, Message: "internal server error"}
	}

	status, isListed := statusByCode[coded.Code]
	if !isListed {
		status = http.StatusBadRequest
	}
	if coded.Code == api.ErrorCodeTooManyAttempts {
		w.Header().Set("Retry-After", strconv.Itoa(int(account.FailureWindow.Seconds())))
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	if err := json.NewEncoder(w).Encode(coded.ToAPI()); err != nil {
		s.logger.Debug("write error response", "error", err)
	}
}

// writeRequestError answers a request whose parameters or body the generated code could not bind.
func (s *Server) writeRequestError(w http.ResponseWriter, r *http.Request, err error) {
	s.writeError(w, r, apperror.New(api.ErrorCodeInvalidRequest, "%.200v", err))
}
