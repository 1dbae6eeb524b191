import type { Services } from '@/services/Services';
import type { Unsubscribe } from '@/services/system/Unsubscribe';

import type { CaptureFault } from './AudioCapture';

const POLL_INTERVAL_MS = 1000;
/** Time to read the banner of a fault whose end cannot be observed. */
const UNOBSERVABLE_FAULT_TIMEOUT_MS = 20_000;

/**
 * Calls `onEnd` when the cause of a `fault` that prevented or closed a session
 * has gone. Without capture, the platforms report neither a new permission nor
 * the end of a call, so both are polled.
 */
export function watchFaultEnd(
  { appLifecycle, audioInput, audioSession, clock }: Services,
  fault: CaptureFault,
  onEnd: () => void,
): Unsubscribe {
  let isWatching = true;
  let cancelTimer: Unsubscribe | undefined;

  function schedule(callback: () => void, delayMs: number) {
    cancelTimer?.();
    cancelTimer = isWatching ? clock.setTimer(callback, delayMs) : undefined;
  }

  function reportEnd() {
    if (isWatching) {
      onEnd();
    }
  }

  async function pollPermission() {
    if (await audioInput.hasPermission().catch(() => false)) {
      reportEnd();
    } else {
      schedule(pollPermission, POLL_INTERVAL_MS);
    }
  }

  /** iOS refuses the focus during a call. Android grants it, which tells nothing. */
  async function pollFocus(wasRefused: boolean) {
    try {
      const releaseFocus = await audioSession.acquireFocus();
      await releaseFocus();
      schedule(reportEnd, wasRefused ? 0 : UNOBSERVABLE_FAULT_TIMEOUT_MS);
    } catch {
      schedule(() => pollFocus(true), POLL_INTERVAL_MS);
    }
  }

  function watchPermission(): Unsubscribe[] {
    schedule(pollPermission, POLL_INTERVAL_MS);
    return [appLifecycle.addForegroundListener(pollPermission)];
  }

  function watchInput(): Unsubscribe[] {
    pollFocus(false);
    return [
      // The user leaves the app in order to end the call or close the other app.
      appLifecycle.addForegroundListener(reportEnd),
      audioSession.addInterruptionListener(
        (isInterrupted) => isInterrupted || reportEnd(),
      ),
    ];
  }

  const subscriptions =
    fault === 'permissionDenied' ? watchPermission() : watchInput();
  return () => {
    isWatching = false;
    cancelTimer?.();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
