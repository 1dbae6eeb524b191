import { useStore } from 'zustand';

import { Badge } from '@/components/Badge';
import type { SessionSummary } from '@/core/recordings/Session';
import { useStores } from '@/hooks/useStores';
import { selectJobState, type JobState } from '@/store/autocorrectStore';
import type { ColorName } from '@/theme/tokens';

const APPEARANCES: Record<JobState, { label: string; color: ColorName }> = {
  none: { label: 'Not autocorrected', color: 'textMuted' },
  queued: { label: 'Autocorrect waiting', color: 'gold' },
  running: { label: 'Autocorrecting', color: 'gold' },
  done: { label: 'Autocorrected', color: 'success' },
  failed: { label: 'Autocorrect failed', color: 'error' },
};

export function AutocorrectBadge({ session }: { session: SessionSummary }) {
  const jobState = useStore(useStores().autocorrect, (state) =>
    selectJobState(state, session),
  );
  return <Badge {...APPEARANCES[jobState]} />;
}
