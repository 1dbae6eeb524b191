import type { ActivationDetails } from '@/core/logbook/activation';
import { useStores } from '@/hooks/useStores';
import { getActivation } from '@/services/logbook/activationRepository';

import { useInitialValues } from './useInitialValues';

/** The activation that its editor opens with. */
export interface ActivationDraft {
  isNew: boolean;
  id: string;
  details: ActivationDetails;
}

/** Drafts a new activation without an ID. The data is null for an unknown ID. */
export function useActivationDraft(id: string | undefined) {
  const { database, logbook, services } = useStores();
  return useInitialValues(id, async (): Promise<ActivationDraft | null> => {
    if (id !== undefined) {
      const details = await getActivation(database, id);
      return details && { isNew: false, id, details };
    }
    const { details } = await logbook.getState().prepareContact({});
    const { ownCall, freqMHz, band } = details;
    return {
      isNew: true,
      id: services.createUuid(),
      details: { references: [], ownCall, freqMHz, band },
    };
  });
}
