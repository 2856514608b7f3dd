import http from "node:http";
import WebSocket from "ws";

import { createProxiedSockets } from "dev/adapters/browserSockets";
import { SOCKET_PROXY_PATH } from "dev/preview/socketProtocol";
import { attachSocketProxy } from "dev/preview/socketProxy";
import { LOOPBACK_HOST, listenOnLoopback } from "dev/servers/processes";

/** Runs the preview's proxy for the enclosing `describe` block. `sockets` connects through it. */
export const setUpSocketProxy = () => {
  const httpServer = http.createServer();
  let proxyHost = "";
  const getOrigin = () => `http://${proxyHost}`;
  const openWebSocket = (origin: string | undefined) =>
    new WebSocket(`ws://${proxyHost}${SOCKET_PROXY_PATH}`, { origin });

  beforeAll(async () => {
    proxyHost = `${LOOPBACK_HOST}:${await listenOnLoopback(httpServer)}`;
    attachSocketProxy(httpServer, getOrigin());
  });
  afterAll(() => new Promise((resolve) => httpServer.close(resolve)));

  return {
    getOrigin,
    openWebSocket,
    sockets: createProxiedSockets(() => openWebSocket(getOrigin()) as never),
  };
};
