import fc from "fast-check";

import { asBytes, encodeUtf8, fromUint8Array } from "helpers/bytes";
import { convertDraft, createDraft, parseDraft } from "services/keyEditing/valueDraft";

const JSON_VALUE = asBytes('{"id":9007199254740993,"2":1.0,"1":"\\u00e9"}');

describe("value drafts", () => {
  it.each(["plain", "json", "escaped"] as const)(
    "return the same bytes when an unedited %s draft is saved",
    (mode) => {
      const values = fc.oneof(
        fc.uint8Array().map(fromUint8Array),
        fc.string({ unit: "binary" }).map(encodeUtf8),
        fc.json({ stringUnit: "binary" }).map(encodeUtf8),
      );
      fc.assert(
        fc.property(values, (value) => {
          expect(parseDraft(createDraft(value, mode))).toEqual({ value });
        }),
        { seed: 1, numRuns: 300 },
      );
    },
  );

  it("open a binary value as escaped text", () => {
    expect(createDraft(asBytes("\x00\xff\\"), "plain")).toEqual({
      mode: "escaped",
      text: "\\x00\\xff\\\\",
    });
  });

  it("keep a typed escape in a text value as four characters", () => {
    expect(parseDraft({ mode: "plain", text: "\\x41" })).toEqual({ value: "\\x41" });
  });

  it("report the line and column of a JSON error", () => {
    const draft = createDraft(JSON_VALUE, "json");
    expect(parseDraft({ ...draft, text: draft.text.replace("1.0", "x") }).error).toMatch(
      /line 3, column 8/i,
    );
  });

  it("keep minified JSON minified through a change of mode", () => {
    const draft = convertDraft(createDraft(JSON_VALUE, "json"), "plain").value;
    expect(draft).toEqual({ mode: "plain", text: JSON_VALUE });
  });

  it("move invalid JSON to the text mode as it was typed", () => {
    const draft = { ...createDraft(JSON_VALUE, "json"), text: "{ broken" };
    expect(convertDraft(draft, "plain").value).toEqual({ mode: "plain", text: "{ broken" });
  });

  it("refuse the JSON mode for invalid JSON, with the position", () => {
    expect(convertDraft({ mode: "plain", text: "[1,]" }, "json").error).toMatch(
      /line 1, column 4/i,
    );
  });

  it("refuse the text mode for binary data", () => {
    expect(convertDraft({ mode: "escaped", text: "\\xff" }, "plain").error).toContain(
      "escaped text",
    );
  });

  it("return a score in its shortest form", () => {
    expect(parseDraft({ mode: "score", text: " -1,50 " })).toEqual({ value: "-1.5" });
  });
});
