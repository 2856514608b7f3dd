import type { SocketAdapter } from "adapters/DeviceAdapters";
import { createFakeRedis } from "dev/fakeRedis";
import { type HeadlessApp, startHeadlessApp } from "dev/headlessApp";

/** Returns an in-memory server, and sockets that reach it at any address. */
export const createFakeServer = (options?: Parameters<typeof createFakeRedis>[0]) => {
  const fakeRedis = createFakeRedis(options);
  const sockets: SocketAdapter = {
    connect: () => Promise.resolve(fakeRedis.connect()),
    startTls: (stream) => Promise.resolve(stream),
  };
  return { fakeRedis, sockets };
};

/** Starts a fresh app, on real sockets, for each test of the enclosing `describe` block. */
export const setUpHeadlessApp = () => {
  const app = {} as HeadlessApp;
  beforeEach(() => void Object.assign(app, startHeadlessApp()));
  afterEach(() => {
    app.stop();
    jest.useRealTimers();
  });
  return app;
};
