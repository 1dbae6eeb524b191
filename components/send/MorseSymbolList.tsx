import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { KeyedSymbol } from '@/core/morse/keying';
import { applyOpacity, colors, spacing } from '@/theme/tokens';

import { getSymbolWidth, MorseSymbol, type SymbolState } from './MorseSymbol';

/** The visible width and one more on each side. */
const RENDERED_VIEWPORT_COUNT = 3;
/** The list extends over the padding of its card, and fades out there. */
const EDGE_WIDTH = spacing.lg;
const FADE_COLORS = [colors.card, applyOpacity('card', 0)] as const;
const LEFT = { x: 0, y: 0 };
const RIGHT = { x: 1, y: 0 };

interface MorseSymbolListProps {
  symbols: KeyedSymbol[];
  /** The symbol being sent, which is highlighted and kept in view. */
  currentIndex: number | null;
}

function computeItemLayouts(symbols: KeyedSymbol[]) {
  let endOffset: number = EDGE_WIDTH;
  return symbols.map(({ symbol }, index) => {
    const length = getSymbolWidth(symbol);
    endOffset += length;
    return { index, length, offset: endOffset - length };
  });
}

function getSymbolState(
  index: number,
  currentIndex: number | null,
): SymbolState {
  if (currentIndex === null || index > currentIndex) {
    return 'pending';
  }
  return index === currentIndex ? 'current' : 'sent';
}

/** A scrolling line of Morse. Only the symbols near the viewport are mounted. */
export function MorseSymbolList({
  symbols,
  currentIndex,
}: MorseSymbolListProps) {
  const listRef = useRef<FlatList<KeyedSymbol>>(null);
  const itemLayouts = useMemo(() => computeItemLayouts(symbols), [symbols]);
  const centeredIndex = Math.min(currentIndex ?? Infinity, symbols.length - 1);

  useEffect(() => {
    listRef.current?.scrollToIndex({
      index: centeredIndex,
      viewPosition: 0.5,
      animated: centeredIndex > 0,
    });
  }, [centeredIndex]);

  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        aria-label="Morse preview"
        horizontal
        data={symbols}
        extraData={currentIndex}
        getItemLayout={(_, index) => itemLayouts[index]}
        renderItem={({ item, index }) => (
          <MorseSymbol
            symbol={item.symbol}
            state={getSymbolState(index, currentIndex)}
          />
        )}
        windowSize={RENDERED_VIEWPORT_COUNT}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
      <LinearGradient
        colors={FADE_COLORS}
        start={LEFT}
        end={RIGHT}
        style={[styles.fade, { left: 0 }]}
      />
      <LinearGradient
        colors={FADE_COLORS}
        start={RIGHT}
        end={LEFT}
        style={[styles.fade, { right: 0 }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -EDGE_WIDTH },
  content: { paddingHorizontal: EDGE_WIDTH },
  fade: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: EDGE_WIDTH,
    pointerEvents: 'none',
  },
});
