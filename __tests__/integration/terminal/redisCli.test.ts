import fc from "fast-check";
import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

import { COMMAND_LINES } from "__tests__/integration/terminal/commandLines";
import { setUpRedisServer } from "__tests__/support/redisServer";
import { setUpTerminalApp } from "__tests__/support/terminal";
import { REDIS_SERVER_PATH } from "dev/servers/redisServer";
import { asBytes } from "helpers/bytes";
import type { RedisClient } from "redis/RedisClient";
import { quoteArgument } from "redis/cli/quote";
import { expectArray, expectBytes } from "redis/reply";

const SIBLING_CLI_PATH = path.resolve(path.dirname(REDIS_SERVER_PATH), "redis-cli");
const REDIS_CLI_PATH = existsSync(SIBLING_CLI_PATH) ? SIBLING_CLI_PATH : "redis-cli";
const INVALID_INPUT = "Invalid argument(s)";

/** Returns what `redis-cli --no-raw` prints for `lines`. */
const runRedisCli = (port: number, lines: readonly string[]) =>
  new Promise<string>((resolve, reject) => {
    const cliArguments = ["-h", "127.0.0.1", "-p", String(port), "--no-raw"];
    const child = execFile(REDIS_CLI_PATH, cliArguments, (error, stdout) =>
      error ? reject(error) : resolve(stdout),
    );
    child.stdin?.end(`${lines.join("\n")}\n`);
  });

/** Applies the documented differences: UTF-8 is text, and a report has no carriage returns. */
const normalizeCliOutput = (output: string) =>
  output
    .replace(/\r\n/g, "\n")
    // redis-cli adds the duration of a slow command, which Keyloft shows beside every command.
    .replace(/^\(\d+\.\d+s\)\n/gm, "")
    .replace(/"(?:\\.|[^"\\\n])*"$/gm, (quoted) => {
      const binary = quoted.replace(/\\\\|\\x([89a-f][\da-f])/g, (match, hex?: string) =>
        hex ? String.fromCharCode(parseInt(hex, 16)) : match,
      );
      const text = Buffer.from(binary, "latin1").toString();
      return /[\ufffd\u202e]/.test(text) ? quoted : text;
    });

const readDatabases = async (client: RedisClient) => {
  const entries: unknown[] = [];
  for (const databaseIndex of [3, 0]) {
    await client.send(["SELECT", databaseIndex]);
    for (const key of expectArray(await client.send(["KEYS", "*"]))
      .map(expectBytes)
      .sort()) {
      // The serialization of a stream includes delivery times.
      const isStream = key === "stream";
      const value = await client.send(isStream ? ["XRANGE", key, "-", "+"] : ["DUMP", key]);
      entries.push([databaseIndex, key, value]);
    }
  }
  return entries;
};

describe("the terminal compared with redis-cli", () => {
  const appSide = setUpRedisServer();
  const cliSide = setUpRedisServer();
  const context = setUpTerminalApp();

  const runInTerminal = async (lines: readonly string[]) => {
    await context.disableConfirmation();
    const terminal = await context.openTerminal(appSide.server);
    let output = "";
    for (const line of lines) {
      const outcome = await terminal.runCommand(line);
      output += `${terminal.getState().inputError ? INVALID_INPUT : outcome}\n`;
    }
    return output;
  };

  it("prints the same output for more than 200 command lines", async () => {
    const expectedOutput = normalizeCliOutput(
      await runRedisCli(cliSide.server.port, COMMAND_LINES),
    );

    expect(await runInTerminal(COMMAND_LINES)).toBe(expectedOutput);
    expect(COMMAND_LINES.length).toBeGreaterThan(200);
  });

  it("leaves the same data after those lines", async () => {
    await runRedisCli(cliSide.server.port, COMMAND_LINES);
    await runInTerminal(COMMAND_LINES);

    const expectedEntries = await readDatabases(cliSide.client);
    expect(await readDatabases(appSide.client)).toEqual(expectedEntries);
    expect(expectedEntries.length).toBeGreaterThan(20);
  });

  it("parses random quoting into the same arguments or the same refusal", async () => {
    const body = fc.string({
      unit: fc.constantFrom("a", " ", "\\a", "\\\\n", "\\x4", "f", "\\'", "é"),
    });
    const argument = fc.tuple(fc.constantFrom("", "w", "\\"), fc.constantFrom('"', "'"), body);
    const lineArbitrary = fc
      .tuple(argument, fc.boolean())
      .map(
        ([[head, quote, text], isClosed]) => `ECHO ${head}${quote}${text}${isClosed ? quote : ""}`,
      );
    const lines = fc.sample(lineArbitrary, { seed: 5, numRuns: 300 });

    const expectedOutput = normalizeCliOutput(await runRedisCli(cliSide.server.port, lines));
    expect(await runInTerminal(lines)).toBe(expectedOutput);
  });

  it("quotes any bytes so that redis-cli reads them back", async () => {
    const values = fc
      .sample(fc.uint8Array(), { seed: 5, numRuns: 200 })
      .map((array) => asBytes(Buffer.from(array).toString("latin1")));

    await runRedisCli(
      cliSide.server.port,
      values.map((value) => `RPUSH list ${quoteArgument(value)}`),
    );

    expect(await cliSide.client.send(["LRANGE", asBytes("list"), 0, -1])).toEqual(values);
  });
});
