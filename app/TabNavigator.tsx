import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/Icon';
import { useTransmission } from '@/hooks/send/useTransmission';
import { colors, fontSizes, spacing } from '@/theme/tokens';

import type { TabParamList } from './routes';
import { DecodeScreen } from './screens/DecodeScreen';
import { LearnScreen } from './screens/learning/LearnScreen';
import { LogbookScreen } from './screens/LogbookScreen';
import { SendScreen } from './screens/SendScreen';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 56;

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Decode: 'pulse-outline',
  Send: 'radio-outline',
  Learn: 'school-outline',
  Logbook: 'book-outline',
};

export function TabNavigator() {
  const insets = useSafeAreaInsets();
  const isSending = useTransmission() !== null;
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: `${route.name} tab`,
        tabBarAllowFontScaling: false,
        tabBarHideOnKeyboard: true,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[route.name]}
            color={focused ? 'accent' : 'textMuted'}
            size="lg"
          />
        ),
      })}
    >
      <Tab.Screen name="Decode" component={DecodeScreen} />
      <Tab.Screen
        name="Send"
        component={SendScreen}
        options={{
          tabBarBadge: isSending ? 'TX' : undefined,
          tabBarBadgeStyle: styles.badge,
        }}
      />
      <Tab.Screen name="Learn" component={LearnScreen} />
      <Tab.Screen name="Logbook" component={LogbookScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: 'System', fontSize: fontSizes.xs, fontWeight: '700' },
  badge: {
    end: -spacing.xl,
    fontFamily: 'System',
    color: colors.background,
    backgroundColor: colors.gold,
    fontSize: fontSizes.xs,
    fontWeight: '800',
  },
});
