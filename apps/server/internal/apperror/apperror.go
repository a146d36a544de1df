// Package apperror defines the coded errors that clients may see. Any other error is internal.
package apperror

import (
	"fmt"

	"gravelnote/server/internal/api"
)

// Error is a failure with a machine-readable code. Its message must hold no password, token or coordinate.
type Error struct {
	Code    api.ErrorCode
	Message string
	// Field is the dotted path of the invalid value, or empty.
	Field string
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// ToAPI returns the error's JSON shape.
func (e *Error) ToAPI() api.Error {
	body := api.Error{Code: e.Code, Message: e.Message}
	if e.Field != "" {
		body.Field = &e.Field
	}
	return body
}

// New returns an error with the given code.
func New(code api.ErrorCode, format string, args ...any) error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewInvalidField returns an invalid_request error whose message starts with the field's path.
// A push reports it as invalid_record.
func NewInvalidField(field, format string, args ...any) error {
	return &Error{Code: api.ErrorCodeInvalidRequest, Message: field + ": " + fmt.Sprintf(format, args...), Field: field}
}

// NewAccountDeleted returns the only error that makes a phone erase its data.
func NewAccountDeleted() error {
	return New(api.ErrorCodeAccountDeleted, "the account has been deleted")
}
