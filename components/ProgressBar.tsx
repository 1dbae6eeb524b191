import { Progress, ProgressFilledTrack } from '@gluestack-ui/themed';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps) {
  return (
    <Progress aria-label={label} value={fraction * 100}>
      <ProgressFilledTrack />
    </Progress>
  );
}
