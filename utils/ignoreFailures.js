/** Awaits file `deletions`. One that fails must not fail the write before it. */
export const ignoreFailures = deletions => Promise.allSettled(deletions);
