import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';

import { splitIntoLines } from '@/core/transcript/overLines';
import type { OverLine } from '@/core/transcript/types';
import { useStores } from '@/hooks/useStores';

import { useDecoder } from './useDecoder';

export interface EarlierText {
  /** The loaded lines that precede those of the store. */
  lines: OverLine[];
  canLoad: boolean;
  isLoading: boolean;
  loadLines: () => void;
}

/** Loads, on request, the part of a long transcript that the store has dropped. */
export function useEarlierText(): EarlierText {
  const { decoder, notices } = useStores();
  const hasEarlierText = useDecoder((state) => state.hasEarlierText);
  const firstAtMs = useDecoder((state) => state.lines[0]?.over.atMs ?? 0);
  const {
    data: overs,
    isPending,
    mutate,
  } = useMutation({
    mutationFn: decoder.getState().loadShownOvers,
    gcTime: 0,
    onError: () =>
      notices.getState().showNotice({
        kind: 'error',
        title: 'The earlier text could not be read',
        message: 'Try again, or stop and open this session under Recordings.',
      }),
  });

  const lines = useMemo(() => {
    // Once the store has moved past all of them, they would leave a gap.
    const endIndex = overs?.findIndex(({ atMs }) => atMs >= firstAtMs) ?? -1;
    return splitIntoLines(overs?.slice(0, Math.max(0, endIndex)) ?? []);
  }, [overs, firstAtMs]);

  return {
    lines,
    canLoad:
      hasEarlierText && lines.length === 0 && overs?.[0]?.atMs !== firstAtMs,
    isLoading: isPending,
    loadLines: () => mutate(),
  };
}
