import { memo } from 'react';
import { Pressable } from 'react-native';

import type { Over, OverLine } from '@/core/transcript/types';
import { useGuardedPress } from '@/hooks/useGuardedPress';

import { OverHeader } from './OverHeader';
import {
  TranscriptLineView,
  type TranscriptLineViewProps,
} from './TranscriptLineView';

export interface OverLineViewProps extends TranscriptLineViewProps {
  line: OverLine;
  hasLinkLabel?: boolean;
  onOverPress: (over: Over) => void;
}

/** A line under its over's header. The text extends the header's touch target. */
export const OverLineView = memo(function OverLineView({
  hasLinkLabel,
  onOverPress,
  ...lineProps
}: OverLineViewProps) {
  const { key, over, isFirst } = lineProps.line;
  const handlePress = useGuardedPress(() => onOverPress(over), key, false);
  return (
    <Pressable accessible={false} focusable={false} onPress={handlePress}>
      {isFirst && (
        <OverHeader
          over={over}
          hasLinkLabel={hasLinkLabel}
          onPress={onOverPress}
        />
      )}
      <TranscriptLineView {...lineProps} />
    </Pressable>
  );
});
