import { setUpHeadlessApp } from "__tests__/support/headlessApp";
import { showKey } from "__tests__/support/keyDetail";
import { setUpRedisServer } from "__tests__/support/redisServer";
import { runLine } from "__tests__/support/runLine";
import { waitUntil } from "__tests__/support/waitUntil";
import { hasErrorCode } from "helpers/AppError";
import { asBytes } from "helpers/bytes";
import { ReplyError } from "redis/errors";

const redis = setUpRedisServer({ serverArguments: ["--lua-time-limit", "10"] });
const app = setUpHeadlessApp();

const LIBRARY =
  "#!lua name=loops\nredis.register_function('loop', function() while true do end end)";

const sendPing = async () => (await redis.client.pipeline([["PING"]]))[0];
const waitForBusy = () => waitUntil(async () => hasErrorCode(await sendPing(), "busy"));

it("saves an edit after it has stopped the script that blocked the server", async () => {
  await runLine(redis.client, "SET key old");
  const { stores, openKey, createEdit } = await showKey(await app.openSession(redis.server));
  const scriptClient = await redis.server.connectClient();
  const script = runLine(scriptClient, "EVAL", "while true do end", 0).catch(() => undefined);
  await waitForBusy();
  const busyError = await openKey.saveValue(createEdit("new")).catch((thrown) => thrown);

  await stores.keyDetail.getState().killScript(busyError);
  await script;
  await openKey.saveValue(createEdit("new"));
  expect(await runLine(redis.client, "GET key")).toBe("new");
});

it("stops a function, or a script on a server without functions", async () => {
  const { keyDetail } = await app.openSession(redis.server);
  const loadReply = await runLine(redis.client, "FUNCTION LOAD", LIBRARY).catch((thrown) => thrown);
  const scriptClient = await redis.server.connectClient();
  const call = (
    hasErrorCode(loadReply, "unknownCommand")
      ? runLine(scriptClient, "EVAL", "while true do end", 0)
      : runLine(scriptClient, "FCALL loop 0")
  ).catch((thrown) => thrown);
  await waitForBusy();

  await keyDetail.getState().killScript((await sendPing()) as ReplyError);
  expect((await call).message).toContain("killed");
});

it("accepts a request to stop a script that has already ended", async () => {
  const { keyDetail } = await app.openSession(redis.server);
  const busyError = new ReplyError(asBytes("BUSY You can only call SCRIPT KILL"));
  await expect(keyDetail.getState().killScript(busyError)).resolves.toBeUndefined();
});
