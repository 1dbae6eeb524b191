import type { TransferOptions } from '@/services/logbook/TransferOptions';
import type { SerialQueue } from '@/services/system/SerialQueue';
import { roundProgress } from '@/store/roundProgress';

import type { LogbookContext, TransferKind } from './logbookState';

export interface Transfer extends LogbookContext {
  signal: AbortSignal;
  /** Keeps an import apart from the clean-up after the previous one. */
  stagingQueue: SerialQueue;
}

/** Shows the progress of `run`, and keeps the screen on until it ends. */
export async function runWithProgress<Result>(
  { services, store, signal }: Transfer,
  kind: TransferKind,
  run: (options: TransferOptions) => Promise<Result>,
): Promise<Result> {
  function onProgress(fraction: number): void {
    const progress = roundProgress(fraction);
    if (progress > (store.getState().activeTransfer?.progress ?? -1)) {
      store.setState({ activeTransfer: { kind, progress } });
    }
  }

  onProgress(0);
  services.keepAwake.activate('logbook');
  try {
    return await run({ signal, onProgress });
  } finally {
    services.keepAwake.deactivate('logbook');
    store.setState({ activeTransfer: null });
  }
}
