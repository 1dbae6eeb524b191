import {
  recoverSessions,
  type RecoveryReport,
} from '@/services/recordings/recoverSessions';
import type { Notice } from '@/store/noticeStore';
import type { StoreContext } from '@/store/StoreContext';

const FAILURE_NOTICE: Notice = {
  kind: 'warning',
  title: 'Recordings could not be checked',
  message: 'Nothing was lost. Free some storage, then open Zerobeat again.',
};

/**
 * Repairs what a kill of the app left, and tells the user. Never rejects: a full
 * disk must not lock the user out of the screens that free space.
 */
export async function recoverAndNotify({
  services,
  database,
  notices,
}: StoreContext): Promise<void> {
  const notice = await recoverSessions(services, database).then(
    describeRecovery,
    () => FAILURE_NOTICE,
  );
  if (notice) {
    notices.getState().showNotice(notice);
  }
}

function describeRecovery(report: RecoveryReport): Notice | null {
  if (report.hasFailure) {
    return FAILURE_NOTICE;
  }
  if (report.hasRecoveredSession) {
    return {
      kind: 'info',
      title: 'Recording recovered',
      message: report.hasRemovedImport
        ? 'It is under Recordings. The file that Zerobeat was decoding was not finished. Open it again.'
        : 'Zerobeat was closed unexpectedly. What it had saved is under Recordings.',
    };
  }
  if (report.hasRemovedImport) {
    return {
      kind: 'info',
      title: 'File not finished',
      message: 'Zerobeat was closed while decoding a file. Open it again.',
    };
  }
  return null;
}
