import { rebuildSearchText } from '@/services/logbook/rebuildSearchText';

import type { MigrationStep } from './MigrationStep';

const CREATE_CONTACT_VERSIONS = `
  CREATE TABLE ContactVersion (
    versionId INTEGER PRIMARY KEY AUTOINCREMENT,
    -- The searchable fields, without case and accents.
    searchText TEXT NOT NULL DEFAULT '',
    startTimeMs INTEGER NOT NULL,
    -- The first export that holds this version; 0 if it came from one.
    exportNumber INTEGER NOT NULL,
    id TEXT NOT NULL,
    callsign TEXT NOT NULL,
    countryName TEXT,
    dxccPrefix TEXT,
    dxccCode INTEGER,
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
    qth TEXT NOT NULL DEFAULT '',
    state TEXT NOT NULL DEFAULT '',
    gridSquare TEXT NOT NULL DEFAULT '',
    serialSent TEXT NOT NULL DEFAULT '',
    serialRcvd TEXT NOT NULL DEFAULT '',
    ownCall TEXT NOT NULL DEFAULT '',
    -- Separated by commas.
    referenceList TEXT NOT NULL DEFAULT '',
    ownReferenceList TEXT NOT NULL DEFAULT '',
    activationId TEXT,
    -- An immediate constraint would give each INSERT a statement journal.
    sessionId TEXT REFERENCES Session (id) ON DELETE SET NULL
      DEFERRABLE INITIALLY DEFERRED,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    importedJson TEXT
  );
  INSERT INTO ContactVersion (
    startTimeMs, exportNumber, id, callsign, countryName, dxccPrefix,
    qsoDateUtc, timeOnUtc, freqMHz, band, mode, rstSent, rstRcvd, name, notes,
    confirmed, sessionId, createdAt, updatedAt
  )
  SELECT
    1000 * unixepoch(printf('%.4s-%.2s-%s %.2s:%s',
      qsoDateUtc, substr(qsoDateUtc, 5), substr(qsoDateUtc, 7),
      timeOnUtc, substr(timeOnUtc, 3))),
    NOT isExported, id, callsign, countryName, dxccPrefix,
    qsoDateUtc, timeOnUtc, freqMHz, band, mode, rstSent, rstRcvd, name, notes,
    confirmed, sessionId, createdAt, updatedAt
  FROM Contact ORDER BY rowid;
  DROP TABLE Contact;

  CREATE INDEX ContactById ON ContactVersion (id);
  CREATE INDEX ContactByTime ON ContactVersion (startTimeMs);
  CREATE INDEX ContactByCallsign ON ContactVersion (callsign DESC, startTimeMs);
  CREATE INDEX ContactByCountry
    ON ContactVersion (dxccPrefix, band, confirmed, exportNumber);
  -- A search scans this instead of the table, whose imported records are wide.
  CREATE INDEX ContactSearch
    ON ContactVersion (versionId, searchText, startTimeMs, callsign);
  CREATE INDEX ContactBySession ON ContactVersion (sessionId)
    WHERE sessionId IS NOT NULL;
  CREATE INDEX ContactByActivation
    ON ContactVersion (activationId, ownReferenceList, qsoDateUtc)
    WHERE activationId IS NOT NULL;
`;

/** An import stays invisible until one flag swaps its versions in. */
const CREATE_CONTACT_VIEW = `
  CREATE TABLE LogbookState (
    isImportPublished INTEGER NOT NULL,
    nextExportNumber INTEGER NOT NULL,
    savedExportNumber INTEGER NOT NULL
  );
  INSERT INTO LogbookState VALUES (0, 1, 0);
  CREATE TABLE StagedVersion (versionId INTEGER PRIMARY KEY);
  CREATE TABLE ReplacedVersion (versionId INTEGER PRIMARY KEY);
  CREATE VIEW Contact AS
    SELECT * FROM ContactVersion
    WHERE CASE WHEN (SELECT isImportPublished FROM LogbookState)
      THEN versionId NOT IN ReplacedVersion
      ELSE versionId NOT IN StagedVersion END;
`;

/** What an import would otherwise hold in memory. */
const CREATE_IMPORT_TABLES = `
  CREATE TABLE ImportedId (
    id TEXT PRIMARY KEY,
    recordNumber INTEGER NOT NULL,
    hash INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE TABLE DeferredRecord (
    recordNumber INTEGER PRIMARY KEY,
    contactJson TEXT NOT NULL
  );
  CREATE TABLE CandidateMatch (
    distanceMs INTEGER,
    differenceCount INTEGER,
    recordNumber INTEGER,
    versionId INTEGER,
    PRIMARY KEY (distanceMs, differenceCount, recordNumber, versionId)
  ) WITHOUT ROWID;
  CREATE TABLE MatchedVersion (versionId INTEGER PRIMARY KEY);
`;

/** Has at most one row. An activation that has ended consists of its contacts. */
const CREATE_RUNNING_ACTIVATION = `
  CREATE TABLE RunningActivation (
    id TEXT NOT NULL,
    ownCall TEXT NOT NULL,
    referenceList TEXT NOT NULL,
    freqMHz REAL,
    band TEXT,
    startTimeMs INTEGER NOT NULL
  );
`;

export const addActivations: MigrationStep = async (transaction) => {
  await transaction.runScript(
    CREATE_CONTACT_VERSIONS +
      CREATE_CONTACT_VIEW +
      CREATE_IMPORT_TABLES +
      CREATE_RUNNING_ACTIVATION,
  );
  await rebuildSearchText(transaction);
};
