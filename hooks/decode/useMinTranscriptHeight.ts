import { useTextMetrics } from '@/hooks/transcript/useTextMetrics';
import { fontSizes, spacing } from '@/theme/tokens';

import { useIsCompact } from './useIsCompact';

const MIN_LINE_COUNT = 3;
/** Each of the two newest lines may start an over, which has a heading. */
const HEADINGS_HEIGHT = 2 * spacing.xl;

/** Returns the height that shows the newest three lines of the live transcript. */
export function useMinTranscriptHeight(): number {
  const { lineHeight } = useTextMetrics(
    useIsCompact() ? fontSizes.md : fontSizes.lg,
  );
  return MIN_LINE_COUNT * lineHeight + HEADINGS_HEIGHT + spacing.sm;
}
