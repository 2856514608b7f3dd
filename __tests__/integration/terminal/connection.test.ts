import { installFakeClock } from "__tests__/support/fakeClock";
import { setUpRedisServer } from "__tests__/support/redisServer";
import { parseCommand, setUpTerminalApp } from "__tests__/support/terminal";
import { waitUntil } from "__tests__/support/waitUntil";
import { COMMAND_TIMEOUT_MS } from "config/limits";
import { type FaultProxy, startFaultProxy } from "dev/servers/faultProxy";
import { ReplyError } from "redis/errors";
import { fetchInfo } from "redis/serverInfo";

describe("the terminal's connection", () => {
  const redis = setUpRedisServer({ serverArguments: ["--lua-time-limit", "20"] });
  const context = setUpTerminalApp();
  let proxy: FaultProxy;
  beforeEach(async () => {
    proxy = await startFaultProxy(redis.server);
  });
  afterEach(() => proxy.stop());

  const sendLine = (line: string) => redis.client.send(parseCommand(line));
  const waitForBlockedClients = (count: number) =>
    waitUntil(
      async () => (await fetchInfo(redis.client)).get("blocked_clients")?.value === String(count),
    );

  it("keeps an open transaction away from the main connection", async () => {
    const terminal = await context.openTerminal(redis.server);
    await terminal.runCommand("MULTI\nSET a 1");

    expect(await terminal.session.getSender(0).send(["DBSIZE"])).toBe(0);
    expect(terminal.getState().connectionState.queuedCommands).toHaveLength(1);
  });

  it.each(["EXEC", "DISCARD", "EXEC extra"])("ends the transaction at %s", async (line) => {
    const terminal = await context.openTerminal(redis.server);
    await terminal.runCommand(`MULTI\n${line}`);

    expect(terminal.getState().connectionState.queuedCommands).toBeUndefined();
    expect(await terminal.runCommand("PING")).toBe("PONG");
  });

  it("keeps a blocking command away from the main connection", async () => {
    const terminal = await context.openTerminal(redis.server);
    const outcome = terminal.runCommand("BLPOP q 0");
    await waitForBlockedClients(1);

    await terminal.session.getSender(0).send(parseCommand("RPUSH q job"));

    expect(await outcome).toBe('1) "q"\n2) "job"');
  });

  it("stops a blocking command on the server too", async () => {
    const terminal = await context.openTerminal(redis.server);
    const outcome = terminal.runCommand("BLPOP q 0");
    await waitForBlockedClients(1);

    terminal.getState().stopCommand();

    expect(await outcome).toBe("stopped");
    await waitForBlockedClients(0);
    expect(await terminal.runCommand("PING")).toBe("PONG");
  });

  it("sends nothing when stopped while the connection opens", async () => {
    const terminal = await context.openTerminal(redis.server);
    const outcome = terminal.runCommand("SET a 1");

    terminal.getState().stopCommand();

    expect(await outcome).toBe("stopped");
    expect(await terminal.runCommand("EXISTS a")).toBe("(integer) 0");
  });

  it("resets only itself when a blocking command times out", async () => {
    const terminal = await context.openTerminal(redis.server);
    installFakeClock();
    const outcome = terminal.runCommand("BLPOP q 0");
    await waitForBlockedClients(1);

    jest.advanceTimersByTime(COMMAND_TIMEOUT_MS);

    expect(await outcome).toBe("blockingTimeout");
    expect(terminal.getStatus().state).toBe("connected");
    expect(await terminal.runCommand("PING")).toBe("PONG");
  });

  it("puts the session in error when another command times out", async () => {
    const terminal = await context.openTerminal(proxy);
    await terminal.runCommand("PING");
    await waitUntil(() => terminal.getStatus().serverDetails);
    installFakeClock();
    proxy.injectFault({ kind: "stall", direction: "reply", afterByteCount: 0 });
    const outcome = terminal.runCommand("SET a 1");
    await waitUntil(() => sendLine("EXISTS a"));

    jest.advanceTimersByTime(COMMAND_TIMEOUT_MS);

    expect(await outcome).toBe("writeOutcomeUnknown");
    expect(terminal.getStatus()).toMatchObject({
      state: "error",
      error: { code: "commandTimeout" },
    });
  });

  it.each(["MULTI", "WATCH a"])("reports a connection that is killed after %s", async (line) => {
    const terminal = await context.openTerminal(redis.server);
    const clientId = (await terminal.runCommand("CLIENT ID"))?.replace("(integer) ", "");
    await terminal.runCommand(line);

    await sendLine(`CLIENT KILL ID ${clientId}`);

    await waitUntil(() => terminal.getOutcomes().at(-1) === "transactionDiscarded");
    expect(await terminal.runCommand("PING")).toBe("PONG");
  });

  it("does not call a transaction discarded when the reply to EXEC is lost", async () => {
    const terminal = await context.openTerminal(proxy);
    await terminal.runCommand("MULTI\nSET a 1");
    proxy.injectFault({ kind: "cut", direction: "reply", afterByteCount: 0 });

    expect(await terminal.runCommand("EXEC")).toBe("writeOutcomeUnknown");
  });

  it("discards the transaction when the header switches the DB", async () => {
    const terminal = await context.openTerminal(redis.server);
    await terminal.runCommand("MULTI\nSET a 1");

    await terminal.session.selectDatabase(2);

    expect(terminal.getOutcomes().at(-1)).toBe("transactionDiscarded");
    expect(await terminal.runCommand("CLIENT INFO")).toContain(" db=2 ");
  });

  it("moves the whole session to the DB of a typed SELECT", async () => {
    const terminal = await context.openTerminal(redis.server);
    await terminal.runCommand("SELECT 3\nSET a 1");

    expect(terminal.getStatus().currentDb).toBe(3);
    expect(await terminal.session.getSender(3).send(["DBSIZE"])).toBe(1);
  });

  it("keeps the DB when the server rejects SELECT", async () => {
    const terminal = await context.openTerminal(redis.server);

    expect(await terminal.runCommand("SELECT 99")).toContain("out of range");
    expect(terminal.getStatus().currentDb).toBe(0);
  });

  it.each(["QUIT", "RESET"])("has the saved user and the header's DB after %s", async (line) => {
    await sendLine("ACL SETUSER saved on nopass ~* +@all");
    const terminal = await context.openTerminal({ ...redis.server, username: "saved", dbIndex: 4 });
    await terminal.runCommand("PING");

    expect(await terminal.runCommand(line)).toBe("connectionReset");
    expect(await terminal.runCommand("CLIENT INFO")).toMatch(/ db=4 .* user=saved /);
  });

  it("reports that a typed login ends with the connection", async () => {
    await sendLine("ACL SETUSER guest on nopass +@all");
    const terminal = await context.openTerminal(redis.server);
    await terminal.runCommand("AUTH guest any");

    expect(await terminal.runCommand("QUIT")).toBe("loginReset");
  });

  it("prints a wrong typed login and stays connected", async () => {
    const terminal = await context.openTerminal(redis.server);

    expect(await terminal.runCommand("AUTH nobody wrong")).toMatch(/^\(error\) WRONGPASS/);
    expect(terminal.getStatus().state).toBe("connected");
  });

  it("keeps the scrollback and the draft across a lost connection", async () => {
    const terminal = await context.openTerminal(proxy);
    await terminal.runCommand("PING");
    proxy.cutConnections();
    await waitUntil(() => terminal.getStatus().state === "error");
    await terminal.runCommand("ECHO later");

    await terminal.session.connect();
    await terminal.getState().submitDraft();

    expect(terminal.getOutcomes()).toEqual(["PONG", '"later"']);
  });

  it("kills a looping script from a session that opened on DB 5 of the busy server", async () => {
    const scriptClient = await redis.server.connectClient();
    const scriptReplies = scriptClient.pipeline([parseCommand("EVAL 'while true do end' 0")]);
    await waitUntil(
      async () => (await redis.client.pipeline([["DBSIZE"]]))[0] instanceof ReplyError,
    );
    const terminal = await context.openTerminal({ ...redis.server, dbIndex: 5 });

    await terminal.runCommand("GET a");
    await terminal.runCommand("SCRIPT KILL");
    await scriptReplies;
    await terminal.runCommand("CLIENT INFO");

    expect(terminal.getOutcomes()).toEqual([
      expect.stringContaining("BUSY"),
      "OK",
      expect.stringContaining(" db=5 "),
    ]);
  });
});
