import type { CallsignMention } from '@/core/callsign/CallsignDetector';
import {
  areSimilarCallsigns,
  haveSameHomeCall,
} from '@/core/callsign/compareCallsigns';

import type { OverDraft } from './OverDraft';

/** Measurement error and ordinary variation between two overs of one operator. */
const MAX_WPM_RATIO = 1.25;
/** Covers the partner's over, but not the next user of the frequency. */
const MAX_OVER_INTERVAL_MS = 10 * 60_000;

/** A signature without DE or CQ, with `#` for the call: `# # K`, `TU # TEST`. */
const BARE_SIGNATURE_PATTERN =
  /^(TU )?#( #)*( (K|KN|BK|<KN>|<BK>|\+|PSE|QRP|TEST|UP|P2P|S2S))*$/;
const MAX_BARE_SIGNATURE_WORD_COUNT = 8;

/**
 * Returns the call that sent `draft`, or null if the text does not tell.
 * `earlierDrafts` are those of its station, newest first. `isKnownElsewhere`
 * is true for the calls of the user and of other stations.
 */
export function findSender(
  draft: OverDraft,
  earlierDrafts: readonly OverDraft[],
  isKnownElsewhere: (callsign: string) => boolean,
): string | null {
  const announcedCall = findAnnouncedCall(draft.mentions);
  if (announcedCall !== null) {
    return announcedCall;
  }
  const matchingDrafts = earlierDrafts.filter((earlier) =>
    haveSameSignal(earlier, draft),
  );
  const bareCall = findBareSignature(draft);
  // A station that runs the frequency starts its answer with the caller's call.
  const isAnswerStart =
    draft.words.length === 1 &&
    matchingDrafts.some(
      (earlier) => isInvitation(earlier) && earlier.sender !== bareCall,
    );
  const isSignature =
    bareCall !== null &&
    !isAnswerStart &&
    !matchingDrafts.some((earlier) => isAddressedTo(earlier, bareCall)) &&
    !isKnownElsewhere(bareCall);
  return isSignature ? bareCall : findEarlierSender(draft, matchingDrafts);
}

/**
 * Returns the index at which another operator's over starts within `draft`, if
 * `nextMentions` announce one: a reply on the same tone may follow at once.
 */
export function findSenderChangeIndex(
  draft: OverDraft,
  nextMentions: readonly CallsignMention[],
): number | null {
  const nextCall = findAnnouncedCall(nextMentions);
  const signature = draft.mentions.findLast(({ isSender }) => isSender);
  if (
    nextCall === null ||
    signature === undefined ||
    haveSameHomeCall(signature.callsign, nextCall) ||
    areSimilarCallsigns(signature.callsign, nextCall)
  ) {
    return null;
  }
  // Steps back over DE or CQ and the calls that the new sender addresses.
  return (
    1 +
    draft.words.findLastIndex(
      (word, index) =>
        word === signature.word ||
        !(
          /^(DE|CQ)$/.test(draft.texts[index]) ||
          draft.mentions.some((mention) => mention.word === word)
        ),
    )
  );
}

function findAnnouncedCall(
  mentions: readonly CallsignMention[],
): string | null {
  return mentions.findLast(({ isSender }) => isSender)?.callsign ?? null;
}

function findBareSignature({ words, texts, mentions }: OverDraft) {
  if (mentions.length === 0 || words.length > MAX_BARE_SIGNATURE_WORD_COUNT) {
    return null;
  }
  const [{ callsign }] = mentions;
  const isCall = (index: number) =>
    !texts[index].endsWith('?') &&
    mentions.some(
      (mention) =>
        mention.word === words[index] && mention.callsign === callsign,
    );
  const template = texts.map((text, index) => (isCall(index) ? '#' : text));
  return BARE_SIGNATURE_PATTERN.test(template.join(' ')) ? callsign : null;
}

/** True for an over that callers answer: `CQ K1ABC`, `TU K1ABC UP`. */
function isInvitation({ mentions, sender, texts }: OverDraft): boolean {
  return (
    findAnnouncedCall(mentions) !== null ||
    (sender !== null && /^(TEST|UP)$/.test(texts[texts.length - 1]))
  );
}

/** True for an answer such as `K1ABC 5NN`. */
function isAddressedTo({ texts, sender }: OverDraft, callsign: string | null) {
  return texts.length > 1 && texts[0] === callsign && sender !== callsign;
}

function haveSameSignal(earlier: OverDraft, draft: OverDraft): boolean {
  const earlierWord = earlier.words[earlier.words.length - 1];
  const { wpm } = draft.words[draft.words.length - 1];
  return (
    earlier.origin.pauseCount === draft.origin.pauseCount &&
    draft.origin.atMs - earlierWord.atMs <= MAX_OVER_INTERVAL_MS &&
    earlierWord.wpm !== null &&
    wpm !== null &&
    Math.max(earlierWord.wpm / wpm, wpm / earlierWord.wpm) <= MAX_WPM_RATIO
  );
}

/** Returns null if both operators of a contact match the signal. */
function findEarlierSender(
  draft: OverDraft,
  matchingDrafts: readonly OverDraft[],
): string | null {
  const signedDrafts = matchingDrafts.filter(
    ({ sender }) => sender !== null && sender !== draft.texts[0],
  );
  if (signedDrafts.length === 0) {
    return null;
  }
  const [{ sender, mentions }] = signedDrafts;
  const doesPartnerMatch = mentions.some(
    ({ callsign }) =>
      callsign !== sender &&
      signedDrafts.some((signed) => signed.sender === callsign),
  );
  const wasAddressedSince = matchingDrafts
    .slice(0, matchingDrafts.indexOf(signedDrafts[0]))
    .some((later) => isAddressedTo(later, sender));
  return doesPartnerMatch || wasAddressedSince ? null : sender;
}
