package httpapi

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"gravelnote/server/internal/api"
)

func compressBody(t testing.TB, body string) string {
	t.Helper()
	var buffer bytes.Buffer
	writer := gzip.NewWriter(&buffer)
	_, err := writer.Write([]byte(body))
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return buffer.String()
}

func padPushBody(byteCount int) string {
	const body = `{"records":[]}`
	return body + strings.Repeat(" ", byteCount-len(body))
}

func TestMalformedOrOversizedPushBodyGetsA4xxNamingTheCause(t *testing.T) {
	phone := newTestServer(t).signUp()
	gzipPhone := phone.withHeader("Content-Encoding", "gzip")
	tests := []struct {
		name            string
		client          *testClient
		body            string
		expectedStatus  int
		expectedMessage string
	}{
		{"empty", phone, "", 400, "JSON"},
		{"truncated JSON", phone, `{"records":[`, 400, "not valid JSON"},
		{"trailing text", phone, `{"records":[]} x`, 400, "not valid JSON"},
		{"no records", phone, `{}`, 400, "records"},
		{"records of the wrong type", phone, `{"records":7}`, 400, "records"},
		{"deep nesting", phone, strings.Repeat("[", 20_000) + strings.Repeat("]", 20_000), 400, "not valid JSON"},
		{"too many values", phone, `{"records":[[` + strings.Repeat("0,", maxJSONValueCount) + `0]]}`, 413, "100000 JSON values"},
		{"over 4 MB after decompression", gzipPhone, compressBody(t, padPushBody(maxBodyBytes+1)), 413, "4194304 bytes"},
		{"not gzip", gzipPhone, `{"records":[]}`, 400, "gzip"},
		{"truncated gzip", gzipPhone, compressBody(t, padPushBody(100))[:20], 400, "unexpected EOF"},
		{"unknown encoding", phone.withHeader("Content-Encoding", "br"), `{}`, 415, "Content-Encoding"},
		{"wrong content type", phone.withHeader("Content-Type", "text/plain"), `{}`, 415, "Content-Type"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			response := test.client.sendRequest(http.MethodPost, "/sync/push", strings.NewReader(test.body))

			if message := decodeBody[api.Error](response).Message; !strings.Contains(message, test.expectedMessage) {
				t.Errorf("expected a message with %q, got %q", test.expectedMessage, message)
			}
			requireEqual(t, test.expectedStatus, response.status)
		})
	}
}

func TestBodiesOf4MBReleaseTheirSlots(t *testing.T) {
	phone := newTestServer(t).signUp().withHeader("Content-Encoding", "gzip")
	body := compressBody(t, padPushBody(maxBodyBytes))

	for range largeBodyReadSlotCount + 1 {
		phone.sendRequest(http.MethodPost, "/sync/push", strings.NewReader(body)).requireStatus(http.StatusOK)
	}
}

func TestCredentialsOver4kBAreRefused(t *testing.T) {
	response := newTestServer(t).newClient().sendLogIn(createEmail(), strings.Repeat("a", maxCredentialsBytes))

	response.requireError(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
}

func TestSchemaErrorDoesNotRepeatTheValue(t *testing.T) {
	response := newTestServer(t).newClient().sendSignUp(createEmail(), "secret")

	requireEqual(t, "password: minimum string length is 8", response.requireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest).Message)
}

func countDecodedValues(value any) int {
	valueCount := 1
	switch container := value.(type) {
	case []any:
		for _, element := range container {
			valueCount += countDecodedValues(element)
		}
	case map[string]any:
		for _, member := range container {
			valueCount += countDecodedValues(member)
		}
	}
	return valueCount
}

func FuzzCountJSONValuesAgreesWithTheDecoder(f *testing.F) {
	for _, seed := range []string{`1`, `[]`, `{}`, `[[],{},[1,2]]`, `{"a,\"[":"\\","b":[null,"]"]}`} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, body []byte) {
		var value any
		if json.Unmarshal(body, &value) != nil {
			return
		}
		// Encoding again removes duplicate keys, and the indentation adds white space.
		encoded, err := json.MarshalIndent(value, "", " ")
		require.NoError(t, err)

		requireEqual(t, countDecodedValues(value), countJSONValues(encoded))
	})
}

func FuzzPushBodyNeverCausesAServerError(f *testing.F) {
	server := newTestServer(f)
	r, ride, roadbook := newUnsentRally(f, server), newRide(), newRoadbook()
	phone := r.organiser
	records := []any{
		ride, newChunk(ride.ID, 0, 2), newRidePhoto(ride.ID), roadbook, newTombstone(roadbook),
		r.roadbook, r.event, r.category, r.track, r.checkpoints[0], r.newUpdate("Fuel", 0), r.newPrize(phone),
		newManualLog(phone, r.checkpoints[0]), r.newReview(api.ReviewAccepted, 0, r.newLog(phone, r.checkpoints[0])), r.newCompletion(phone),
	}
	f.Add(encodeJSON(f, map[string]any{"records": records}))
	for _, pushed := range records {
		f.Add(encodeJSON(f, map[string]any{"records": []any{pushed}}))
	}
	f.Add([]byte(`{"records":[null,[],{"type":7},{"type":"ride","updatedAt":1e999}]}`))

	f.Fuzz(func(t *testing.T, body []byte) {
		server.t = t

		response := phone.sendRequest(http.MethodPost, "/sync/push", bytes.NewReader(body))

		if response.status >= http.StatusInternalServerError {
			t.Fatalf("expected a status below 500, got %d", response.status)
		}
	})
}
