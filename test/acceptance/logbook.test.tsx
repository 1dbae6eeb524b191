import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  finishTransitions,
  launchApp,
  openTab,
  pressButton,
  pressElement,
  restartApp,
  runAndFlush,
  typeText,
} from '@/test/appDriver';
import { killApp } from '@/test/fakes/createFakeServices';
import { createAdifText, createLogbookHarness } from '@/test/logbookFixtures';

const EMPTY_TEXT = 'No contacts yet. Log one from the decoder or tap +';

let services;

/** Launches the app with these contacts in its database. */
async function openLogbook(...overridesByContact) {
  const harness = await createLogbookHarness();
  await harness.saveContacts(...overridesByContact);
  services = await launchApp(killApp(harness.services));
  await openTab('Logbook');
}

/** `fields` maps the label of each field to its text. */
async function openEditor(fields) {
  await pressButton('Add contact');
  for (const [label, text] of Object.entries(fields)) {
    await typeText(label, text);
  }
}

async function logContact(fields) {
  await openEditor(fields);
  await pressButton('Save contact');
}

function getRowLabels() {
  return screen
    .queryAllByRole('button', { name: / UTC/ })
    .map((row) => row.props.accessibilityLabel);
}

test('a fresh install shows the empty state and disables Export', async () => {
  await openLogbook();
  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export ADIF' })).toBeDisabled();
});

test('Save tapped twice lists one contact under its UTC date', async () => {
  await openLogbook();
  await openEditor({ 'Call sign': ' k1abc ', Frequency: '14025' });
  await finishTransitions();
  const saveButton = screen.getByRole('button', { name: 'Save contact' });
  await runAndFlush(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await finishTransitions();
  expect(screen.getByText('Fri 8 Jan 2027')).toBeOnTheScreen();
  expect(getRowLabels()).toEqual([
    'K1ABC, United States, 8 Jan 2027 01:30 UTC, 20m',
  ]);
});

test('Call Sign Detail counts three contacts and one confirmed', async () => {
  await openLogbook({ callsign: 'K1ABC', freqMHz: null, band: '20m' });
  await logContact({ 'Call sign': 'K1ABC' });
  await openEditor({ 'Call sign': 'K1ABC' });
  await pressElement('radio', '40m');
  await pressElement('switch', 'Confirmed');
  await pressButton('Save contact');

  await pressElement('link', 'Statistics of K1ABC');

  expect(screen.getByLabelText('Contacts: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Confirmed: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bands worked: 40m, 20m')).toBeOnTheScreen();
});

test('Export shares an .adi file of two records with byte lengths', async () => {
  await openLogbook(
    { callsign: 'DL1AB', name: 'Jürgen' },
    { callsign: 'K1ABC' },
  );

  await pressButton('Export ADIF');

  const [{ name, bytes }] = services.sharing.sharedFiles;
  const text = Buffer.from(bytes).toString();
  const fields = [...text.matchAll(/<\w+:(\d+)>([^<]*) /g)];
  expect(name).toBe('log_20270108.adi');
  expect(text.match(/<EOR>/g)).toHaveLength(2);
  expect(text).toContain('<NAME:7>Jürgen');
  expect(fields.map(([, length]) => Number(length))).toEqual(
    fields.map(([, , value]) => Buffer.byteLength(value)),
  );
});

test('a deleted contact is gone after a restart', async () => {
  await openLogbook({ callsign: 'K1ABC' });
  await pressButton(/^K1ABC, /);
  await pressButton('Delete contact');
  await pressButton('Delete');

  await restartApp(services);
  await openTab('Logbook');

  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('the editor offers the frequency of a contact in the last hour', async () => {
  await openLogbook({ freqMHz: 7.03, band: '40m' });
  await advanceTime(services, 59 * 60_000);
  await openEditor({});
  expect(screen.getByLabelText('Frequency')).toHaveDisplayValue('7.030');
});

describe('the editor', () => {
  beforeEach(() => openLogbook());

  test('shows the country and the frequency back as they are typed', async () => {
    await openEditor({ 'Call sign': 'ea8/g4abc', Frequency: '14,025' });
    expect(screen.getByText('Canary Islands')).toBeOnTheScreen();
    expect(screen.getByText('14.025 MHz · 20m')).toBeOnTheScreen();
  });

  test('says when there is no country and no band', async () => {
    await openEditor({ 'Call sign': 'Q1ABC', Frequency: '9.5' });
    expect(screen.getByText('Unknown country')).toBeOnTheScreen();
    expect(screen.getByText(/saved with no band/)).toBeOnTheScreen();
  });

  test('explains an invalid field instead of saving', async () => {
    await logContact({ 'Call sign': 'K1ABC', 'RST sent': '699' });
    expect(screen.getByRole('alert')).toHaveTextContent(/R is 1 to 5/);
  });

  test('asks before it saves a date in the future', async () => {
    await logContact({ 'Call sign': 'K1ABC', 'Date (UTC)': '20720108' });
    expect(
      screen.getByText(/8 Jan 2072 .* is in the future/),
    ).toBeOnTheScreen();
    await pressButton('Save anyway');
    await finishTransitions();
    expect(getRowLabels()).toHaveLength(1);
  });

  test('keeps unsaved edits when the user declines to discard them', async () => {
    await openEditor({ Name: 'Bob' });
    await pressButton('Back');
    await pressButton('Keep editing');
    await finishTransitions();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bob');
  });

  test('closes when the user discards unsaved edits', async () => {
    await openEditor({ Name: 'Bob' });
    await pressButton('Back');
    await pressButton('Discard');
    await finishTransitions();
    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
  });

  test('shows a failed save and keeps what was typed', async () => {
    services.databaseFile.isDiskFull = true;
    await logContact({ 'Call sign': 'K1ABC' });
    expect(screen.getByText('Contact not saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Call sign')).toHaveDisplayValue('K1ABC');
  });
});

describe('after an import', () => {
  beforeEach(async () => {
    await openLogbook();
    const text = createAdifText([
      { CALL: 'G4ABC', QSO_DATE: '20261231', DXCC: '223' },
      { CALL: 'K1ABC', QTH: 'Boston', SKCC: '22743S' },
      { CALL: 'W1AW', MODE: 'FT8' },
    ]);
    services.filePicker.setNextFile('old.adi', Buffer.from(text));
    await pressButton('Import ADIF');
  });

  test('a sheet reports what was added and skipped, and names the records', async () => {
    await pressButton('Not CW: 1');
    expect(screen.getByText('2 contacts imported')).toBeOnTheScreen();
    expect(screen.getByText('Record 3 · W1AW · 8 Jan 2027')).toBeOnTheScreen();
  });

  test('the editor shows the fields that a contact has, and folds the others', async () => {
    await pressButton(/^K1ABC, /);
    await pressButton('Imported fields: 1');
    expect(screen.getByLabelText('QTH')).toHaveDisplayValue('Boston');
    expect(screen.getByText('22743S')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Grid square')).toBeNull();
  });

  test('a corrected country is listed under the summary', async () => {
    await pressButton(/^K1ABC, /);
    await pressButton('Change country');
    await typeText('Search countries', 'alask');
    await pressButton('Alaska');
    await pressButton('Save contact');
    await pressButton('Countries by band');
    expect(
      screen.getByLabelText('Alaska worked, 20m worked'),
    ).toBeOnTheScreen();
  });

  test('a call corrected to another country drops the imported country', async () => {
    await pressButton(/^G4ABC, England/);
    await typeText('Call sign', 'EI4ABC');
    expect(screen.getByText('Ireland')).toBeOnTheScreen();
  });

  test('the grouping stays when a contact is added', async () => {
    await pressElement('radio', 'By call sign');
    await logContact({ 'Call sign': 'JA1XYZ' });
    expect(screen.getByRole('radio', { name: 'By call sign' })).toBeChecked();
  });

  test('By call sign has a heading that opens each call sign', async () => {
    await pressElement('radio', 'By call sign');
    await pressButton('1 contact with G4ABC');
    expect(
      screen.getByLabelText('First contact: 31 Dec 2026'),
    ).toBeOnTheScreen();
  });

  test('a search narrows the list', async () => {
    await typeText('Search contacts', 'england');
    expect(getRowLabels()).toEqual([expect.stringMatching(/^G4ABC, /)]);
  });

  test('an earlier search does not hide a new contact', async () => {
    await typeText('Search contacts', 'england');
    await logContact({ 'Call sign': 'JA1XYZ' });
    expect(getRowLabels()).toContainEqual(expect.stringMatching(/^JA1XYZ, /));
  });

  test('a contact with no reports can be confirmed', async () => {
    await pressButton(/^K1ABC, /);
    await pressElement('switch', 'Confirmed');
    await pressButton('Save contact');
    expect(getRowLabels()[0]).toMatch(/^K1ABC, .*, confirmed$/);
  });

  test('deleting a contact reached from an editor keeps that editor', async () => {
    await openEditor({ 'Call sign': 'K1ABC', Name: 'Bob' });
    await pressButton('Statistics of K1ABC');
    await pressButton(/^K1ABC, /);
    await pressButton('Delete contact');
    await pressButton('Delete');
    await pressButton('Back');
    await finishTransitions();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bob');
  });

  test('Call Sign Detail returns to the editor that has the contact open', async () => {
    await pressButton(/^K1ABC, /);
    await typeText('Name', 'Bob');
    await pressButton('Statistics of K1ABC');
    await pressButton(/^K1ABC, /);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bob');
  });

  test('a saved export clears the count of contacts not yet exported', async () => {
    expect(screen.getByText('2 contacts not yet exported')).toBeOnTheScreen();
    await pressButton('Export ADIF');
    await pressButton('Yes, it is saved');
    await finishTransitions();
    expect(screen.getByText('Every contact is exported')).toBeOnTheScreen();
  });
});

describe('an activation', () => {
  beforeEach(async () => {
    await openLogbook();
    await pressButton('Activations');
    await pressButton('New activation');
    await typeText('My parks or summit', 'us1234 w7y/tt172');
    await typeText('My call sign', 'w9xyz');
    await pressButton('Start activation');
    await pressButton('Log contact');
    await typeText('Call sign', 'K1ABC');
    await pressButton('Save contact');
  });

  test('counts a contact toward the minimum of each programme', () => {
    expect(screen.getByText('1 of 10')).toBeOnTheScreen();
    expect(screen.getByText('1 of 4')).toBeOnTheScreen();
  });

  test('warns of a duplicate as its call is typed', async () => {
    await pressButton('Log contact');
    await typeText('Call sign', 'k1abc');
    expect(screen.getByText('Duplicate')).toBeOnTheScreen();
  });

  test('warns that a contact has no band', () => {
    expect(screen.getByText('1 contact without a band')).toBeOnTheScreen();
  });

  test('can be resumed after its end', async () => {
    await pressButton('End activation');
    await pressButton('Resume activation');
    expect(screen.getByText(/^Running/)).toBeOnTheScreen();
  });

  test('is corrected after its end, and exported under its new name', async () => {
    await pressButton('End activation');
    await pressButton('Edit activation');
    await typeText('My parks or summit', 'us4321');
    await typeText('Frequency', '14060');
    await pressButton('Save activation');
    await pressButton('Export US-4321');
    expect(services.sharing.sharedFiles).toMatchObject([
      { name: 'W9XYZ@US-4321-20270108.adi' },
    ]);
  });
});
