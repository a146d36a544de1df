// Package account holds sign-up, sessions, the profile and account deletion.
package account

import (
	"context"
	"crypto/rand"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
	"gravelnote/server/internal/event"
	"gravelnote/server/internal/media"
	"gravelnote/server/internal/store"
)

// The app applies the same pattern. No email is ever sent, so it only catches typing mistakes.
var emailPattern = regexp.MustCompile(`^[^\s@]+@[^\s@]+\.[^\s@]+$`)

// Service manages accounts and their sessions.
type Service struct {
	database  *store.Store
	files     *media.Files
	passwords *Passwords
	now       func() time.Time
}

// NewService returns a Service.
func NewService(database *store.Store, files *media.Files, passwords *Passwords, now func() time.Time) *Service {
	return &Service{database: database, files: files, passwords: passwords, now: now}
}

// SignUp creates an account with its profile record and its first session.
func (s *Service) SignUp(ctx context.Context, request api.SignUpRequest) (api.Session, error) {
	email := normalizeEmail(request.Email)
	if !emailPattern.MatchString(email) {
		return api.Session{}, apperror.NewInvalidField("email", "must have the form name@example.com")
	}
	passwordHash, err := s.passwords.hashPassword(ctx, request.Password)
	if err != nil {
		return api.Session{}, err
	}
	userID, err := s.chooseUserID(ctx, email, request.PreviousUserID)
	if err != nil {
		return api.Session{}, err
	}
	user := store.User{
		ID:           userID,
		Email:        email,
		PasswordHash: passwordHash,
		DisplayName:  normalizeDisplayName(request.DisplayName),
		CreatedAt:    store.NewInstant(s.now()),
	}
	var session api.Session
	err = s.database.CreateUser(ctx, user, func(tx *store.Tx) error {
		if err := insertProfile(tx, user.DisplayName); err != nil {
			return err
		}
		session, err = s.createSession(ctx, tx, user)
		return err
	})
	return session, err
}

// Delete erases the user's account after checking the password.
func (s *Service) Delete(ctx context.Context, userID uuid.UUID, password, clientAddress string) error {
	user, err := s.database.FindUser(ctx, userID)
	if err != nil {
		return err
	}
	if user == nil {
		return apperror.NewAccountDeleted()
	}
	isCorrect, err := s.passwords.verifyPassword(ctx, attempt{user.Email, clientAddress}, user, password)
	if err != nil {
		return err
	}
	if !isCorrect {
		// Not a 401, which would end the session in the app.
		return apperror.New(api.ErrorCodeWrongPassword, "the password is incorrect")
	}
	return s.database.WithUserTx(ctx, userID, func(tx *store.Tx) error {
		return s.eraseAccount(ctx, tx)
	})
}

func (s *Service) eraseAccount(ctx context.Context, tx *store.Tx) error {
	if err := event.ReleaseOrganisedEvents(ctx, tx, s.now()); err != nil {
		return err
	}
	s.files.DeleteOwnerFiles(tx)
	return tx.DeleteUser(ctx)
}

// ResetPassword gives the account a random password, which it returns, and ends the account's sessions.
func ResetPassword(ctx context.Context, database *store.Store, passwords *Passwords, email string) (string, error) {
	user, err := database.FindUserByEmail(ctx, normalizeEmail(email))
	if err != nil {
		return "", err
	}
	if user == nil {
		return "", apperror.New(api.ErrorCodeNotFound, "no account has the email %q", email)
	}
	// 80 bits, short enough to type on a phone.
	password := strings.ToLower(rand.Text()[:16])
	passwordHash, err := passwords.hashPassword(ctx, password)
	if err != nil {
		return "", err
	}
	return password, database.WithUserTx(ctx, user.ID, func(tx *store.Tx) error {
		return tx.ReplacePassword(ctx, passwordHash)
	})
}

func normalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}
