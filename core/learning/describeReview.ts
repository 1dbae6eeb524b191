import {
  decodePattern,
  MORSE_PATTERNS,
  UNKNOWN_SYMBOL,
} from '@/core/morse/alphabet';

import {
  RATIO_TARGETS,
  type CharacterFaultKind,
  type RatioName,
} from './findMainFault';
import type { SentCharacter } from './keying/groupCharacters';
import type { AttemptReview } from './reviewAttempt';
import { getSymbolName, spellText, voicePattern } from './symbolNames';

/** A longer pattern is counted, since nobody can read it aloud. */
const MAX_SPOKEN_ELEMENT_COUNT = 8;

export interface Verdict {
  isGood: boolean;
  finding: string;
  advice: string;
}

type Remark = [finding: string, advice: string];

const RATIO_WORDING: Record<
  RatioName,
  { subject: string; ifShort: string; ifLong: string }
> = {
  dahRatio: {
    subject: 'Your dahs',
    ifShort: 'Hold them longer, or they sound like dits.',
    ifLong: 'Let go of them sooner, or give your dits more weight.',
  },
  elementGapRatio: {
    subject: 'The gaps inside your letters',
    ifShort: 'Lift fully after each dit and dah, so that they do not blur.',
    ifLong: 'Send each letter as one rhythm, and do not clip the dits.',
  },
  characterGapRatio: {
    subject: 'The gaps between your letters',
    ifShort: 'They run together. Rest for the length of a dah after each one.',
    ifLong:
      'A listener may take each letter for a word. Read one letter ahead.',
  },
  wordGapRatio: {
    subject: 'The gaps between your words',
    ifShort: 'They run together. Take a short breath after each word.',
    ifLong: 'A listener may think that you have finished.',
  },
};

/** Puts the one thing that the learner should know into their words. */
export function describeReview(review: AttemptReview): Verdict {
  const problem = describeProblem(review);
  const [finding, advice] = problem ?? [
    'A fist that others can copy.',
    'Nothing to mend. Try another text, or a little more speed.',
  ];
  return { isGood: problem === null, finding, advice };
}

/** For a screen reader. */
export function describeCopy({ copy }: AttemptReview): string {
  return `A listener copies ${spellText(copy) || 'nothing'}.`;
}

function describeProblem(review: AttemptReview): Remark | null {
  const { analysis, fault, copy, text, isPrompted } = review;
  if (!isPrompted && copy.includes(UNKNOWN_SYMBOL)) {
    return [
      'Some of your marks make no character.',
      'Letters have probably run together. Rest for the length of a dah after each one.',
    ];
  }
  if (analysis === null || fault === null) {
    return analysis && copy === text
      ? null
      : [
          'A listener could not be sure of that.',
          'Send a few more letters, so that the ear can find your rhythm.',
        ];
  }
  switch (fault.kind) {
    case 'ratio':
      return describeRatio(fault.ratioName, fault.ratio);
    case 'otherText':
      return [
        'That sounded like another text.',
        'Hear the text first and send it slowly, or choose Free to send your own.',
      ];
    case 'uneven':
      return [
        'Your rhythm is uneven.',
        'Slow down until every dit is like the last, and every dah too.',
      ];
    default:
      return describeSlip(
        fault.kind,
        analysis.characters.slice(fault.characterIndex),
      );
  }
}

function describeRatio(ratioName: RatioName, ratio: number): Remark {
  const { subject, ifShort, ifLong } = RATIO_WORDING[ratioName];
  const { ideal } = RATIO_TARGETS[ratioName];
  return [
    `${subject} are ${ratio.toFixed(1)} dits long. Aim for ${ideal}.`,
    ratio < ideal ? ifShort : ifLong,
  ];
}

/** The slip is in the first of `characters`. */
function describeSlip(
  kind: CharacterFaultKind,
  characters: SentCharacter[],
): Remark {
  const [{ symbol, sentPattern, extraPatterns }] = characters;
  const name = getSymbolName(symbol);
  const rhythm = voicePattern(MORSE_PATTERNS[symbol]);
  switch (kind) {
    case 'wrongPattern': {
      const sent =
        sentPattern.length > MAX_SPOKEN_ELEMENT_COUNT
          ? `${sentPattern.length} dits and dahs`
          : voicePattern(sentPattern);
      return [`Your ${name} came out as ${sent}.`, `It should be ${rhythm}.`];
    }
    case 'omitted':
      return characters.every((character) => character.sentPattern === '')
        ? [
            `You stopped before the ${name}.`,
            `It is ${rhythm}. Send the text to its end.`,
          ]
        : [`You left out the ${name}.`, `It is ${rhythm}.`];
    case 'extraLetters': {
      const extra =
        extraPatterns.length === 1
          ? `an extra ${getSymbolName(decodePattern(extraPatterns[0]))}`
          : `${extraPatterns.length} extra letters`;
      return [
        `You sent ${extra} beside the ${name}.`,
        'Send the text once. After a slip, tap Start over.',
      ];
    }
    case 'split':
      return [
        `A pause broke your ${name} in two.`,
        `Send it as one rhythm: ${rhythm}.`,
      ];
    case 'joined':
      return [
        `Your ${name} ran into the next letter.`,
        'Rest for the length of a dah after each letter.',
      ];
    case 'hesitation':
      return [
        `Your pause after the ${name} sounds like the end of a word.`,
        'Read ahead, so that the next letter is ready.',
      ];
    case 'joinedWords':
      return [
        `The gap after your ${name} is too short to end a word.`,
        'Rest about twice as long as between letters.',
      ];
  }
}
