/**
 * Returns a function that calls `write` at once, or after the write in flight. All requests made
 * during one write share the next one, and resolve with its result. `write` must not reject.
 */
export function createWriteQueue<Result>(write: () => Promise<Result>): () => Promise<Result> {
  let activeWrite: Promise<Result> | null = null;
  let queuedWrite: Promise<Result> | null = null;

  function requestWrite(): Promise<Result> {
    if (activeWrite === null) {
      activeWrite = write().finally(() => {
        activeWrite = null;
      });
      return activeWrite;
    }
    queuedWrite ??= activeWrite.then(() => {
      queuedWrite = null;
      return requestWrite();
    });
    return queuedWrite;
  }

  return requestWrite;
}
