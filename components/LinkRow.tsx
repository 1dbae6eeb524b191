import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { SettingRow, type SettingRowProps } from './SettingRow';
import { Touchable } from './Touchable';

interface LinkRowProps extends Omit<SettingRowProps, 'children'> {
  onPress: () => void;
}

/** A row that opens another screen. */
export function LinkRow({ title, description, onPress }: LinkRowProps) {
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={description}
      onPress={onPress}
      style={styles.row}
    >
      <SettingRow title={title} description={description}>
        <Icon name="chevron-forward" color="textMuted" />
      </SettingRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
});
