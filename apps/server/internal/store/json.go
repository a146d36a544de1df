package store

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"
)

// JSON is a value that no query filters by, stored as JSON in a BLOB column.
type JSON[T any] struct {
	Data T
}

// Value implements driver.Valuer.
func (j JSON[T]) Value() (driver.Value, error) {
	return json.Marshal(j.Data)
}

// Scan implements sql.Scanner.
func (j *JSON[T]) Scan(value any) error {
	encoded, ok := value.([]byte)
	if !ok {
		return fmt.Errorf("JSON must be scanned from []byte, got %T", value)
	}
	return json.Unmarshal(encoded, &j.Data)
}
