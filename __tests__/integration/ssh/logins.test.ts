import { installFakeClock } from "__tests__/support/fakeClock";
import { setUpRedisServer } from "__tests__/support/redisServer";
import { getSshSettings, getStatus, setUpSshApp } from "__tests__/support/sshSessions";
import { CONNECT_TIMEOUT_MS } from "config/limits";
import {
  type LoginScript,
  ONE_TIME_CODE,
  SSH_PASSWORD,
  requireAnswers,
  requireInOrder,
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

  it.each(["One-time password: ", "TOTP password: ", "Password & verification code: "])(
    "is not sent to the prompt %j",
    async (prompt) => {
      const loggingIn = logIn(requireAnswers([prompt, ONE_TIME_CODE]), SSH_PASSWORD);
      (await waitForPrompt("challenge")).submit([ONE_TIME_CODE]);
      expect((await loggingIn).state).toBe("connected");
    },
  );

  it("answers a password prompt whatever the host's name is", async () => {
    const script = requireAnswers(["Password for deploy@new-codebase: ", SSH_PASSWORD]);
    expect((await logIn(script, SSH_PASSWORD)).state).toBe("connected");
  });

  it("is not sent to a server that accepts only keys", async () => {
    const requestedMethods: string[] = [];
    await logIn((request) => {
      requestedMethods.push(request.method);
      request.reject(["publickey"]);
    }, SSH_PASSWORD);
    expect(requestedMethods).toEqual(["none"]);
  });

  it("is sent only once when it is wrong and the server has both methods", async () => {
    const answers: string[] = [];
    await logIn((request) => {
      const rejectAnswers = (...received: string[]) => {
        answers.push(...received);
        request.reject(["password", "keyboard-interactive"]);
      };
      if (request.method === "keyboard-interactive") {
        request.prompt([{ prompt: "Password: ", echo: false }], (all) => rejectAnswers(...all));
      } else if (request.method === "password") {
        rejectAnswers(request.password);
      } else {
        rejectAnswers();
      }
    }, "wrong");
    expect(answers).toEqual(["wrong"]);
  });

  it("uses the password method when keyboard-interactive fails without a prompt", async () => {
    const script: LoginScript = (request) =>
      request.method === "password"
        ? requirePassword(request)
        : request.reject(["password", "keyboard-interactive"]);
    expect((await logIn(script, SSH_PASSWORD)).state).toBe("connected");
  });

  it("is used after a code that the server requires first", async () => {
    const script = requireInOrder(requireAnswers(CODE_ROUND), "password", requirePassword);
    const loggingIn = logIn(script, SSH_PASSWORD);
    (await waitForPrompt("challenge")).submit([ONE_TIME_CODE]);
    expect((await loggingIn).state).toBe("connected");
  });

  it("is reported when it has expired", async () => {
    const requireChange: LoginScript = (request) =>
      request.method === "password"
        ? request.requestChange("Expired", () => undefined)
        : request.reject(["password"]);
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
    installFakeClock();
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

describe.each([
  ["a code", requireAnswers(CODE_ROUND), ONE_TIME_CODE],
  ["a password", requirePassword, SSH_PASSWORD],
])("%s before the key", (_, firstFactor, answer) => {
  it("is asked for, and the key then completes the login", async () => {
    const acceptKey: LoginScript = (request) =>
      request.method === "publickey" ? request.accept() : request.reject(["publickey"]);
    const loggingIn = logIn(requireInOrder(firstFactor, "publickey", acceptKey));
    (await waitForPrompt("challenge")).submit([answer]);
    expect((await loggingIn).state).toBe("connected");
  });

  it("does not hide that the key is then refused", async () => {
    const rejectKey: LoginScript = (request) => request.reject(["publickey"]);
    const loggingIn = logIn(requireInOrder(firstFactor, "publickey", rejectKey));
    (await waitForPrompt("challenge")).submit([answer]);
    expect((await loggingIn).error).toMatchObject({ code: "keyRejected" });
  });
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
