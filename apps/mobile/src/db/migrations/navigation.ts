export const createNavigationProgressTable = `
  CREATE TABLE navigation_progress (
    -- A roadbook id or an event track id.
    id TEXT PRIMARY KEY,
    route_signature TEXT NOT NULL,
    state TEXT NOT NULL,
    -- 1 while the Navigator shows this row, so that the launch after a kill can return to it.
    is_open INTEGER NOT NULL
  ) STRICT;

  CREATE TRIGGER delete_roadbook_progress AFTER DELETE ON roadbooks BEGIN
    DELETE FROM navigation_progress WHERE id = old.id;
  END;
`;
