import { renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { usePlotScroll } from './usePlotScroll';

test.each([
  [1000, []],
  [60_000, [[{ x: 3576, animated: false }]]],
])(
  'a plot whose first word is at %i ms opens with that word in view',
  (firstWordMs, expectedCalls) => {
    const playback = createStore(() => ({ positionMs: 0 }));
    const { result } = renderHook(() => usePlotScroll(playback, firstWordMs));
    const { scrollRef, scrollProps } = result.current;
    scrollRef.current = { scrollTo: jest.fn() };

    scrollProps.onLayout({ nativeEvent: { layout: { width: 300 } } });

    expect(scrollRef.current.scrollTo.mock.calls).toEqual(expectedCalls);
  },
);
