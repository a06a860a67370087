import { useEffect, useRef } from 'react';

/** Returns a function that runs `callback` when the component unmounts, or at once if it already has. */
export function useDeferUntilUnmount(): (callback: () => void) => void {
  const callbacksRef = useRef<(() => void)[] | null>(null);

  useEffect(() => {
    const callbacks: (() => void)[] = [];
    callbacksRef.current = callbacks;
    return () => {
      callbacksRef.current = null;
      callbacks.forEach(callback => callback());
    };
  }, []);

  return callback =>
    callbacksRef.current ? callbacksRef.current.push(callback) : callback();
}
