export const createOrganiserTables = `
  CREATE TABLE organised_events (
    id TEXT PRIMARY KEY,
    data TEXT NOT NULL
  ) STRICT;

  CREATE TABLE event_categories (
    id TEXT PRIMARY KEY,
    event_id TEXT AS (data ->> 'eventId') STORED,
    sort_order INTEGER AS (data ->> 'order') STORED,
    is_archived INTEGER AS (data ->> 'archived') STORED,
    data TEXT NOT NULL
  ) STRICT;
  CREATE INDEX event_categories_by_event ON event_categories (event_id);

  CREATE TABLE event_tracks (
    id TEXT PRIMARY KEY,
    event_id TEXT AS (data ->> 'eventId') STORED,
    roadbook_id TEXT AS (data ->> 'roadbookId') STORED,
    sort_order INTEGER AS (data ->> 'order') STORED,
    is_archived INTEGER AS (data ->> 'archived') STORED,
    data TEXT NOT NULL
  ) STRICT;
  CREATE INDEX event_tracks_by_event ON event_tracks (event_id);

  CREATE TABLE checkpoints (
    id TEXT PRIMARY KEY,
    track_id TEXT AS (data ->> 'trackId') STORED,
    sort_order INTEGER AS (data ->> 'order') STORED,
    is_archived INTEGER AS (data ->> 'archived') STORED,
    data TEXT NOT NULL
  ) STRICT;
  CREATE INDEX checkpoints_by_track ON checkpoints (track_id);

  CREATE TABLE event_updates (
    id TEXT PRIMARY KEY,
    event_id TEXT AS (data ->> 'eventId') STORED,
    posted_at INTEGER AS (data ->> 'postedAt') STORED,
    data TEXT NOT NULL
  ) STRICT;
  CREATE INDEX event_updates_by_event ON event_updates (event_id);

  CREATE TABLE log_reviews (
    id TEXT PRIMARY KEY,
    event_id TEXT AS (data ->> 'eventId') STORED,
    data TEXT NOT NULL
  ) STRICT;
  CREATE INDEX log_reviews_by_event ON log_reviews (event_id);

  CREATE TABLE manual_logs (
    id TEXT PRIMARY KEY,
    checkpoint_id TEXT AS (data ->> 'checkpointId') STORED,
    data TEXT NOT NULL
  ) STRICT;
  CREATE INDEX manual_logs_by_checkpoint ON manual_logs (checkpoint_id);

  CREATE TABLE prizes (
    id TEXT PRIMARY KEY,
    event_id TEXT AS (data ->> 'eventId') STORED,
    data TEXT NOT NULL
  ) STRICT;
  CREATE INDEX prizes_by_event ON prizes (event_id);
`;
