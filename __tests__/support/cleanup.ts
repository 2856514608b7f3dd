type Stoppable = { stop: () => unknown };

/** Returns a function that registers a resource to be stopped after the current test. */
export const setUpCleanup = () => {
  const resources: Stoppable[] = [];
  afterEach(async () => {
    jest.useRealTimers();
    for (const resource of resources.splice(0).reverse()) {
      await resource.stop();
    }
  });
  return <Resource extends Stoppable>(resource: Resource): Resource => {
    resources.push(resource);
    return resource;
  };
};
