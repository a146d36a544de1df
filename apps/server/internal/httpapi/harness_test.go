package httpapi

import (
	"bytes"
	"encoding/json"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"os"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/google/go-cmp/cmp"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"gravelnote/server/internal/account"
	"gravelnote/server/internal/api"
	"gravelnote/server/internal/media"
	"gravelnote/server/internal/store"
	"gravelnote/server/internal/testdb"
)

// sharedDatabase serves every test that changes no global state. Each test signs up its own users.
var sharedDatabase *store.Store

func TestMain(m *testing.M) {
	os.Exit(testdb.Run(m, &sharedDatabase))
}

const testStartTimeMs = 1_800_000_000_000

// testServer is the whole API on a loopback port, with a clock that moves only when the test sets nowMs.
type testServer struct {
	*httptest.Server
	t     testing.TB
	deps  Dependencies
	nowMs atomic.Int64

	mediaDirectory string
}

func newTestServer(t testing.TB, overrides ...func(*Dependencies)) *testServer {
	t.Helper()
	server := newUnstartedTestServer(t, overrides...)
	server.Start()
	return server
}

func newUnstartedTestServer(t testing.TB, overrides ...func(*Dependencies)) *testServer {
	t.Helper()
	server := &testServer{t: t, mediaDirectory: t.TempDir()}
	server.nowMs.Store(testStartTimeMs)
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	files, err := media.OpenFiles(server.mediaDirectory, logger)
	require.NoError(t, err)
	passwords, err := account.NewPasswords(bcrypt.MinCost)
	require.NoError(t, err)
	server.deps = Dependencies{
		Database:  sharedDatabase,
		Files:     files,
		Passwords: passwords,
		Logger:    logger,
		Now:       func() time.Time { return time.UnixMilli(server.nowMs.Load()) },
	}
	for _, override := range overrides {
		override(&server.deps)
	}
	handler, err := NewHandler(server.deps)
	require.NoError(t, err)
	server.Server = httptest.NewUnstartedServer(handler)
	t.Cleanup(server.Close)
	return server
}

// testClient is one phone. Its header holds the bearer token once it has signed in.
type testClient struct {
	server *testServer
	header http.Header
	user   api.User
}

func (s *testServer) newClient() *testClient {
	return &testClient{server: s, header: http.Header{"Content-Type": {"application/json"}}}
}

// withHeader returns a copy of the client that also sends the given header.
func (c *testClient) withHeader(name, value string) *testClient {
	copied := *c
	copied.header = c.header.Clone()
	copied.header.Set(name, value)
	return &copied
}

type testResponse struct {
	t      testing.TB
	status int
	header http.Header
	body   []byte
}

// sendJSON sends body as JSON; a nil body sends none.
func (c *testClient) sendJSON(method, path string, body any) testResponse {
	c.server.t.Helper()
	if body == nil {
		return c.sendRequest(method, path, nil)
	}
	return c.sendRequest(method, path, bytes.NewReader(encodeJSON(c.server.t, body)))
}

// sendRequest fails the test if the response does not match the OpenAPI file.
func (c *testClient) sendRequest(method, path string, body io.Reader) testResponse {
	t := c.server.t
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, body)
	require.NoError(t, err)
	request.Header = c.header.Clone()
	httpResponse, err := c.server.Client().Do(request)
	require.NoError(t, err)
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	require.NoError(t, httpResponse.Body.Close())
	response := testResponse{t: t, status: httpResponse.StatusCode, header: httpResponse.Header, body: responseBody}
	response.validateAgainstSpec(request)
	return response
}

var loadSpecRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := api.GetSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

func (r testResponse) validateAgainstSpec(request *http.Request) {
	r.t.Helper()
	router, err := loadSpecRouter()
	require.NoError(r.t, err)
	route, pathParams, err := router.FindRoute(request)
	if err != nil {
		// The test is about an undeclared route, which has no schema.
		return
	}
	require.NoError(r.t, openapi3filter.ValidateResponse(r.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 r.status,
		Header:                 r.header,
		Body:                   io.NopCloser(bytes.NewReader(r.body)),
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   r.header.Get("Content-Type") == "image/jpeg",
		},
	}))
}

func (r testResponse) requireStatus(expected int) testResponse {
	r.t.Helper()
	if r.status != expected {
		r.t.Fatalf("expected status %d, got %d: %.500s", expected, r.status, r.body)
	}
	return r
}

func (r testResponse) requireError(expectedStatus int, expectedCode api.ErrorCode) api.Error {
	r.t.Helper()
	body := decodeBody[api.Error](r.requireStatus(expectedStatus))
	requireEqual(r.t, expectedCode, body.Code)
	return body
}

func decodeBody[T any](r testResponse) T {
	r.t.Helper()
	var body T
	require.NoError(r.t, json.Unmarshal(r.body, &body))
	return body
}

func encodeJSON(t testing.TB, value any) []byte {
	t.Helper()
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	return encoded
}

func requireEqual[T any](t testing.TB, expected, actual T) {
	t.Helper()
	if diff := cmp.Diff(expected, actual); diff != "" {
		t.Fatalf("mismatch (-expected +actual):\n%s", diff)
	}
}
