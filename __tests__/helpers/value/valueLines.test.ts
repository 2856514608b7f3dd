import { asBytes, encodeUtf8 } from "helpers/bytes";
import { generateHexLines, generateJsonLines, generateTextLines } from "helpers/value/valueLines";

const getTexts = (lines) => [...lines].map((line) => line.map(({ text }) => text).join(""));

describe("value lines", () => {
  it("splits text at line breaks and keeps empty lines", () => {
    expect(getTexts(generateTextLines(asBytes("a\n\n\tb\xff")))).toEqual(["a", "", "\tb\\xff"]);
  });

  it("continues a long line in further rows without splitting a character", () => {
    const text = `a${"é".repeat(1200)}`;
    const rows = getTexts(generateTextLines(encodeUtf8(text)));
    expect([rows.length, rows.join("")]).toEqual([3, text]);
  });

  it("shows offsets, bytes and printable characters as hex", () => {
    expect(getTexts(generateHexLines(asBytes("Keyloft\x00\xff")))).toEqual([
      "00000 4b65 796c 6f66 7400 Keyloft.",
      "00008 ff                  .",
    ]);
  });

  it("pretty-prints JSON without changing a digit", () => {
    expect(getTexts(generateJsonLines(asBytes('{"id":9007199254740993,"a":[]}')))).toEqual([
      "{",
      '  "id": 9007199254740993,',
      '  "a": []',
      "}",
    ]);
  });

  it("highlights JSON keys and values by kind", () => {
    const spans = [...generateJsonLines(asBytes('{"k" : ["s", -1, null]}'))].flat();
    expect(spans.map(({ kind }) => kind).filter((kind) => kind !== "plain")).toEqual([
      "key",
      "string",
      "number",
      "keyword",
    ]);
  });

  it("continues a long JSON string in further rows", () => {
    expect(getTexts(generateJsonLines(asBytes(`["${"x".repeat(2500)}"]`))).length).toBe(5);
  });
});
