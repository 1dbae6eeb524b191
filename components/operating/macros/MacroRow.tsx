import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SettingRow } from '@/components/SettingRow';
import { Touchable } from '@/components/Touchable';
import type { Macro } from '@/core/operating/macros/defaultMacros';
import { opacities, spacing } from '@/theme/tokens';

const STAGE_DESCRIPTIONS: Record<string, string> = {
  idle: 'Between contacts',
  running: 'To a station that answers your CQ',
  answering: 'When you answer a CQ',
  'running answering': 'During a contact',
};

function describeMacro({ stages, isLogging }: Macro): string {
  const occasion = STAGE_DESCRIPTIONS[stages.join(' ')] ?? 'At any time';
  return isLogging ? `${occasion}. Also logs the contact` : occasion;
}

interface MacroRowProps {
  macro: Macro;
  isDisabled: boolean;
  onPress: () => void;
}

export function MacroRow({ macro, isDisabled, onPress }: MacroRowProps) {
  const description = describeMacro(macro);
  return (
    <Touchable
      aria-label={`Edit ${macro.label}. ${description}`}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      <SettingRow title={macro.label} description={description}>
        <Icon name="pencil-outline" color="textMuted" />
      </SettingRow>
      <AppText
        variant="monoCaption"
        color={macro.template ? 'gold' : 'textMuted'}
      >
        {macro.template || 'No text, so no key'}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  disabled: { opacity: opacities.disabled },
});
