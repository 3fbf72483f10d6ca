-- +goose Up
CREATE TABLE sessions (
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id            uuid NOT NULL,
    sport         text NOT NULL,
    spot_id       uuid,
    name          text NOT NULL CHECK (char_length(name) <= 60),
    source        text NOT NULL CHECK (source IN ('phone', 'watch', 'manual')),
    state         text NOT NULL CHECK (state IN ('ended', 'reviewed')),
    started_at    bigint NOT NULL,
    ended_at      bigint NOT NULL CHECK (ended_at >= started_at),
    time_zone     text NOT NULL,
    distance_m    double precision NOT NULL,
    max_speed_kmh double precision NOT NULL,
    avg_hr        integer,
    conditions    jsonb,
    route_preview text NOT NULL,
    point_count   integer NOT NULL,
    PRIMARY KEY (user_id, id),
    FOREIGN KEY (user_id, spot_id) REFERENCES spots ON DELETE SET NULL (spot_id)
);
CREATE INDEX sessions_by_spot ON sessions (user_id, spot_id) WHERE spot_id IS NOT NULL;

-- data is in the format of internal/track, which is already compressed.
CREATE TABLE tracks (
    user_id    uuid NOT NULL,
    session_id uuid NOT NULL,
    data       bytea NOT NULL,
    PRIMARY KEY (user_id, session_id),
    FOREIGN KEY (user_id, session_id) REFERENCES sessions ON DELETE CASCADE
);
ALTER TABLE tracks ALTER COLUMN data SET STORAGE EXTERNAL;

CREATE TABLE attempts (
    user_id    uuid NOT NULL,
    id         uuid NOT NULL,
    session_id uuid NOT NULL,
    trick_id   text NOT NULL,
    result     text NOT NULL CHECK (result IN ('landed', 'bailed')),
    at         bigint NOT NULL,
    lat        double precision CHECK (lat BETWEEN -90 AND 90),
    lon        double precision CHECK (lon BETWEEN -180 AND 180),
    edited     boolean NOT NULL,
    PRIMARY KEY (user_id, id),
    FOREIGN KEY (user_id, session_id) REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX attempts_session ON attempts (user_id, session_id);
CREATE INDEX attempts_landed ON attempts (user_id, trick_id, session_id) INCLUDE (at) WHERE result = 'landed';

-- +goose Down
DROP TABLE attempts, tracks, sessions;
