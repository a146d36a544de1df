export const createSyncTables = `
  -- The version of every record that this phone knows, tombstones included.
  -- A live record's data is a row (id, data) in the table that its descriptor names.
  CREATE TABLE record_versions (
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted INTEGER NOT NULL,
    parent_type TEXT,
    parent_id TEXT,
    PRIMARY KEY (type, id)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX record_versions_by_parent ON record_versions (parent_type, parent_id);

  -- Records whose current version the server has not acknowledged. error_code is set after a rejection.
  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    error_code TEXT,
    error_message TEXT,
    UNIQUE (type, id),
    FOREIGN KEY (type, id) REFERENCES record_versions
  ) STRICT;

  CREATE TABLE sync_progress (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    epoch TEXT,
    cursor TEXT,
    pulled_at INTEGER,
  -- The error code of the last deletion that the server refused, until the rider has been told.
  refused_deletion_code TEXT
  ) STRICT;
  INSERT INTO sync_progress (singleton) VALUES (1);
`;
