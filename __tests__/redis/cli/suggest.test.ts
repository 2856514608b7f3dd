import { asBytes, encodeUtf8 } from "helpers/bytes";
import type { ArgumentDoc, CommandDocs } from "redis/cli/commandDocs";
import { MAX_COMPLETION_COUNT, applyCompletion, getSuggestions } from "redis/cli/suggest";

const createDoc = (name: string, fields: Partial<ArgumentDoc> = {}): ArgumentDoc => ({
  name,
  type: "string",
  keyword: "",
  isOptional: false,
  isRepeated: false,
  isKeywordRepeated: false,
  children: [],
  ...fields,
});

const createKeyword = (keyword: string) => createDoc(keyword, { type: "pure-token", keyword });
const KEY = createDoc("key", { type: "key" });
const PARAMETERS = {
  set: [
    KEY,
    createDoc("value"),
    createDoc("condition", {
      type: "oneof",
      isOptional: true,
      children: ["NX", "XX"].map(createKeyword),
    }),
    createDoc("seconds", { keyword: "EX", isOptional: true }),
  ],
  mset: [
    createDoc("data", { type: "block", isRepeated: true, children: [KEY, createDoc("value")] }),
  ],
  eval: [
    createDoc("script"),
    createDoc("numkeys"),
    { ...KEY, isOptional: true, isRepeated: true },
    createDoc("arg", { isOptional: true, isRepeated: true }),
  ],
};
const DOCS: CommandDocs = new Map(
  Object.entries(PARAMETERS).map(([name, parameters]) => [
    name,
    { parameters, subcommandNames: [] },
  ]),
);
const KEY_NAMES = [...["old:user:1", "user:1", "user 2"].map(encodeUtf8), asBytes("user\xff")];

/** The cursor is at the "|" in `text`, or at its end. */
const getSuggestionsFor = (text: string, docs?: CommandDocs, keyNames = KEY_NAMES) =>
  getSuggestions(
    {
      text: text.replace("|", ""),
      cursorIndex: text.includes("|") ? text.indexOf("|") : text.length,
    },
    { docs, keyNames },
  );

describe("completions", () => {
  it("offers frequent commands first", () => {
    expect(getSuggestionsFor("hg").completions.slice(0, 2)).toEqual(["HGETALL", "HGET"]);
  });

  it("offers subcommands without COMMAND DOCS", () => {
    expect(getSuggestionsFor("config re").completions).toEqual(["RESETSTAT", "REWRITE"]);
  });

  it("offers quoted key names, prefix matches first", () => {
    expect(getSuggestionsFor("GET user").completions).toEqual([
      "user:1",
      '"user 2"',
      '"user\\xff"',
      "old:user:1",
    ]);
  });

  it("completes inside an unclosed quote", () => {
    expect(getSuggestionsFor('GET "user ').completions).toEqual(['"user 2"']);
  });

  it.each([undefined, DOCS])("offers no key where a value is expected (%#)", (docs) => {
    expect(getSuggestionsFor("SET k user", docs).completions).toEqual([]);
  });

  it("offers only the options that are still unused, in any order", () => {
    expect(getSuggestionsFor("SET k v EX 9 ", DOCS).completions).toEqual(["NX", "XX"]);
  });

  it("offers a key again in a repeated pair", () => {
    expect(getSuggestionsFor("MSET a 1 user:", DOCS).completions).toContain("user:1");
  });

  it("limits the number of completions", () => {
    const keyNames = Array.from({ length: 100 }, (_, index) => asBytes(`k${index}`));
    expect(getSuggestionsFor("GET k", undefined, keyNames).completions).toHaveLength(
      MAX_COMPLETION_COUNT,
    );
  });

  it("accepts a numkeys of billions", () => {
    expect(getSuggestionsFor("EVAL s 9999999999 user:").completions).toContain("user:1");
  });

  it("replaces the argument at the cursor and keeps the rest", () => {
    expect(applyCompletion("SET use value", getSuggestionsFor("SET us|e value"), "user:1")).toEqual(
      {
        text: "SET user:1 value",
        cursorIndex: 11,
      },
    );
  });
});

describe("syntax hint", () => {
  it.each([
    ["set ", "key"],
    ["SET k", "key"],
    ["SET k ", "value"],
    ["SET k v e", "[EX seconds]"],
    ["SET k v EX ", "[EX seconds]"],
    ["SET k v NX ", "[EX seconds]"],
    ["SET k v EX 1 ", "[NX|XX]"],
    ["SET k| v EX 1", "key"],
    ["SET k v NX EX 1 ", undefined],
    ["MSET a 1 b ", "key value [key value ...]"],
    ["EVAL s 2 a ", "[key [key ...]]"],
    ["EVAL s 2 a b ", "[arg [arg ...]]"],
  ])("marks the argument at the cursor of %j", (text, expectedParameter) => {
    const { hint } = getSuggestionsFor(text, DOCS);
    expect(hint?.parameters[hint.currentIndex ?? -1]).toBe(expectedParameter);
  });
});
