import { KeyPracticeView } from '@/components/learning/key/KeyPracticeView';
import { WithProgress } from '@/components/learning/WithProgress';

export function KeyPracticeScreen() {
  return (
    <WithProgress title="Key practice">
      {(progress) => <KeyPracticeView progress={progress} />}
    </WithProgress>
  );
}
