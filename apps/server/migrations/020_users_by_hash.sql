-- +goose Up
-- Most lists look up a rider for each row, which is faster in a hash index than in the primary key.
CREATE INDEX users_by_id ON users USING hash (id);

-- +goose Down
DROP INDEX users_by_id;
