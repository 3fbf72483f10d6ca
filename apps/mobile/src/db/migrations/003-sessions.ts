// attempts has no foreign key: a pull can deliver an attempt a page before its session.
export const createSessionTables = `
CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  sport TEXT NOT NULL,
  spotId TEXT,
  name TEXT NOT NULL,
  source TEXT NOT NULL,
  state TEXT NOT NULL,
  startedAt INTEGER NOT NULL,
  endedAt INTEGER NOT NULL,
  timeZone TEXT NOT NULL,
  distanceM REAL NOT NULL,
  maxSpeedKmh REAL NOT NULL,
  avgHr INTEGER,
  conditions TEXT,
  routePreview TEXT NOT NULL,
  pointCount INTEGER NOT NULL
);
CREATE INDEX sessions_by_start ON sessions (startedAt, id);
CREATE INDEX sessions_by_sport ON sessions (sport, startedAt, id);
CREATE INDEX sessions_recording ON sessions (state) WHERE state = 'recording';

CREATE TABLE attempts (
  id TEXT PRIMARY KEY,
  sessionId TEXT NOT NULL,
  trickId TEXT NOT NULL,
  result TEXT NOT NULL,
  at INTEGER NOT NULL,
  lat REAL,
  lon REAL,
  edited INTEGER NOT NULL
);
CREATE INDEX attempts_by_session ON attempts (sessionId, result);
CREATE INDEX attempts_by_trick ON attempts (trickId, result, at, sessionId);

CREATE TABLE recording_points (
  sessionId TEXT NOT NULL,
  t INTEGER NOT NULL,
  lat REAL,
  lon REAL,
  speed REAL,
  accuracyM REAL,
  hr INTEGER,
  PRIMARY KEY (sessionId, t)
) WITHOUT ROWID;

CREATE TABLE tracks (sessionId TEXT PRIMARY KEY, points BLOB NOT NULL);
`;
