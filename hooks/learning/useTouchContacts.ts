import { useRef, useState } from 'react';
import {
  useWindowDimensions,
  type GestureResponderEvent,
  type GestureResponderHandlers,
} from 'react-native';
import { shallow } from 'zustand/shallow';

import {
  OPEN_CONTACTS,
  type Contacts,
  type Element,
} from '@/core/learning/keying/IambicKeyer';

/**
 * Turns the touches on a full-width pad into contacts. Both halves share one
 * responder, because Android sends every finger to the view that got the first.
 */
export function useTouchContacts(
  [leftElement, rightElement]: readonly Element[],
  onChange: (contacts: Contacts, touchMs: number) => void,
): { contacts: Contacts; handlers: GestureResponderHandlers } {
  const { width } = useWindowDimensions();
  const [contacts, setContacts] = useState(OPEN_CONTACTS);
  const elementsByTouchRef = useRef(new Map<string | number, Element>());

  function reportContacts({ nativeEvent }: GestureResponderEvent): void {
    const elements = [...elementsByTouchRef.current.values()];
    const next = {
      dit: elements.includes('dit'),
      dah: elements.includes('dah'),
    };
    onChange(next, nativeEvent.timestamp);
    setContacts((previous) => (shallow(previous, next) ? previous : next));
  }

  function handleTouchDown(event: GestureResponderEvent): void {
    for (const { identifier, pageX } of event.nativeEvent.changedTouches) {
      const element = pageX < width / 2 ? leftElement : rightElement;
      elementsByTouchRef.current.set(identifier, element ?? leftElement);
    }
    reportContacts(event);
  }

  function releaseAll(event: GestureResponderEvent): void {
    elementsByTouchRef.current.clear();
    reportContacts(event);
  }

  return {
    contacts,
    handlers: {
      onStartShouldSetResponder: () => true,
      // True keeps a native scroll or swipe from taking the touch.
      onResponderGrant: () => true,
      onResponderTerminationRequest: () => false,
      onResponderStart: handleTouchDown,
      onResponderEnd(event) {
        for (const { identifier } of event.nativeEvent.changedTouches) {
          elementsByTouchRef.current.delete(identifier);
        }
        reportContacts(event);
      },
      onResponderRelease: releaseAll,
      onResponderTerminate: releaseAll,
    },
  };
}
