-- +goose Up
-- The crew's row lock orders its messages and its membership changes.
CREATE TABLE crews (
    id                   uuid PRIMARY KEY,
    name                 text NOT NULL CHECK (char_length(name) BETWEEN 2 AND 30),
    owner_id             uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    invite_code          text NOT NULL UNIQUE,
    last_sequence_number bigint NOT NULL
);
CREATE INDEX crews_by_owner ON crews (owner_id);

CREATE TABLE crew_members (
    crew_id                   uuid NOT NULL REFERENCES crews ON DELETE CASCADE,
    user_id                   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    join_order                bigint GENERATED ALWAYS AS IDENTITY,
    joined_at                 timestamptz NOT NULL,
    is_muted                  boolean NOT NULL DEFAULT false,
    last_read_sequence_number bigint NOT NULL,
    PRIMARY KEY (crew_id, user_id)
);
CREATE INDEX crew_members_by_user ON crew_members (user_id);

CREATE TABLE messages (
    id              uuid PRIMARY KEY,
    crew_id         uuid NOT NULL REFERENCES crews ON DELETE CASCADE,
    sequence_number bigint NOT NULL,
    -- NULL after the sender's account is deleted.
    user_id         uuid REFERENCES users ON DELETE SET NULL,
    text            text NOT NULL,
    sent_at         timestamptz NOT NULL,
    is_hidden       boolean NOT NULL,
    is_push_pending boolean NOT NULL,
    UNIQUE (crew_id, sequence_number)
);
CREATE INDEX messages_by_user ON messages (user_id);
CREATE INDEX messages_push_pending ON messages (sent_at) WHERE is_push_pending;

-- Sign-out and revocation delete the auth session, and with it the device.
CREATE TABLE push_devices (
    auth_session_id uuid PRIMARY KEY REFERENCES auth_sessions ON DELETE CASCADE,
    platform        text NOT NULL CHECK (platform IN ('ios', 'android')),
    token           text NOT NULL UNIQUE
);

CREATE INDEX attempts_recently_landed ON attempts (user_id, at) INCLUDE (trick_id) WHERE result = 'landed';

-- +goose Down
DROP INDEX attempts_recently_landed;
DROP TABLE push_devices, messages, crew_members, crews;
