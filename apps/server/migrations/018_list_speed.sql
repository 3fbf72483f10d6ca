-- +goose Up
-- Returns "trick_id:epoch_ms" pairs, newest first and separated by spaces: the latest landing of each
-- trick in the 32 days up to the rider's latest landing. A landing is at most 25 hours ahead of the
-- server's clock, so that covers the leaderboard's 30 days at any later time.
CREATE FUNCTION summarize_recent_landings(rider_id uuid) RETURNS text LANGUAGE sql STABLE RETURN (
    SELECT coalesce(string_agg(trick_id || ':' || landed_at, ' ' ORDER BY landed_at DESC), '') FROM (
        SELECT trick_id, max(at) AS landed_at FROM attempts
        WHERE user_id = rider_id AND result = 'landed' AND at >= (
            SELECT max(at) - 32 * 86400000::bigint FROM attempts WHERE user_id = rider_id AND result = 'landed')
        GROUP BY trick_id
    ) latest_landings
);

-- Derived from attempts, like points.
ALTER TABLE users ADD COLUMN recent_landings text NOT NULL DEFAULT '';
UPDATE users SET recent_landings = summarize_recent_landings(id);

-- These return the lists in their order, without a sort.
CREATE INDEX crew_members_in_join_order ON crew_members (crew_id, join_order) INCLUDE (user_id);
CREATE INDEX blocks_newest_first ON blocks (user_id, created_at DESC, blocked_id);

-- +goose Down
DROP INDEX blocks_newest_first, crew_members_in_join_order;
ALTER TABLE users DROP COLUMN recent_landings;
DROP FUNCTION summarize_recent_landings;
