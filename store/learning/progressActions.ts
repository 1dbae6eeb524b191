import { queryOptions } from '@tanstack/react-query';

import { getOverallWpm } from '@/core/learning/learningSettings';
import type { ExerciseResult, HistoryInterval } from '@/core/learning/Progress';
import type { Answer } from '@/core/learning/skills';
import {
  deleteProgress,
  loadHistory,
  loadProgress,
  saveProgress,
} from '@/services/learning/progressRepository';
import type { StoreContext } from '@/store/StoreContext';

const QUERY_KEY = 'learning';

type Outcome = Omit<
  ExerciseResult,
  'completedAtMs' | 'characterWpm' | 'overallWpm'
>;

export function createProgressQuery({ database }: StoreContext) {
  return queryOptions({
    queryKey: [QUERY_KEY, 'progress'],
    queryFn: () => loadProgress(database),
  });
}

export function createHistoryQuery(
  { database }: StoreContext,
  interval: HistoryInterval,
) {
  return queryOptions({
    queryKey: [QUERY_KEY, 'history', interval],
    queryFn: () => loadHistory(database, interval),
  });
}

/** Saves `answers` and, if they end an exercise, its `outcome`. Never rejects. */
export function recordProgress(
  context: StoreContext,
  answers: readonly Answer[],
  outcome?: Outcome,
): Promise<void> {
  const settings = context.learningSettings.getState().values;
  const result = outcome && {
    ...outcome,
    completedAtMs: context.services.clock.getTimeMs(),
    characterWpm: settings.characterWpm,
    overallWpm: getOverallWpm(settings),
  };
  return completeWrite(
    context,
    saveProgress(context.database, answers, result),
    'Progress not saved',
  );
}

/** Asks first. Never rejects. */
export async function resetProgress(context: StoreContext): Promise<void> {
  const { requestConfirmation } = context.confirmations.getState();
  const isConfirmed = await requestConfirmation({
    title: 'Reset your progress?',
    message:
      'Your lesson scores, charts and weak characters are deleted for good. Your speeds, log and recordings stay.',
    confirmLabel: 'Reset',
    isDestructive: true,
  });
  if (isConfirmed) {
    const deletion = deleteProgress(context.database);
    await completeWrite(context, deletion, 'Progress not reset');
  }
}

function completeWrite(
  { queryClient, notices }: StoreContext,
  write: Promise<void>,
  failureTitle: string,
): Promise<void> {
  return write.then(
    () => queryClient.invalidateQueries({ queryKey: [QUERY_KEY] }),
    () =>
      notices.getState().showNotice({
        kind: 'error',
        title: failureTitle,
        message: 'Free some storage on the phone, then try again.',
      }),
  );
}
