import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useGuardedPress } from '@/hooks/useGuardedPress';
import { opacities, TOUCH_TARGET_SIZE } from '@/theme/tokens';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Makes a row, card or chip a touch target that shows when it is pressed. */
export function Touchable({
  style,
  onPress,
  ...pressableProps
}: TouchableProps) {
  const handlePress = useGuardedPress(
    (event) => onPress?.(event),
    pressableProps['aria-label'],
    Boolean(pressableProps.disabled),
  );
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE },
  pressed: { opacity: opacities.pressed },
});
