package record

import "gravelnote/server/internal/store"

const (
	// MaxBatchCount is the most records in a push or a page.
	MaxBatchCount = 100

	maxPageBytes = 64_000
	// An upper bound on a record's JSON besides its data.
	envelopeBytes = 140
)

// CountPageRecords returns how many of the leading records fit in one page. The first always does.
func CountPageRecords(sizes []store.RecordSize) int {
	pageBytes := 0
	for index, size := range sizes {
		pageBytes += size.ByteCount + envelopeBytes
		if index == MaxBatchCount || (index > 0 && pageBytes > maxPageBytes) {
			return index
		}
	}
	return len(sizes)
}
