import fc from "fast-check";

import { encodeUtf8, fromUint8Array } from "helpers/bytes";
import { parseInput, straightenInput } from "redis/cli/parseInput";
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
  ])("rejects %s", (line, code) => {
    expect(parseCommands(line)).toEqual({ code, lineNumber: 1 });
  });

  it("treats typographic quotes inside an argument as data", () => {
    expect(parseCommands('RPUSH l it’s "say “hi” now"')).toEqual([
      ["RPUSH", "l", encodeUtf8("it’s"), encodeUtf8("say “hi” now")],
    ]);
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

describe("straightenInput", () => {
  it("replaces only the quotes that delimit an argument", () => {
    expect(straightenInput("SET “a b” ‘it’s’\nECHO “c”")).toBe(`SET "a b" 'it’s'\nECHO "c"`);
  });
});

describe("quoteArgument", () => {
  const specialText = fc.string({ unit: fc.constantFrom(..."“”„‘’\"'\\ \n\u00a0\u202eax4") });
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
