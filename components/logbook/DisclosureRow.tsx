import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { formatInteger } from '@/core/text/formatCount';
import { spacing } from '@/theme/tokens';

interface DisclosureRowProps {
  label: string;
  count: number;
  /** The start of `children`, shown while they are folded. */
  preview: string;
  children: ReactNode;
}

/** A count, which a tap unfolds to show the `children` that it counts. */
export function DisclosureRow({
  label,
  count,
  preview,
  children,
}: DisclosureRowProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        aria-label={`${label}: ${count}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <View style={styles.label}>
          <AppText>{label}</AppText>
          {!isExpanded && (
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {preview}
            </AppText>
          )}
        </View>
        <AppText variant="mono">{formatInteger(count)}</AppText>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          color="textMuted"
          size="sm"
        />
      </Touchable>
      {isExpanded && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  content: { gap: spacing.sm, paddingVertical: spacing.sm },
});
