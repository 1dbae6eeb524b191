import type { EndReason } from '@/services/sending/Transmitter';

import type { Notice } from './noticeStore';

/** Tells the user why sending ended, or returns null if they need no telling. */
export function describeEndReason(
  reason: EndReason,
  wasRepeating: boolean,
): Notice | null {
  const title = wasRepeating ? 'Repeat stopped' : 'Sending stopped';
  switch (reason) {
    case 'completed':
      return null;
    case 'cancelled':
      return wasRepeating
        ? { kind: 'info', title, message: 'You stopped it.' }
        : null;
    case 'replyHeard':
      return { kind: 'success', title, message: 'A reply was heard.' };
    case 'backgrounded':
      return {
        kind: 'info',
        title,
        message: 'You left the app or locked the screen.',
      };
    case 'routeChanged':
      return { kind: 'info', title, message: 'You changed the output.' };
    case 'interrupted':
      return {
        kind: 'warning',
        title,
        message: 'A call or another app took the audio.',
      };
    case 'adapterDisconnected':
      return { kind: 'warning', title, message: 'The adapter was unplugged.' };
    case 'adapterConnected':
      return { kind: 'warning', title, message: 'An adapter was plugged in.' };
    case 'adapterMissing':
      return {
        kind: 'error',
        title: 'No adapter connected',
        message: 'Plug it in, or choose Speaker.',
      };
    case 'outputFailed':
      return {
        kind: 'error',
        title: 'The sound could not play',
        message: 'End any call, then try again.',
      };
  }
}
