package record

import (
	"bytes"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"gravelnote/server/internal/store"
)

// Envelope is the wire shape that all record types share.
type Envelope[T any] struct {
	Type      string    `json:"type"`
	ID        uuid.UUID `json:"id"`
	UpdatedAt int64     `json:"updatedAt"`
	Deleted   bool      `json:"deleted"`
	Data      *T        `json:"data,omitempty"`
}

// EncodeData returns the canonical JSON of a generated data type: equal values give equal bytes.
func EncodeData(data any) ([]byte, error) {
	var buffer bytes.Buffer
	encoder := json.NewEncoder(&buffer)
	// Escaping would make the data larger than the size that the phone checked against the limit.
	encoder.SetEscapeHTML(false)
	if err := encoder.Encode(data); err != nil {
		return nil, err
	}
	return bytes.TrimSpace(buffer.Bytes()), nil
}

// DecodeData returns the data of a live record.
func DecodeData[T any](stored *store.Record) (T, error) {
	var data T
	if err := json.Unmarshal(stored.Data, &data); err != nil {
		return data, fmt.Errorf("decode stored %s %s: %w", stored.Type, stored.ID, err)
	}
	return data, nil
}

// ToAPI converts a stored record to api.SyncRecord, or to the generated record type of its own kind.
func ToAPI[T any](stored store.Record) (T, error) {
	envelope := Envelope[json.RawMessage]{
		Type: stored.Type, ID: stored.ID, UpdatedAt: int64(stored.UpdatedAt), Deleted: stored.Deleted,
	}
	if !stored.Deleted {
		envelope.Data = new(json.RawMessage(stored.Data))
	}
	var converted T
	encoded, err := EncodeData(envelope)
	if err != nil {
		return converted, err
	}
	err = json.Unmarshal(encoded, &converted)
	return converted, err
}

// ToAPIList applies ToAPI to each record. The result is never nil, so it encodes as a JSON array.
func ToAPIList[T any](records []store.Record) ([]T, error) {
	converted := make([]T, len(records))
	for index, stored := range records {
		var err error
		if converted[index], err = ToAPI[T](stored); err != nil {
			return nil, err
		}
	}
	return converted, nil
}
