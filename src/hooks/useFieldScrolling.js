import { useRef } from 'react';

import { SPACING } from '../theme';

/** Scrolls a form to a field by name. trackField(name) is the onLayout handler of that field. */
export function useFieldScrolling() {
  const scrollRef = useRef(null);
  const offsetsRef = useRef({});
  return {
    scrollRef,
    trackField: (name) => (event) => {
      offsetsRef.current[name] = event.nativeEvent.layout.y;
    },
    scrollToField(name) {
      scrollRef.current?.scrollTo({ y: Math.max(0, (offsetsRef.current[name] ?? 0) - SPACING.lg) });
    },
  };
}
