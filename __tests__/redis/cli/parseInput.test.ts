import fc from "fast-check";

import { encodeUtf8, fromUint8Array } from "helpers/bytes";
import { correctInput, parseInput } from "redis/cli/parseInput";
import { quoteArgument } from "redis/cli/quote";

const parseCommands = (input: string) => {
  const result = parseInput(input);
  return result.error ?? result.lines.map((line) => line.command);
};

describe("parseInput", () => {
  it.each([
    ['SET k "a b"', "a b"],
    ['SET k ""', ""],
    [String.raw`SET k "\x00\xFF"`, "\x00\xff"],
    [String.raw`SET k 'it\'s'`, "it's"],
    [String.raw`SET k '\n'`, "\\n"],
    ['SET k a"b c"', "ab c"],
    ["SET k é", "\xc3\xa9"],
  ])("reads the value in %s", (line, expectedValue) => {
    expect(parseCommands(line)).toEqual([["SET", "k", expectedValue]]);
  });

  it.each([
    ['SET k "a', "unclosedQuote"],
    [String.raw`SET k 'a\'`, "unclosedQuote"],
    ['SET k "a"b', "textAfterQuote"],
    ["SET k 'a''b'", "textAfterQuote"],
    ["SET k “a b”", "typographicQuotes"],
    ["SET k ‘a b’", "typographicQuotes"],
    ['SET k "a b”', "typographicQuotes"],
    ["SET k „a b“", "typographicQuotes"],
    ["SET\u00a0k v", "unicodeSpace"],
    ["DEL k\u200b", "unicodeSpace"],
    ["SET k –1", "longDash"],
    ["127.0.0.1:6379[3]> FLUSHDB", "prompt"],
    ["redis-cli PING", "prompt"],
    ["$ redis-cli -n 3 FLUSHDB", "cliOptions"],
  ])("rejects %s", (line, code) => {
    expect(parseCommands(line)).toEqual({ code, lineNumber: 1 });
  });

  it("treats typographic quotes inside an argument as data", () => {
    expect(parseCommands('RPUSH l it’s "say “hi” now"')).toEqual([
      ["RPUSH", "l", encodeUtf8("it’s"), encodeUtf8("say “hi” now")],
    ]);
  });

  it.each(['"a\u00a0b"', '"–1"', "a\u00a0b", "a–b", "redis-cli", ">"])(
    "accepts the value %j",
    (value) => {
      expect(parseInput(`SET k ${value}`).error).toBeUndefined();
    },
  );

  // With a regular expression that backtracks, the next two inputs take hours.
  it("rejects an unclosed quote with many backslashes", () => {
    const line = `SET k "it’s ${String.raw`a\\`.repeat(60)}`;
    expect(parseCommands(line)).toEqual({ code: "unclosedQuote", lineNumber: 1 });
  });

  it("rejects 1 MB of JSON that is not quoted", () => {
    const line = `SET k {${'"name": "it’s", '.repeat(65_000)}`;
    expect(parseCommands(line)).toEqual({ code: "textAfterQuote", lineNumber: 1 });
  });

  it("returns one command for each line that is not blank", () => {
    expect(parseCommands("PING\r\n  \nGET a\rGET b\n")).toEqual([
      ["PING"],
      ["GET", "a"],
      ["GET", "b"],
    ]);
  });

  it("names the malformed line among several", () => {
    expect(parseCommands('PING\n\nGET "a')).toEqual({ code: "unclosedQuote", lineNumber: 3 });
  });

  it("parses a quoted value of 2 MB", () => {
    const value = "a b\\n".repeat(400_000);
    expect(parseCommands(`ECHO "${value}"`)).toEqual([["ECHO", "a b\n".repeat(400_000)]]);
  });
});

describe("correctInput", () => {
  it("replaces only the quotes that delimit an argument", () => {
    expect(correctInput("SET “a b” ‘it’s’\nECHO “c”")).toBe(`SET "a b" 'it’s'\nECHO "c"`);
  });

  it.each([
    ['\ufeffSET\u00a0k\u202f"a\u00a0b"', 'SET k "a\u00a0b"'],
    ["ZCOUNT z −inf (–1", "ZCOUNT z -inf (-1"],
    ["XRANGE s — +", "XRANGE s - +"],
    ["127.0.0.1:6379> MULTI\r\n127.0.0.1:6379(TX)> EXEC", "MULTI\nEXEC"],
    ["redis>\u00a0LRANGE l 0\u00a0–1", "LRANGE l 0 -1"],
    ["> PING", "PING"],
    ["$ redis-cli PING", "PING"],
    ["redis-cli -n 3 FLUSHDB", "redis-cli -n 3 FLUSHDB"],
  ])("turns %j into %j", (input, expectedInput) => {
    expect(correctInput(input)).toBe(expectedInput);
  });
});

describe("quoteArgument", () => {
  const specialText = fc.string({
    unit: fc.constantFrom(..."“”„‘’\"'\\ \n\u00a0\u202e\u200b–(>ax4"),
  });
  const anyBytes = fc.oneof(
    fc.uint8Array().map(fromUint8Array),
    fc.string({ unit: "binary" }).map(encodeUtf8),
    specialText.map(encodeUtf8),
  );

  it("returns text that parses back to the same bytes", () => {
    fc.assert(
      fc.property(fc.array(anyBytes, { minLength: 1 }), (command) => {
        expect(parseCommands(command.map(quoteArgument).join(" "))).toEqual([command]);
      }),
      { seed: 5, numRuns: 2000 },
    );
  });

  it("leaves plain text without quotes", () => {
    expect(quoteArgument(encodeUtf8("заказ:{1}"))).toBe("заказ:{1}");
  });
});
