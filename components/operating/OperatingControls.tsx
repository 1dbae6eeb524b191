import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { PanelText } from '@/components/decode/PanelText';
import { Icon } from '@/components/Icon';
import { SEND_TONE_HZ_RANGE } from '@/constants/limits';
import type { OperatingLayout } from '@/hooks/operating/planLayout';
import { useRunningActivation } from '@/hooks/logbook/useRunningActivation';
import type { FieldEditor } from '@/hooks/operating/useFieldEditor';
import { useOperating } from '@/hooks/operating/useOperating';
import { useSetting } from '@/hooks/useSetting';
import { selectRetuneHz } from '@/store/operating/sendActions';
import { spacing, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { ComposeLine } from './ComposeLine';
import { ContactCard } from './ContactCard';
import { FieldEditorRow } from './FieldEditorRow';
import { MacroKeys } from './MacroKeys';
import { OperatingToolbar } from './OperatingToolbar';

interface OperatingControlsProps {
  layout: OperatingLayout;
  editor: FieldEditor;
}

/** Everything under the chips while the user operates. */
export function OperatingControls({ layout, editor }: OperatingControlsProps) {
  return (
    <>
      {layout.hasCard && (
        <ContactCard editor={editor} hasSecondRow={layout.hasSecondCardRow} />
      )}
      {layout.hasToolbar && <OperatingToolbar />}
      {layout.hasMacroKeys && <KeyRow />}
      {editor.edit ? (
        <FieldEditorRow edit={editor.edit} editor={editor} />
      ) : (
        <ComposeLine />
      )}
    </>
  );
}

/** The macro keys, or what must be done before they can send. */
function KeyRow() {
  const navigation = useNavigation();
  const [ownCall] = useSetting('ownCall');
  const hasActivation = useRunningActivation() !== null;
  const retuneHz = useOperating(selectRetuneHz);

  if (retuneHz !== 0) {
    const { min, max } = SEND_TONE_HZ_RANGE;
    return (
      <View accessible role="alert" style={styles.warning}>
        <Icon name="warning-outline" color="warning" />
        <PanelText color="warning" numberOfLines={3} style={styles.warningText}>
          Retune to {retuneHz > 0 ? 'raise' : 'lower'} their tone by{' '}
          {Math.abs(retuneHz)} Hz or more. You can send from {min} to {max} Hz.
        </PanelText>
      </View>
    );
  }
  if (ownCall === '' && !hasActivation) {
    return (
      <Button
        label="Enter my call sign"
        size="small"
        onPress={() => navigation.navigate('Settings')}
      />
    );
  }
  return <MacroKeys />;
}

const styles = StyleSheet.create({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
  },
  warningText: { flex: 1 },
});
