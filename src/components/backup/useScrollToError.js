import { useEffect, useRef } from 'react';

/** Returns a scrollRef for a Screen whose first child shows errorMessage. */
export function useScrollToError(errorMessage) {
  const scrollRef = useRef(null);
  useEffect(() => {
    if (errorMessage) scrollRef.current?.scrollTo({ y: 0 });
  }, [errorMessage]);
  return scrollRef;
}
