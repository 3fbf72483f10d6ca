-- +goose Up
-- A rider's Sign in with Apple authorization of one app. It has no user id, because it must
-- outlive the account until Apple has revoked it.
CREATE TABLE apple_grants (
    id                      uuid PRIMARY KEY,
    subject                 text NOT NULL,
    client_id               text NOT NULL,
    -- The latest authorization code, until it is exchanged or has expired.
    encrypted_code          bytea,
    code_expires_at         timestamptz NOT NULL,
    encrypted_refresh_token bytea,
    revocation_requested_at timestamptz,
    UNIQUE (subject, client_id)
);
CREATE INDEX apple_grants_pending ON apple_grants (id)
    WHERE encrypted_code IS NOT NULL OR revocation_requested_at IS NOT NULL;

-- +goose Down
DROP TABLE apple_grants;
