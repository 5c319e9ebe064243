/** For a mutation's `initiate`: keeps its result out of the state. */
export const UNTRACKED = { track: false };

/** For a query's `initiate`: sends one request, also when the result is cached. */
export const FETCH_ONCE = { forceRefetch: true, subscribe: false };
