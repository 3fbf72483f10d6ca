-- +goose Up
CREATE TABLE trick_marks (
    user_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    trick_id  text NOT NULL,
    source    text NOT NULL CHECK (source IN ('onboarding', 'manual')),
    marked_at bigint NOT NULL,
    PRIMARY KEY (user_id, trick_id)
);

-- Derived from trick_marks and attempts.
CREATE TABLE bag_entries (
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    trick_id        text NOT NULL,
    state           text NOT NULL CHECK (state IN ('landed', 'mastered')),
    first_landed_at bigint NOT NULL,
    land_count      integer NOT NULL,
    session_count   integer NOT NULL,
    source          text NOT NULL CHECK (source IN ('onboarding', 'session', 'manual')),
    PRIMARY KEY (user_id, trick_id)
);

CREATE TABLE goals (
    user_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    sport    text NOT NULL,
    trick_id text NOT NULL,
    PRIMARY KEY (user_id, sport)
);

-- +goose Down
DROP TABLE goals, bag_entries, trick_marks;
