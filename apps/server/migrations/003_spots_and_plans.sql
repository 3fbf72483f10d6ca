-- +goose Up
CREATE TABLE spots (
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id              uuid NOT NULL,
    name            text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 40),
    lat             double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lon             double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
    tide_station_id text,
    sport_ranges    jsonb NOT NULL,
    PRIMARY KEY (user_id, id)
);

ALTER TABLE users ADD CONSTRAINT users_home_spot
    FOREIGN KEY (id, home_spot_id) REFERENCES spots ON DELETE SET NULL (home_spot_id);

CREATE TABLE plans (
    user_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id               uuid NOT NULL,
    name             text NOT NULL,
    sport            text NOT NULL,
    trick_ids        jsonb NOT NULL,
    created_at       bigint NOT NULL,
    planned_at       bigint,
    sent_to_watch_at bigint,
    PRIMARY KEY (user_id, id)
);

-- +goose Down
ALTER TABLE users DROP CONSTRAINT users_home_spot;
DROP TABLE plans, spots;
