import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useTextExport } from '@/hooks/transcript/useTextExport';
import { spacing } from '@/theme/tokens';

interface TextExportRowProps {
  /** Names the text, such as "This over". */
  label: string;
  loadText: () => string | Promise<string>;
}

export function TextExportRow({ label, loadText }: TextExportRowProps) {
  const { copyText, shareText } = useTextExport(loadText);
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <Button
        label="Copy"
        accessibilityLabel={`Copy ${label.toLowerCase()}`}
        variant="outline"
        size="small"
        onPress={copyText}
      />
      <Button
        label="Share"
        accessibilityLabel={`Share ${label.toLowerCase()}`}
        variant="outline"
        size="small"
        onPress={shareText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flexGrow: 1 },
});
