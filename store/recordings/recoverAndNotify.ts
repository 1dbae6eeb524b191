import { recoverSessions } from '@/services/recordings/recoverSessions';
import type { StoreContext } from '@/store/StoreContext';

/** Repairs what a kill of the app left, and tells the user. Never rejects. */
export async function recoverAndNotify({
  services,
  database,
  notices,
}: StoreContext): Promise<void> {
  const { showNotice } = notices.getState();
  try {
    const { recoveredSessionCount, hasRemovedImport } = await recoverSessions(
      services,
      database,
    );
    if (recoveredSessionCount > 0) {
      showNotice({
        kind: 'info',
        title: 'Recording recovered',
        message:
          'Zerobeat was closed unexpectedly. What it had saved is under Recordings.',
      });
    } else if (hasRemovedImport) {
      showNotice({
        kind: 'info',
        title: 'File not finished',
        message: 'Zerobeat was closed while decoding a file. Open it again.',
      });
    }
  } catch {
    // A full disk must not lock the user out of the screens that free space.
    showNotice({
      kind: 'warning',
      title: 'Recordings could not be checked',
      message:
        'Nothing was removed. Free some storage, then open Zerobeat again.',
    });
  }
}
