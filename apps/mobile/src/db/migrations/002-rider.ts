export const createRiderTables = `
CREATE TABLE profile (id TEXT PRIMARY KEY, data TEXT NOT NULL);

CREATE TABLE marks (trickId TEXT PRIMARY KEY, source TEXT NOT NULL, markedAt INTEGER NOT NULL);

CREATE TABLE bag_entries (
  trickId TEXT PRIMARY KEY,
  state TEXT NOT NULL,
  firstLandedAt INTEGER NOT NULL,
  landCount INTEGER NOT NULL,
  sessionCount INTEGER NOT NULL,
  source TEXT NOT NULL
);

CREATE TABLE goals (sport TEXT PRIMARY KEY, trickId TEXT NOT NULL);

CREATE TABLE spots (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  tideStationId TEXT,
  sportRanges TEXT NOT NULL
);

CREATE TABLE plans (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  sport TEXT NOT NULL,
  trickIds TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  plannedAt INTEGER,
  sentToWatchAt INTEGER
);

CREATE TABLE local_values (name TEXT PRIMARY KEY, value TEXT NOT NULL);
`;
