import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { LinkRow } from '@/components/LinkRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SettingRow } from '@/components/SettingRow';
import { CREDITS } from '@/constants/credits';
import packageManifest from '@/package.json';
import { spacing } from '@/theme/tokens';

export function AboutScreen() {
  const navigation = useNavigation();
  return (
    <Screen title="About" isScrollable>
      <Card glow="accent" style={styles.summary}>
        <AppText variant="display">Zerobeat</AppText>
        <AppText variant="monoCaption" color="accent">
          Version {packageManifest.version}
        </AppText>
      </Card>
      <Section title="Privacy">
        <AppText color="textSecondary">
          Zerobeat works offline, with no account and no ads. Audio, transcripts
          and contacts stay on this phone unless you share them.
        </AppText>
        <AppText color="textSecondary">
          They are left out of cloud backups too, so export your log to keep a
          copy.
        </AppText>
      </Section>
      <Section title="Credits">
        {CREDITS.map((credit) => (
          <SettingRow key={credit.title} {...credit} />
        ))}
        <Divider />
        <LinkRow
          title="Open-source licences"
          description="Every library in the app, among them FFmpeg under the LGPL"
          onPress={() => navigation.navigate('Licenses')}
        />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl },
});
