package account

import (
	"context"
	"crypto/rand"
	"runtime"

	"golang.org/x/crypto/bcrypt"

	"gravelnote/server/internal/apperror"
	"gravelnote/server/internal/store"
	"gravelnote/server/internal/throttle"
)

const (
	// DefaultPasswordCost is bcrypt's cost in production.
	DefaultPasswordCost = 10

	// bcrypt refuses to hash more, but compares only the first 72 bytes of a longer password.
	maxPasswordBytes = 72
)

// Passwords runs bcrypt behind its own throttle, so that a crowd of sign-ins leaves CPU time for sync.
type Passwords struct {
	cost     int
	throttle *throttle.Throttle
	failures *failureLimiter
	// Compared when the email is unknown, so that the response time does not reveal it.
	decoyHash []byte
}

// NewPasswords returns a Passwords that hashes at the given bcrypt cost.
func NewPasswords(cost int) (*Passwords, error) {
	decoyHash, err := bcrypt.GenerateFromPassword([]byte(rand.Text()), cost)
	if err != nil {
		return nil, err
	}
	return &Passwords{
		cost:      cost,
		throttle:  throttle.New(runtime.GOMAXPROCS(0), throttle.DefaultBacklogTimeout),
		failures:  newFailureLimiter(),
		decoyHash: decoyHash,
	}, nil
}

func (p *Passwords) hashPassword(ctx context.Context, password string) ([]byte, error) {
	if err := validatePasswordLength(password); err != nil {
		return nil, err
	}
	release, err := p.throttle.Acquire(ctx)
	if err != nil {
		return nil, err
	}
	defer release()
	return bcrypt.GenerateFromPassword([]byte(password), p.cost)
}

// verifyPassword reports whether password is that of user, who is nil for an unknown email.
func (p *Passwords) verifyPassword(ctx context.Context, attempt attempt, user *store.User, password string) (bool, error) {
	if err := validatePasswordLength(password); err != nil {
		return false, err
	}
	release, err := p.throttle.Acquire(ctx)
	if err != nil {
		return false, err
	}
	defer release()
	// Checked inside the slot; otherwise every guess of a burst would pass before the first one fails.
	if err := p.failures.checkAttempt(attempt); err != nil {
		return false, err
	}
	passwordHash := p.decoyHash
	if user != nil {
		passwordHash = user.PasswordHash
	}
	if bcrypt.CompareHashAndPassword(passwordHash, []byte(password)) == nil && user != nil {
		return true, nil
	}
	return false, p.failures.countFailure(attempt)
}

func validatePasswordLength(password string) error {
	if len(password) > maxPasswordBytes {
		return apperror.NewInvalidField("password", "must be at most %d bytes, got %d", maxPasswordBytes, len(password))
	}
	return nil
}
