export const createRecordingTables = `
  -- The ride being recorded. It and its rows below exist from Start until Save or Discard, and never sync.
  CREATE TABLE active_recording (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    ride_id TEXT NOT NULL,
    event_track_id TEXT,
    started_at INTEGER NOT NULL,
    status TEXT NOT NULL,
    intervals TEXT NOT NULL,
    track_state TEXT NOT NULL,
    last_active_at INTEGER NOT NULL,
    rewrite_count INTEGER NOT NULL,
    pending_photo TEXT NOT NULL,
    draft_title TEXT
  ) STRICT;

  CREATE TABLE recording_points (
    point_index INTEGER PRIMARY KEY,
    t INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    alt_m INTEGER,
    accuracy_m INTEGER NOT NULL,
    speed_ms INTEGER,
    is_segment_start INTEGER NOT NULL
  ) STRICT;

  -- Recent batches of raw fixes with the track state before each, for merging a batch that arrives out of order.
  CREATE TABLE recording_batches (
    last_fix_t INTEGER PRIMARY KEY,
    prior_track_state TEXT NOT NULL,
    fixes TEXT NOT NULL
  ) STRICT;

  CREATE TABLE recording_media (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    text TEXT,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    created_at INTEGER NOT NULL
  ) STRICT;
`;
