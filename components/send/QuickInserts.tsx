import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useSetting } from '@/hooks/useSetting';
import { useStores } from '@/hooks/useStores';
import {
  colors,
  opacities,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
} from '@/theme/tokens';

interface QuickInsertsProps {
  onInsert: (phrase: string) => void;
  isDisabled: boolean;
}

export function QuickInserts({ onInsert, isDisabled }: QuickInsertsProps) {
  const navigation = useNavigation();
  const { notices } = useStores();
  const [ownCall] = useSetting('ownCall');
  const inserts = [
    { label: 'CQ', name: 'CQ', phrase: 'CQ CQ CQ DE' },
    { label: 'CALL', name: 'my call sign', phrase: ownCall },
    { label: 'RST', name: 'RST', phrase: 'RST 599' },
    { label: '<KN>', name: 'KN', phrase: '<KN>' },
    { label: '<SK>', name: 'SK', phrase: '<SK>' },
  ];

  function requestOwnCall() {
    notices
      .getState()
      .showNotice({ kind: 'info', title: 'Enter your call sign first' });
    navigation.navigate('Settings');
  }

  return (
    <View style={[styles.row, isDisabled && styles.disabled]}>
      {inserts.map(({ label, name, phrase }) => (
        <Touchable
          key={label}
          aria-label={`Insert ${name}`}
          disabled={isDisabled}
          onPress={() => (phrase === '' ? requestOwnCall() : onInsert(phrase))}
          style={styles.button}
        >
          <AppText variant="monoCaption" color="accent">
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  disabled: { opacity: opacities.disabled },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.pill,
  },
});
