/** Fakes the clock and its timers, and leaves the scheduling that sockets rely on. */
export const installFakeClock = () =>
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
