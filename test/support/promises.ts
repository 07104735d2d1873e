export function rejectOnAbort(signal: AbortSignal) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

/** Resolves to the error that `promise` rejects with, or to null. */
export function captureError(promise: Promise<unknown>) {
  return promise.then(
    () => null,
    error => error,
  );
}
