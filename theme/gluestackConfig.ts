import { gluestackUIConfig } from '@gluestack-ui/config';

import {
  colors,
  fontSizes,
  opacities,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
  typography,
} from './tokens';

const FADE_TRANSITION = { type: 'timing', duration: 150 };

function createFade(opacity: number) {
  return {
    ':initial': { opacity: 0 },
    ':animate': { opacity },
    ':exit': { opacity: 0 },
    ':transition': FADE_TRANSITION,
  };
}

/** Base styles of the gluestack components that components/ wraps. */
const componentThemes = {
  Button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: radii.pill,
    ':active': { opacity: opacities.pressed },
    ':disabled': { opacity: opacities.disabled },
  },
  ButtonText: { ...typography.label, flexShrink: 1, textAlign: 'center' },
  Input: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.recessed,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
    ':focus': { borderColor: colors.accent },
    ':invalid': { borderColor: colors.error },
  },
  InputField: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: spacing.md,
    color: colors.textPrimary,
    fontSize: fontSizes.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  Switch: {
    props: {
      trackColor: { false: colors.borderStrong, true: colors.accent },
      thumbColor: colors.textPrimary,
      activeThumbColor: colors.textPrimary,
      ios_backgroundColor: colors.borderStrong,
    },
    ':disabled': { opacity: opacities.disabled },
  },
  Badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
  BadgeText: { ...typography.footnote, fontWeight: '700' },
  Progress: {
    alignSelf: 'stretch',
    height: spacing.sm,
    overflow: 'hidden',
    backgroundColor: colors.borderStrong,
    borderRadius: radii.pill,
  },
  ProgressFilledTrack: {
    backgroundColor: colors.gold,
    borderRadius: radii.pill,
  },
  AlertDialog: {
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  AlertDialogBackdrop: {
    ...createFade(opacities.backdrop),
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.backdrop,
  },
  AlertDialogContent: {
    ...createFade(1),
    width: '100%',
    maxWidth: 380,
    maxHeight: '85%',
    gap: spacing.xl,
    padding: spacing.xl,
    backgroundColor: colors.raised,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.xl,
  },
  AlertDialogFooter: { gap: spacing.sm },
};

export const gluestackConfig = {
  ...gluestackUIConfig,
  components: Object.fromEntries(
    Object.entries(componentThemes).map(([name, theme]) => [name, { theme }]),
  ),
};
