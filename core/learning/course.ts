/**
 * The order that most Koch trainers use, so that a learner can change between
 * them, followed by the rest of what is heard in a contact.
 */
export const COURSE_SYMBOLS = [
  ...'KMURESNAPTLWI.JZ=FOY,VG5/Q92H38B?47C1D60X-+',
  '<KN>',
  '<SK>',
  '<BK>',
  '<AS>',
];

/** Lesson 1 has two symbols, and each later lesson adds one. */
export const LESSON_COUNT = COURSE_SYMBOLS.length - 1;
export const PASS_PERCENT = 90;

export interface Score {
  correctCount: number;
  totalCount: number;
}

/** Returns every symbol that is known in the lesson, in course order. */
export function getLessonSymbols(lessonNumber: number): string[] {
  return COURSE_SYMBOLS.slice(0, lessonNumber + 1);
}

export function getNewSymbols(lessonNumber: number): string[] {
  return getLessonSymbols(lessonNumber).slice(lessonNumber === 1 ? 0 : -1);
}

/** Rounded, so that a score which is shown as 90 % passes. */
export function getPercent({ correctCount, totalCount }: Score): number {
  return Math.round((100 * correctCount) / totalCount);
}

export function isPassing(percent: number | undefined): boolean {
  return percent !== undefined && percent >= PASS_PERCENT;
}

/**
 * Returns the lesson after the highest passed one, or `lastLessonNumber` if the
 * learner has skipped ahead to it. Revising an early lesson changes nothing.
 */
export function suggestLesson(
  bestPercents: ReadonlyMap<number, number>,
  lastLessonNumber = 1,
): number {
  const nextLessonNumbers = [...bestPercents]
    .filter(([, percent]) => isPassing(percent))
    .map(([lessonNumber]) => Math.min(lessonNumber + 1, LESSON_COUNT));
  return Math.max(lastLessonNumber, ...nextLessonNumbers);
}
