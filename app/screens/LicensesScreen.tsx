import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { LinkRow } from '@/components/LinkRow';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import licenseData from '@/data/generated/licenses.json';
import { useLastNonNull } from '@/hooks/useLastNonNull';
import { spacing } from '@/theme/tokens';

type LicenseNotice = (typeof licenseData.notices)[number];

export function LicensesScreen() {
  const [notice, setNotice] = useState<LicenseNotice | null>(null);
  const shownNotice = useLastNonNull(notice);
  return (
    <Screen title="Licences">
      <FlashList
        data={licenseData.notices}
        keyExtractor={(item) => item.name}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <LinkRow
              title={item.name}
              description={item.license}
              onPress={() => setNotice(item)}
            />
          </View>
        )}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.list}
      />
      <Sheet
        isOpen={notice !== null}
        onClose={() => setNotice(null)}
        title={shownNotice?.name ?? ''}
      >
        <AppText variant="caption" color="textSecondary" selectable>
          {shownNotice && licenseData.texts[shownNotice.textIndex]}
        </AppText>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  row: { paddingVertical: spacing.sm },
});
