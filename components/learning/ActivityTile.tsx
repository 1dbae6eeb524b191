import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { spacing, type ColorName } from '@/theme/tokens';

interface ActivityTileProps {
  icon: IconName;
  color: ColorName;
  title: string;
  description: string;
  onPress: () => void;
}

export function ActivityTile({
  icon,
  color,
  title,
  description,
  onPress,
}: ActivityTileProps) {
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={description}
      onPress={onPress}
      style={styles.fill}
    >
      <Card style={styles.card}>
        <Icon name={icon} color={color} size="lg" />
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {description}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { flexGrow: 1, gap: spacing.xs, padding: spacing.md },
});
