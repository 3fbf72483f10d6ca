export const createSyncTables = `
CREATE TABLE outbox (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  aggregateKey TEXT NOT NULL,
  dependencyKey TEXT,
  operation TEXT NOT NULL,
  retryCount INTEGER NOT NULL DEFAULT 0,
  retryAt INTEGER NOT NULL DEFAULT 0,
  errorCode TEXT
);
CREATE INDEX outbox_by_aggregate ON outbox (aggregateKey, id);

CREATE TABLE server_changes (
  changeKey TEXT PRIMARY KEY,
  aggregateKey TEXT NOT NULL,
  version INTEGER NOT NULL,
  change TEXT NOT NULL,
  isApplied INTEGER NOT NULL
);
CREATE INDEX server_changes_by_aggregate ON server_changes (aggregateKey);
CREATE INDEX server_changes_unapplied ON server_changes (version) WHERE isApplied = 0;

CREATE TABLE sync_state (cursor INTEGER NOT NULL, pulledAt INTEGER);
INSERT INTO sync_state (cursor) VALUES (0);
`;
