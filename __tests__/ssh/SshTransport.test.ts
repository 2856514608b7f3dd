import { webcrypto } from "node:crypto";

import {
  type ExchangeScript,
  ScriptedSshPeer,
  generateHostKey,
} from "__tests__/support/ScriptedSshPeer";
import { asBytes } from "helpers/bytes";
import type { SshPrivateKey } from "ssh/keys/importSshPrivateKey";
import { MessageType, encodeMessage } from "ssh/messages";
import { MAX_HELD_PAYLOAD_COUNT, SshTransport } from "ssh/transport/SshTransport";

const PAYLOAD = encodeMessage(MessageType.REQUEST_FAILURE);
let hostKey: SshPrivateKey;

beforeAll(async () => {
  hostKey = await generateHostKey("Ed25519");
});

/** Completes the first exchange with a client whose next `rekeyIfDue` starts another. */
const connectToPeer = async (script: Partial<ExchangeScript> = {}) => {
  const peer = new ScriptedSshPeer();
  const transport = new SshTransport(peer.clientStream, {
    crypto: webcrypto,
    verifyHostKey: async () => undefined,
    rekeyLimits: { byteCount: 0 },
  });
  await Promise.all([transport.connect(), peer.runExchange({ hostKey, ...script })]);
  return { peer, transport };
};

describe("the first key exchange", () => {
  it("skips the packet of a wrong guess", async () => {
    const { peer, transport } = await connectToPeer({ hasWrongGuess: true });
    peer.packets.write(PAYLOAD);
    expect((await transport.receive()).payload).toBe(PAYLOAD);
  });

  it("refuses an X25519 point that makes the shared secret zero", async () => {
    await expect(connectToPeer({ serverPoint: asBytes("\0".repeat(32)) })).rejects.toMatchObject({
      code: "protocolError",
    });
  });

  it("refuses a valid signature from another algorithm than the negotiated one", async () => {
    const connecting = connectToPeer({
      hostKey: await generateHostKey("RSA"),
      offeredAlgorithm: "rsa-sha2-512",
      signingAlgorithm: "rsa-sha2-256",
    });
    await expect(connecting).rejects.toMatchObject({ code: "badHostSignature" });
  });
});

describe("a later key exchange", () => {
  it("refuses another host key", async () => {
    const { peer, transport } = await connectToPeer();
    void peer.runExchange({ hostKey: await generateHostKey("Ed25519") });
    await expect(transport.receive()).rejects.toMatchObject({ code: "hostKeyChanged" });
  });

  it("holds payloads until it completes, and then sends them in order", async () => {
    const { peer, transport } = await connectToPeer();
    const payloads = ["first", "second"].map((text) => asBytes(PAYLOAD + text));
    transport.rekeyIfDue();
    payloads.forEach((payload) => transport.send(payload));
    void transport.receive();
    await peer.runExchange({ hostKey });

    const messages = [await peer.packets.read(), await peer.packets.read()];
    expect(messages.map(({ payload }) => payload)).toEqual(payloads);
  });

  it("fails when payloads accumulate because the server never answers", async () => {
    const { transport } = await connectToPeer();
    transport.rekeyIfDue();
    for (let payloadCount = 0; payloadCount <= MAX_HELD_PAYLOAD_COUNT; payloadCount += 1) {
      transport.send(PAYLOAD);
    }
    await expect(transport.receive()).rejects.toMatchObject({ code: "protocolError" });
  });
});
