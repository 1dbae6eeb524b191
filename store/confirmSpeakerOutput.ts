import type { StoreContext } from './StoreContext';

/**
 * Resolves to whether audio that is not meant for the radio may play. Asks the
 * user if the platform would route it to an adapter, where VOX would send it.
 */
export async function confirmSpeakerOutput({
  services,
  confirmations,
}: StoreContext): Promise<boolean> {
  // The devices store can be one polling interval out of date.
  const devices = await services.audioSession.getDevices();
  if (!devices.hasAdapterOutput) {
    return true;
  }
  return confirmations.getState().requestConfirmation({
    title: 'Play through the adapter?',
    message:
      'This phone sends all sound to the connected adapter or headphones. A radio with VOX on will put it on the air. Disconnect to use the speaker.',
    confirmLabel: 'Play through adapter',
    isDestructive: true,
  });
}
