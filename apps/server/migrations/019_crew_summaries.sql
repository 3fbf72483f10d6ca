-- +goose Up
-- Returns one row: a member's unread count, up to 100, and the latest message that they can see.
-- +goose StatementBegin
CREATE FUNCTION summarize_messages(member_crew_id uuid, member_id uuid, last_read_sequence_number bigint)
RETURNS TABLE (unread_count bigint, sender_id uuid, sender_name text, preview text, sent_at timestamptz) LANGUAGE sql STABLE
BEGIN ATOMIC
    WITH visible AS NOT MATERIALIZED (
        SELECT sequence_number, user_id, text, sent_at FROM messages
        WHERE crew_id = member_crew_id AND NOT is_hidden
            AND (user_id = ANY (ARRAY(SELECT blocked_id FROM blocks WHERE user_id = member_id))) IS NOT TRUE
    )
    SELECT unread.count, latest.user_id, (SELECT display_name FROM users WHERE id = latest.user_id),
        left(latest.text, 140), latest.sent_at
    FROM (
        SELECT count(*) FROM (
            SELECT FROM visible
            WHERE sequence_number > last_read_sequence_number AND user_id IS DISTINCT FROM member_id
            ORDER BY sequence_number LIMIT 100
        ) counted
    ) unread
    LEFT JOIN (SELECT * FROM visible ORDER BY sequence_number DESC LIMIT 1) latest ON true;
END;
-- +goose StatementEnd

-- These columns and member_count are derived, so that GET /crews reads only crew_members and crews.
ALTER TABLE crew_members
    ADD COLUMN unread_count     integer NOT NULL DEFAULT 0,
    ADD COLUMN last_sender_id   uuid,
    ADD COLUMN last_sender_name text,
    ADD COLUMN last_preview     text,
    ADD COLUMN last_sent_at     timestamptz;
UPDATE crew_members
SET (unread_count, last_sender_id, last_sender_name, last_preview, last_sent_at) = (
    SELECT * FROM summarize_messages(crew_id, user_id, last_read_sequence_number));

ALTER TABLE crews ADD COLUMN member_count integer NOT NULL DEFAULT 0;
UPDATE crews SET member_count = (SELECT count(*) FROM crew_members WHERE crew_id = crews.id);

-- +goose Down
ALTER TABLE crews DROP COLUMN member_count;
ALTER TABLE crew_members
    DROP COLUMN unread_count, DROP COLUMN last_sender_id, DROP COLUMN last_sender_name, DROP COLUMN last_preview, DROP COLUMN last_sent_at;
DROP FUNCTION summarize_messages;
