import { use, useEffect } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { DecodedCharacter } from '@/core/decoder/types';
import { getShownCharacters } from '@/core/plainWords/presentWord';
import { getDisplayedSymbol, getShade } from '@/core/transcript/confidence';
import type { TranscriptWord } from '@/core/transcript/types';
import { colors } from '@/theme/tokens';

import { AlphabetContext } from './AlphabetContext';
import { getShadeBackground, SHADE_OPACITIES } from './shadeStyles';

/** Shorter than a character at 50 WPM. */
const FADE_DURATION_MS = 150;

interface ProvisionalWordProps {
  word: TranscriptWord;
  textStyle: TextStyle;
}

/** A word that is still arriving. Its shades follow the decoder's confidence. */
export function ProvisionalWord({ word, textStyle }: ProvisionalWordProps) {
  const characters = getShownCharacters(word, use(AlphabetContext));
  return (
    <View style={styles.word}>
      {characters.map((character, index) => (
        <FadingCharacter
          key={index}
          character={character}
          textStyle={textStyle}
        />
      ))}
    </View>
  );
}

interface FadingCharacterProps {
  character: DecodedCharacter;
  textStyle: TextStyle;
}

function FadingCharacter({ character, textStyle }: FadingCharacterProps) {
  const shade = getShade(character);
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withTiming(SHADE_OPACITIES[shade], { duration: FADE_DURATION_MS }),
    );
  }, [opacity, shade]);

  return (
    <Animated.Text
      style={[
        textStyle,
        styles.character,
        { backgroundColor: getShadeBackground(shade) },
        fadeStyle,
      ]}
    >
      {getDisplayedSymbol(character)}
    </Animated.Text>
  );
}

const styles = StyleSheet.create({
  word: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
  character: { color: colors.accent },
});
