export const createSnapshotTable = `
CREATE TABLE snapshots (
  locationKey TEXT PRIMARY KEY,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  snapshot TEXT NOT NULL
);
`;
