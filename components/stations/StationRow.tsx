import { memo, use } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { AlphabetContext } from '@/components/transcript/AlphabetContext';
import { getShownText } from '@/core/plainWords/presentWord';
import { formatTone } from '@/core/transcript/labels';
import type { Station, TranscriptWord } from '@/core/transcript/types';
import { useTextMetrics } from '@/hooks/transcript/useTextMetrics';
import {
  applyOpacity,
  colors,
  opacities,
  spacing,
  typography,
} from '@/theme/tokens';

import { useCallsignDetails } from './useCallsignDetails';

const UNSIGNED_LABEL = 'No call yet';
/** The padding of the screen, the card's border and the row's padding. */
const HORIZONTAL_INSET = 2 * (spacing.lg + 1 + spacing.md);

interface StationRowProps {
  station: Station;
  isCallingUser: boolean;
  isFollowed: boolean;
  isKeying: boolean;
  onSelect: (stationId: number) => void;
}

export const StationRow = memo(function StationRow({
  station,
  isCallingUser,
  isFollowed,
  isKeying,
  onSelect,
}: StationRowProps) {
  const { callsign, isCallsignCertain, isCallingCq } = station;
  const details = useCallsignDetails(callsign ?? '', isCallsignCertain);
  const latestText = useLatestText(station.latestOver.words);
  const signalTexts = [
    formatTone(station.toneHz),
    `${Math.round(station.wpm)} WPM`,
  ];
  const labelParts = [
    callsign === null ? UNSIGNED_LABEL : details.label,
    isCallingUser && 'calling you',
    isCallingCq && 'calling CQ',
    ...signalTexts,
  ];
  return (
    <Touchable
      aria-label={`Station ${labelParts.filter(Boolean).join(', ')}: ${latestText}`}
      aria-selected={isFollowed}
      onPress={() => onSelect(station.id)}
      style={[styles.row, isCallingUser && styles.callingRow]}
    >
      <View style={styles.line}>
        <AppText
          variant={callsign === null ? 'label' : 'callsign'}
          color={isCallsignCertain ? 'textPrimary' : 'textMuted'}
        >
          {callsign ?? UNSIGNED_LABEL}
        </AppText>
        {isCallingUser && <Badge label="Calling you" color="gold" />}
        {isCallingCq && <Badge label="CQ" color="accent" />}
        <View style={styles.signal}>
          {isFollowed && (
            <Icon name="lock-closed-outline" color="accent" size="sm" />
          )}
          {isKeying && <Icon name="pulse-outline" color="accent" size="sm" />}
          <AppText variant="footnote" color="textSecondary">
            {signalTexts.join(' · ')}
          </AppText>
        </View>
      </View>
      {callsign !== null && (
        <AppText variant="footnote" color="textMuted">
          {details.countryName}
          {details.badges.map(({ label, color }) => (
            <AppText key={label} variant="footnote" color={color}>
              {` · ${label}`}
            </AppText>
          ))}
        </AppText>
      )}
      <AppText variant="monoCaption" color="textSecondary" numberOfLines={1}>
        {latestText}
      </AppText>
    </Touchable>
  );
});

/** Returns as much of the end of `words` as one line of a row holds. */
function useLatestText(words: readonly TranscriptWord[]): string {
  const { characterWidth } = useTextMetrics(typography.monoCaption.fontSize);
  const lineWidth = useWindowDimensions().width - HORIZONTAL_INSET;
  const maxLength = Math.floor(lineWidth / characterWidth);
  const text = getShownText(words.slice(-maxLength), use(AlphabetContext));
  return text.length > maxLength ? `…${text.slice(1 - maxLength)}` : text;
}

const styles = StyleSheet.create({
  row: {
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  callingRow: { backgroundColor: applyOpacity('gold', opacities.tint) },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  signal: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginLeft: 'auto',
  },
});
