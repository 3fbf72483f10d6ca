-- +goose Up
CREATE TABLE clips (
    id                uuid PRIMARY KEY,
    user_id           uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    trick_id          text NOT NULL,
    status            text NOT NULL CHECK (status IN ('uploading', 'processing', 'ready', 'failed', 'hidden')),
    failure_reason    text CHECK (failure_reason IN ('too_long', 'too_large', 'unsupported_format')),
    duration_s        integer NOT NULL CHECK (duration_s BETWEEN 0 AND 60),
    size_bytes        bigint NOT NULL,
    -- Set when the clip becomes ready. It orders the lists and is their cursor.
    publish_order     bigint,
    created_at        timestamptz NOT NULL,
    status_changed_at timestamptz NOT NULL
);
CREATE SEQUENCE clips_publish_order OWNED BY clips.publish_order;
CREATE INDEX clips_by_user ON clips (user_id, publish_order) INCLUDE (status);
CREATE INDEX clips_by_trick ON clips (trick_id, publish_order) WHERE status = 'ready';
CREATE INDEX clips_not_ready ON clips (status, status_changed_at) WHERE status <> 'ready';

CREATE UNIQUE INDEX users_by_avatar_key ON users (avatar_key) WHERE avatar_key IS NOT NULL;

-- +goose Down
DROP INDEX users_by_avatar_key;
DROP TABLE clips;
