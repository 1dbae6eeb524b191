import {
  CallsignChips,
  type CallsignChipsProps,
} from '@/components/transcript/CallsignChips';
import { useDecoder } from '@/hooks/decode/useDecoder';

export function LiveCallsignChips(
  props: Pick<CallsignChipsProps, 'header' | 'onPress'>,
) {
  const calls = useDecoder((state) => state.chipCalls);
  return <CallsignChips calls={calls} {...props} />;
}
