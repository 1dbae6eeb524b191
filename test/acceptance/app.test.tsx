import { fireEvent, screen } from '@testing-library/react-native';

import { MIGRATIONS } from '@/services/database/schema/migrations';
import {
  launchApp,
  launchWithSettings,
  moveSlider,
  pressButton,
  pressElement,
  restartApp,
  runAndFlush,
  typeText,
} from '@/test/appDriver';
import { createDatabaseBytes } from '@/test/createDatabaseBytes';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { CREDITS } from '@/constants/credits';

afterEach(() => jest.restoreAllMocks());

describe('launch', () => {
  test('a database of a newer release asks for an update', async () => {
    const services = createFakeServices();
    services.databaseFile.bytes = createDatabaseBytes(MIGRATIONS.length + 1);

    await launchApp(services);

    expect(
      screen.getByText('Update Zerobeat to open your log'),
    ).toBeOnTheScreen();
  });

  test('a damaged database is reported', async () => {
    const services = createFakeServices();
    services.databaseFile.bytes = new Uint8Array(4096).fill(7);

    await launchApp(services);

    expect(screen.getByText('Your log could not be opened')).toBeOnTheScreen();
  });

  test('Try again opens a database that failed once', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services, 'openSqlConnection')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await launchApp(services);

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Decode' })).toBeOnTheScreen();
  });

  test('damaged settings are reported', async () => {
    const services = createFakeServices();
    services.settingsStorage.items.set('settings', '{"wpm": 2');

    await launchApp(services);

    expect(screen.getByText('Settings could not be read')).toBeOnTheScreen();
  });
});

describe('render error', () => {
  async function openFailingScreen() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(CREDITS, 'map').mockImplementation(() => {
      throw new Error('render failed');
    });
    await pressButton('Settings');
    await pressButton('About Zerobeat');
  }

  test('is explained', async () => {
    await launchApp();

    await openFailingScreen();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('leaves the session running', async () => {
    await launchApp();
    await pressButton(/^Start/);
    await openFailingScreen();

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: /^Stop/ })).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  async function openSettings(services = createFakeServices()) {
    await launchApp(services);
    await pressButton('Settings');
    return services;
  }

  test('the own call sign is normalised and survives a restart', async () => {
    const services = await openSettings();
    await typeText('Your call sign', ' wØxyz ');

    await restartApp(services);
    await pressButton('Settings');

    expect(screen.getByLabelText('Your call sign')).toHaveDisplayValue('W0XYZ');
  });

  test('an invalid own call sign is explained', async () => {
    await openSettings();
    await typeText('Your call sign', 'W');

    await runAndFlush(() =>
      fireEvent(screen.getByLabelText('Your call sign'), 'blur'),
    );

    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  });

  test('an invalid edit leaves the saved own call sign', async () => {
    const services = await launchWithSettings({ ownCall: 'W9XYZ' });
    await pressButton('Settings');
    await typeText('Your call sign', 'W9XYZ/');

    await restartApp(services);
    await pressButton('Settings');

    expect(screen.getByLabelText('Your call sign')).toHaveDisplayValue('W9XYZ');
  });

  test('turning auto gain off shows the level bar', async () => {
    await openSettings();

    await pressElement('switch', 'Auto gain and threshold');

    expect(screen.getByLabelText(/^Signal level/)).toBeOnTheScreen();
  });

  test('a slider shows its new value', async () => {
    await openSettings();

    await moveSlider('Default speed', 28);

    expect(screen.getByText('28 WPM')).toBeOnTheScreen();
  });

  test('turning auto gain off reveals the manual overrides', async () => {
    await openSettings();

    await pressElement('switch', 'Auto gain and threshold');

    expect(screen.getByLabelText('Threshold')).toBeOnTheScreen();
  });

  test('an input that the platform picks is shown as such', async () => {
    const services = createFakeServices();
    services.audioSession.setInputSelectable(false);
    services.audioSession.setAdapterConnected(true);

    await openSettings(services);

    expect(
      screen.getByText(
        'This phone picks the input itself. It is using the adapter.',
      ),
    ).toBeOnTheScreen();
  });
});
