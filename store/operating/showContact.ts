import { getRetuneHz } from '@/core/operating/stationSignal';

import type { ActionContext, OpenContact } from './operatingState';

/** A station that must be retuned is not followed, since it is about to move. */
export function getFollowedStationId(
  contact: OpenContact | null,
): number | null {
  const { stationId = null, toneHz } = contact?.latestOver ?? {};
  const needsRetune =
    contact?.role === 'answering' && toneHz && getRetuneHz(toneHz) !== 0;
  return needsRetune ? null : stationId;
}

/** Puts `contact` on the card, and receives and sends where it requires. */
export function showContact(
  { decoder, store }: ActionContext,
  contact: OpenContact | null,
): void {
  const stationId = getFollowedStationId(contact);
  const hasMoved = stationId !== getFollowedStationId(store.getState().contact);
  store.setState(
    contact?.role === 'answering'
      ? { contact, answeredOver: contact.latestOver }
      : { contact },
  );
  if (hasMoved) {
    decoder.getState().followStation(stationId);
  }
}

/**
 * As showContact. We leave the previous contact's tone, but keep its edits. A
 * new `contact` ends our CQ and its repetitions.
 */
export function replaceContact(
  context: ActionContext,
  contact: OpenContact | null,
): void {
  const { transmission, stop } = context.sender.getState();
  if (contact !== null && transmission?.kind === 'cq') {
    stop();
  }
  const previous = context.store.getState().contact;
  if (previous !== null) {
    context.reader.rememberClosedContact(previous);
    context.store.setState({ answeredOver: null });
  }
  showContact(context, contact);
}
