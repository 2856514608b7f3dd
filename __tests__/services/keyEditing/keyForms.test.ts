import {
  EMPTY_ELEMENT,
  type NewKeyForm,
  createContentForm,
  newKeyFormSchema,
} from "services/keyEditing/keyForms";

const parseForm = (
  type: NewKeyForm["type"],
  elements: object[],
  inputs: Partial<NewKeyForm> = {},
) =>
  newKeyFormSchema.safeParse({
    ...createContentForm(type),
    name: "key",
    ttl: { amount: "", unit: "s" },
    elements: elements.map((element) => ({ ...EMPTY_ELEMENT, ...element })),
    ...inputs,
  });

const getErrorPaths = (result: ReturnType<typeof parseForm>) =>
  result.error?.issues.map(({ path }) => path.join("."));

describe("newKeyFormSchema", () => {
  it("accepts an empty string without a TTL", () => {
    expect(parseForm("string", [{}]).data).toEqual({
      name: "key",
      content: { type: "string", value: "" },
      ttlSeconds: undefined,
    });
  });

  it("converts the TTL to seconds", () => {
    expect(parseForm("string", [{}], { ttl: { amount: "2", unit: "h" } }).data.ttlSeconds).toBe(
      7200,
    );
  });

  it("keeps the spaces around a name", () => {
    expect(parseForm("string", [{}], { name: " a " }).data.name).toBe(" a ");
  });

  it("reports every invalid input at once", () => {
    const result = parseForm("zset", [{ score: "x" }], {
      name: "",
      ttl: { amount: "0", unit: "s" },
    });
    expect(getErrorPaths(result)).toEqual(["name", "elements.0.value", "elements.0.score", "ttl"]);
  });

  it("ignores the inputs of other types", () => {
    expect(parseForm("list", [{ value: "a", score: "x" }]).data.content).toEqual({
      type: "list",
      items: ["a"],
    });
  });

  it.each([
    ["hash", { field: "a" }, "elements.1.field"],
    ["set", { value: "a" }, "elements.1.value"],
    ["zset", { value: "a", score: "1" }, "elements.1.value"],
  ] as const)("refuses a repeated name in a %s", (type, element, expectedPath) => {
    expect(getErrorPaths(parseForm(type, [element, element]))).toEqual([expectedPath]);
  });

  it("keeps a repeated field of a stream entry", () => {
    const { data } = parseForm("stream", [
      { field: "a", value: "1" },
      { field: "a", value: "2" },
    ]);
    expect(data.content).toMatchObject({
      fields: [
        ["a", "1"],
        ["a", "2"],
      ],
    });
  });

  it("uses an automatic ID for a blank entry ID", () => {
    expect(parseForm("stream", [{ field: "a" }], { entryId: " " }).data.content).toMatchObject({
      id: "*",
    });
  });

  it("keeps a typed escape as four characters by default", () => {
    expect(parseForm("string", [{ value: "\\x41" }]).data.content).toMatchObject({
      value: "\\x41",
    });
  });

  it("reads escapes in the name and the value when they are turned on", () => {
    const { data } = parseForm("string", [{ value: "\\x00" }], {
      name: "u:\\xff",
      encoding: "escaped",
    });
    expect(data).toMatchObject({ name: "u:\xff", content: { value: "\x00" } });
  });

  it("reports an incomplete escape beside its input", () => {
    expect(
      getErrorPaths(parseForm("string", [{ value: "\\x4" }], { encoding: "escaped" })),
    ).toEqual(["elements.0.value"]);
  });
});
