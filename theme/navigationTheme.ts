import { DarkTheme, type Theme } from '@react-navigation/native';

import { colors } from './tokens';

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.raised,
    text: colors.textPrimary,
    border: colors.border,
    notification: colors.gold,
  },
};
