package httpapi

import (
	"bufio"
	"fmt"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"gravelnote/server/internal/api"
)

// stalledRequest is a POST whose handler is reading a body that lacks its last byte.
type stalledRequest struct {
	t          testing.TB
	connection *net.TCPConn
	responses  *bufio.Reader
	lastByte   []byte
}

func (c *testClient) startStalledRequest(path string, body []byte) stalledRequest {
	t := c.server.t
	t.Helper()
	connection, err := net.DialTCP("tcp", nil, c.server.Listener.Addr().(*net.TCPAddr))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, connection.Close()) })
	request := stalledRequest{t: t, connection: connection, responses: bufio.NewReader(connection), lastByte: body[len(body)-1:]}

	_, err = fmt.Fprintf(connection,
		"POST %s HTTP/1.1\r\nHost: test\r\nAuthorization: %s\r\nContent-Type: application/json\r\nContent-Length: %d\r\nExpect: 100-continue\r\n\r\n",
		path, c.header.Get("Authorization"), len(body))
	require.NoError(t, err)
	// The server sends 100 Continue when the handler starts to read the body.
	requireEqual(t, http.StatusContinue, request.readStatus())
	_, err = connection.Write(body[:len(body)-1])
	require.NoError(t, err)
	return request
}

func (r stalledRequest) readStatus() int {
	r.t.Helper()
	response, err := http.ReadResponse(r.responses, nil)
	require.NoError(r.t, err)
	require.NoError(r.t, response.Body.Close())
	return response.StatusCode
}

// finishBody sends the last byte and returns the response's status.
func (r stalledRequest) finishBody() int {
	r.t.Helper()
	_, err := r.connection.Write(r.lastByte)
	require.NoError(r.t, err)
	return r.readStatus()
}

func TestSlowPushesDoNotBlockAnotherPush(t *testing.T) {
	phone := newTestServer(t).signUp()
	for range requestSlotCount {
		phone.startStalledRequest("/sync/push", []byte(`{"records":[]}`))
	}

	requirePushStatus(t, api.PushStatusApplied, phone.pushRecord(newRide()))
}

func TestSlowPhotosDoNotBlockAPush(t *testing.T) {
	phone := newTestServer(t).signUp()
	_, photo := phone.storeRideWithPhoto()
	for range requestSlotCount {
		phone.startStalledRequest("/media?id="+photo.ID.String(), createJPEG(t))
	}

	requirePushStatus(t, api.PushStatusApplied, phone.pushRecord(newRide()))
}

func TestBodyThatNeverCompletesIsA408(t *testing.T) {
	server := newUnstartedTestServer(t)
	server.Config.ReadHeaderTimeout, server.Config.ReadTimeout = time.Minute, time.Millisecond
	server.Start()

	request := server.newClient().startStalledRequest("/auth/login", []byte(`{}`))

	requireEqual(t, http.StatusRequestTimeout, request.readStatus())
}
