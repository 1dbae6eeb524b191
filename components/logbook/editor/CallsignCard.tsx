import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { parseCallsign } from '@/core/callsign/parseCallsign';
import type { ContactFormValues } from '@/core/logbook/contactForm';
import { spacing, TOUCH_TARGET_SIZE, typography } from '@/theme/tokens';

import { CountryField } from './CountryField';
import { FormTextField } from './FormTextField';

/** The call sign field, with its country as the user types. */
export function CallsignCard() {
  const navigation = useNavigation();
  const text = useWatch<ContactFormValues, 'callsign'>({ name: 'callsign' });
  const isEmpty = text.trim() === '';
  const callsign = parseCallsign(text);

  return (
    <Card glow="accent" style={styles.card}>
      <FormTextField
        name="callsign"
        label="Call sign"
        isCode
        autoFocus={isEmpty}
        style={styles.input}
      />
      <View style={styles.country}>
        {isEmpty ? (
          <AppText variant="caption" color="textMuted">
            The country fills in as you type.
          </AppText>
        ) : (
          <CountryField callsign={text} />
        )}
        {callsign && (
          <IconButton
            icon="stats-chart-outline"
            label={`Statistics of ${callsign}`}
            color="accent"
            onPress={() => navigation.navigate('CallsignDetail', { callsign })}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.sm },
  input: { ...typography.readout, paddingVertical: spacing.sm },
  country: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET_SIZE,
  },
});
