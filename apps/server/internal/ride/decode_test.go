package ride

import (
	"encoding/json"
	"fmt"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"
	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/record"
)

func formatChunkRecord(latJSON, altJSON string) []byte {
	return fmt.Appendf(nil, `{"type":"trackChunk","id":"%[1]s","updatedAt":1,"deleted":false,"data":{"rideId":"%[1]s",
		"chunkIndex":0,"t":[1,2],"lat":%s,"lon":[3,4],"altM":%s,"accuracyM":[5,6],"speedMs":[7,null],"segmentStarts":[0]}}`,
		uuid.Max, latJSON, altJSON)
}

func FuzzDecodeChunkAgreesWithTheSchema(f *testing.F) {
	formatZeros := func(count int) string { return "[0" + strings.Repeat(",0", count-1) + "]" }
	for _, column := range []string{
		`[8,-9]`, "[ 8 ,\n-0 ]", `[null,1]`, `[]`, `null`, `12`, `"[1]"`, `[[1],2]`, `["1,2"]`, `[1.5]`, `[1e3]`, `{"a":1}`,
		`[9223372036854775807]`, `[9223372036854775808]`, formatZeros(maxChunkPointCount), formatZeros(maxChunkPointCount + 1),
	} {
		f.Add(formatChunkRecord(column, `[1,2]`))
		f.Add(formatChunkRecord(`[1,2]`, column))
	}
	f.Add([]byte(`{"type":"trackChunk","data":null}`))

	f.Fuzz(func(t *testing.T, encoded []byte) {
		var fields record.Fields
		if json.Unmarshal(encoded, &fields) != nil {
			return
		}
		expected, expectedErr := record.DecodeEnvelope[api.TrackChunkData](record.TypeTrackChunk, fields)

		actual, err := decodeChunk(fields)

		if diff := cmp.Diff(expected, actual); diff != "" || fmt.Sprint(err) != fmt.Sprint(expectedErr) {
			t.Errorf("expected error %v, got %v; mismatch (-expected +actual):\n%s", expectedErr, err, diff)
		}
	})
}
