export const createTrackRunTable = `
  -- The event track being ridden. It is in progress only while active_recording names the same track.
  -- roadbook and checkpoints are copies, so that updating or removing the download never changes a run.
  CREATE TABLE track_run (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    event_id TEXT NOT NULL,
    track_id TEXT NOT NULL,
    track_name TEXT NOT NULL,
    checkpoints TEXT NOT NULL,
    roadbook TEXT NOT NULL
  ) STRICT;

  CREATE TRIGGER delete_track_run_progress AFTER DELETE ON track_run BEGIN
    DELETE FROM navigation_progress WHERE id = old.track_id;
  END;
`;
