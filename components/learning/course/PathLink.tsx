import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme/tokens';

const MARK_LENGTHS = [spacing.xs, spacing.md, spacing.xs];

interface PathLinkProps {
  direction: 'row' | 'column';
  /** The lesson before it is passed. */
  isHighlighted: boolean;
}

/** The dit, dah and dit that join two lessons of the path. */
export function PathLink({ direction, isHighlighted }: PathLinkProps) {
  const dimension = direction === 'row' ? 'width' : 'height';
  const backgroundColor = isHighlighted ? colors.gold : colors.borderStrong;
  return (
    <View style={[styles.link, { flexDirection: direction }]}>
      {MARK_LENGTHS.map((length, index) => (
        <View
          key={index}
          style={[styles.mark, { [dimension]: length, backgroundColor }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'center', gap: 2, padding: spacing.xs },
  mark: { width: spacing.xs, height: spacing.xs, borderRadius: radii.pill },
});
