package account

import (
	"context"
	"strings"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
	"gravelnote/server/internal/record"
	"gravelnote/server/internal/store"
)

// NewProfileRules returns the rules for profile records.
func NewProfileRules() record.Rules[api.ProfileData] {
	return record.Rules[api.ProfileData]{
		Type: record.TypeProfile,
		ValidateWrite: func(_ context.Context, tx *store.Tx, write record.Write[api.ProfileData]) error {
			if write.ID != tx.UserID {
				return apperror.NewInvalidField("id", "must be the caller's user id")
			}
			return nil
		},
		AfterWrite: func(ctx context.Context, tx *store.Tx, write record.Write[api.ProfileData]) error {
			return tx.UpdateDisplayName(ctx, normalizeDisplayName(write.Data.DisplayName))
		},
	}
}

// insertProfile leaves updatedAt at 0, so that the first edit wins even on a phone whose clock is behind.
func insertProfile(tx *store.Tx, displayName *string) error {
	data, err := record.EncodeData(api.ProfileData{DisplayName: displayName})
	if err != nil {
		return err
	}
	tx.InsertRecord(store.Record{RecordKey: store.RecordKey{Type: record.TypeProfile, ID: tx.UserID}, Data: data}, true)
	return nil
}

// normalizeDisplayName trims the name, and returns nil for a blank one.
func normalizeDisplayName(displayName *string) *string {
	if displayName == nil || strings.TrimSpace(*displayName) == "" {
		return nil
	}
	return new(strings.TrimSpace(*displayName))
}
