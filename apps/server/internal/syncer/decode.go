package syncer

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
	"gravelnote/server/internal/record"
	"gravelnote/server/internal/store"
)

type (
	writeHook  func(ctx context.Context, tx *store.Tx, previous, parent *store.Record) error
	deleteHook func(ctx context.Context, tx *store.Tx, id uuid.UUID) error
)

// recordType is record.Rules without its type parameter, so that one map can hold every type.
type recordType struct {
	route          record.Route
	isImmutable    bool
	isPulled       bool
	decode         func(fields record.Fields, ownerID uuid.UUID) (*change, error)
	validateDelete deleteHook
	afterDelete    deleteHook
}

// change is a pushed record that passed every check that needs no database.
type change struct {
	store.Record
	recordType    *recordType
	validateWrite writeHook
	afterWrite    writeHook
}

// pushedRecord is one element of a push. Either change or err is set.
type pushedRecord struct {
	sentType string
	sentID   string
	change   *change
	err      error
}

func registerType[T any](service *Service, rules record.Rules[T]) {
	service.recordTypes[rules.Type] = &recordType{
		route:       rules.Route,
		isImmutable: rules.IsImmutable,
		isPulled:    !rules.IsOmittedFromPull,
		decode: func(fields record.Fields, ownerID uuid.UUID) (*change, error) {
			return decodeChange(rules, fields, ownerID)
		},
		validateDelete: bindDeleteHook(rules.ValidateDelete),
		afterDelete:    bindDeleteHook(rules.AfterDelete),
	}
}

func (s *Service) decodeRecord(ownerID uuid.UUID, route record.Route, sent api.SyncRecord) pushedRecord {
	fields, err := decodeFields(sent)
	if err != nil {
		return pushedRecord{err: apperror.New(api.ErrorCodeInvalidRecord, "a record must be a JSON object")}
	}
	pushed := pushedRecord{sentType: decodeString(fields["type"]), sentID: decodeString(fields["id"])}
	recordType, isKnown := s.recordTypes[pushed.sentType]
	if !isKnown || recordType.route != route {
		pushed.err = apperror.NewInvalidField("type", "%.40q is not a type that this route accepts", pushed.sentType)
		return pushed
	}
	if pushed.change, pushed.err = recordType.decode(fields, ownerID); pushed.err == nil {
		pushed.change.recordType = recordType
	}
	return pushed
}

func decodeFields(sent api.SyncRecord) (fields record.Fields, err error) {
	encoded, err := sent.MarshalJSON()
	if err != nil {
		return nil, err
	}
	err = json.Unmarshal(encoded, &fields)
	return fields, err
}

// decodeString returns "" for any value but a string.
func decodeString(encoded json.RawMessage) (text string) {
	if json.Unmarshal(encoded, &text) != nil {
		return ""
	}
	return text
}

func decodeEnvelope[T any](rules record.Rules[T], fields record.Fields) (record.Envelope[T], error) {
	if rules.Decode != nil {
		return rules.Decode(fields)
	}
	return record.DecodeEnvelope[T](rules.Type, fields)
}

func decodeChange[T any](rules record.Rules[T], fields record.Fields, ownerID uuid.UUID) (*change, error) {
	envelope, err := decodeEnvelope(rules, fields)
	if err != nil {
		return nil, err
	}
	if envelope.Deleted != (envelope.Data == nil) {
		return nil, apperror.NewInvalidField("data", "must be absent exactly when deleted is true")
	}
	decoded := &change{Record: store.Record{
		RecordKey: store.RecordKey{Type: rules.Type, ID: envelope.ID},
		UpdatedAt: store.Instant(envelope.UpdatedAt),
		Deleted:   envelope.Deleted,
	}}
	if envelope.Deleted {
		if !rules.IsDeletable {
			return nil, apperror.NewInvalidField("deleted", "a %s cannot be deleted", rules.Type)
		}
		return decoded, nil
	}

	data := *envelope.Data
	if rules.DeriveID != nil && rules.DeriveID(data, ownerID) != envelope.ID {
		return nil, apperror.NewInvalidField("id", "must be derived from the natural key of the %s", rules.Type)
	}
	if rules.ValidateData != nil {
		if err := rules.ValidateData(data); err != nil {
			return nil, err
		}
	}
	if rules.GetParent != nil {
		decoded.SetParent(rules.GetParent(data))
	}
	write := record.Write[T]{ID: decoded.ID, UpdatedAt: decoded.UpdatedAt, Data: data}
	decoded.validateWrite = bindWriteHook(rules.ValidateWrite, write)
	decoded.afterWrite = bindWriteHook(rules.AfterWrite, write)
	decoded.Data, err = record.EncodeData(data)
	return decoded, err
}

func bindWriteHook[T any](hook func(context.Context, *store.Tx, record.Write[T]) error, write record.Write[T]) writeHook {
	return func(ctx context.Context, tx *store.Tx, previous, parent *store.Record) error {
		if hook == nil {
			return nil
		}
		write.Previous, write.Parent = previous, parent
		return hook(ctx, tx, write)
	}
}

func bindDeleteHook(hook deleteHook) deleteHook {
	if hook == nil {
		return func(context.Context, *store.Tx, uuid.UUID) error { return nil }
	}
	return hook
}
