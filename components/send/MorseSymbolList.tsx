import { useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { KeyedSymbol } from '@/core/morse/keying';
import { spacing } from '@/theme/tokens';

import { getSymbolWidth, MorseSymbol, type SymbolState } from './MorseSymbol';

/** The visible width and one more on each side. */
const RENDERED_VIEWPORT_COUNT = 3;

interface MorseSymbolListProps {
  symbols: KeyedSymbol[];
  /** The symbol being sent, which is highlighted and kept in view. */
  currentIndex: number | null;
}

function computeItemLayouts(symbols: KeyedSymbol[]) {
  let endOffset: number = spacing.sm;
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
  const centeredIndex = Math.min(currentIndex ?? 0, symbols.length - 1);

  useEffect(() => {
    listRef.current?.scrollToIndex({
      index: centeredIndex,
      viewPosition: centeredIndex === 0 ? 0 : 0.5,
      viewOffset: spacing.sm,
      animated: centeredIndex > 0,
    });
  }, [centeredIndex]);

  return (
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
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // Reaches the edges of the card, which shows that there is more to scroll.
  list: { marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.sm },
});
