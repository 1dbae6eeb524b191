import type { Unsubscribe } from './Unsubscribe';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface AppLifecycle {
  /** Reports each move of the app to or from the foreground. */
  addForegroundListener(listener: (isForeground: boolean) => void): Unsubscribe;
}

type KeepAwakeTag =
  'decoding' | 'sending' | 'autocorrect' | 'import' | 'logbook' | 'learning';

/** The screen stays on while any tag is active. */
export interface KeepAwake {
  activate(tag: KeepAwakeTag): void;
  deactivate(tag: KeepAwakeTag): void;
}

export interface Haptics {
  playLightImpact(): void;
}

export interface SystemSettings {
  /** Opens this app's page in the system settings. */
  open(): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

/** VoiceOver or TalkBack. */
export interface ScreenReader {
  isEnabled(): Promise<boolean>;
  addEnabledListener(listener: (isEnabled: boolean) => void): Unsubscribe;
  /** Speaks `text` on the current audio output, after the speech in progress. */
  announce(text: string): void;
}
