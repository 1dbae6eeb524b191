import { Switch } from '@gluestack-ui/themed';
import { StyleSheet, View } from 'react-native';

import { SettingRow, type SettingRowProps } from './SettingRow';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Omit<SettingRowProps, 'children'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the touch target, since a switch alone is too small. */
export function SwitchRow({
  title,
  description,
  value,
  onChange,
  isDisabled = false,
}: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <SettingRow title={title} description={description}>
        <View aria-hidden style={styles.indicator}>
          <Switch value={value} isDisabled={isDisabled} />
        </View>
      </SettingRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  indicator: { pointerEvents: 'none' },
});
