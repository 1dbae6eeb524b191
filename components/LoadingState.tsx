import { Spinner } from '@gluestack-ui/themed';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme/tokens';

export function LoadingState() {
  return (
    <View style={styles.container}>
      <Spinner aria-label="Loading" size="large" color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
});
