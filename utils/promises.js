/** Resolves to the value of `promise`, or to null when it rejects or takes longer than `timeoutMs`. */
export function waitForSettlement(promise, timeoutMs) {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    promise.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
}

/** A rejection handler for background work whose failure the player need not see. */
export function ignoreError() {}
