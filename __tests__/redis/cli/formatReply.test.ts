import fc from "fast-check";

import { parseCommand } from "__tests__/support/terminal";
import { asBytes, encodeUtf8 } from "helpers/bytes";
import { formatReplyLines, formatReplyText } from "redis/cli/formatReply";
import { SEGMENT_LENGTH, createReplyOutput } from "redis/cli/replyOutput";
import { ReplyError } from "redis/errors";
import { type Reply, StatusReply, TruncatedString } from "redis/reply";

const createOutput = (reply: Reply, line = "GET k", maxByteCount?: number) =>
  createReplyOutput(parseCommand(line), reply, maxByteCount);

describe("formatReplyLines", () => {
  it("gives each line the type that selects its colour", () => {
    const reply = [
      asBytes("a"),
      1,
      null,
      new StatusReply(asBytes("OK")),
      new ReplyError(asBytes("ERR no")),
    ];
    expect(formatReplyLines(createOutput(reply))).toEqual([
      { prefix: "1) ", text: '"a"', type: "string" },
      { prefix: "2) (integer) ", text: "1", type: "integer" },
      { prefix: "3) ", text: "(nil)", type: "empty" },
      { prefix: "4) ", text: "OK", type: "status" },
      { prefix: "5) ", text: "(error) ERR no", type: "error" },
    ]);
  });

  it("prints a report as lines with headings", () => {
    expect(formatReplyLines(createOutput(asBytes("# Server\r\nport:1\r\n"), "info"))).toEqual([
      { prefix: "", text: "# Server", type: "heading" },
      { prefix: "", text: "port:1", type: "status" },
    ]);
  });

  it("formats only the requested lines of 100,000", () => {
    const output = createOutput(Array.from({ length: 100_000 }, (_, index) => index));
    expect(formatReplyLines(output, 9998, 10_000).map((line) => line.prefix + line.text)).toEqual([
      "  9999) (integer) 9998",
      " 10000) (integer) 9999",
    ]);
  });

  it("returns the same lines for any split into ranges", () => {
    const { reply } = fc.letrec<{ reply: Reply }>((tie) => ({
      reply: fc.oneof(
        { maxDepth: 2 },
        fc.integer(),
        fc.string().map(encodeUtf8),
        fc.array(tie("reply"), { maxLength: 11, size: "max" }),
      ),
    }));
    fc.assert(
      fc.property(fc.array(reply, { minLength: 2 }), fc.nat(), (elements, splitSeed) => {
        const output = createOutput(elements);
        const splitIndex = 1 + (splitSeed % (output.segmentCount - 1));
        expect([
          ...formatReplyLines(output, 0, splitIndex),
          ...formatReplyLines(output, splitIndex),
        ]).toEqual(formatReplyLines(output));
      }),
      { seed: 5 },
    );
  });

  it("splits a long value between characters", () => {
    const text = `x${"🙂".repeat(SEGMENT_LENGTH)}`;
    const output = createOutput(encodeUtf8(text));
    const parts = Array.from(
      { length: output.segmentCount },
      (_, index) => formatReplyLines(output, index, index + 1)[0]?.text,
    );
    expect(parts.join("")).toBe(`"${text}"`);
  });

  it("marks a truncated value with its full length", () => {
    const reply = new TruncatedString(asBytes(encodeUtf8("ééé").slice(0, 5)), 9000);
    expect(formatReplyText(createOutput(reply))).toBe('"éé…" (truncated, 9000 bytes)');
  });
});

describe("createReplyOutput", () => {
  const reply = [asBytes("cursor"), ["a", "b", "c"].map((letter) => asBytes(letter.repeat(100)))];
  const { byteCount } = createOutput(reply);

  it("keeps a reply of exactly maxByteCount", () => {
    expect(createOutput(reply, "SCAN 0", byteCount)).toMatchObject({ reply, isPartial: false });
  });

  it("drops the last elements of a larger reply", () => {
    expect(createOutput(reply, "SCAN 0", byteCount - 1)).toMatchObject({
      reply: ["cursor", ["a".repeat(100), "b".repeat(100)]],
      isPartial: true,
    });
  });
});
