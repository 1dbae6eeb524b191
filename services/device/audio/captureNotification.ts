import { Platform } from 'react-native';
import { RecordingNotificationManager } from 'react-native-audio-api';

/**
 * Shows the notification that starts Android's foreground service, without
 * which a locked phone captures silence. Resolves to a function that hides it.
 */
export async function showCaptureNotification(
  onStopPressed: () => void,
): Promise<() => Promise<void>> {
  // iOS rejects the call, and needs only its audio background mode.
  if (Platform.OS !== 'android') {
    return async () => undefined;
  }
  await RecordingNotificationManager.show({
    title: 'Decoding Morse',
    contentText: 'Zerobeat is listening. Tap to read the text.',
    usesChronometer: true,
    // The pause action cannot be removed, and a session has no paused state.
    pauseActionTitle: 'Stop',
  });
  const subscription = RecordingNotificationManager.addEventListener(
    'recordingNotificationPause',
    onStopPressed,
  );
  return () => {
    subscription.remove();
    return RecordingNotificationManager.hide();
  };
}
