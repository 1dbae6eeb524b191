import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { MAX_CHROME_FONT_SCALE, spacing } from '@/theme/tokens';

interface TaskProgressProps {
  title: string;
  /** 0 to 1. */
  progress: number;
  onCancel: () => void;
}

/** Replaces a screen's main button while its task runs. */
export function TaskProgress({ title, progress, onCancel }: TaskProgressProps) {
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <AppText
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {title}
        </AppText>
        <View style={styles.row}>
          <View style={styles.bar}>
            <ProgressBar label={title} fraction={progress} />
          </View>
          <AppText
            variant="monoCaption"
            color="gold"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {Math.round(progress * 100)}%
          </AppText>
        </View>
      </View>
      <Button
        label="Cancel"
        variant="outline"
        color="textSecondary"
        size="small"
        onPress={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flex: 1, paddingVertical: spacing.xs },
  bar: { flex: 1 },
});
