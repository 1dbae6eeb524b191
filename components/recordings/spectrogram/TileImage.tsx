import { useQuery } from '@tanstack/react-query';
import { memo } from 'react';
import { Image, StyleSheet } from 'react-native';

import { createPalette, encodeBitmap } from '@/core/spectrogram/encodeBitmap';
import { TILE_WIDTH } from '@/core/spectrogram/plotScale';
import type { SpectrogramReader } from '@/services/recordings/SpectrogramReader';
import { colors } from '@/theme/tokens';

const PALETTE = createPalette([
  colors.recessed,
  colors.accentDeep,
  colors.accent,
]);
/** A tile that has left the screen is kept this long, for a scroll back. */
const RETENTION_MS = 20_000;

interface TileImageProps {
  reader: SpectrogramReader;
  tileIndex: number;
}

export const TileImage = memo(function TileImage({
  reader,
  tileIndex,
}: TileImageProps) {
  const { data: uri } = useQuery({
    queryKey: ['spectrogramTile', reader.fileName, reader.toneRange, tileIndex],
    queryFn: async ({ signal }) =>
      encodeBitmap(await reader.readTile(tileIndex, signal), PALETTE),
    staleTime: Infinity,
    gcTime: RETENTION_MS,
  });
  return uri === undefined ? null : (
    <Image
      source={{ uri }}
      resizeMode="stretch"
      fadeDuration={0}
      style={[styles.tile, { left: tileIndex * TILE_WIDTH }]}
    />
  );
});

const styles = StyleSheet.create({
  tile: { position: 'absolute', width: TILE_WIDTH, height: '100%' },
});
