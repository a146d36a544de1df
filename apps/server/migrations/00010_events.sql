-- +goose Up
-- The queryable copy of an organiser's records. An event that others joined outlives its organiser's account.
CREATE TABLE IF NOT EXISTS events (
    id                   CHAR(36) CHARACTER SET ascii NOT NULL PRIMARY KEY,
    organiser_id         CHAR(36) CHARACTER SET ascii NULL,
    name                 VARCHAR(120) NOT NULL,
    description          MEDIUMTEXT NOT NULL,
    location_text        VARCHAR(120) NOT NULL,
    starts_at            DATETIME(3) NULL,
    ends_at              DATETIME(3) NULL,
    timezone             VARCHAR(64) NOT NULL,
    publication          ENUM ('draft', 'published', 'cancelled') NOT NULL,
    safety_info          MEDIUMTEXT NULL,
    has_recovery         BOOLEAN NOT NULL,
    has_medical          BOOLEAN NOT NULL,
    -- Set once a published event has a category and a visible track, and never cleared.
    is_listed            BOOLEAN NOT NULL DEFAULT FALSE,
    download_version     CHAR(16) CHARACTER SET ascii NOT NULL DEFAULT '0',
    results_published_at DATETIME(3) NULL,
    KEY events_by_end (ends_at),
    FOREIGN KEY (organiser_id) REFERENCES users (id) ON DELETE SET NULL
) CHARACTER SET utf8mb4;

CREATE TABLE IF NOT EXISTS categories (
    id         CHAR(36) CHARACTER SET ascii NOT NULL PRIMARY KEY,
    event_id   CHAR(36) CHARACTER SET ascii NOT NULL,
    name       VARCHAR(120) NOT NULL,
    sort_order INT NOT NULL,
    archived   BOOLEAN NOT NULL,
    FOREIGN KEY (event_id) REFERENCES events (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4;

CREATE TABLE IF NOT EXISTS event_tracks (
    id                CHAR(36) CHARACTER SET ascii NOT NULL PRIMARY KEY,
    event_id          CHAR(36) CHARACTER SET ascii NOT NULL,
    name              VARCHAR(120) NOT NULL,
    difficulty        ENUM ('beginner', 'intermediate', 'advanced', 'expert') NOT NULL,
    sort_order        INT NOT NULL,
    archived          BOOLEAN NOT NULL,
    roadbook_id       CHAR(36) CHARACTER SET ascii NULL,
    -- Copied from the roadbook, so that lists never parse it. Only distance_m outlives the organiser's account.
    distance_m        DOUBLE NULL,
    preview_line      TEXT NULL,
    roadbook_manifest MEDIUMBLOB NULL,
    KEY event_tracks_by_roadbook (roadbook_id),
    FOREIGN KEY (event_id) REFERENCES events (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4;

CREATE TABLE IF NOT EXISTS checkpoints (
    id         CHAR(36) CHARACTER SET ascii NOT NULL PRIMARY KEY,
    track_id   CHAR(36) CHARACTER SET ascii NOT NULL,
    code       VARCHAR(12) NOT NULL,
    lat        DOUBLE NOT NULL,
    lon        DOUBLE NOT NULL,
    radius_m   INT NOT NULL,
    points     INT NOT NULL,
    sort_order INT NOT NULL,
    archived   BOOLEAN NOT NULL,
    KEY checkpoints_by_track (track_id, archived),
    FOREIGN KEY (track_id) REFERENCES event_tracks (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4;

CREATE TABLE IF NOT EXISTS updates (
    id        CHAR(36) CHARACTER SET ascii NOT NULL PRIMARY KEY,
    -- NULL for an operator's post.
    event_id  CHAR(36) CHARACTER SET ascii NULL,
    title     VARCHAR(120) NOT NULL,
    body      MEDIUMTEXT NOT NULL,
    posted_at DATETIME(3) NOT NULL,
    KEY updates_by_event (event_id, posted_at),
    FOREIGN KEY (event_id) REFERENCES events (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4;
