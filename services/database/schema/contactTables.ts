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
    updatedAt TEXT NOT NULL,
    -- The searchable fields, without case and accents.
    searchText TEXT NOT NULL,
    -- Returns to 0 whenever the contact changes.
    isExported INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX ContactByDate ON Contact (qsoDateUtc, timeOnUtc);
  CREATE INDEX ContactByCallsign
    ON Contact (callsign DESC, qsoDateUtc, timeOnUtc);
  CREATE INDEX ContactByCountry ON Contact (dxccPrefix, confirmed);
  CREATE INDEX ContactBySession ON Contact (sessionId)
    WHERE sessionId IS NOT NULL;
  CREATE INDEX ContactNotExported ON Contact (updatedAt) WHERE isExported = 0;
`;
