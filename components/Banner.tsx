import { StyleSheet, View } from 'react-native';

import type { NoticeKind } from '@/store/noticeStore';
import {
  applyOpacity,
  colors,
  opacities,
  radii,
  spacing,
  type ColorName,
} from '@/theme/tokens';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

const APPEARANCES: Record<NoticeKind, { icon: IconName; color: ColorName }> = {
  info: { icon: 'information-circle-outline', color: 'accent' },
  success: { icon: 'checkmark-circle-outline', color: 'success' },
  warning: { icon: 'warning-outline', color: 'warning' },
  error: { icon: 'alert-circle-outline', color: 'error' },
};

interface BannerProps {
  kind: NoticeKind;
  title: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function Banner({ kind, title, message, action }: BannerProps) {
  const { icon, color } = APPEARANCES[kind];
  return (
    <View
      style={[
        styles.banner,
        { borderColor: applyOpacity(color, opacities.outline) },
      ]}
    >
      <View accessible role="alert" style={styles.content}>
        <Icon name={icon} color={color} />
        <View style={styles.text}>
          <AppText variant="caption" style={styles.title}>
            {title}
          </AppText>
          {message ? (
            <AppText variant="caption" color="textSecondary">
              {message}
            </AppText>
          ) : null}
        </View>
      </View>
      {action && (
        <Button {...action} variant="outline" size="small" color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.raised,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
    gap: spacing.md,
  },
  text: { flex: 1 },
  title: { fontWeight: '700' },
});
