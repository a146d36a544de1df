-- A rider with a ride, and an accepted log in a published event, as release 1.0.0 stored them.
SET @rider = '00000000-0000-4000-8000-000000000001', @ride = '00000000-0000-4000-8000-000000000002',
    @event = '00000000-0000-4000-8000-000000000003', @category = '00000000-0000-4000-8000-000000000004',
    @checkpoint = '00000000-0000-4000-8000-000000000005', @log = '00000000-0000-4000-8000-000000000006',
    @review = '00000000-0000-4000-8000-000000000007', @time = '1970-01-01 00:00:01';

INSERT INTO users VALUES (@rider, 'sam@example.com', 'hash', 'Sam', @time);
INSERT INTO records (type, id, owner_id, revision, updated_at, deleted, data)
VALUES ('ride', @ride, @rider, 1, @time, FALSE, '{"title":"Ridge"}');
INSERT INTO events (id, name, description, location_text, starts_at, ends_at, timezone, publication, has_recovery, has_medical, is_listed)
VALUES (@event, 'High Country Rally', 'Two days', 'Mansfield', @time, @time, 'UTC', 'published', FALSE, FALSE, TRUE);
INSERT INTO categories VALUES (@category, @event, 'Enduro', 0, FALSE);
INSERT INTO participations VALUES (@event, @rider, 1, @category, @time, @time);
INSERT INTO checkpoint_logs VALUES (@event, 1, @log, @rider, @checkpoint, @time, @time, -37.5, 145.5, 5, FALSE);
INSERT INTO log_reviews VALUES (@event, @review, 'accepted', NULL);
INSERT INTO log_decisions VALUES (@event, @log, @review, @time);
