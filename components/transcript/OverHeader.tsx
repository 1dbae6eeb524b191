import { StyleSheet } from 'react-native';

import { PanelText } from '@/components/decode/PanelText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { formatOverTime, getSenderLabel } from '@/core/transcript/labels';
import type { Over } from '@/core/transcript/types';
import { fonts, spacing, TOUCH_TARGET_SIZE } from '@/theme/tokens';

const HEADER_HEIGHT = spacing.xl;
const HIT_SLOP = (TOUCH_TARGET_SIZE - HEADER_HEIGHT) / 2;

interface OverHeaderProps {
  over: Over;
  onPress: (over: Over) => void;
}

/** Who sent an over and when. It opens the over in plain words. */
export function OverHeader({ over, onPress }: OverHeaderProps) {
  const sender = getSenderLabel(over);
  const time = formatOverTime(over);
  return (
    <Touchable
      aria-label={`Plain words: ${sender}, ${time}`}
      hitSlop={HIT_SLOP}
      onPress={() => onPress(over)}
      style={styles.header}
    >
      <PanelText
        color={over.direction === 'tx' ? 'gold' : 'textSecondary'}
        style={styles.sender}
      >
        {sender}
      </PanelText>
      <PanelText style={styles.time}>{time}</PanelText>
      <PanelText style={styles.link}>Plain words</PanelText>
      <Icon name="chevron-forward-outline" color="textMuted" size="sm" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_HEIGHT,
    marginBottom: -spacing.xs,
  },
  sender: { flexShrink: 0, fontFamily: fonts.monoBold },
  time: { flexShrink: 0, marginHorizontal: spacing.sm },
  link: { flex: 1, textAlign: 'right' },
});
