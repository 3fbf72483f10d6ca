-- +goose Up
CREATE TABLE social_identities (
    issuer  text NOT NULL,
    subject text NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (issuer, subject)
);
CREATE INDEX social_identities_user_id ON social_identities (user_id);

CREATE TABLE sign_in_nonces (
    nonce      text PRIMARY KEY,
    expires_at timestamptz NOT NULL
);

-- A user with deleted_at is a pending purge.
CREATE INDEX users_pending_purge ON users (deleted_at) WHERE deleted_at IS NOT NULL;

-- The API's time format, for queries that build JSON.
CREATE FUNCTION epoch_ms(value timestamptz) RETURNS bigint
    LANGUAGE sql STABLE RETURN floor(extract(epoch FROM value) * 1000);

-- +goose Down
DROP FUNCTION epoch_ms;
DROP INDEX users_pending_purge;
DROP TABLE sign_in_nonces, social_identities;
