-- +goose Up
CREATE TABLE IF NOT EXISTS users (
    id            CHAR(36) CHARACTER SET ascii NOT NULL PRIMARY KEY,
    -- Lower-cased by the server. The default collation would also ignore accents.
    email         VARCHAR(254) COLLATE utf8mb4_0900_bin NOT NULL UNIQUE,
    password_hash VARBINARY(60) NOT NULL,
    display_name  VARCHAR(120) NULL,
    created_at    DATETIME(3) NOT NULL
) CHARACTER SET utf8mb4;

CREATE TABLE IF NOT EXISTS sessions (
    token_hash BINARY(32) NOT NULL PRIMARY KEY,
    user_id    CHAR(36) CHARACTER SET ascii NOT NULL,
    created_at DATETIME(3) NOT NULL,
    FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4;

-- Lets another phone of a deleted account learn that it must erase its copy, and keeps the id from being reused.
CREATE TABLE IF NOT EXISTS deleted_account_tokens (
    token_hash BINARY(32) NOT NULL PRIMARY KEY,
    user_id    CHAR(36) CHARACTER SET ascii NOT NULL,
    KEY deleted_account_tokens_by_user (user_id)
) CHARACTER SET utf8mb4;
