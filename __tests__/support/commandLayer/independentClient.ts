import net from "node:net";
import RedisParser from "redis-parser";

const toBinaryStrings = (reply) => {
  if (Array.isArray(reply)) {
    return reply.map(toBinaryStrings);
  }
  return Buffer.isBuffer(reply) ? reply.toString("latin1") : reply;
};

/** Connects a client that shares no code with the app. Strings have one character per byte. */
export const connectIndependentClient = ({ host, port }) => {
  const socket = net.connect({ host, port, noDelay: true });
  const pendingRequests = [];
  const parser = new RedisParser({
    returnBuffers: true,
    returnReply: (reply) => pendingRequests.shift().resolve(toBinaryStrings(reply)),
    returnError: (error) => pendingRequests.shift().reject(error),
  });
  socket.on("data", (data) => parser.execute(data));

  return {
    send: (...words: (string | number)[]) =>
      new Promise((resolve, reject) => {
        pendingRequests.push({ resolve, reject });
        const bulkStrings = words.map((word) => `$${String(word).length}\r\n${word}\r\n`);
        socket.write(`*${words.length}\r\n${bulkStrings.join("")}`, "latin1");
      }),
    close: () => void socket.destroy(),
  };
};
