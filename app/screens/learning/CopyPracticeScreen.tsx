import { CopyPracticeView } from '@/components/learning/copy/CopyPracticeView';
import { WithProgress } from '@/components/learning/WithProgress';

export function CopyPracticeScreen() {
  return (
    <WithProgress title="Copy practice">
      {(progress) => <CopyPracticeView progress={progress} />}
    </WithProgress>
  );
}
