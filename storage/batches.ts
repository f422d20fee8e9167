/** Receives the completed fraction of a long operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export function splitIntoBatches<T>(elements: readonly T[], batchSize: number): T[][] {
  return Array.from({ length: Math.ceil(elements.length / batchSize) }, (_, index) =>
    elements.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/**
 * Lets the app paint and handle input.
 * The write path must not use it: Android stops timers in the background.
 */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
