package ride

import (
	"bytes"
	"encoding/json"
	"maps"
	"slices"
	"strconv"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/record"
)

// The maxItems of Deltas and NullableDeltas in the OpenAPI file.
const maxChunkPointCount = 1000

var (
	columnNames         = []string{"t", "lat", "lon", "accuracyM", "altM", "speedMs"}
	nullableColumnNames = []string{"altM", "speedMs"}
)

// decodeChunk has the same result as record.DecodeEnvelope, whose validator would spend most of the server's CPU time
// on the 6,000 integers of each chunk. Valid columns are parsed here, and the schema sees one element of each.
func decodeChunk(fields record.Fields) (record.Envelope[api.TrackChunkData], error) {
	columns, remainingFields, isValid := extractColumns(fields)
	if !isValid {
		// The schema names the invalid field.
		return record.DecodeEnvelope[api.TrackChunkData](record.TypeTrackChunk, fields)
	}
	envelope, err := record.DecodeEnvelope[api.TrackChunkData](record.TypeTrackChunk, remainingFields)
	if err != nil {
		return envelope, err
	}
	chunk := envelope.Data
	chunk.T, chunk.AccuracyM = replaceNullDeltas(columns["t"]), replaceNullDeltas(columns["accuracyM"])
	chunk.Lat, chunk.Lon = replaceNullDeltas(columns["lat"]), replaceNullDeltas(columns["lon"])
	chunk.AltM, chunk.SpeedMs = columns["altM"], columns["speedMs"]
	return envelope, nil
}

// extractColumns returns the parsed columns, and a copy of the record in which each column is [0].
func extractColumns(fields record.Fields) (columns map[string][]*int64, remainingFields record.Fields, isValid bool) {
	var data record.Fields
	if json.Unmarshal(fields["data"], &data) != nil {
		return nil, nil, false
	}
	columns = map[string][]*int64{}
	for _, name := range columnNames {
		deltas, isValid := parseDeltas(data[name])
		if !isValid || (slices.Contains(deltas, nil) && !slices.Contains(nullableColumnNames, name)) {
			return nil, nil, false
		}
		columns[name], data[name] = deltas, json.RawMessage("[0]")
	}
	remainingData, err := json.Marshal(data)
	remainingFields = maps.Clone(fields)
	remainingFields["data"] = remainingData
	return columns, remainingFields, err == nil
}

// parseDeltas parses valid JSON, and reports whether it is an array of 1 to maxChunkPointCount integers and nulls.
func parseDeltas(encoded []byte) (deltas []*int64, isValid bool) {
	elementCount := bytes.Count(encoded, []byte(",")) + 1
	if !bytes.HasPrefix(encoded, []byte("[")) || elementCount > maxChunkPointCount {
		return nil, false
	}
	values := make([]int64, elementCount)
	deltas = make([]*int64, elementCount)
	elements := encoded[1 : len(encoded)-1]
	for index := range deltas {
		var element []byte
		element, elements, _ = bytes.Cut(elements, []byte(","))
		element = bytes.TrimSpace(element)
		if string(element) == "null" {
			continue
		}
		var err error
		if values[index], err = strconv.ParseInt(string(element), 10, 64); err != nil {
			return nil, false
		}
		deltas[index] = &values[index]
	}
	return deltas, true
}
