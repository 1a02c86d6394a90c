import { withTimeout } from './with-timeout';

/**
 * Returns a function that asks for `write` to run. One write is awaited at a time, and one that
 * fails or hangs is tried once more. `write` sends the latest state.
 */
export function createWriteQueue(write: () => Promise<void>): () => void {
  let inFlight = Promise.resolve();
  let isQueued = false;
  let requested = 0;
  let sent = 0;

  async function send(): Promise<void> {
    const version = (sent = requested);
    await write();
    // This write hung and was given up on, and has now landed over a newer one.
    if (version < sent) enqueue();
  }

  function enqueue(): void {
    if (isQueued) return;
    isQueued = true;
    inFlight = inFlight
      .then(() => {
        isQueued = false;
        return withTimeout(send());
      })
      .catch(() => withTimeout(send()))
      // The state in memory is still right, and the next change stores all of it.
      .catch(() => {});
  }

  return () => {
    requested++;
    enqueue();
  };
}
