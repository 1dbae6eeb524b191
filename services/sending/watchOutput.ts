import type { AudioDevices } from '@/services/audio/AudioSession';
import type { Services } from '@/services/Services';
import type { Unsubscribe } from '@/services/system/Unsubscribe';

/** An event after which audio could reach the wrong output, or run unattended. */
export type OutputEvent =
  'adapterConnected' | 'adapterDisconnected' | 'interrupted' | 'backgrounded';

export function detectAdapterChange(
  previous: AudioDevices,
  current: AudioDevices,
): OutputEvent | null {
  if (current.hasAdapterOutput === previous.hasAdapterOutput) {
    return null;
  }
  return current.hasAdapterOutput ? 'adapterConnected' : 'adapterDisconnected';
}

/** Reports each event that must stop audio started with `initialDevices`. */
export function watchOutput(
  {
    appLifecycle,
    audioSession,
  }: Pick<Services, 'appLifecycle' | 'audioSession'>,
  initialDevices: AudioDevices,
  listener: (event: OutputEvent) => void,
): Unsubscribe {
  const subscriptions = [
    audioSession.addDevicesListener((devices) => {
      const event = detectAdapterChange(initialDevices, devices);
      if (event !== null) {
        listener(event);
      }
    }),
    audioSession.addInterruptionListener((isInterrupted) => {
      if (isInterrupted) {
        listener('interrupted');
      }
    }),
    appLifecycle.addForegroundListener((isForeground) => {
      if (!isForeground) {
        listener('backgrounded');
      }
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
