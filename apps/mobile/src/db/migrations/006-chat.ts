export const createPendingMessageTable = `
CREATE TABLE pending_messages (
  id TEXT PRIMARY KEY,
  crewId TEXT NOT NULL,
  text TEXT NOT NULL,
  hasFailed INTEGER NOT NULL
);
`;
