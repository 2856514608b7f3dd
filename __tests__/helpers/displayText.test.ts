import { asBytes, encodeUtf8 } from "helpers/bytes";
import { toDisplayText } from "helpers/displayText";

describe("toDisplayText", () => {
  it("shows valid UTF-8 as text", () => {
    expect(toDisplayText(encodeUtf8("заказ:1 🙂"))).toBe("заказ:1 🙂");
  });

  it("escapes invalid UTF-8 and keeps the valid text around it", () => {
    expect(toDisplayText(asBytes(`${encodeUtf8("é:")}\x92\x00\xff`))).toBe("é:\\x92\\x00\\xff");
  });

  it("escapes an overlong encoding", () => {
    expect(toDisplayText(asBytes("\xe0\x80\xaf"))).toBe("\\xe0\\x80\\xaf");
  });

  it("escapes a line break", () => {
    expect(toDisplayText(asBytes("a\nb"))).toBe("a\\x0ab");
  });

  it("escapes a character that reverses the text direction", () => {
    expect(toDisplayText(encodeUtf8("a\u202eb"))).toBe("a\\xe2\\x80\\xaeb");
  });

  it.each([
    ["a soft hyphen", "\u00ad", "\\xc2\\xad"],
    ["a left-to-right mark", "\u200e", "\\xe2\\x80\\x8e"],
    ["a word joiner", "\u2060", "\\xe2\\x81\\xa0"],
  ])("escapes %s, which would make two names look alike", (_description, character, expected) => {
    expect(toDisplayText(encodeUtf8(character))).toBe(expected);
  });

  it("cuts long input between characters", () => {
    expect(toDisplayText(encodeUtf8("ééé"), 3)).toBe("é…");
  });
});
