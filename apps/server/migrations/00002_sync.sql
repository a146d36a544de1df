-- +goose Up
CREATE TABLE IF NOT EXISTS sync_epoch (
    id    TINYINT NOT NULL PRIMARY KEY CHECK (id = 1),
    epoch CHAR(32) CHARACTER SET ascii NOT NULL
) CHARACTER SET utf8mb4;

INSERT IGNORE INTO sync_epoch (id, epoch) VALUES (1, HEX(RANDOM_BYTES(16)));

-- Separate from users, so that the lock on a counter does not block foreign key checks.
CREATE TABLE IF NOT EXISTS revision_counters (
    user_id  CHAR(36) CHARACTER SET ascii NOT NULL PRIMARY KEY,
    revision BIGINT NOT NULL,
    FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4;

-- The current version of every synced record. Features that query by field keep their own tables beside it.
CREATE TABLE IF NOT EXISTS records (
    type        VARCHAR(32) CHARACTER SET ascii NOT NULL,
    id          CHAR(36) CHARACTER SET ascii NOT NULL,
    owner_id    CHAR(36) CHARACTER SET ascii NOT NULL,
    -- NULL for a record that pulls omit.
    revision    BIGINT NULL,
    updated_at  DATETIME(3) NOT NULL,
    deleted     BOOLEAN NOT NULL,
    parent_type VARCHAR(32) CHARACTER SET ascii NULL,
    parent_id   CHAR(36) CHARACTER SET ascii NULL,
    -- Canonical JSON; NULL for a tombstone.
    data        MEDIUMBLOB NULL,
    data_size   INT AS (COALESCE(LENGTH(data), 0)) STORED NOT NULL,
    PRIMARY KEY (type, id),
    UNIQUE KEY records_by_revision (owner_id, revision),
    KEY records_by_parent (parent_id),
    FOREIGN KEY (owner_id) REFERENCES users (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4;
