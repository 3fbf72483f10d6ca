-- +goose Up
-- A cache that all riders share. It holds no user id.
CREATE TABLE forecast_snapshots (
    location_key text PRIMARY KEY,
    snapshot     jsonb NOT NULL,
    refresh_at   timestamptz NOT NULL,
    expires_at   timestamptz NOT NULL
);

-- +goose Down
DROP TABLE forecast_snapshots;
