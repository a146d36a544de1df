// Package syncer implements push and pull for every record type.
package syncer

import (
	"time"

	"gravelnote/server/internal/account"
	"gravelnote/server/internal/event"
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
func NewService(database *store.Store, files *media.Files, now func() time.Time) *Service {
	service := &Service{database: database, recordTypes: map[string]*recordType{}}
	registerType(service, account.NewProfileRules())
	registerType(service, ride.NewRules())
	registerType(service, ride.NewChunkRules())
	registerType(service, media.NewRules(files))
	registerType(service, event.AddAttachmentRules(roadbook.NewRules()))
	registerType(service, event.NewEventRules())
	registerType(service, event.NewCategoryRules())
	registerType(service, event.NewTrackRules())
	registerType(service, event.NewCheckpointRules())
	registerType(service, event.NewUpdateRules())
	registerType(service, event.NewLogReviewRules())
	registerType(service, event.NewManualLogRules())
	registerType(service, event.NewPrizeRules())
	registerType(service, event.NewParticipationRules(now))
	registerType(service, event.NewCheckpointLogRules(now))
	registerType(service, event.NewTrackCompletionRules())
	return service
}
