import { isPaste } from "services/editor/isPaste";

it.each([
  ["into an empty field", "", "redis://cache"],
  ["after other text", "cache", "cache:6380"],
  ["over a longer selection", "checkout.eu-west-1.example.com", "redis://:pw@cache"],
])("detects a paste %s", (_description, previousText, text) => {
  expect(isPaste(previousText, text)).toBe(true);
});

it.each([
  ["a character at the end", "cache:6", "cache:63"],
  ["a character in the middle", "cche:6380", "cache:6380"],
  ["a character over a selection", "old-cache:6380", "a:6380"],
  ["a deletion", "old-cache:6380", "cache:6380"],
])("does not take %s for a paste", (_description, previousText, text) => {
  expect(isPaste(previousText, text)).toBe(false);
});
