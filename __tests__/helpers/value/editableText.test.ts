import fc from "fast-check";

import { asBytes, encodeUtf8, fromUint8Array } from "helpers/bytes";
import { fromEditableText, toClipboardText, toEditableText } from "helpers/value/editableText";

describe("editable text", () => {
  it("round-trips any bytes", () => {
    const bytes = fc.oneof(
      fc.uint8Array().map(fromUint8Array),
      fc.string({ unit: "binary" }).map(encodeUtf8),
      fc.string({ unit: fc.constantFrom("\\", "x", "4", "n", "\n", "\r", "\xff") }).map(asBytes),
    );
    fc.assert(
      fc.property(bytes, (value) => fromEditableText(toEditableText(value)) === value),
      { seed: 1, numRuns: 2000 },
    );
  });

  it("edits multi-line UTF-8 as plain text", () => {
    expect(toEditableText(encodeUtf8("é\n\tC:\\x"))).toEqual({
      text: "é\n\tC:\\x",
      encoding: "plain",
    });
  });

  it("escapes a line break for a single-line field", () => {
    expect(toEditableText(asBytes("a\nb"), "singleLine").text).toBe("a\\x0ab");
  });

  it("escapes a carriage return, which input fields drop", () => {
    expect(toEditableText(asBytes("a\r\n")).encoding).toBe("escaped");
  });

  it("keeps a typed \\x41 as four characters in plain text", () => {
    expect(fromEditableText({ text: "\\x41", encoding: "plain" })).toBe("\\x41");
  });

  it("reports the position of an unknown escape", () => {
    expect(() => fromEditableText({ text: "ok\né\\xZ1", encoding: "escaped" })).toThrow(
      "line 2, column 2",
    );
  });

  it("copies text with CRLF unchanged", () => {
    expect(toClipboardText(asBytes("a\r\nb"))).toBe("a\r\nb");
  });

  it("copies binary data as escaped text", () => {
    expect(toClipboardText(asBytes("a\x00\xff"))).toBe("a\\x00\\xff");
  });
});
