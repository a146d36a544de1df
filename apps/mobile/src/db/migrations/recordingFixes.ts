export const createRecordingFixTables = `
  DROP TABLE recording_batches;

  -- Every valid fix of the ride being recorded, so that the track can be replayed when a batch arrives out of order.
  CREATE TABLE recording_fixes (
    t INTEGER PRIMARY KEY,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    alt_m REAL,
    accuracy_m REAL NOT NULL,
    speed_ms REAL
  ) STRICT;

  -- Track states from which a replay can start. last_fix_t is 0 for the state before the first fix.
  CREATE TABLE recording_snapshots (
    last_fix_t INTEGER PRIMARY KEY,
    track_state TEXT NOT NULL
  ) STRICT;
`;
