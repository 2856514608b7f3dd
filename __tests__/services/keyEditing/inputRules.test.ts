import { parseScoreInput, parseTtlInput, toFilterPattern } from "services/keyEditing/inputRules";

describe("parseTtlInput", () => {
  it.each([
    ["1", "s", 1],
    [" 90 ", "min", 5400],
    ["2", "h", 7200],
    ["٦٠", "s", 60],
    ["१९", "s", 19],
    ["24855", "d", 2_147_472_000],
    ["2147483647", "s", 2_147_483_647],
  ] as const)("reads %p %s as %d seconds", (amount, unit, expectedSeconds) => {
    expect(parseTtlInput({ amount, unit })).toEqual({ value: expectedSeconds });
  });

  it.each(["", "0", "-1", "1.5", "1,5", "1e3", "0x10", "2147483648"])(
    "refuses %p seconds",
    (amount) => {
      expect(parseTtlInput({ amount, unit: "s" })).toEqual({
        error: "Enter a whole number from 1 to 2,147,483,647.",
      });
    },
  );

  it("states the limit in the selected unit", () => {
    expect(parseTtlInput({ amount: "30000", unit: "d" }).error).toContain("1 to 24,855");
  });
});

describe("parseScoreInput", () => {
  it.each([
    ["0", 0],
    ["-2.5", -2.5],
    ["−3", -3],
    [".5", 0.5],
    ["۱۲٫۵", 12.5],
    ["1e+21", 1e21],
    ["1447852714123", 1_447_852_714_123],
  ])("reads %p as %d", (text, expectedScore) => {
    expect(parseScoreInput(text, "en-US")).toEqual({ value: expectedScore });
  });

  it.each(["de-DE", "en-US"])("reads a decimal comma in %s", (locale) => {
    expect(parseScoreInput("1,5", locale)).toEqual({ value: 1.5 });
  });

  it("reads 1,500 as a fraction where the comma is the decimal separator", () => {
    expect(parseScoreInput("1,500", "de-DE")).toEqual({ value: 1.5 });
  });

  it("refuses 1,500 where the comma separates thousands", () => {
    expect(parseScoreInput("1,500", "en-US").error).toContain("thousands separator");
  });

  it.each(["", " ", "inf", "Infinity", "NaN", "1e999", "0x10", "1,2,3", "1.000,5", "-"])(
    "refuses %p",
    (text) => {
      expect(parseScoreInput(text, "de-DE").error).toContain("finite number");
    },
  );
});

describe("toFilterPattern", () => {
  it.each([
    ["", undefined],
    ["cart", "*cart*"],
    ["cart:*", "cart:*"],
    ["h?llo", "h?llo"],
    ["é", "*\xc3\xa9*"],
  ])("turns %p into %p", (text, expectedPattern) => {
    expect(toFilterPattern(text)).toBe(expectedPattern);
  });
});
