import { ProgressView } from '@/components/learning/progress/ProgressView';
import { WithProgress } from '@/components/learning/WithProgress';

export function ProgressScreen() {
  return (
    <WithProgress title="Progress">
      {(progress) => <ProgressView progress={progress} />}
    </WithProgress>
  );
}
