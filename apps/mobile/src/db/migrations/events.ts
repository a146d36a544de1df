export const createRiderEventTables = `
  CREATE TABLE participations (id TEXT PRIMARY KEY, data TEXT NOT NULL) STRICT;

  CREATE TABLE checkpoint_logs (
    id TEXT PRIMARY KEY,
    event_id TEXT AS (data ->> 'eventId') STORED,
    data TEXT NOT NULL
  ) STRICT;
  CREATE INDEX checkpoint_logs_by_event ON checkpoint_logs (event_id);

  CREATE TABLE track_completions (id TEXT PRIMARY KEY, data TEXT NOT NULL) STRICT;

  -- Read-only copies of GET responses. cursor requested the page, and is null for the first.
  CREATE TABLE cached_pages (
    url TEXT NOT NULL,
    page_index INTEGER NOT NULL,
    cursor TEXT,
    next_cursor TEXT,
    etag TEXT,
    body TEXT NOT NULL,
    PRIMARY KEY (url, page_index)
  ) STRICT;

  -- manifest is null until the first download has stored every roadbook. The row precedes any file or map pack.
  -- map_byte_count is null until the map pack covers the manifest's area.
  CREATE TABLE event_downloads (
    event_id TEXT PRIMARY KEY,
    manifest TEXT,
    map_byte_count INTEGER
  ) STRICT;

  -- The key includes the version, so an interrupted update leaves the stored manifest's roadbooks intact.
  CREATE TABLE event_roadbooks (
    event_id TEXT NOT NULL REFERENCES event_downloads ON DELETE CASCADE,
    id TEXT NOT NULL,
    version TEXT NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (event_id, id, version)
  ) STRICT;

  CREATE TABLE event_photos (
    event_id TEXT NOT NULL REFERENCES event_downloads ON DELETE CASCADE,
    media_id TEXT NOT NULL,
    PRIMARY KEY (media_id, event_id)
  ) STRICT;
`;
