/** Shares one result among all callers, and runs `load` again after a rejection. */
export function memoizeSuccess<Result>(
  load: () => Promise<Result>,
): () => Promise<Result> {
  let promise: Promise<Result> | null = null;
  return () => {
    promise ??= load().catch(error => {
      promise = null;
      throw error;
    });
    return promise;
  };
}
