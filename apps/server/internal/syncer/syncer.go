// Package syncer implements push and pull for every record type.
package syncer

import (
	"gravelnote/server/internal/account"
	"gravelnote/server/internal/media"
	"gravelnote/server/internal/ride"
	"gravelnote/server/internal/roadbook"
	"gravelnote/server/internal/store"
)

// Service stores and lists the records that a user owns.
type Service struct {
	database    *store.Store
	recordTypes map[string]*recordType
}

// NewService returns a Service that accepts the record types listed here. A push refuses any other type.
func NewService(database *store.Store, files *media.Files) *Service {
	service := &Service{database: database, recordTypes: map[string]*recordType{}}
	registerType(service, account.NewProfileRules())
	registerType(service, ride.NewRules())
	registerType(service, ride.NewChunkRules())
	registerType(service, media.NewRules(files))
	registerType(service, roadbook.NewRules())
	return service
}
