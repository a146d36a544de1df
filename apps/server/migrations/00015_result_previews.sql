-- +goose Up
-- The latest preview of an event that has more than one page of results. Its first page computes the ranking,
-- and any process serves the other pages from here.
CREATE TABLE IF NOT EXISTS result_previews (
    event_id          CHAR(36) CHARACTER SET ascii NOT NULL PRIMARY KEY,
    id                CHAR(36) CHARACTER SET ascii NOT NULL,
    pending_log_count INT NOT NULL,
    FOREIGN KEY (event_id) REFERENCES events (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4;

-- That preview's results after its first page.
CREATE TABLE IF NOT EXISTS previewed_results (
    event_id         CHAR(36) CHARACTER SET ascii NOT NULL,
    position         INT NOT NULL,
    rider_id         CHAR(36) CHARACTER SET ascii NOT NULL,
    category_id      CHAR(36) CHARACTER SET ascii NOT NULL,
    category_rank    INT NOT NULL,
    published_rank   INT NULL,
    points           INT NOT NULL,
    checkpoint_count INT NOT NULL,
    tracks_completed INT NOT NULL,
    last_logged_at   DATETIME(3) NULL,
    PRIMARY KEY (event_id, position),
    FOREIGN KEY (event_id, rider_id) REFERENCES participations (event_id, rider_id) ON DELETE CASCADE
) CHARACTER SET utf8mb4;
