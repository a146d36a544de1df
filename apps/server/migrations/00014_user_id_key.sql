-- +goose Up
-- Signs user ids. It is in every later backup, so it can verify the id of an account that the backup lacks.
CREATE TABLE IF NOT EXISTS user_id_key (
    id     TINYINT NOT NULL PRIMARY KEY CHECK (id = 1),
    secret BINARY(32) NOT NULL
) CHARACTER SET utf8mb4;

INSERT IGNORE INTO user_id_key (id, secret) VALUES (1, RANDOM_BYTES(32));
