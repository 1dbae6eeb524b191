import { Button } from '@/components/Button';
import { LevelBar } from '@/components/decode/LevelBar';
import { useDecoder } from '@/hooks/decode/useDecoder';
import { useStores } from '@/hooks/useStores';

/** The live level beside the manual sliders, which needs a running session. */
export function LevelPreview() {
  const { decoder } = useStores();
  const isIdle = useDecoder((state) => state.status === 'idle');
  return (
    <>
      <LevelBar />
      {isIdle && (
        <Button
          label="Start decoding to see the level"
          variant="outline"
          size="small"
          onPress={decoder.getState().start}
        />
      )}
    </>
  );
}
