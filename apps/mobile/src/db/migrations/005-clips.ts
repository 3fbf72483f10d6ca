export const createClipUploadTable = `
CREATE TABLE clip_uploads (
  id TEXT PRIMARY KEY,
  trickId TEXT NOT NULL,
  durationMs INTEGER NOT NULL,
  videoFileName TEXT NOT NULL,
  isCompressed INTEGER NOT NULL,
  state TEXT NOT NULL,
  failure TEXT,
  createdAt INTEGER NOT NULL
);
`;
