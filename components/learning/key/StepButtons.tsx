import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/learning/ButtonRow';
import {
  CHARACTER_GAP,
  DAH,
  DIT,
  WORD_GAP,
} from '@/core/learning/keying/intervalKinds';
import type { AttemptStore } from '@/store/learning/attemptStore';

import { LiveMarks } from './LiveMarks';

const STEPS = [
  { label: 'Dit', step: DIT },
  { label: 'Dah', step: DAH },
  { label: 'Next letter', step: CHARACTER_GAP },
  { label: 'Next word', step: WORD_GAP },
] as const;

/** A key without timing, since a screen reader takes the touches for itself. */
export function StepButtons({ attempt }: { attempt: AttemptStore }) {
  return (
    <>
      <LiveMarks attempt={attempt} />
      <ButtonRow>
        {STEPS.map(({ label, step }) => (
          <Button
            key={label}
            label={label}
            variant="outline"
            color="gold"
            onPress={() => attempt.getState().enterStep(step)}
          />
        ))}
      </ButtonRow>
    </>
  );
}
