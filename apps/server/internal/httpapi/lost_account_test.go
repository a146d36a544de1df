package httpapi

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/store"
)

// createLostAccount returns an account of which the database holds nothing, as after restoring an earlier backup.
func (s *testServer) createLostAccount() api.User {
	s.t.Helper()
	phone := s.signUp()
	// Without a session, the deletion leaves no token hash behind.
	phone.sendJSON(http.MethodPost, "/auth/logout", nil).requireStatus(http.StatusNoContent)
	require.NoError(s.t, s.deps.Database.WithUserTx(s.t.Context(), phone.user.ID, func(tx *store.Tx) error {
		return tx.DeleteUser(s.t.Context())
	}))
	return phone.user
}

// signUpWithPreviousID returns the id of the new account.
func (s *testServer) signUpWithPreviousID(email string, previousID uuid.UUID) uuid.UUID {
	s.t.Helper()
	request := api.SignUpRequest{Email: email, Password: "another password", PreviousUserID: &previousID}
	response := s.newClient().sendJSON(http.MethodPost, "/auth/signup", request)
	return decodeBody[api.Session](response.requireStatus(http.StatusCreated)).User.ID
}

func TestLostAccountGetsItsIDBackWithItsEmailInAnyCase(t *testing.T) {
	server := newTestServer(t)
	lost := server.createLostAccount()

	requireEqual(t, lost.ID, server.signUpWithPreviousID(strings.ToUpper(lost.Email), lost.ID))
}

func TestAnotherEmailDoesNotGetTheIDOfALostAccount(t *testing.T) {
	server := newTestServer(t)
	lost := server.createLostAccount()

	require.NotEqual(t, lost.ID, server.signUpWithPreviousID(createEmail(), lost.ID))
}

func TestLostAccountGetsItsIDBackFromABackupOlderThanTheKey(t *testing.T) {
	lost := newTestServer(t).createLostAccount()

	serverWithNewKey := newIsolatedTestServer(t)

	requireEqual(t, lost.ID, serverWithNewKey.signUpWithPreviousID(lost.Email, lost.ID))
}
