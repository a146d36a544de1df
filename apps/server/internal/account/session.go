package account

import (
	"bytes"
	"context"
	"crypto/rand"
	"crypto/sha256"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
	"gravelnote/server/internal/store"
)

// LogIn creates a session. An unknown email and a wrong password have the same answer and the same cost.
func (s *Service) LogIn(ctx context.Context, request api.LogInRequest, clientAddress string) (api.Session, error) {
	email := normalizeEmail(request.Email)
	user, err := s.database.FindUserByEmail(ctx, email)
	if err != nil {
		return api.Session{}, err
	}
	isCorrect, err := s.passwords.verifyPassword(ctx, attempt{email, clientAddress}, user, request.Password)
	if err != nil {
		return api.Session{}, err
	}
	if !isCorrect {
		return api.Session{}, newInvalidCredentialsError()
	}

	var session api.Session
	err = s.database.WithUserTx(ctx, user.ID, func(tx *store.Tx) error {
		current, err := tx.FindUser(ctx, user.ID)
		if err != nil {
			return err
		}
		// The password may have been reset while bcrypt ran.
		if !bytes.Equal(current.PasswordHash, user.PasswordHash) {
			return newInvalidCredentialsError()
		}
		session, err = s.createSession(ctx, tx, *current)
		return err
	})
	return session, err
}

// LogOut ends the token's session.
func (s *Service) LogOut(ctx context.Context, token string) error {
	return s.database.DeleteSession(ctx, hashToken(token))
}

// Authenticate returns the id of the token's user. It fails with unauthorized or account_deleted;
// a database failure is never reported as either, because the app would end the session.
func (s *Service) Authenticate(ctx context.Context, token string) (uuid.UUID, error) {
	tokenHash := hashToken(token)
	userID, err := s.database.FindSessionUserID(ctx, tokenHash)
	if err != nil {
		return uuid.Nil, err
	}
	if userID != nil {
		return *userID, nil
	}
	isDeleted, err := s.database.IsDeletedAccountToken(ctx, tokenHash)
	if err != nil {
		return uuid.Nil, err
	}
	if isDeleted {
		return uuid.Nil, apperror.NewAccountDeleted()
	}
	return uuid.Nil, apperror.New(api.ErrorCodeUnauthorized, "the bearer token is unknown")
}

func (s *Service) createSession(ctx context.Context, tx *store.Tx, user store.User) (api.Session, error) {
	session := api.Session{
		Token: rand.Text(),
		User:  api.User{ID: user.ID, Email: user.Email, DisplayName: user.DisplayName, CreatedAt: int64(user.CreatedAt)},
	}
	return session, tx.InsertSession(ctx, hashToken(session.Token), store.NewInstant(s.now()))
}

// hashToken gives the only form in which a token is stored, so a leaked backup signs nobody in.
func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}

func newInvalidCredentialsError() error {
	return apperror.New(api.ErrorCodeInvalidCredentials, "the email or the password is incorrect")
}
