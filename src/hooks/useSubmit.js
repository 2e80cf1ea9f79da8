import { useRef, useState } from 'react';

/** Returns [submit, isSubmitting]. submit runs action, and ignores calls while it is running. */
export function useSubmit(action) {
  const isRunningRef = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submit(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsSubmitting(true);
    try {
      await action(...args);
    } finally {
      isRunningRef.current = false;
      setIsSubmitting(false);
    }
  }
  return [submit, isSubmitting];
}
