package event

import (
	"context"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
	"gravelnote/server/internal/record"
	"gravelnote/server/internal/store"
)

const maxCategoryCount = 50

// NewCategoryRules returns the rules for category records.
func NewCategoryRules() record.Rules[api.CategoryData] {
	return record.Rules[api.CategoryData]{
		Type:          TypeCategory,
		GetParent:     func(category api.CategoryData) store.RecordKey { return getEventKey(category.EventID) },
		ValidateWrite: validateCategoryWrite,
		AfterWrite: func(ctx context.Context, tx *store.Tx, write record.Write[api.CategoryData]) error {
			if err := tx.SaveCategory(ctx, write.ID, write.Data); err != nil {
				return err
			}
			return tx.MarkEventListedIfComplete(ctx, write.Data.EventID)
		},
	}
}

func validateCategoryWrite(ctx context.Context, tx *store.Tx, write record.Write[api.CategoryData]) error {
	if err := validateUnusedID(ctx, tx, write); err != nil {
		return err
	}
	if write.Data.Archived {
		return validateCategoryRemoval(ctx, tx, write.Data.EventID, write.ID)
	}
	otherCount, err := tx.CountOtherCategories(ctx, write.Data.EventID, write.ID)
	if err != nil {
		return err
	}
	return validateCount("categories an event", otherCount, maxCategoryCount)
}

func validateCategoryRemoval(ctx context.Context, tx *store.Tx, eventID, categoryID uuid.UUID) error {
	if err := tx.LockEvent(ctx, eventID); err != nil {
		return err
	}
	stored, err := tx.FindCategory(ctx, categoryID)
	if stored != nil && !stored.Archived && stored.EntrantCount > 0 {
		return apperror.New(api.ErrorCodeCategoryHasEntrants, "category %s has %d entrants", categoryID, stored.EntrantCount)
	}
	return err
}
