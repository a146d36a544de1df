package event

import (
	"context"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/store"
)

// ListEvents returns a page of the events that the user joined, the upcoming ones, or both without a scope.
func (s *Service) ListEvents(ctx context.Context, userID uuid.UUID, scope *api.EventScope, cursor *string) (page api.EventPage, err error) {
	filter := store.EventFilter{
		IncludesJoined:   scope == nil || *scope == api.EventScopeJoined,
		IncludesUpcoming: scope == nil || *scope == api.EventScopeUpcoming,
		Now:              store.NewInstant(s.now()),
	}
	getKey := func(event store.Event) store.PageKey {
		return store.PageKey{Position: int64(*event.StartsAt), ID: event.ID}
	}
	err = s.database.WithSnapshot(ctx, func(queries *store.Queries) error {
		events, nextCursor, err := loadPage(cursor, textPageSize, getKey, func(page store.Page) ([]store.Event, error) {
			return queries.ListEvents(ctx, userID, filter, page)
		})
		if err != nil {
			return err
		}
		page.NextCursor = nextCursor
		page.Items, err = loadDetails(ctx, queries, events)
		return err
	})
	return page, err
}

// GetEvent returns one event.
func (s *Service) GetEvent(ctx context.Context, userID, eventID uuid.UUID) (detail api.EventDetail, err error) {
	err = s.readEvent(ctx, userID, eventID, roleVisitor, func(queries *store.Queries, event store.Event) error {
		details, err := loadDetails(ctx, queries, []store.Event{event})
		if err == nil {
			detail = details[0]
		}
		return err
	})
	return detail, err
}

func loadDetails(ctx context.Context, queries *store.Queries, events []store.Event) ([]api.EventDetail, error) {
	eventIDs := mapRows(events, func(event store.Event) uuid.UUID { return event.ID })
	categories, err := queries.ListCategories(ctx, eventIDs)
	if err != nil {
		return nil, err
	}
	tracks, err := queries.ListVisibleTracks(ctx, eventIDs)
	if err != nil {
		return nil, err
	}
	categoriesByEvent := groupRows(categories, func(category store.Category) uuid.UUID { return category.EventID })
	tracksByEvent := groupRows(tracks, func(track store.Track) uuid.UUID { return track.EventID })
	return mapRows(events, func(event store.Event) api.EventDetail {
		return toEventDetail(event, categoriesByEvent[event.ID], tracksByEvent[event.ID])
	}), nil
}

func toEventDetail(event store.Event, categories []store.Category, tracks []store.Track) api.EventDetail {
	detail := api.EventDetail{
		ID:                 event.ID,
		Name:               event.Name,
		Description:        event.Description,
		LocationText:       event.LocationText,
		StartsAt:           (*int64)(event.StartsAt),
		EndsAt:             (*int64)(event.EndsAt),
		Timezone:           event.Timezone,
		Publication:        event.Publication,
		SafetyInfo:         event.SafetyInfo,
		HasRecovery:        event.HasRecovery,
		HasMedical:         event.HasMedical,
		OrganiserName:      event.OrganiserName,
		IsOrganiser:        event.IsOrganiser,
		JoinedCategoryID:   event.JoinedCategoryID,
		ResultsPublishedAt: (*int64)(event.ResultsPublishedAt),
		Categories:         mapRows(categories, toCategorySummary),
		Tracks:             mapRows(tracks, toTrackSummary),
	}
	if getRole(event) >= roleEntrant {
		detail.DownloadVersion = &event.DownloadVersion
		for index, track := range tracks {
			detail.Tracks[index].PreviewLine = track.PreviewLine
		}
	}
	return detail
}

func toCategorySummary(category store.Category) api.CategorySummary {
	return api.CategorySummary{ID: category.ID, Name: category.Name, EntrantCount: category.EntrantCount, Archived: category.Archived}
}

// toTrackSummary leaves out the route, which visitors may not see.
func toTrackSummary(track store.Track) api.TrackSummary {
	return api.TrackSummary{
		ID:              track.ID,
		Name:            track.Name,
		Difficulty:      track.Difficulty,
		DistanceM:       track.DistanceM,
		CheckpointCount: track.CheckpointCount,
		HasRoadbook:     track.HasRoadbook,
	}
}
