export const CREATE_SESSION_TABLES = `
  CREATE TABLE Session (
    id TEXT PRIMARY KEY,
    startedAt TEXT NOT NULL,
    endedAt TEXT,
    source TEXT NOT NULL,
    audioUri TEXT,
    durationMs INTEGER NOT NULL DEFAULT 0,
    transcript TEXT NOT NULL DEFAULT '',
    correctedTranscript TEXT,
    autocorrectState TEXT NOT NULL DEFAULT 'none',
    avgWpm REAL NOT NULL DEFAULT 0,
    toneHz REAL NOT NULL DEFAULT 0
  );
`;
