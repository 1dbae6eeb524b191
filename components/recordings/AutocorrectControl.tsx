import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Button, type ButtonProps } from '@/components/Button';
import type { SessionSummary } from '@/core/recordings/Session';
import { useStores } from '@/hooks/useStores';
import { selectJobState } from '@/store/autocorrectStore';
import { MAX_CHROME_FONT_SCALE } from '@/theme/tokens';

import { TaskProgress } from './TaskProgress';

const BUTTONS = {
  none: { label: 'Autocorrect', icon: 'sparkles-outline' },
  done: {
    label: 'Autocorrect again',
    icon: 'sparkles-outline',
    variant: 'outline',
  },
  failed: { label: 'Retry', icon: 'refresh-outline' },
} satisfies Record<string, Omit<ButtonProps, 'onPress'>>;

export function AutocorrectControl({ session }: { session: SessionSummary }) {
  const autocorrect = useStore(useStores().autocorrect);
  const jobState = selectJobState(autocorrect, session);

  if (jobState === 'queued' || jobState === 'running') {
    return (
      <TaskProgress
        title={jobState === 'queued' ? 'Waiting its turn' : 'Autocorrecting'}
        progress={autocorrect.jobs[session.id]?.progress ?? 0}
        onCancel={() => autocorrect.cancelJob(session.id)}
      />
    );
  }
  return (
    <>
      {jobState === 'failed' && (
        <AppText
          role="alert"
          variant="caption"
          color="error"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          style={styles.failure}
        >
          Autocorrect failed. Nothing was changed.
        </AppText>
      )}
      <Button
        {...BUTTONS[jobState]}
        onPress={() => autocorrect.startJob(session)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  failure: { textAlign: 'center' },
});
