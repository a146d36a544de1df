package account

import (
	"bytes"
	"context"
	"crypto/hmac"
	"crypto/sha256"

	"github.com/google/uuid"
)

// Other users see a user id, and a restored backup can lack its account, so the id itself says whose it is.
// It is a version 8 UUID of three parts:
//
//	bytes 0 to 5    a random nonce
//	bytes 6 to 9    the key tag, HMAC(key, nonce), which shows that this database's key signed the id
//	bytes 10 to 15  the email tag, HMAC(key, nonce + email)
//
// Without the key, an id reveals nothing about its email.
const (
	keyTagOffset   = 6
	emailTagOffset = 10
)

// chooseUserID returns a new id, or previousID if it is that of the email's account which a restored backup lost.
// The account's phones hold its data under that id.
func (s *Service) chooseUserID(ctx context.Context, email string, previousID *uuid.UUID) (uuid.UUID, error) {
	key, err := s.database.GetUserIDKey(ctx)
	if err != nil {
		return uuid.Nil, err
	}
	newID := signUserID(key, uuid.New(), email)
	if previousID == nil || *previousID == uuid.Nil || isSignedForOtherEmail(key, *previousID, email) {
		return newID, nil
	}
	isTaken, err := s.database.IsUserIDTaken(ctx, *previousID)
	if err != nil || isTaken {
		return newID, err
	}
	return *previousID, nil
}

// signUserID keeps the nonce of id and replaces its tags.
func signUserID(key []byte, id uuid.UUID, email string) uuid.UUID {
	nonce := string(id[:keyTagOffset])
	copy(id[keyTagOffset:emailTagOffset], computeHMAC(key, nonce))
	copy(id[emailTagOffset:], computeHMAC(key, nonce+email))
	// The version and variant bits of RFC 9562.
	id[6] = id[6]&0x0f | 0x80
	id[8] = id[8]&0x3f | 0x80
	return id
}

// isSignedForOtherEmail is false for an id that key did not sign. An account has such an id, and is missing,
// only if the restored backup is older than the key. Refusing the id would strand the data on its phones.
func isSignedForOtherEmail(key []byte, id uuid.UUID, email string) bool {
	expected := signUserID(key, id, email)
	isSignedWithKey := bytes.Equal(expected[:emailTagOffset], id[:emailTagOffset])
	return isSignedWithKey && !hmac.Equal(expected[emailTagOffset:], id[emailTagOffset:])
}

func computeHMAC(key []byte, message string) []byte {
	mac := hmac.New(sha256.New, key)
	mac.Write([]byte(message))
	return mac.Sum(nil)
}
