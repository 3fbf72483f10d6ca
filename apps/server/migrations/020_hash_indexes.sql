-- +goose Up
-- Lists look up a rider, clip or message for each row, which is faster in a hash index than in the primary key.
CREATE INDEX users_by_id ON users USING hash (id);
CREATE INDEX clips_by_id ON clips USING hash (id);
CREATE INDEX messages_by_id ON messages USING hash (id);

-- +goose Down
DROP INDEX users_by_id, clips_by_id, messages_by_id;
