-- +goose Up
CREATE TABLE IF NOT EXISTS log_reviews (
    event_id CHAR(36) CHARACTER SET ascii NOT NULL,
    id       CHAR(36) CHARACTER SET ascii NOT NULL,
    review   ENUM ('pending', 'accepted', 'rejected') NOT NULL,
    reason   TEXT NULL,
    PRIMARY KEY (event_id, id),
    FOREIGN KEY (event_id) REFERENCES events (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4;

-- The latest review of each log. After a restored backup a review can arrive before its log, so log_id is no foreign key.
CREATE TABLE IF NOT EXISTS log_decisions (
    event_id   CHAR(36) CHARACTER SET ascii NOT NULL,
    log_id     CHAR(36) CHARACTER SET ascii NOT NULL,
    review_id  CHAR(36) CHARACTER SET ascii NOT NULL,
    decided_at DATETIME(3) NOT NULL,
    PRIMARY KEY (event_id, log_id),
    FOREIGN KEY (event_id) REFERENCES events (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4;

CREATE TABLE IF NOT EXISTS prizes (
    event_id CHAR(36) CHARACTER SET ascii NOT NULL,
    rider_id CHAR(36) CHARACTER SET ascii NOT NULL,
    name     VARCHAR(120) NULL,
    PRIMARY KEY (event_id, rider_id),
    FOREIGN KEY (event_id, rider_id) REFERENCES participations (event_id, rider_id) ON DELETE CASCADE
) CHARACTER SET utf8mb4;

-- The results as last published. Later reviews and edits change nothing here until the next publication.
CREATE TABLE IF NOT EXISTS results (
    event_id           CHAR(36) CHARACTER SET ascii NOT NULL,
    -- Counts from 1 in the order of the list: by category, then rank.
    position           INT NOT NULL,
    rider_id           CHAR(36) CHARACTER SET ascii NOT NULL,
    category_id        CHAR(36) CHARACTER SET ascii NOT NULL,
    category_rank      INT NOT NULL,
    points             INT NOT NULL,
    checkpoint_count   INT NOT NULL,
    tracks_completed   INT NOT NULL,
    last_logged_at     DATETIME(3) NULL,
    scoring_logs       MEDIUMBLOB NOT NULL,
    PRIMARY KEY (event_id, position),
    UNIQUE KEY results_by_rider (event_id, rider_id),
    FOREIGN KEY (event_id, rider_id) REFERENCES participations (event_id, rider_id) ON DELETE CASCADE
) CHARACTER SET utf8mb4;
