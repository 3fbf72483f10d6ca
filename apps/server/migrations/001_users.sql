-- Times set by the server are timestamptz. Times recorded by a phone are epoch milliseconds.

-- +goose Up
CREATE TABLE users (
    id                    uuid PRIMARY KEY,
    email                 text UNIQUE,
    display_name          text NOT NULL CHECK (char_length(display_name) BETWEEN 2 AND 30),
    avatar_key            text,
    sports                jsonb NOT NULL DEFAULT '[]',
    home_spot_id          uuid,
    travel_mode           boolean NOT NULL DEFAULT false,
    units                 text NOT NULL DEFAULT 'metric' CHECK (units IN ('metric', 'imperial')),
    is_onboarded          boolean NOT NULL DEFAULT false,
    notify_crew_messages  boolean NOT NULL DEFAULT true,
    show_message_previews boolean NOT NULL DEFAULT true,
    is_moderator          boolean NOT NULL DEFAULT false,
    paid_until            timestamptz,
    points                double precision NOT NULL DEFAULT 0,
    change_version        bigint NOT NULL DEFAULT 0,
    created_at            timestamptz NOT NULL DEFAULT now(),
    deleted_at            timestamptz
);

-- One row per signed-in device. Deleting the row revokes its tokens.
CREATE TABLE auth_sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX auth_sessions_user_id ON auth_sessions (user_id);
CREATE INDEX auth_sessions_expires_at ON auth_sessions (expires_at);

CREATE TABLE sign_in_codes (
    email_hash    bytea PRIMARY KEY,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

-- The latest state of each synchronised entity. NULL data is a tombstone.
CREATE TABLE changes (
    user_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind      text NOT NULL,
    entity_id text NOT NULL,
    version   bigint NOT NULL,
    data      json,
    PRIMARY KEY (user_id, kind, entity_id),
    UNIQUE (user_id, version)
);

-- +goose Down
DROP TABLE changes, sign_in_codes, auth_sessions, users;
