import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import {
  getHighlightStyle,
  KEY_SURFACE,
} from '@/components/learning/surfaceStyles';
import { MorseMarks } from '@/components/MorseMarks';
import type { Contacts, Element } from '@/core/learning/keying/IambicKeyer';
import { useIsCompact } from '@/hooks/decode/useIsCompact';
import { useLearningSettings } from '@/hooks/learning/useLearningSettings';
import { useTouchContacts } from '@/hooks/learning/useTouchContacts';
import {
  applyOpacity,
  MAX_CHROME_FONT_SCALE,
  opacities,
  radii,
  spacing,
} from '@/theme/tokens';

const HEIGHTS = { compact: 88, regular: 136 };

interface Lever {
  element: Element;
  label: string;
  pattern?: string;
  hint?: string;
}

const STRAIGHT_LEVERS: Lever[] = [
  {
    element: 'dit',
    label: 'Press to key',
    hint: 'Tap for a dit, hold for a dah',
  },
];
const PADDLE_LEVERS: Lever[] = [
  { element: 'dit', label: 'Dit', pattern: '.' },
  { element: 'dah', label: 'Dah', pattern: '-' },
];

interface KeySurfaceProps {
  hasPaddles: boolean;
  onChange: (contacts: Contacts, touchMs: number) => void;
}

export function KeySurface({ hasPaddles, onChange }: KeySurfaceProps) {
  const [{ arePaddlesReversed }] = useLearningSettings();
  const height = HEIGHTS[useIsCompact() ? 'compact' : 'regular'];
  const levers = [...(hasPaddles ? PADDLE_LEVERS : STRAIGHT_LEVERS)];
  if (arePaddlesReversed) {
    levers.reverse();
  }
  const { contacts, handlers } = useTouchContacts(
    levers.map(({ element }) => element),
    onChange,
  );

  return (
    <View
      {...handlers}
      accessible
      role="button"
      aria-label={
        hasPaddles ? `Paddles, ${levers[0].element} on the left` : 'Key'
      }
      accessibilityHint="Needs direct touch. With a screen reader, choose Buttons or Own key."
      style={[styles.surface, { height }]}
    >
      {levers.map(({ element, label, pattern, hint }) => (
        <View
          key={element}
          style={[styles.lever, contacts[element] && getHighlightStyle('gold')]}
        >
          {pattern && <MorseMarks pattern={pattern} color="gold" />}
          <AppText
            variant="heading"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {label}
          </AppText>
          {hint && (
            <AppText
              variant="caption"
              color="textMuted"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {hint}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flexDirection: 'row', gap: spacing.sm, userSelect: 'none' },
  lever: {
    ...KEY_SURFACE,
    flex: 1,
    gap: spacing.xs,
    pointerEvents: 'none',
    borderWidth: 2,
    borderColor: applyOpacity('gold', opacities.outline),
    borderRadius: radii.xl,
  },
});
