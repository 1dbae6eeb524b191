import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { PanelText } from '@/components/decode/PanelText';
import { Touchable } from '@/components/Touchable';
import { useStores } from '@/hooks/useStores';
import {
  applyOpacity,
  colors,
  opacities,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
  type TextVariant,
} from '@/theme/tokens';

/** Send and Stop are equally wide, so that the text beside them does not move. */
const MAIN_KEY_WIDTH = 68;

interface TransmitKeyProps {
  /** Says what a tap does, above `label`. */
  caption?: string;
  label: string;
  labelVariant?: TextVariant;
  accessibilityLabel: string;
  accessibilityHint?: string;
  isHighlighted?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The look of every control of the operating view that keys the radio. */
export function TransmitKey({
  caption,
  label,
  labelVariant = 'label',
  accessibilityLabel,
  isHighlighted = false,
  isDisabled = false,
  onPress,
  style = styles.mainKey,
  ...touchableProps
}: TransmitKeyProps) {
  return (
    <Touchable
      {...touchableProps}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.key,
        isHighlighted && styles.highlighted,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {caption && (
        <PanelText color={isHighlighted ? 'background' : 'textSecondary'}>
          {caption}
        </PanelText>
      )}
      <PanelText
        variant={labelVariant}
        color={isHighlighted ? 'background' : 'gold'}
      >
        {label}
      </PanelText>
    </Touchable>
  );
}

export function StopKey() {
  const { sender } = useStores();
  return (
    <TransmitKey
      label="Stop"
      accessibilityLabel="Stop sending"
      isHighlighted
      onPress={sender.getState().stop}
    />
  );
}

const styles = StyleSheet.create({
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: applyOpacity('gold', opacities.outline),
    borderRadius: radii.md,
  },
  mainKey: { minWidth: MAIN_KEY_WIDTH },
  highlighted: { backgroundColor: colors.gold },
  disabled: { opacity: opacities.disabled },
});
