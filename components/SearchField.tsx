import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  /** Read by screen readers. */
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** The search bar above a list. */
export function SearchField(props: SearchFieldProps) {
  return (
    <View style={styles.bar}>
      <TextField
        {...props}
        isLabelHidden
        icon="search-outline"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        containerStyle={styles.field}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle-outline"
          label="Clear search"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  field: { flex: 1 },
});
