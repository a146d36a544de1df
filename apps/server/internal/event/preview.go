package event

import (
	"context"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
	"gravelnote/server/internal/store"
)

// PreviewResults returns a page of the results that PublishResults would store at the time of the first page.
func (s *Service) PreviewResults(ctx context.Context, userID, eventID uuid.UUID, cursor *string) (api.ResultPreviewPage, error) {
	if cursor == nil {
		return s.startPreview(ctx, userID, eventID)
	}
	return s.readStoredPreview(ctx, userID, eventID, cursor)
}

// startPreview computes every result, returns the first page and stores the rest. No later page computes them again.
func (s *Service) startPreview(ctx context.Context, userID, eventID uuid.UUID) (api.ResultPreviewPage, error) {
	preview := store.Preview{ID: uuid.New()}
	var results []store.Result
	err := s.readEvent(ctx, userID, eventID, roleOrganiser, func(queries *store.Queries, event store.Event) (err error) {
		results, preview.PendingLogCount, err = computeEventResults(ctx, queries, event)
		return err
	})
	if err != nil {
		return api.ResultPreviewPage{}, err
	}
	if len(results) > previewPageSize {
		err := s.database.WithUserTx(ctx, userID, func(tx *store.Tx) error {
			return tx.ReplacePreview(ctx, eventID, preview, results[previewPageSize:])
		})
		if err != nil {
			return api.ResultPreviewPage{}, err
		}
	}
	return loadPreviewPage(preview, nil, func(store.Page) ([]store.Result, error) { return results, nil })
}

// readStoredPreview fails with conflict once a newer preview has replaced the cursor's, because pages of two
// rankings can repeat or omit a rider.
func (s *Service) readStoredPreview(ctx context.Context, userID, eventID uuid.UUID, cursor *string) (page api.ResultPreviewPage, err error) {
	after, err := parseCursor(cursor)
	if err != nil {
		return page, err
	}
	err = s.readEvent(ctx, userID, eventID, roleOrganiser, func(queries *store.Queries, _ store.Event) error {
		preview, err := queries.FindPreview(ctx, eventID)
		if err != nil {
			return err
		}
		if preview == nil || preview.ID != after.ID {
			return apperror.New(api.ErrorCodeConflict, "preview %s is not the latest; request the first page again", after.ID)
		}
		page, err = loadPreviewPage(*preview, cursor, func(page store.Page) ([]store.Result, error) {
			return queries.ListPreviewedResults(ctx, eventID, page)
		})
		return err
	})
	return page, err
}

// loadPreviewPage puts the preview's id in the next page's cursor.
func loadPreviewPage(preview store.Preview, cursor *string, list func(store.Page) ([]store.Result, error)) (api.ResultPreviewPage, error) {
	getKey := func(result store.Result) store.PageKey {
		return store.PageKey{Position: result.Position, ID: preview.ID}
	}
	results, nextCursor, err := loadPage(cursor, previewPageSize, getKey, list)
	return api.ResultPreviewPage{PendingLogCount: preview.PendingLogCount, Items: mapRows(results, toResultPreview), NextCursor: nextCursor}, err
}

func toResultPreview(result store.Result) api.ResultPreview {
	isRankChanged := result.PublishedRank != nil && *result.PublishedRank != result.Rank
	return api.ResultPreview{
		Result:             toResult(result),
		PublishedRank:      result.PublishedRank,
		IsPrizeRankChanged: result.Prize != nil && isRankChanged,
	}
}
