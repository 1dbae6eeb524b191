/**
 * The two transcripts are the last columns of Session, because SQLite reads
 * through a long value to reach the columns after it.
 */
export const CREATE_SESSION_TABLES = `
  CREATE TABLE Session (
    id TEXT PRIMARY KEY,
    startedAt TEXT NOT NULL,
    endedAt TEXT,
    source TEXT NOT NULL,
    importedFileName TEXT,
    audioUri TEXT,
    durationMs INTEGER NOT NULL DEFAULT 0,
    audioDurationMs INTEGER NOT NULL DEFAULT 0,
    avgWpm REAL NOT NULL DEFAULT 0,
    toneHz REAL NOT NULL DEFAULT 0,
    autocorrectState TEXT NOT NULL DEFAULT 'none',
    isDeleting INTEGER NOT NULL DEFAULT 0,
    transcript TEXT NOT NULL DEFAULT '',
    correctedTranscript TEXT
  );
  CREATE INDEX SessionByStart ON Session (startedAt);

  CREATE TABLE TranscriptEvent (
    id INTEGER PRIMARY KEY,
    sessionId TEXT NOT NULL REFERENCES Session (id) ON DELETE CASCADE,
    direction TEXT NOT NULL,
    text TEXT NOT NULL,
    confidence REAL NOT NULL,
    characterConfidences TEXT NOT NULL,
    atMs INTEGER NOT NULL,
    startsOver INTEGER NOT NULL
  );
  CREATE INDEX TranscriptEventBySession ON TranscriptEvent (sessionId);

  CREATE TABLE DetectedCall (
    id INTEGER PRIMARY KEY,
    sessionId TEXT NOT NULL REFERENCES Session (id) ON DELETE CASCADE,
    callsign TEXT NOT NULL,
    firstSeenMs INTEGER NOT NULL,
    UNIQUE (sessionId, callsign)
  );

  CREATE TABLE AudioSegment (
    sessionId TEXT NOT NULL REFERENCES Session (id) ON DELETE CASCADE,
    audioStartMs INTEGER NOT NULL,
    sessionStartMs INTEGER NOT NULL,
    PRIMARY KEY (sessionId, audioStartMs)
  );
`;
