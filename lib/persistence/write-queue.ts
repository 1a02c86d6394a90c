/**
 * Returns a function that asks for `write` to run. One write is in flight at a time and a failed
 * one is tried once more. `write` sends the latest state, so an older one can never land last.
 */
export function createWriteQueue(write: () => Promise<void>): () => void {
  let inFlight = Promise.resolve();
  let queued = false;

  function run(): Promise<void> {
    queued = false;
    return write();
  }

  return () => {
    if (queued) return;
    queued = true;
    inFlight = inFlight
      .then(run)
      .catch(write)
      // The state in memory is still right, and the next change stores all of it.
      .catch(() => {});
  };
}
