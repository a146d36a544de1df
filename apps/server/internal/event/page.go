package event

import (
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"gravelnote/server/internal/apperror"
	"gravelnote/server/internal/store"
)

// Page sizes. Events and updates each carry up to 20,000 characters of text. A preview of several pages is
// stored, so one page holds nearly any event.
const (
	textPageSize    = 20
	resultPageSize  = 500
	rowPageSize     = 1000
	previewPageSize = 5000
)

// The last millisecond that DATETIME(3) can hold.
const maxCursorPosition = 253402300799999

// loadPage returns the rows after cursor, and the next page's cursor or nil on the last page.
func loadPage[Row any](
	cursor *string, size int, getKey func(Row) store.PageKey, list func(store.Page) ([]Row, error),
) (rows []Row, nextCursor *string, err error) {
	after, err := parseCursor(cursor)
	if err != nil {
		return nil, nil, err
	}
	// One extra row shows whether another page follows.
	rows, err = list(store.Page{After: after, Limit: size + 1})
	if err != nil || len(rows) <= size {
		return rows, nil, err
	}
	last := getKey(rows[size-1])
	return rows[:size], new(fmt.Sprintf("%d_%s", last.Position, last.ID)), nil
}

func parseCursor(cursor *string) (store.PageKey, error) {
	if cursor == nil {
		return store.PageKey{}, nil
	}
	positionText, idText, _ := strings.Cut(*cursor, "_")
	position, positionErr := strconv.ParseInt(positionText, 10, 64)
	id, idErr := uuid.Parse(idText)
	if positionErr != nil || idErr != nil || position < 0 || position > maxCursorPosition {
		return store.PageKey{}, apperror.NewInvalidField("cursor", "must be the nextCursor of a previous page")
	}
	return store.PageKey{Position: position, ID: id}, nil
}

// mapRows converts each row. The result is never nil, so it encodes as a JSON array.
func mapRows[Row, Item any](rows []Row, convert func(Row) Item) []Item {
	items := make([]Item, len(rows))
	for index, row := range rows {
		items[index] = convert(row)
	}
	return items
}

// groupRows keeps the order of the rows within each group.
func groupRows[Row any](rows []Row, getID func(Row) uuid.UUID) map[uuid.UUID][]Row {
	groups := map[uuid.UUID][]Row{}
	for _, row := range rows {
		groups[getID(row)] = append(groups[getID(row)], row)
	}
	return groups
}
