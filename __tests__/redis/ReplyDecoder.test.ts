import fc from "fast-check";

import { KILOBYTE, MEGABYTE } from "config/limits";
import { asBytes } from "helpers/bytes";
import { ReplyDecoder } from "redis/ReplyDecoder";
import { ReplyError } from "redis/errors";
import { StatusReply, TruncatedString } from "redis/reply";

const decodeChunks = (...chunks) => {
  const replies = [];
  const decoder = new ReplyDecoder((reply) => replies.push(reply));
  chunks.forEach((chunk) => decoder.decode(asBytes(chunk)));
  return replies;
};

const encodeBulkString = (value) => `$${value.length}\r\n${value}\r\n`;

const getDecodeErrorCode = (input) => {
  try {
    return decodeChunks(input);
  } catch (error) {
    return error.code;
  }
};

const SAMPLES = [
  ["+OK\r\n", new StatusReply(asBytes("OK"))],
  ["-ERR no\r\n", new ReplyError(asBytes("ERR no"))],
  [":-42\r\n", -42],
  ["$-1\r\n", null],
  ["*-1\r\n", null],
  ["*0\r\n", []],
  ["$0\r\n\r\n", ""],
  ["$4\r\n\r\n\x00\xff\r\n", "\r\n\x00\xff"],
  ["*2\r\n*1\r\n:1\r\n$1\r\na\r\n", [[1], "a"]],
];

describe("ReplyDecoder", () => {
  it.each(SAMPLES)("decodes %j whole", (input, expected) => {
    expect(decodeChunks(input)).toEqual([expected]);
  });

  it.each(SAMPLES)("decodes %j one byte at a time", (input, expected) => {
    expect(decodeChunks(...input)).toEqual([expected]);
  });

  it("keeps every digit of an integer above 2^53", () => {
    expect(String(decodeChunks(":9007199254740993\r\n")[0])).toBe("9007199254740993");
  });

  it("decodes any split of any replies alike", () => {
    const binary = fc.uint8Array().map((array) => String.fromCharCode(...array));
    const { reply } = fc.letrec((tie) => ({
      reply: fc.oneof(
        { maxDepth: 3 },
        fc.constantFrom(...SAMPLES),
        fc.integer().map((integer) => [`:${integer}\r\n`, integer]),
        binary.map((value) => [encodeBulkString(value), value]),
        fc
          .array(tie("reply"), { maxLength: 5 })
          .map((elements) => [
            `*${elements.length}\r\n${elements.map(([input]) => input).join("")}`,
            elements.map(([, value]) => value),
          ]),
      ),
    }));
    fc.assert(
      fc.property(fc.array(reply), fc.array(fc.nat()), (replies, splitSeeds) => {
        const input = replies.map(([encoded]) => encoded).join("");
        const offsets = splitSeeds.map((seed) => seed % (input.length + 1)).sort((a, b) => a - b);
        const chunks = [0, ...offsets].map((offset, index) => input.slice(offset, offsets[index]));
        expect(decodeChunks(...chunks)).toEqual(replies.map(([, value]) => value));
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it.each([
    ["HTTP/1.1 400 Bad Request\r\n", "httpServer"],
    ["SSH-2.0-OpenSSH_9.2\r\n", "sshServer"],
    ["\x15\x03\x01\x00\x02\x02\x46", "tlsRequired"],
    ["220 mail ready\r\n", "invalidReply"],
    ["$abc\r\n", "invalidReply"],
    ["*-2\r\n", "invalidReply"],
    [":1.5\r\n", "invalidReply"],
  ])("rejects %j as %s", (input, expectedCode) => {
    expect(getDecodeErrorCode(input)).toBe(expectedCode);
  });
});

describe("ReplyDecoder limits", () => {
  const megabyteValue = "x".repeat(MEGABYTE);

  it("keeps a value of 1 MB whole", () => {
    expect(decodeChunks(encodeBulkString(megabyteValue))).toEqual([megabyteValue]);
  });

  it("truncates a longer value, reports its length and decodes the next reply", () => {
    expect(decodeChunks(encodeBulkString(`${megabyteValue}y`), ":1\r\n")).toEqual([
      new TruncatedString(asBytes(megabyteValue), MEGABYTE + 1),
      1,
    ]);
  });

  it("truncates to 1 KB the values that follow the first 32 MB of a reply", () => {
    const [values] = decodeChunks("*33\r\n", ...Array(33).fill(encodeBulkString(megabyteValue)));
    expect(values[31]).toBe(megabyteValue);
    expect(values[32]).toEqual(new TruncatedString(asBytes("x".repeat(KILOBYTE)), MEGABYTE));
  });

  it("counts the 32 MB separately for each reply", () => {
    const replies = decodeChunks(...Array(33).fill(encodeBulkString(megabyteValue)));
    expect(replies[32]).toBe(megabyteValue);
  });

  it("accepts 1,000,000 elements", () => {
    expect(decodeChunks(`*1000000\r\n${"$0\r\n\r\n".repeat(1_000_000)}`)[0].length).toBe(1_000_000);
  });

  it("rejects 1,000,001 elements, counted across nested arrays", () => {
    expect(getDecodeErrorCode("*2\r\n*999999\r\n")).toBe("elementLimit");
  });

  it("accepts depth 64", () => {
    expect(decodeChunks(`${"*1\r\n".repeat(64)}:1\r\n`).flat(64)).toEqual([1]);
  });

  it("rejects depth 65", () => {
    expect(getDecodeErrorCode("*1\r\n".repeat(65))).toBe("depthLimit");
  });

  it("rejects a line that passes 1 MB without ending", () => {
    expect(getDecodeErrorCode(`+${megabyteValue}`)).toBe("invalidReply");
  });
});
