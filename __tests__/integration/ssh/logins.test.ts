import { setUpRedisServer } from "__tests__/support/redisServer";
import { useFakeClock } from "__tests__/support/ssh";
import { getSshSettings, getStatus, setUpSshApp } from "__tests__/support/sshSessions";
import { CONNECT_TIMEOUT_MS } from "config/limits";
import {
  type LoginScript,
  ONE_TIME_CODE,
  SSH_PASSWORD,
  requireAnswers,
  requireKeyThen,
  requirePassword,
  startScriptedSshServer,
} from "dev/servers/scriptedSshServer";
import { generateSshKey } from "dev/servers/sshKeys";

const redis = setUpRedisServer();
const context = setUpSshApp();
const { stopAfterTest, waitForPrompt, trustServer } = context;
const hostKey = generateSshKey();
const PASSWORD_ROUND: [string, string] = ["Password: ", SSH_PASSWORD];
const CODE_ROUND: [string, string] = ["Verification code: ", ONE_TIME_CODE];

/** Connects with `password`, or with the key when there is none. Resolves with the final status. */
const logIn = async (script: LoginScript, password?: string) => {
  const server = stopAfterTest(await startScriptedSshServer(script, { hostKey }));
  await trustServer(server);
  const settings = { ...redis.server, ...getSshSettings(server, password ? "password" : "key") };
  return getStatus(
    await context.app.openSession(settings, password ? { ssh: password } : context.keySecrets),
  );
};

describe.each([
  ["the password method", requirePassword],
  ["keyboard-interactive", requireAnswers(PASSWORD_ROUND)],
])("a saved password through %s", (_, script) => {
  it("logs in without a prompt", async () => {
    expect((await logIn(script, SSH_PASSWORD)).state).toBe("connected");
  });

  it("is reported when it is wrong", async () => {
    expect((await logIn(script, "wrong")).error).toMatchObject({ code: "passwordRejected" });
  });
});

describe("a saved password", () => {
  it("answers the password prompt and leaves the code to the user", async () => {
    const loggingIn = logIn(requireAnswers(PASSWORD_ROUND, CODE_ROUND), SSH_PASSWORD);
    const prompt = await waitForPrompt("challenge");
    expect(prompt.question.prompts).toEqual([{ text: "Verification code:", isSecret: true }]);
    prompt.submit([ONE_TIME_CODE]);
    expect((await loggingIn).state).toBe("connected");
  });

  it("is not given as a one-time password", async () => {
    const loggingIn = logIn(requireAnswers(["One-time password: ", ONE_TIME_CODE]), SSH_PASSWORD);
    (await waitForPrompt("challenge")).submit([ONE_TIME_CODE]);
    expect((await loggingIn).state).toBe("connected");
  });

  it("is reported when it has expired", async () => {
    const requireChange: LoginScript = (request) =>
      request.method === "password"
        ? request.requestChange("Expired", () => undefined)
        : request.reject();
    expect((await logIn(requireChange, SSH_PASSWORD)).error).toMatchObject({
      code: "passwordExpired",
    });
  });
});

describe("a code after the key", () => {
  const script = requireKeyThen("keyboard-interactive", requireAnswers(CODE_ROUND));

  it("logs in and stores no answer", async () => {
    const loggingIn = logIn(script);
    (await waitForPrompt("challenge")).submit([ONE_TIME_CODE]);
    expect((await loggingIn).state).toBe("connected");

    for (const store of [context.app.device.storage, context.app.device.secrets]) {
      const values = await Promise.all((await store.listKeys()).map(store.get));
      expect(values.join()).not.toContain(ONE_TIME_CODE);
    }
  });

  it("is reported when it is wrong", async () => {
    const loggingIn = logIn(script);
    (await waitForPrompt("challenge")).submit(["000000"]);
    expect((await loggingIn).error).toMatchObject({ code: "answerRejected" });
  });

  it("ends the login when the user cancels", async () => {
    const loggingIn = logIn(script);
    (await waitForPrompt("challenge")).decline();
    expect((await loggingIn).error).toMatchObject({ code: "loginCancelled" });
  });

  it("is not subject to the connect timeout", async () => {
    useFakeClock();
    const loggingIn = logIn(script);
    const prompt = await waitForPrompt("challenge");
    await jest.advanceTimersByTimeAsync(1.4 * CONNECT_TIMEOUT_MS);
    prompt.submit([ONE_TIME_CODE]);
    expect((await loggingIn).state).toBe("connected");
  });
});

it("asks for a password that the server requires after the key", async () => {
  const loggingIn = logIn(requireKeyThen("password", requirePassword));
  (await waitForPrompt("challenge")).submit([SSH_PASSWORD]);
  expect((await loggingIn).state).toBe("connected");
});

it("escapes control characters in a prompt", async () => {
  void logIn(
    requireKeyThen("keyboard-interactive", requireAnswers(["\x1b[2JCode\u202e", ONE_TIME_CODE])),
  );
  expect((await waitForPrompt("challenge")).question.prompts[0].text).toBe(
    "\\x1b[2JCode\\xe2\\x80\\xae",
  );
});

it("names the server's methods when none is supported", async () => {
  expect((await logIn((request) => request.reject(["hostbased"]))).error).toMatchObject({
    code: "unsupportedLoginMethod",
    details: { methods: "hostbased" },
  });
});
