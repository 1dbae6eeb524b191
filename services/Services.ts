import type { AudioInput } from './audio/AudioInput';
import type { AudioOutput } from './audio/AudioOutput';
import type { AudioPlayback } from './audio/AudioPlayback';
import type { AudioSession } from './audio/AudioSession';
import type { CompressedAudioDecoder } from './audio/CompressedAudioDecoder';
import type { Sidetone } from './audio/Sidetone';
import type { AutocorrectEngine } from './autocorrect/AutocorrectEngine';
import type { SqlConnection } from './database/SqlConnection';
import type { FilePicker } from './files/FilePicker';
import type { FileStore } from './files/FileStore';
import type { IncomingFiles } from './files/IncomingFiles';
import type { Sharing } from './files/Sharing';
import type { Clock } from './system/Clock';
import type {
  AppLifecycle,
  Clipboard,
  Haptics,
  KeepAwake,
  KeyValueStorage,
  ScreenReader,
  SystemSettings,
} from './system/facilities';

/** Every device facility that the app uses. The entry point supplies them. */
export interface Services {
  appLifecycle: AppLifecycle;
  audioInput: AudioInput;
  audioOutput: AudioOutput;
  audioPlayback: AudioPlayback;
  audioSession: AudioSession;
  autocorrectEngine: AutocorrectEngine;
  clipboard: Clipboard;
  clock: Clock;
  compressedAudioDecoder: CompressedAudioDecoder;
  filePicker: FilePicker;
  fileStore: FileStore;
  haptics: Haptics;
  incomingFiles: IncomingFiles;
  keepAwake: KeepAwake;
  screenReader: ScreenReader;
  settingsStorage: KeyValueStorage;
  sharing: Sharing;
  sidetone: Sidetone;
  systemSettings: SystemSettings;
  createUuid: () => string;
  openSqlConnection: () => Promise<SqlConnection>;
}
