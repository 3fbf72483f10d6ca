-- +goose Up
CREATE TABLE purchases (
    -- The store's id of the subscription, which renewals keep. It ties a purchase to one account.
    id text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    receipt text NOT NULL,
    expires_at timestamptz NOT NULL,
    verified_at timestamptz NOT NULL
);
CREATE INDEX purchases_by_user ON purchases (user_id);
CREATE INDEX purchases_by_expiry ON purchases (expires_at);

-- +goose Down
DROP TABLE purchases;
