// Package schema validates JSON values against the OpenAPI file, whose limits the generated code does not enforce.
package schema

import (
	"errors"
	"fmt"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/oapi-codegen/runtime"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
)

var loadSpec = sync.OnceValues(api.GetSpec)

// Lower case only: an id that the server returns must equal, as text, the one that the phone sent.
var uuidValidator = openapi3.NewRegexpFormatValidator(`^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$`)

// GetValidationOptions returns the options for every schema validation.
func GetValidationOptions() []openapi3.SchemaValidationOption {
	return []openapi3.SchemaValidationOption{
		// The details repeat the whole value, coordinates included.
		openapi3.DisableSchemaErrorDetails(),
		openapi3.WithStringFormatValidator("uuid", uuidValidator),
	}
}

// Bind validates a decoded JSON value against the component schema schemaName and converts it to T.
// Unlike encoding/json it matches names by case, so "TITLE" cannot bypass the limit on "title".
func Bind[T any](schemaName string, value any) (T, error) {
	var bound T
	spec, err := loadSpec()
	if err != nil {
		return bound, err
	}
	reference, ok := spec.Components.Schemas[schemaName]
	if !ok {
		return bound, fmt.Errorf("the OpenAPI file has no schema %q", schemaName)
	}
	if err := reference.Value.VisitJSON(value, GetValidationOptions()...); err != nil {
		return bound, ConvertError(err)
	}
	if err := runtime.BindJSONValue(value, &bound); err != nil {
		return bound, apperror.New(api.ErrorCodeInvalidRequest, "a value in %s is outside the range of its type", schemaName)
	}
	return bound, nil
}

// ConvertError turns a validation failure into an invalid_request error that names the field and the limit.
func ConvertError(err error) error {
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return apperror.New(api.ErrorCodeInvalidRequest, "%v", err)
	}
	if field := strings.Join(schemaError.JSONPointer(), "."); field != "" {
		return apperror.NewInvalidField(field, "%s", schemaError.Reason)
	}
	return apperror.New(api.ErrorCodeInvalidRequest, "%s", schemaError.Reason)
}
