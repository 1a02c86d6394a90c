const STORAGE_TIMEOUT_MS = 2000;

/** Rejects when storage takes too long. The work itself goes on, and may still finish later. */
export function withTimeout(work: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('Storage did not answer')), STORAGE_TIMEOUT_MS);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
