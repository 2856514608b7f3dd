import { setUpRedisServer } from "__tests__/support/redisServer";
import { type TerminalDriver, parseCommand, setUpTerminalApp } from "__tests__/support/terminal";
import { waitUntil } from "__tests__/support/waitUntil";
import { MAX_VALUE_LENGTH, MEGABYTE } from "config/limits";
import { REDIS_PASSWORD } from "dev/testLogins";
import { getSuggestions } from "redis/cli/suggest";
import { fetchInfo } from "redis/serverInfo";
import { MAX_SCROLLBACK_LENGTH } from "services/terminal/scrollback";

const redis = setUpRedisServer();
const context = setUpTerminalApp();
let terminal: TerminalDriver;

const sendLine = (line: string) => redis.client.send(parseCommand(line));

beforeEach(async () => {
  terminal = await context.openTerminal(redis.server);
});

describe("dangerous commands", () => {
  /** Starts `input`, and resolves once it waits for a confirmation. */
  const requestConfirmation = async (input: string) => {
    const finished = terminal.runCommand(input);
    await waitUntil(() => terminal.getState().confirmation);
    return { ...terminal.getState().confirmation!, finished };
  };

  beforeEach(() => sendLine("SET a 1"));

  it("runs the command after confirmation", async () => {
    const { answer, finished } = await requestConfirmation("FLUSHDB");
    answer(true);

    expect(await finished).toBe("OK");
    expect(await sendLine("DBSIZE")).toBe(0);
  });

  it("keeps the keys and the draft after Cancel", async () => {
    const { answer, finished } = await requestConfirmation('"flush\\x64b"');
    answer(false);
    await finished;

    expect(await sendLine("DBSIZE")).toBe(1);
    expect(terminal.getState().draft.text).toBe('"flush\\x64b"');
  });

  it("names the DB that an earlier pasted line selected", async () => {
    expect((await requestConfirmation("SELECT 3\nFLUSHDB")).databaseIndex).toBe(3);
  });

  it("withdraws the confirmation when the DB changes", async () => {
    await terminal.runCommand("SELECT 3");
    const { answer, finished } = await requestConfirmation("FLUSHDB");

    await terminal.session.selectDatabase(0);
    answer(true);
    await finished;

    expect(await sendLine("DBSIZE")).toBe(1);
  });

  it("asks again for Run again", async () => {
    void terminal.getState().runAgain("FLUSHALL");
    expect(terminal.getState().confirmation?.danger.effect).toBe("flushAll");
  });

  it("does not ask when confirmDangerous is off", async () => {
    await context.disableConfirmation();
    expect(await terminal.runCommand("FLUSHDB")).toBe("OK");
  });
});

describe("refused commands", () => {
  it.each(["HELLO 3", "CLIENT REPLY OFF", "SYNC", "PSUBSCRIBE *", "MONITOR"])(
    "leaves the connection usable after %s",
    async (line) => {
      await terminal.runCommand(line);
      expect(terminal.getState().entries[0]?.error).toMatchObject({ domain: "terminal" });
      expect(await terminal.runCommand("GET missing")).toBe("(nil)");
    },
  );

  it("keeps the transaction open after refusing SELECT", async () => {
    expect(await terminal.runCommand("MULTI\nSELECT 1")).toBe("selectInTransaction");
    expect(await terminal.runCommand("PING\nEXEC")).toBe("1) PONG");
  });

  it("refuses a write on a read-only connection without asking for confirmation", async () => {
    await sendLine("SET a 1");
    const readOnlyTerminal = await context.openTerminal({ ...redis.server, isReadOnly: true });

    expect(await readOnlyTerminal.runCommand("FLUSHDB")).toBe("readOnly");
    expect(await readOnlyTerminal.runCommand("GET a")).toBe('"1"');
  });

  it("sends nothing when any line has typographic quotes", async () => {
    await terminal.runCommand("SET a 1\nSET k “a b”");

    expect(terminal.getState().inputError).toEqual({ code: "typographicQuotes", lineNumber: 2 });
    expect(await sendLine("DBSIZE")).toBe(0);
  });
});

describe("several lines", () => {
  it("runs nothing before the preview is accepted", async () => {
    terminal.getState().setDraft("SET a 1\nSET b 2");
    await terminal.getState().submitDraft();

    expect(terminal.getState().previewLines).toHaveLength(2);
    expect(await sendLine("DBSIZE")).toBe(0);
  });

  it("stops at the first error and returns the rest to the input", async () => {
    await terminal.runCommand("SET a x\nINCR a\nSET b 1\nSET c 1");

    expect(terminal.getOutcomes()).toEqual([
      "OK",
      expect.stringContaining("(error)"),
      "linesSkipped",
    ]);
    expect(terminal.getState().draft.text).toBe("SET b 1\nSET c 1");
  });

  it("returns a skipped line with its secret and the arguments after it", async () => {
    const skippedLine = `ACL SETUSER app >${REDIS_PASSWORD} ~app:*`;
    await terminal.runCommand(`PING\r\n\r\nINCR\r\n${skippedLine}`);

    expect(terminal.getState().draft.text).toBe(skippedLine);
  });

  it("keeps both the skipped lines and the text typed during the run", async () => {
    terminal.getState().setDraft("INCR\nSET a 1");
    await terminal.getState().submitDraft();
    const finished = terminal.getState().runPreview();

    terminal.getState().setDraft("GET a");
    await finished;

    expect(terminal.getState().draft.text).toBe("SET a 1\nGET a");
  });

  it("runs no previewed line outside a transaction that was discarded meanwhile", async () => {
    const clientId = (await terminal.runCommand("CLIENT ID"))?.replace("(integer) ", "");
    await terminal.runCommand("MULTI");
    terminal.getState().setDraft("SET a 1\nEXEC");
    await terminal.getState().submitDraft();

    await sendLine(`CLIENT KILL ID ${clientId}`);
    await waitUntil(() => terminal.getOutcomes().includes("transactionDiscarded"));
    await terminal.getState().runPreview();

    expect(await sendLine("DBSIZE")).toBe(0);
  });

  it("sends no later line to a DB that the header selected meanwhile", async () => {
    const finished = terminal.runCommand("BLPOP q 0\nSET a 1");
    await waitUntil(
      async () => (await fetchInfo(redis.client)).get("blocked_clients")?.value === "1",
    );

    await terminal.session.selectDatabase(2);
    await sendLine("RPUSH q job");

    expect(await finished).toBe("databaseChanged");
  });

  it("runs once when submitted twice", async () => {
    terminal.getState().setDraft("INCR n");
    await Promise.all([terminal.getState().submitDraft(), terminal.getState().submitDraft()]);

    expect(await sendLine("GET n")).toBe("1");
  });
});

describe("key events", () => {
  it.each([
    ["SET a 1", 1],
    ["GET a", 0],
    ["MULTI\nSET a 1", 0],
    ["MULTI\nSET a 1\nEXEC", 1],
  ])("after %j, the keys are invalidated %d times", async (input, expectedCount) => {
    const kinds: string[] = [];
    terminal.keyEvents.subscribe((event) => kinds.push(event.kind));
    await terminal.runCommand(input);

    expect(kinds).toEqual(Array(expectedCount).fill("invalidated"));
  });
});

describe("large replies", () => {
  const getNewestOutput = () => terminal.getState().entries.at(-1)?.output;
  const runWithoutFormatting = (line: string) => terminal.getState().runAgain(line);

  it("keeps all of 100,000 list items", async () => {
    await sendLine(`EVAL "for i=1,100000 do redis.call('RPUSH','list',i) end" 0`);
    await runWithoutFormatting("LRANGE list 0 -1");

    expect(getNewestOutput()).toMatchObject({ segmentCount: 100_000, isPartial: false });
  });

  it("keeps 1 MB of a 100 MB value", async () => {
    await sendLine(`SETRANGE big ${100 * MEGABYTE - 1} x`);
    await runWithoutFormatting("GET big");

    expect(getNewestOutput()?.byteCount).toBe(MAX_VALUE_LENGTH);
  });

  it("keeps 16 MB of a 20 MB reply", async () => {
    await sendLine(`SETRANGE big ${MEGABYTE - 1} x`);
    await runWithoutFormatting(`MGET${" big".repeat(20)}`);

    expect(getNewestOutput()?.isPartial).toBe(true);
    expect(getNewestOutput()?.byteCount).toBeLessThanOrEqual(MAX_SCROLLBACK_LENGTH);
  });
});

describe("COMMAND DOCS", () => {
  const getSuggestionsFor = (text: string) =>
    getSuggestions(
      { text, cursorIndex: text.length },
      { docs: terminal.getState().docs, keyNames: [] },
    );

  it("gives a hint from version 7 on, and no hint before", async () => {
    const majorVersion = parseInt(
      (await fetchInfo(redis.client)).get("redis_version")?.value ?? "",
    );
    await terminal.getState().loadDocs();

    const { hint } = getSuggestionsFor("ZRANGE z 0 9 LIMIT 0 ");
    expect(hint?.parameters[hint.currentIndex ?? -1]).toBe(
      majorVersion >= 7 ? "[LIMIT offset count]" : undefined,
    );
  });

  it("completes subcommands on every version", async () => {
    await terminal.getState().loadDocs();
    expect(getSuggestionsFor("slowlog g").completions).toEqual(["GET"]);
  });

  it("is requested only once", async () => {
    await terminal.getState().loadDocs();
    await sendLine("CONFIG RESETSTAT");
    await terminal.getState().loadDocs();

    expect(await sendLine("INFO commandstats")).not.toContain("cmdstat_command");
  });
});
