package store

import (
	"database/sql/driver"
	"fmt"
	"time"
)

// Instant is a time in epoch milliseconds, stored as DATETIME(3) in UTC. Use *Instant for a nullable column.
type Instant int64

// NewInstant truncates t to milliseconds; DATETIME(3) would round it.
func NewInstant(t time.Time) Instant {
	return Instant(t.UnixMilli())
}

// Value implements driver.Valuer.
func (i Instant) Value() (driver.Value, error) {
	return time.UnixMilli(int64(i)).UTC(), nil
}

// Scan implements sql.Scanner.
func (i *Instant) Scan(value any) error {
	t, ok := value.(time.Time)
	if !ok {
		return fmt.Errorf("instant must be scanned from time.Time, got %T", value)
	}
	*i = NewInstant(t)
	return nil
}
