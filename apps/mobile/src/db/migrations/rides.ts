// Generated columns precede `data`, so that reading them never loads a large row's overflow pages.
export const createRideTables = `
  CREATE TABLE profiles (id TEXT PRIMARY KEY, data TEXT NOT NULL) STRICT;

  CREATE TABLE rides (
    id TEXT PRIMARY KEY,
    started_at INTEGER AS (data ->> 'startedAt') STORED,
    distance_m REAL AS (data ->> 'distanceM') STORED,
    chunk_count INTEGER AS (data ->> 'chunkCount') STORED,
    data TEXT NOT NULL
  ) STRICT;
  CREATE INDEX rides_by_start ON rides (started_at, id, distance_m);

  CREATE TABLE track_chunks (
    id TEXT PRIMARY KEY,
    ride_id TEXT AS (data ->> 'rideId') STORED,
    chunk_index INTEGER AS (data ->> 'chunkIndex') STORED,
    data TEXT NOT NULL
  ) STRICT;
  CREATE UNIQUE INDEX track_chunks_by_ride ON track_chunks (ride_id, chunk_index);

  -- No foreign key: a pull can deliver a photo before its ride or roadbook.
  CREATE TABLE media (
    id TEXT PRIMARY KEY,
    parent_id TEXT AS (coalesce(data ->> 'rideId', data ->> 'roadbookId')) STORED,
    kind TEXT AS (data ->> 'kind') STORED,
    created_at INTEGER AS (data ->> 'createdAt') STORED,
    data TEXT NOT NULL
  ) STRICT;
  CREATE INDEX media_by_parent ON media (parent_id, created_at);

  -- The photo files on this phone. A row precedes a download, and outlives its media row until the file is deleted.
  CREATE TABLE photo_files (
    media_id TEXT PRIMARY KEY,
    upload_state TEXT NOT NULL CHECK (upload_state IN ('downloading', 'pending', 'uploaded', 'rejected'))
  ) STRICT, WITHOUT ROWID;
`;
