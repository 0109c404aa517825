import { yieldToEventLoop } from '../../utils/yieldToEventLoop';

const BATCH_SIZE = 2000;

/** Calls `callback` on every item, and lets the UI render between batches. */
export async function forEachInBatches(items, callback, onProgress) {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    if (start > 0) {
      onProgress?.(start / items.length);
      await yieldToEventLoop();
    }
    items.slice(start, start + BATCH_SIZE).forEach(item => callback(item));
  }
}
