-- +goose Up
-- Written with the deletion of a photo or an account, so that a kill after the commit cannot leave files on disk.
CREATE TABLE IF NOT EXISTS file_deletions (
    id            BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
    -- A file or a directory in MEDIA_DIRECTORY.
    relative_path VARCHAR(255) CHARACTER SET ascii NOT NULL
) CHARACTER SET utf8mb4;
