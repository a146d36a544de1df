package store

import (
	"context"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
)

// User is a row of users.
type User struct {
	ID           uuid.UUID `db:"id"`
	Email        string    `db:"email"`
	PasswordHash []byte    `db:"password_hash"`
	DisplayName  *string   `db:"display_name"`
	CreatedAt    Instant   `db:"created_at"`
}

const selectUsers = `SELECT id, email, password_hash, display_name, created_at FROM users`

// FindUser returns the user with the given id.
func (q *Queries) FindUser(ctx context.Context, id uuid.UUID) (*User, error) {
	return findRow[User](ctx, q, selectUsers+` WHERE id = ?`, id)
}

// FindUserByEmail returns the user with the given normalized email.
func (q *Queries) FindUserByEmail(ctx context.Context, email string) (*User, error) {
	return findRow[User](ctx, q, selectUsers+` WHERE email = ?`, email)
}

// IsUserIDTaken reports whether the id belongs to an existing or a deleted account.
func (q *Queries) IsUserIDTaken(ctx context.Context, id uuid.UUID) (bool, error) {
	return getRow[bool](ctx, q,
		`SELECT EXISTS (SELECT 1 FROM users WHERE id = ?) OR EXISTS (SELECT 1 FROM deleted_account_tokens WHERE user_id = ?)`, id, id)
}

// GetUserIDKey returns the secret that signs user ids.
func (q *Queries) GetUserIDKey(ctx context.Context) ([]byte, error) {
	return getRow[[]byte](ctx, q, `SELECT secret FROM user_id_key WHERE id = 1`)
}

// IsDeletedAccountID reports whether the id belonged to an account that has been deleted.
func (q *Queries) IsDeletedAccountID(ctx context.Context, id uuid.UUID) (bool, error) {
	return getRow[bool](ctx, q, `SELECT EXISTS (SELECT 1 FROM deleted_account_tokens WHERE user_id = ?)`, id)
}

// CreateUser inserts the user and runs initialize in the same transaction. It fails with email_taken.
func (s *Store) CreateUser(ctx context.Context, user User, initialize func(*Tx) error) error {
	return s.withWriteTx(ctx, user.ID, func(tx *Tx) error {
		err := tx.runStatement(ctx,
			`INSERT INTO users (id, email, password_hash, display_name, created_at) VALUES (?, ?, ?, ?, ?)`,
			user.ID, user.Email, user.PasswordHash, user.DisplayName, user.CreatedAt)
		if hasErrorNumber(err, errorNumberDuplicateKey) {
			return apperror.New(api.ErrorCodeEmailTaken, "an account with this email exists")
		}
		if err != nil {
			return err
		}
		if err := initialize(tx); err != nil {
			return err
		}
		return tx.runStatement(ctx, `INSERT INTO revision_counters (user_id, revision) VALUES (?, ?)`, user.ID, tx.revision)
	})
}

// UpdateDisplayName sets the name that other users see.
func (tx *Tx) UpdateDisplayName(ctx context.Context, displayName *string) error {
	return tx.runStatement(ctx, `UPDATE users SET display_name = ? WHERE id = ?`, displayName, tx.UserID)
}

// ReplacePassword sets the password hash and ends every session.
func (tx *Tx) ReplacePassword(ctx context.Context, passwordHash []byte) error {
	if err := tx.runStatement(ctx, `UPDATE users SET password_hash = ? WHERE id = ?`, passwordHash, tx.UserID); err != nil {
		return err
	}
	return tx.runStatement(ctx, `DELETE FROM sessions WHERE user_id = ?`, tx.UserID)
}

// DeleteUser erases the user and, by cascade, every row that the user owns. Only the id and the token hashes remain.
func (tx *Tx) DeleteUser(ctx context.Context) error {
	err := tx.runStatement(ctx,
		`INSERT INTO deleted_account_tokens (token_hash, user_id) SELECT token_hash, user_id FROM sessions WHERE user_id = ?`, tx.UserID)
	if err != nil {
		return err
	}
	return tx.runStatement(ctx, `DELETE FROM users WHERE id = ?`, tx.UserID)
}

// InsertSession stores the hash of a new session's token.
func (tx *Tx) InsertSession(ctx context.Context, tokenHash []byte, createdAt Instant) error {
	return tx.runStatement(ctx,
		`INSERT INTO sessions (token_hash, user_id, created_at) VALUES (?, ?, ?)`, tokenHash, tx.UserID, createdAt)
}

// DeleteSession ends one session.
func (s *Store) DeleteSession(ctx context.Context, tokenHash []byte) error {
	return s.runStatement(ctx, `DELETE FROM sessions WHERE token_hash = ?`, tokenHash)
}

// FindSessionUserID returns the id of the session's user.
func (q *Queries) FindSessionUserID(ctx context.Context, tokenHash []byte) (*uuid.UUID, error) {
	return findRow[uuid.UUID](ctx, q, `SELECT user_id FROM sessions WHERE token_hash = ?`, tokenHash)
}

// IsDeletedAccountToken reports whether the token belonged to an account when it was deleted.
func (q *Queries) IsDeletedAccountToken(ctx context.Context, tokenHash []byte) (bool, error) {
	return getRow[bool](ctx, q, `SELECT EXISTS (SELECT 1 FROM deleted_account_tokens WHERE token_hash = ?)`, tokenHash)
}
