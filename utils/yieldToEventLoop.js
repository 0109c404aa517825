/** Lets pending touches and renders run between two slices of long work. */
export function yieldToEventLoop() {
  // React Native runs setImmediate as a microtask, which would not yield.
  return new Promise(resolve => setTimeout(resolve, 0));
}
