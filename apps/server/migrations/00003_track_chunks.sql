-- +goose Up
-- Orders the trackChunk records of each ride.
CREATE TABLE IF NOT EXISTS track_chunks (
    ride_id     CHAR(36) CHARACTER SET ascii NOT NULL,
    chunk_index INT NOT NULL,
    record_id   CHAR(36) CHARACTER SET ascii NOT NULL,
    owner_id    CHAR(36) CHARACTER SET ascii NOT NULL,
    PRIMARY KEY (ride_id, chunk_index),
    FOREIGN KEY (owner_id) REFERENCES users (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4;
