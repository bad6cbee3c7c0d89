import {useEffect, useRef} from 'react';

interface Cancellation {
  /** Returns the signal of a new task. */
  createSignal(): AbortSignal;
  cancelTask(): void;
}

/** Aborts the latest task on request, and when the screen closes. */
export function useCancellation(): Cancellation {
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    createSignal() {
      controllerRef.current = new AbortController();
      return controllerRef.current.signal;
    },
    cancelTask: () => controllerRef.current?.abort(),
  };
}
