package syncer

import (
	"context"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
	"gravelnote/server/internal/record"
	"gravelnote/server/internal/store"
)

// cursor is the last revision that a phone has pulled. A revision has a meaning only within its epoch.
type cursor struct {
	epoch    string
	revision int64
}

func (c cursor) String() string {
	return fmt.Sprintf("%s.%d", c.epoch, c.revision)
}

func parseCursor(since string) (cursor, error) {
	if since == "" {
		return cursor{}, nil
	}
	epoch, revisionText, _ := strings.Cut(since, ".")
	revision, err := strconv.ParseInt(revisionText, 10, 64)
	if err != nil || revision < 0 {
		return cursor{}, apperror.NewInvalidField("since", "must be a cursor from an earlier pull, got %q", since)
	}
	return cursor{epoch: epoch, revision: revision}, nil
}

// Pull returns one page of the user's records that changed after the cursor since.
func (s *Service) Pull(ctx context.Context, userID uuid.UUID, since string) (page api.PullResponse, err error) {
	start, err := parseCursor(since)
	if err != nil {
		return page, err
	}
	// The epoch, the page's boundary and its records must come from one snapshot.
	err = s.database.WithSnapshot(ctx, func(snapshot *store.Queries) error {
		page, err = readPage(ctx, snapshot, userID, start)
		return err
	})
	return page, err
}

func readPage(ctx context.Context, snapshot *store.Queries, userID uuid.UUID, start cursor) (api.PullResponse, error) {
	epoch, err := snapshot.GetSyncEpoch(ctx)
	if err != nil {
		return api.PullResponse{}, err
	}
	if start.epoch != epoch {
		start = cursor{epoch: epoch}
	}
	page := api.PullResponse{Epoch: epoch, Records: []api.SyncRecord{}, Cursor: start.String()}

	// Sizes first: the next 100 records could be roadbooks of 1 MB each.
	sizes, err := snapshot.ListChangedRecordSizes(ctx, userID, start.revision, record.MaxBatchCount+1)
	if err != nil || len(sizes) == 0 {
		return page, err
	}
	recordCount := record.CountPageRecords(sizes)
	end := cursor{epoch: epoch, revision: sizes[recordCount-1].Position}
	records, err := snapshot.ListChangedRecords(ctx, userID, start.revision, end.revision)
	if err != nil {
		return page, err
	}
	page.Cursor, page.HasMore = end.String(), recordCount < len(sizes)
	page.Records, err = record.ToAPIList[api.SyncRecord](records)
	return page, err
}
