import { setUpRedisServer } from "__tests__/support/redisServer";
import {
  type TerminalDriver,
  createTerminalDriver,
  parseCommand,
  setUpTerminalApp,
} from "__tests__/support/terminal";
import { waitUntil } from "__tests__/support/waitUntil";
import { startHeadlessApp } from "dev/headlessApp";
import { REDIS_PASSWORD } from "dev/testLogins";

const redis = setUpRedisServer();
const context = setUpTerminalApp();
let terminal: TerminalDriver;

const getStoredText = () => JSON.stringify([...context.app.device.storage.entries]);
const getHistoryCommands = () => terminal.getHistory().map((entry) => entry.command);

/** Runs each of `lines`, and resolves once the history holds them. */
const runAndStore = async (...lines: string[]) => {
  for (const line of lines) {
    await terminal.runCommand(line);
  }
  await terminal.history.getEntries(terminal.session.connection.id).getState().load();
};

beforeEach(async () => {
  terminal = await context.openTerminal(redis.server);
});

describe("history", () => {
  it("stores each command with its outcome, newest first", async () => {
    await runAndStore("SET a x", "INCR a");

    expect(terminal.getHistory()).toMatchObject([
      { command: "INCR a", ok: false },
      { command: "SET a x", ok: true },
    ]);
  });

  it("is separate for each connection", async () => {
    await runAndStore("PING");
    terminal = await context.openTerminal(redis.server);
    await runAndStore("TIME");

    expect(getHistoryCommands()).toEqual(["TIME"]);
  });

  it("steps back through commands and forward to the typed text", async () => {
    await runAndStore("ECHO 1", "ECHO 2");
    terminal.getState().setDraft("GET");

    const texts = (["older", "older", "older", "newer", "newer", "newer"] as const).map(
      (direction) => {
        terminal.getState().recallCommand(direction);
        return terminal.getState().draft.text;
      },
    );

    expect(texts).toEqual(["ECHO 2", "ECHO 1", "ECHO 1", "ECHO 2", "GET", "GET"]);
  });

  it("is trimmed when the limit is lowered, also for a connection that is not open", async () => {
    await runAndStore("ECHO older", "ECHO newer");
    context.app.stop();
    Object.assign(context.app, startHeadlessApp(undefined, context.app.device));

    await context.app.stores.settings.getState().update((value) => ({ ...value, historyLimit: 1 }));

    await waitUntil(() => !getStoredText().includes("ECHO older"));
    expect(getStoredText()).toContain("ECHO newer");
  });

  it("is deleted with its connection, even while a command is running", async () => {
    await runAndStore("PING");
    const finished = terminal.runCommand("BLPOP q 0");

    await context.app.stores.deleteConnection(terminal.session.connection.id);
    await finished;
    await runAndStore();

    expect(getStoredText()).not.toContain("history.v1");
  });

  it("saves commands again after a damaged record is cleared", async () => {
    const { id } = await context.app.addConnection(redis.server);
    context.app.device.storage.entries.set(`conn.${id}.history.v1`, "{");
    terminal = createTerminalDriver(await context.app.connect(id));

    await terminal.history.clearEntries(id);
    await runAndStore("PING");

    expect(getHistoryCommands()).toEqual(["PING"]);
  });

  it("reports a storage failure once, and commands still run", async () => {
    context.app.device.storage.isFailing = true;
    await runAndStore("ECHO 1");
    await runAndStore("ECHO 2");

    expect(terminal.getOutcomes()).toEqual(['"1"', "historyNotSaved", '"2"']);
  });
});

describe("secrets", () => {
  afterEach(() => redis.client.send(parseCommand('CONFIG SET requirepass ""')));

  it.each([
    "AUTH SECRET",
    "AUTHSECRET",
    "HELLO 2 AUTH u SECRET",
    "HELLO 2 AUTH u part SECRET",
    "HELLO 3 AUTH u SECRET",
    "ACL SETUSER u >SECRET",
    "ACL SETUSER v <SECRET",
    "ACL SETUSER v >part SECRET",
    "CONFIG SET requirepass SECRET",
    "CONFIG SET requirepass part SECRET more",
    "CONFIG SET requirepass SECRET\nCONFIG GET requirepass",
    "MULTI\nCONFIG SET requirepass SECRET\nCONFIG GET *pass\nACL SETUSER v <SECRET\nEXEC",
    "MIGRATE 127.0.0.1 PORT missing 0 10 AUTH SECRET",
    "ATUH SECRET",
    "HELLO 2 u SECRET",
    'ACL SETUSER u "on >SECRET ~*"',
    "ACL SETUSER u\u00a0>SECRET",
    "CONFIG SET requirepass=SECRET",
    "CONFIG\u00a0SET\u00a0requirepass\u00a0SECRET",
    "CONFIG SET requirepass\u00a0SECRET",
    "ACL SETUSER u “>SECRET x”",
    "CONFGI SET requirepass SECRET",
    'PING\nAUTH "SECRET',
  ])("keeps the secret of %j out of the history, the scrollback and the export", async (input) => {
    await context.disableConfirmation();
    await runAndStore(
      "PING",
      input.replaceAll("SECRET", REDIS_PASSWORD).replace("PORT", String(redis.server.port)),
    );
    const { entries, shareEntries } = terminal.getState();
    await shareEntries(entries);

    const exportedText = context.app.device.sharedFiles[0]?.text;
    expect(exportedText).toContain("> PING\nPONG");
    expect(getStoredText() + JSON.stringify(entries) + exportedText).not.toContain(REDIS_PASSWORD);
  });

  it("does not send the mask of a recalled command as a password", async () => {
    await context.disableConfirmation();
    await runAndStore(`CONFIG SET requirepass ${REDIS_PASSWORD}`);

    terminal.getState().recallCommand("older");
    await terminal.getState().submitDraft();

    expect(await redis.client.send(parseCommand("CONFIG GET requirepass"))).toEqual([
      "requirepass",
      REDIS_PASSWORD,
    ]);
  });
});
