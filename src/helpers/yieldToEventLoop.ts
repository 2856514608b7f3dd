/** Resolves in a later task, so that input and rendering can run during a long computation. */
export const yieldToEventLoop = (): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, 0));
