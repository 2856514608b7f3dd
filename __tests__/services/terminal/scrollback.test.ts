import { asBytes } from "helpers/bytes";
import { createReplyOutput } from "redis/cli/replyOutput";
import { TerminalError } from "services/terminal/TerminalError";
import {
  MAX_SCROLLBACK_ENTRY_COUNT,
  MAX_SCROLLBACK_LENGTH,
  formatTranscript,
  trimScrollback,
} from "services/terminal/scrollback";

const createEntries = (replyLengths: number[]) =>
  replyLengths.map((length, id) => ({
    id,
    output: createReplyOutput([], asBytes("x".repeat(length))),
  }));

const getKeptIds = (replyLengths: number[]) =>
  trimScrollback(createEntries(replyLengths)).map(({ id }) => id);

describe("trimScrollback", () => {
  const halfLength = MAX_SCROLLBACK_LENGTH / 2;

  it("keeps 500 commands", () => {
    expect(getKeptIds(Array(MAX_SCROLLBACK_ENTRY_COUNT).fill(1))).toHaveLength(500);
  });

  it("drops the oldest of 501 commands", () => {
    const keptIds = getKeptIds(Array(MAX_SCROLLBACK_ENTRY_COUNT + 1).fill(1));
    expect([keptIds[0], keptIds.at(-1)]).toEqual([1, 500]);
  });

  it("keeps exactly 16 MB", () => {
    expect(getKeptIds([halfLength, halfLength])).toEqual([0, 1]);
  });

  it("drops the oldest entry one byte past 16 MB", () => {
    expect(getKeptIds([1, halfLength, halfLength])).toEqual([1, 2]);
  });
});

describe("formatTranscript", () => {
  it("prints each command with its reply or its notice", async () => {
    const entries = [
      { id: 1, commandText: "MGET a b", output: createReplyOutput([], [asBytes("1"), null]) },
      { id: 2, commandText: "HELLO 3", error: new TerminalError("protocolVersion", "refused") },
    ];
    expect(await formatTranscript(entries)).toBe(
      '> MGET a b\n1) "1"\n2) (nil)\n> HELLO 3\n# RESP3 isn’t supported. Keyloft speaks RESP2. Use HELLO 2.\n',
    );
  });
});
