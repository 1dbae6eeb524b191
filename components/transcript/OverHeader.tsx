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
  /** A label on every over would crowd the text. */
  hasLinkLabel?: boolean;
  onPress: (over: Over) => void;
}

/** Who sent an over and when. It opens the over in plain words. */
export function OverHeader({
  over,
  hasLinkLabel = false,
  onPress,
}: OverHeaderProps) {
  const sender = getSenderLabel(over);
  const time = formatOverTime(over);
  return (
    <Touchable
      aria-label={`Plain words: ${sender}, ${time}`}
      hitSlop={HIT_SLOP}
      onPress={() => onPress(over)}
      style={styles.header}
    >
      <PanelText style={styles.title}>
        <PanelText
          color={over.direction === 'tx' ? 'gold' : 'textSecondary'}
          style={styles.sender}
        >
          {sender}
        </PanelText>
        {` · ${time}`}
      </PanelText>
      {hasLinkLabel && <PanelText style={styles.link}>Plain words</PanelText>}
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
  title: { flexGrow: 1, flexShrink: 0, marginRight: spacing.sm },
  sender: { fontFamily: fonts.monoBold },
  link: { flexShrink: 1 },
});
