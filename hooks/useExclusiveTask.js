import { useCallback, useRef } from 'react';

/**
 * Returns `runExclusively(task)`, which resolves to the result of the async
 * `task`. While a task runs, further calls do nothing and resolve to false.
 */
export function useExclusiveTask() {
  // State would be stale for a second tap in the same frame.
  const isRunning = useRef(false);

  return useCallback(async task => {
    if (isRunning.current) {
      return false;
    }
    isRunning.current = true;
    try {
      return await task();
    } finally {
      isRunning.current = false;
    }
  }, []);
}
