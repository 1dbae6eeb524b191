import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { formatDateWithWeekday } from '@/core/logbook/utcDateTime';
import { formatCount } from '@/core/text/formatCount';
import type {
  ContactFilter,
  ListedContact,
} from '@/services/logbook/listContacts';
import { spacing, TOUCH_TARGET_SIZE } from '@/theme/tokens';

interface GroupHeaderProps {
  filter: ContactFilter;
  /** Any contact of the group. */
  item: ListedContact;
}

export function GroupHeader({ filter, item }: GroupHeaderProps) {
  const navigation = useNavigation();
  const { groupKey, groupSize } = item;
  const countText = formatCount(groupSize, 'contact');

  if (filter.callsign !== undefined) {
    return (
      <View style={styles.header}>
        <HeaderText title="History" />
      </View>
    );
  }
  if (filter.grouping === 'date') {
    return (
      <View style={styles.header}>
        <HeaderText
          title={formatDateWithWeekday(groupKey)}
          detail={countText}
        />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${countText} with ${groupKey}`}
      onPress={() =>
        navigation.navigate('CallsignDetail', { callsign: groupKey })
      }
      style={styles.header}
    >
      <HeaderText title={groupKey} detail={countText} />
      <Icon name="chevron-forward" color="textMuted" size="sm" />
    </Touchable>
  );
}

function HeaderText({ title, detail }: { title: string; detail?: string }) {
  return (
    <View style={styles.text}>
      <AppText role="heading" variant="overline" color="textSecondary">
        {title}
      </AppText>
      <AppText variant="footnote" color="textMuted">
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: TOUCH_TARGET_SIZE,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
