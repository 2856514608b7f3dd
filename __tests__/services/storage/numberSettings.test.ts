import { createNumberSettingSchema } from "services/storage/numberSettings";

it.each([
  ["historyLimit", "0", 0],
  ["historyLimit", "10000", 10_000],
  ["scanCount", "1", 1],
  ["scanCount", " 1,000 ", 1000],
] as const)("accepts %s %j", (name, text, expected) => {
  expect(createNumberSettingSchema(name).parse(text)).toBe(expected);
});

it.each(["", "0", "-1", "1.5", "1,5", "1e3", "10001", "9".repeat(400)])(
  "names the range for scanCount %#",
  (text) => {
    expect(createNumberSettingSchema("scanCount").safeParse(text).error?.issues[0]?.message).toBe(
      "Enter a whole number from 1 to 10,000.",
    );
  },
);
