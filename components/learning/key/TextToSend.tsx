import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { PRACTICE_KIND_OPTIONS } from '@/components/learning/practiceKindOptions';
import {
  SegmentedControl,
  type SegmentOption,
} from '@/components/SegmentedControl';
import type { PromptKind } from '@/core/learning/learningSettings';
import { spellText } from '@/core/learning/symbolNames';
import type { AttemptStore } from '@/store/learning/attemptStore';

import { MarkComparison } from './MarkComparison';

const PROMPT_KIND_OPTIONS: SegmentOption<PromptKind>[] = [
  ...PRACTICE_KIND_OPTIONS,
  { value: 'free', label: 'Free' },
];

export function TextToSend({ attempt }: { attempt: AttemptStore }) {
  const prompt = useStore(attempt, (state) => state.prompt);
  const isKeying = useStore(attempt, (state) => state.marks.length > 0);
  const promptKind = useStore(attempt, (state) => state.promptKind);

  return (
    <>
      <Card glow={isKeying ? 'gold' : 'accent'}>
        <AppText variant="overline" color="textMuted">
          {prompt ? 'Send this' : 'Send anything'}
        </AppText>
        {prompt ? (
          <>
            <AppText variant="readout" aria-label={spellText(prompt)}>
              {prompt}
            </AppText>
            <MarkComparison text={prompt} />
          </>
        ) : (
          <AppText color="textSecondary">
            Key your name, your call or a CQ. When you pause, you see what a
            listener would copy.
          </AppText>
        )}
      </Card>
      <SegmentedControl
        label="Text to send"
        options={PROMPT_KIND_OPTIONS}
        value={promptKind}
        onChange={attempt.getState().selectPromptKind}
      />
    </>
  );
}
