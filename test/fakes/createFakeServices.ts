import { randomUUID } from 'node:crypto';

import { FakeAudioInput } from './FakeAudioInput';
import { FakeAudioOutput } from './FakeAudioOutput';
import { FakeAudioPlayback } from './FakeAudioPlayback';
import { FakeAudioSession } from './FakeAudioSession';
import { FakeAutocorrectEngine } from './FakeAutocorrectEngine';
import { FakeClock } from './FakeClock';
import { FakeCompressedAudioDecoder } from './FakeCompressedAudioDecoder';
import { FakeDatabaseFile } from './FakeDatabaseFile';
import { FakeFilePicker } from './FakeFilePicker';
import { FakeFileStore } from './FakeFileStore';
import { FakeIncomingFiles } from './FakeIncomingFiles';
import { FakeSharing } from './FakeSharing';
import { FakeSidetone } from './FakeSidetone';
import {
  FakeAppLifecycle,
  FakeClipboard,
  FakeHaptics,
  FakeKeepAwake,
  FakeKeyValueStorage,
  FakeScreenReader,
  FakeSystemSettings,
} from './systemFakes';

/** Returns the Services of a fresh install, plus its `databaseFile`. */
export function createFakeServices() {
  const clock = new FakeClock();
  const audioSession = new FakeAudioSession();
  const audioInput = new FakeAudioInput(clock, audioSession);
  const fileStore = new FakeFileStore(clock);
  const databaseFile = new FakeDatabaseFile();
  return {
    appLifecycle: new FakeAppLifecycle(),
    audioInput,
    audioOutput: new FakeAudioOutput(clock, audioSession),
    audioPlayback: new FakeAudioPlayback(fileStore, audioInput),
    audioSession,
    autocorrectEngine: new FakeAutocorrectEngine(clock, fileStore),
    clipboard: new FakeClipboard(),
    clock,
    compressedAudioDecoder: new FakeCompressedAudioDecoder(),
    filePicker: new FakeFilePicker(fileStore),
    fileStore,
    haptics: new FakeHaptics(),
    incomingFiles: new FakeIncomingFiles(fileStore),
    keepAwake: new FakeKeepAwake(),
    screenReader: new FakeScreenReader(),
    settingsStorage: new FakeKeyValueStorage(),
    sharing: new FakeSharing(fileStore),
    sidetone: new FakeSidetone(clock, audioSession),
    systemSettings: new FakeSystemSettings(),
    createUuid: () => randomUUID(),
    openSqlConnection: () => databaseFile.openConnection(),
    databaseFile,
  };
}

/**
 * Kills the app at this instant. Returns the services of the next launch,
 * which hold only what had reached the disk.
 */
export function killApp(services) {
  const nextServices = createFakeServices();
  services.databaseFile.kill();
  nextServices.databaseFile.bytes = services.databaseFile.bytes;
  nextServices.settingsStorage.items = new Map(services.settingsStorage.items);
  nextServices.clock.timeMs = services.clock.timeMs;
  for (const { name, modifiedAtMs } of services.fileStore.listFiles(
    'recordings',
  )) {
    nextServices.fileStore.setFileBytes(
      nextServices.fileStore.getUri('recordings', name),
      services.fileStore.getFileBytes(
        services.fileStore.getUri('recordings', name),
      ),
      modifiedAtMs,
    );
  }
  return nextServices;
}
