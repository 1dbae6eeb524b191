import { use } from 'react';
import { useStore } from 'zustand';

import { Button, type ButtonProps } from '@/components/Button';
import { AlphabetContext } from '@/components/transcript/AlphabetContext';
import type { SessionSummary } from '@/core/recordings/Session';
import { getStationLabel } from '@/core/transcript/labels';
import type { Station } from '@/core/transcript/types';
import { useIsCompact } from '@/hooks/decode/useIsCompact';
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

interface AutocorrectControlProps {
  session: SessionSummary;
  /** The chosen station; without one, the transcript is corrected. */
  station: Station | undefined;
  /** Whether that choice has been corrected. */
  hasCorrection: boolean;
}

export function AutocorrectControl({
  session,
  station,
  hasCorrection,
}: AutocorrectControlProps) {
  const alphabet = use(AlphabetContext);
  const autocorrect = useStore(useStores().autocorrect);
  const isCompact = useIsCompact();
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
  const idleState = hasCorrection ? 'done' : 'none';
  const state = jobState === 'failed' ? jobState : idleState;
  const subject = station ? getStationLabel(station) : 'the audio';
  return (
    <>
      {state === 'none' && !isCompact && (
        <FooterNote text={`Decodes ${subject} again with a neural network`} />
      )}
      {state === 'failed' && (
        <FooterNote isError text="Autocorrect failed. Nothing was changed." />
      )}
      <Button
        {...BUTTONS[state]}
        onPress={() =>
          autocorrect.startJob(session, { stationId: station?.id, alphabet })
        }
      />
    </>
  );
}
