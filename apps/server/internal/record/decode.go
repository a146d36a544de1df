package record

import (
	"bytes"
	"encoding/json"
	"strings"

	"gravelnote/server/internal/schema"
)

// Fields is a JSON object whose values are still encoded.
type Fields map[string]json.RawMessage

// DecodeEnvelope validates a pushed record against its own type's schema; an error from the oneOf would name no field.
// The schema of "trackChunk" is TrackChunkRecord.
func DecodeEnvelope[T any](recordType string, fields Fields) (Envelope[T], error) {
	object := make(map[string]any, len(fields))
	for name, encoded := range fields {
		decoder := json.NewDecoder(bytes.NewReader(encoded))
		// Only a json.Number binds to an int64 without loss.
		decoder.UseNumber()
		var value any
		if err := decoder.Decode(&value); err != nil {
			return Envelope[T]{}, err
		}
		object[name] = value
	}
	return schema.Bind[Envelope[T]](strings.ToUpper(recordType[:1])+recordType[1:]+"Record", object)
}
