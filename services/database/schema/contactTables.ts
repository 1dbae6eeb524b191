export const CREATE_CONTACT_TABLES = `
  CREATE TABLE Contact (
    id TEXT PRIMARY KEY,
    callsign TEXT NOT NULL,
    countryName TEXT,
    dxccPrefix TEXT,
    qsoDateUtc TEXT NOT NULL,
    timeOnUtc TEXT NOT NULL,
    freqMHz REAL,
    band TEXT,
    mode TEXT NOT NULL,
    rstSent TEXT NOT NULL,
    rstRcvd TEXT NOT NULL,
    name TEXT NOT NULL,
    notes TEXT NOT NULL,
    confirmed INTEGER NOT NULL,
    sessionId TEXT REFERENCES Session (id) ON DELETE SET NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );
`;
