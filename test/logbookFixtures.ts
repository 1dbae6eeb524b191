import { AdifParser } from 'adif-parser-ts';

import { visitContacts } from '@/services/logbook/exportAdif';
import { createLogbookStore } from '@/store/logbookStore';
import { createStoreContext } from '@/store/StoreContext';

import { createFakeServices } from './fakes/createFakeServices';

export function createDetails(overrides = {}) {
  return {
    callsign: 'K1ABC',
    qsoDateUtc: '20270108',
    timeOnUtc: '0130',
    freqMHz: 14.025,
    band: '20m',
    rstSent: '599',
    rstRcvd: '579',
    name: '',
    notes: '',
    confirmed: false,
    dxccCode: null,
    qth: '',
    state: '',
    gridSquare: '',
    references: [],
    serialSent: '',
    serialRcvd: '',
    ownCall: '',
    ownReferences: [],
    ...overrides,
  };
}

/** Returns the fields of a minimal CW record. An undefined override omits one. */
export function createFields(overrides = {}) {
  const fields = {
    CALL: 'K1ABC',
    QSO_DATE: '20270108',
    TIME_ON: '0130',
    BAND: '20m',
    MODE: 'CW',
    ...overrides,
  };
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  );
}

/** Returns an ADIF file with one record for each set of overrides. */
export function createAdifText(overridesByRecord) {
  const records = overridesByRecord.map((overrides) =>
    Object.entries(createFields(overrides))
      .map(([name, value]) => `<${name}:${Buffer.byteLength(value)}>${value}`)
      .concat('<EOR>\n')
      .join(' '),
  );
  return `Another logger <EOH>\n${records.join('')}`;
}

/** Returns the record count of each group of an import report. */
export function countByTopic({ groups }) {
  return Object.fromEntries(
    Object.entries(groups).map(([topic, group]) => [topic, group.recordCount]),
  );
}

/** Reads an exported file with an independent parser. */
export function readRecords(bytes) {
  // adif-parser-ts counts characters, so it gets one character per byte.
  const { records = [] } = AdifParser.parseAdi(
    Buffer.from(bytes).toString('latin1'),
  );
  return records.map((record) =>
    Object.fromEntries(
      Object.entries(record).map(([name, value]) => [
        name.toUpperCase(),
        Buffer.from(value, 'latin1').toString(),
      ]),
    ),
  );
}

/** Opens the logbook store on `services`, with shortcuts for its tests. */
export async function createLogbookHarness(services = createFakeServices()) {
  const context = await createStoreContext(services);
  const logbook = createLogbookStore(context);
  const { getState } = logbook;

  return {
    ...context,
    logbook,
    getNotice: () => context.notices.getState().latestNotice,

    async saveContacts(...overridesByContact) {
      for (const overrides of overridesByContact) {
        const { id = services.createUuid(), sessionId = null } = overrides;
        await getState().saveContact(createDetails(overrides), {
          id,
          sessionId,
        });
      }
    },

    /** Oldest first. */
    async getContacts() {
      const allContacts = [];
      await visitContacts(context.database, {}, async (contacts) => {
        allContacts.push(...contacts);
      });
      return allContacts;
    },

    /** Resolves to the report, or to null if the import failed. */
    async importFile(content) {
      getState().dismissImportReport();
      services.filePicker.setNextFile('log.adi', Buffer.from(content));
      await getState().importLog();
      return getState().importReport;
    },

    /** Imports one record for each set of overrides. Resolves to the report's counts. */
    async importRecords(...overridesByRecord) {
      return countByTopic(
        await this.importFile(createAdifText(overridesByRecord)),
      );
    },

    async exportRecords() {
      return readRecords((await this.exportFile()).bytes);
    },

    /** Resolves to the shared file. `isSaved` answers the question after it. */
    async exportFile({ isSaved = true } = {}) {
      const unsubscribe = context.confirmations.subscribe(
        (state) => state.pendingRequest && state.answerRequest(isSaved),
      );
      await getState().exportLog();
      unsubscribe();
      return services.sharing.sharedFiles.at(-1);
    },
  };
}
