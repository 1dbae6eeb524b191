import { useWindowDimensions } from 'react-native';

/** Phones with a home button are shorter than this. */
const MIN_REGULAR_WINDOW_HEIGHT = 700;

/** True where Decode must shrink its parts to leave room for the transcript. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
}
