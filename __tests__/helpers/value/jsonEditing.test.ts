import fc from "fast-check";

import { applyJsonEdit, formatJson } from "helpers/value/jsonEditing";

const LOSSY_JSON = '{"id":9007199254740993,"2":1.0,"1":"\\u00e9"}';

const editJson = (original, search, replacement) =>
  applyJsonEdit(original, formatJson(original).replace(search, replacement));

describe("formatJson", () => {
  it("keeps digits, key order and escapes", () => {
    expect(formatJson(LOSSY_JSON)).toBe(
      '{\n  "id": 9007199254740993,\n  "2": 1.0,\n  "1": "\\u00e9"\n}',
    );
  });

  it("lays out any value as JSON.stringify does", () => {
    fc.assert(
      fc.property(
        fc.json(),
        (json) => formatJson(json) === JSON.stringify(JSON.parse(json), null, 2),
      ),
      { seed: 1 },
    );
  });
});

describe("applyJsonEdit", () => {
  it.each([LOSSY_JSON, ' { "a" :1,\r\n\t"b":[ ] }\n'])(
    "returns %j unchanged without an edit",
    (json) => {
      expect(applyJsonEdit(json, formatJson(json))).toBe(json);
    },
  );

  it("changes only the edited value", () => {
    expect(editJson('{ "a" :1,\t"b":  2 }\n', "2", "3")).toBe('{ "a" :1,\t"b":  3 }\n');
  });

  it("keeps minified JSON minified when a member is added", () => {
    expect(editJson(LOSSY_JSON, "1.0,", '1.0,\n  "new": [ true ],')).toBe(
      '{"id":9007199254740993,"2":1.0,"new":[true],"1":"\\u00e9"}',
    );
  });

  it("gives an added member the spacing of single-line JSON", () => {
    expect(editJson('{"a": 1, "b": 2}', "2", '2,\n  "c": [3]')).toBe('{"a": 1, "b": 2, "c": [3]}');
  });

  it("gives an added member the indentation of its siblings", () => {
    expect(editJson('{\n\t"a": 1,\n\t"b": 2\n}', "2", '2,\n  "c": 3')).toBe(
      '{\n\t"a": 1,\n\t"b": 2,\n\t"c": 3\n}',
    );
  });

  it("changes only the edited value of a long document", () => {
    const json = `[${'{"a": 1.0},'.repeat(5000)}true]`;
    expect(editJson(json, "true", "false")).toBe(json.replace("true", "false"));
  });

  it("yields the edited document for any pair of documents", () => {
    fc.assert(
      fc.property(
        fc.json(),
        fc.json(),
        (original, edited) => applyJsonEdit(original, formatJson(edited)) === edited,
      ),
      { seed: 1 },
    );
  });

  it.each([
    ['{\n  "a": 1\n  "b": 2\n}', "line 3, column 3"],
    ['{"a": 1,}', "line 1, column 9"],
    ["{“a”: 1}", "line 1, column 2"],
  ])("reports where %j is invalid", (edited, position) => {
    expect(() => applyJsonEdit("{}", edited)).toThrow(position);
  });
});
