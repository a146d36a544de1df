export const createRoadbookTables = `
  CREATE TABLE roadbooks (
    id TEXT PRIMARY KEY,
    title TEXT AS (data ->> 'title') STORED,
    distance_m REAL AS (data ->> 'distanceM') STORED,
    waypoint_count INTEGER AS (json_array_length(data, '$.waypoints')) STORED,
    data TEXT NOT NULL,
    -- A JSON array of distances along the source ride. It is not part of the record, so it never syncs.
    dismissed_suggestion_distances_m TEXT NOT NULL DEFAULT '[]'
  ) STRICT;

  -- Unsaved edits, which never sync. id is the roadbook's, or the ride's until the first save.
  CREATE TABLE roadbook_drafts (
    id TEXT PRIMARY KEY,
    updated_at INTEGER NOT NULL,
    source_offset_m REAL NOT NULL,
    data TEXT NOT NULL
  ) STRICT;

  -- The waypoint for which the camera is open. Android can destroy the app meanwhile.
  -- It is an index, because the waypoints of an unedited new roadbook get new ids each time it opens.
  CREATE TABLE roadbook_photo_requests (draft_id TEXT PRIMARY KEY, waypoint_index INTEGER NOT NULL) STRICT;
`;
