-- +goose Up
-- Every row about a rider references the participation, so deleting the account erases them all.
CREATE TABLE IF NOT EXISTS participations (
    event_id    CHAR(36) CHARACTER SET ascii NOT NULL,
    rider_id    CHAR(36) CHARACTER SET ascii NOT NULL,
    sequence    BIGINT NOT NULL AUTO_INCREMENT UNIQUE,
    category_id CHAR(36) CHARACTER SET ascii NOT NULL,
    joined_at   DATETIME(3) NOT NULL,
    received_at DATETIME(3) NOT NULL,
    PRIMARY KEY (event_id, rider_id),
    KEY participations_by_sequence (event_id, sequence),
    KEY participations_by_category (category_id),
    FOREIGN KEY (event_id) REFERENCES events (id) ON DELETE CASCADE,
    FOREIGN KEY (rider_id) REFERENCES users (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4;

CREATE TABLE IF NOT EXISTS checkpoint_logs (
    event_id      CHAR(36) CHARACTER SET ascii NOT NULL,
    sequence      BIGINT NOT NULL AUTO_INCREMENT UNIQUE,
    id            CHAR(36) CHARACTER SET ascii NOT NULL,
    rider_id      CHAR(36) CHARACTER SET ascii NOT NULL,
    checkpoint_id CHAR(36) CHARACTER SET ascii NOT NULL,
    logged_at     DATETIME(3) NOT NULL,
    received_at   DATETIME(3) NOT NULL,
    lat           DOUBLE NOT NULL,
    lon           DOUBLE NOT NULL,
    accuracy_m    DOUBLE NOT NULL,
    mocked        BOOLEAN NOT NULL,
    PRIMARY KEY (event_id, sequence),
    UNIQUE KEY checkpoint_logs_by_rider (event_id, rider_id, checkpoint_id),
    FOREIGN KEY (event_id, rider_id) REFERENCES participations (event_id, rider_id) ON DELETE CASCADE
) CHARACTER SET utf8mb4;

CREATE TABLE IF NOT EXISTS manual_logs (
    event_id      CHAR(36) CHARACTER SET ascii NOT NULL,
    rider_id      CHAR(36) CHARACTER SET ascii NOT NULL,
    checkpoint_id CHAR(36) CHARACTER SET ascii NOT NULL,
    logged_at     DATETIME(3) NOT NULL,
    reason        TEXT NOT NULL,
    withdrawn     BOOLEAN NOT NULL,
    PRIMARY KEY (event_id, rider_id, checkpoint_id),
    FOREIGN KEY (event_id, rider_id) REFERENCES participations (event_id, rider_id) ON DELETE CASCADE
) CHARACTER SET utf8mb4;

CREATE TABLE IF NOT EXISTS track_completions (
    event_id CHAR(36) CHARACTER SET ascii NOT NULL,
    rider_id CHAR(36) CHARACTER SET ascii NOT NULL,
    track_id CHAR(36) CHARACTER SET ascii NOT NULL,
    PRIMARY KEY (event_id, rider_id, track_id),
    FOREIGN KEY (event_id, rider_id) REFERENCES participations (event_id, rider_id) ON DELETE CASCADE
) CHARACTER SET utf8mb4;
