import { useStore } from 'zustand';

import { Button, type ButtonProps } from '@/components/Button';
import type { SessionSummary } from '@/core/recordings/Session';
import { useStores } from '@/hooks/useStores';
import { selectJobState } from '@/store/autocorrectStore';

import { FooterNote } from './FooterNote';
import { TaskProgress } from './TaskProgress';

const BUTTONS = {
  none: { label: 'Autocorrect', icon: 'sparkles-outline' },
  done: {
    label: 'Run again',
    accessibilityLabel: 'Run Autocorrect again',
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
      {jobState === 'none' && (
        <FooterNote text="Decodes the audio again with a neural network" />
      )}
      {jobState === 'failed' && (
        <FooterNote isError text="Autocorrect failed. Nothing was changed." />
      )}
      <Button
        {...BUTTONS[jobState]}
        onPress={() => autocorrect.startJob(session)}
      />
    </>
  );
}
