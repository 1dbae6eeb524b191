import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { formatResponseTime } from '@/components/learning/formatResponseTime';
import { SoundTile } from '@/components/learning/SoundTile';
import { SymbolText } from '@/components/learning/SymbolText';
import { findConfusedSymbol, type SymbolSkill } from '@/core/learning/skills';
import { getSymbolName } from '@/core/learning/symbolNames';
import type { PlayerStore } from '@/store/learning/playerStore';
import {
  fontSizes,
  spacing,
  TOUCH_TARGET_SIZE,
  type ColorName,
} from '@/theme/tokens';

interface SkillRowProps {
  skill: SymbolSkill;
  player: PlayerStore;
}

/** A weak symbol and the one that it is taken for, each playable. */
export function SkillRow({ skill, player }: SkillRowProps) {
  const { missCount, answerCount, responseMs } = skill;
  const confusedSymbol = findConfusedSymbol(skill);
  const details = [
    confusedSymbol && `Taken for ${getSymbolName(confusedSymbol)}`,
    responseMs !== null && `${formatResponseTime(responseMs)} to answer`,
  ].filter(Boolean);

  const renderTile = (symbol: string, color: ColorName) => (
    <SoundTile
      player={player}
      text={symbol}
      label={`Play ${getSymbolName(symbol)}`}
      style={styles.tile}
    >
      <SymbolText symbol={symbol} fontSize={fontSizes.xl} color={color} />
    </SoundTile>
  );

  return (
    <View style={styles.row}>
      {renderTile(skill.symbol, 'accent')}
      <View accessible style={styles.text}>
        <AppText variant="label">
          {missCount === 0
            ? 'Right, but slow'
            : `Missed ${missCount} of ${answerCount}`}
        </AppText>
        {details.length > 0 && (
          <AppText variant="caption" color="textMuted">
            {details.join(' · ')}
          </AppText>
        )}
      </View>
      {confusedSymbol && renderTile(confusedSymbol, 'textMuted')}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: { width: TOUCH_TARGET_SIZE },
  text: { flex: 1 },
});
