package main

import (
	"context"
	"io"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"gravelnote/server/internal/testdb"
)

func runCommand(t *testing.T, databaseURL string, args ...string) (output string, err error) {
	t.Helper()
	var buffer strings.Builder
	err = run(t.Context(), args, map[string]string{"DATABASE_URL": databaseURL}, &buffer)
	return strings.TrimSpace(buffer.String()), err
}

func TestResetPasswordPrintsTheAccountsNewPassword(t *testing.T) {
	databaseURL := testdb.NewURL(t)
	database := testdb.Open(t, databaseURL)
	userID := testdb.CreateUser(t, database)

	password, err := runCommand(t, databaseURL, "reset-password", userID.String()+"@Example.com")

	require.NoError(t, err)
	user, err := database.FindUser(t.Context(), userID)
	require.NoError(t, err)
	require.NoError(t, bcrypt.CompareHashAndPassword(user.PasswordHash, []byte(password)))
}

func TestResetPasswordNamesAnUnknownEmail(t *testing.T) {
	_, err := runCommand(t, testdb.NewURL(t), "reset-password", "nobody@example.com")

	require.ErrorContains(t, err, "nobody@example.com")
}

func TestRotateSyncEpochChangesTheEpoch(t *testing.T) {
	databaseURL := testdb.NewURL(t)
	database := testdb.Open(t, databaseURL)
	previousEpoch, err := database.GetSyncEpoch(t.Context())
	require.NoError(t, err)

	_, err = runCommand(t, databaseURL, "rotate-sync-epoch")

	require.NoError(t, err)
	if epoch, err := database.GetSyncEpoch(t.Context()); err != nil || epoch == previousEpoch {
		t.Errorf("expected an epoch other than %s, got %s and error %v", previousEpoch, epoch, err)
	}
}

func TestUnknownCommandPrintsTheUsage(t *testing.T) {
	_, err := runCommand(t, "", "reset-everything")

	require.ErrorContains(t, err, "usage:")
}

func TestInvalidProxyRangeNamesItsSetting(t *testing.T) {
	_, err := loadConfig(map[string]string{"TRUSTED_PROXY_CIDRS": "10.0.0.1"})

	require.ErrorContains(t, err, "TRUSTED_PROXY_CIDRS")
}

func TestEmptySettingsMeanNoOriginsAndNoProxies(t *testing.T) {
	loaded, err := loadConfig(map[string]string{"CORS_ALLOWED_ORIGINS": "", "TRUSTED_PROXY_CIDRS": ""})

	require.NoError(t, err)
	if len(loaded.AllowedOrigins) > 0 || len(loaded.TrustedProxyCIDRs) > 0 {
		t.Errorf("expected two empty lists, got %q and %q", loaded.AllowedOrigins, loaded.TrustedProxyCIDRs)
	}
}

// closeSignalListener reports when the server has stopped accepting connections.
type closeSignalListener struct {
	net.Listener
	closed chan struct{}
}

func (l closeSignalListener) Close() error {
	defer close(l.closed)
	return l.Listener.Close()
}

func TestShutdownLetsARequestInProgressFinish(t *testing.T) {
	tcpListener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	listener := closeSignalListener{tcpListener, make(chan struct{})}
	serveContext, startShutdown := context.WithCancel(t.Context())
	defer startShutdown()
	handler := http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		startShutdown()
		<-listener.closed
		_, _ = io.WriteString(w, "finished")
	})
	serveErrors := make(chan error)
	go func() {
		serveErrors <- serveUntilCancelled(serveContext, listener, handler, slog.New(slog.DiscardHandler))
	}()

	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, "http://"+listener.Addr().String(), nil)
	require.NoError(t, err)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())

	require.NoError(t, <-serveErrors)
	if string(body) != "finished" {
		t.Errorf("expected the whole response, got %q", body)
	}
}
