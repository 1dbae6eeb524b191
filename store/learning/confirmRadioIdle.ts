import type { Stores } from '@/store/createStores';

/**
 * Resolves to whether an exercise may use the audio. A running session would
 * copy the exercise, so the user must agree to end it, and any transmission.
 */
export async function confirmRadioIdle({
  confirmations,
  decoder,
  sender,
}: Stores): Promise<boolean> {
  const activities = [
    decoder.getState().status !== 'idle' && 'decoding',
    sender.getState().transmission !== null && 'sending',
  ].filter(Boolean);
  if (activities.length === 0) {
    return true;
  }
  const isConfirmed = await confirmations.getState().requestConfirmation({
    title: `Stop ${activities.join(' and ')}?`,
    message:
      'Exercises are kept out of your sessions and off the air, so they cannot run at the same time. Everything decoded so far is kept.',
    confirmLabel: 'Stop and continue',
  });
  if (isConfirmed) {
    await sender.getState().stop();
    await decoder.getState().stop();
  }
  return isConfirmed;
}
