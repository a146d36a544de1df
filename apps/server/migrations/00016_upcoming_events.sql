-- +goose Up
-- Holds every column that chooses a page of upcoming events. MySQL has no CREATE INDEX IF NOT EXISTS.
SET @statement = IF(
    EXISTS (SELECT 1 FROM information_schema.statistics
            WHERE table_schema = DATABASE() AND table_name = 'events' AND index_name = 'upcoming_events'),
    'DO 0',
    'CREATE INDEX upcoming_events ON events (publication, is_listed, ends_at, starts_at)');
PREPARE create_index FROM @statement;
EXECUTE create_index;
DEALLOCATE PREPARE create_index;
