import type { ContactDraft } from '@/core/operating/draftContact';
import { isRepeatRequest } from '@/core/operating/exchange/splitPassages';

import type { Macro, Role } from './defaultMacros';

/** Returns the step that most likely follows in the contact of `draft`. */
export function selectNextStep(role: Role, draft: ContactDraft): Macro['step'] {
  const { progress, unansweredText } = draft;
  if (progress === 'none' || progress === 'called') {
    const isOurTurn =
      role === 'running' ||
      draft.rstRcvd !== null ||
      (unansweredText !== null && !unansweredText.includes('?'));
    return isOurTurn ? 'exchange' : 'call';
  }
  if (unansweredText !== null && isRepeatRequest(unansweredText)) {
    return 'exchange';
  }
  const isReportIllegible =
    draft.rstRcvd === null && unansweredText?.includes('*');
  return isReportIllegible ? 'repeatRequest' : 'signOff';
}
