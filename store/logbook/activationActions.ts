import { setRunningActivation } from '@/services/logbook/activationRepository';
import { correctActivation } from '@/services/logbook/correctActivation';

import type { ActivationActions, LogbookContext } from './logbookState';
import { writeLogbook } from './writeLogbook';

export function createActivationActions(
  context: LogbookContext,
): ActivationActions {
  return {
    startActivation: (id, details) =>
      writeLogbook(context, (transaction, startTimeMs) =>
        setRunningActivation(transaction, { ...details, id, startTimeMs }),
      ),

    correctActivation: (id, details) =>
      writeLogbook(context, (transaction, timeMs) =>
        correctActivation(transaction, id, details, timeMs),
      ),

    endActivation: () =>
      writeLogbook(context, (transaction) =>
        setRunningActivation(transaction, null),
      ),
  };
}
