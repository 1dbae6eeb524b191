import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Contacts } from '@/core/learning/keying/IambicKeyer';
import type { KeyType } from '@/core/learning/learningSettings';
import type { InputSource } from '@/core/settings/settings';
import type { CaptureFault } from '@/services/decoding/AudioCapture';
import { ExternalKey } from '@/services/learning/ExternalKey';
import type { PracticeKey } from '@/services/learning/PracticeKey';
import { ScreenKey } from '@/services/learning/ScreenKey';
import { SerialQueue } from '@/services/system/SerialQueue';
import type { Stores } from '@/store/createStores';

import type { AttemptStore } from './attemptStore';
import { confirmRadioIdle } from './confirmRadioIdle';
import { EXERCISE_LEVEL, type PlayerStore } from './playerStore';

export type TimedKeyType = Exclude<KeyType, 'buttons'>;

type KeyStatus = 'opening' | 'ready' | 'closed' | CaptureFault;

/** No action rejects: a failure becomes `status` or a notice. */
interface KeyState {
  status: KeyStatus;
  /** Where the learner's own key is heard. */
  inputSource: InputSource;
  open(): Promise<void>;
  /** Releases the key and its audio, and reviews what was sent so far. */
  close(): void;
  setContacts(contacts: Contacts, touchMs: number): void;
}

export type KeyStore = StoreApi<KeyState>;

/** Connects a timed key to `attempt`, and closes it when its audio must stop. */
export function createKeyStore(
  stores: Stores,
  player: PlayerStore,
  attempt: AttemptStore,
  keyType: TimedKeyType,
): KeyStore {
  const { services, learningSettings } = stores;
  const { updateKeying } = attempt.getState();
  const queue = new SerialQueue();
  let lifetime = new AbortController();
  let key: PracticeKey | null = null;

  return createStore<KeyState>((set, get) => {
    /** Returns false, having closed `newKey`, if `signal` aborted meanwhile. */
    function adoptKey(newKey: PracticeKey, signal: AbortSignal): boolean {
      if (signal.aborted) {
        void newKey.close();
      } else {
        key = newKey;
      }
      return !signal.aborted;
    }

    async function openScreenKey(signal: AbortSignal): Promise<void> {
      if (!(await player.getState().acquireOutput())) {
        return get().close();
      }
      const settings = learningSettings.getState().values;
      const oscillator = await services.sidetone.open(
        { toneHz: settings.toneHz, level: EXERCISE_LEVEL },
        player.getState().reportFailure,
      );
      const screenKey = new ScreenKey(
        services.clock,
        oscillator,
        keyType === 'paddles' ? settings : null,
        updateKeying,
      );
      if (adoptKey(screenKey, signal)) {
        set({ status: 'ready' });
      }
    }

    async function openExternalKey(signal: AbortSignal): Promise<void> {
      if (!(await confirmRadioIdle(stores))) {
        return get().close();
      }
      if (!(await services.audioInput.requestPermission())) {
        return set({ status: 'permissionDenied' });
      }
      const externalKey = new ExternalKey(services, {
        isMuted: () => player.getState().soundId !== null,
        onKeying: updateKeying,
        onStart: (inputSource) => set({ status: 'ready', inputSource }),
        onFault: (status) => set({ status }),
        onStopRequested: get().close,
      });
      if (adoptKey(externalKey, signal)) {
        await externalKey.open();
      }
    }

    function subscribe(signal: AbortSignal): void {
      const subscriptions = [
        attempt.subscribe(({ attemptNumber }, previous) => {
          if (attemptNumber !== previous.attemptNumber) key?.reset();
        }),
        services.appLifecycle.addForegroundListener(async (isForeground) => {
          const wasDenied = isForeground && get().status === 'permissionDenied';
          if (wasDenied && (await services.audioInput.hasPermission())) {
            await get().open();
          }
        }),
        player.subscribe(({ hasOutput }, previous) => {
          const isOutputLost = previous.hasOutput && !hasOutput;
          if (isOutputLost && keyType !== 'external') get().close();
        }),
      ];
      signal.addEventListener('abort', () =>
        subscriptions.forEach((unsubscribe) => unsubscribe()),
      );
    }

    return {
      status: 'opening',
      inputSource: 'mic',

      open() {
        get().close();
        lifetime = new AbortController();
        const { signal } = lifetime;
        const openKey =
          keyType === 'external' ? openExternalKey : openScreenKey;
        subscribe(signal);
        set({ status: 'opening' });
        return queue
          .enqueue(async () => (signal.aborted ? undefined : openKey(signal)))
          .catch(() => {
            get().close();
            player.getState().reportFailure();
          });
      },

      close() {
        const closing = key?.close();
        key = null;
        lifetime.abort();
        // The input cannot be opened again before it has been released.
        void queue.enqueue(async () => closing);
        attempt.getState().finish();
        set({ status: 'closed' });
      },

      setContacts(contacts, touchMs) {
        key?.setContacts?.(contacts, touchMs);
        player.getState().stop();
      },
    };
  });
}
