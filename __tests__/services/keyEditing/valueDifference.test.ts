import { encodeUtf8 } from "helpers/bytes";
import { getDifferenceExcerpt } from "services/keyEditing/valueDifference";

const getExcerpt = (value: string, other: string) =>
  getDifferenceExcerpt(encodeUtf8(value), encodeUtf8(other));

describe("getDifferenceExcerpt", () => {
  it("separates the changed part from the shared ends", () => {
    expect(getExcerpt('{"limit":30}', '{"limit":5}')).toEqual({
      before: '{"limit":',
      changed: "30",
      after: "}",
    });
  });

  it("has no changed part when the other value only adds bytes", () => {
    expect(getExcerpt("aa", "aaa")).toEqual({ before: "aa", changed: "", after: "" });
  });

  it.each([
    ["é", "è"],
    ["é", "ũ"],
  ])("keeps %s whole beside %s, with which it shares a byte", (character, otherCharacter) => {
    expect(getExcerpt(`a${character}b`, `a${otherCharacter}b`)).toEqual({
      before: "a",
      changed: character,
      after: "b",
    });
  });

  it("shows only the surroundings of a change deep inside a large value", () => {
    const padding = "x".repeat(400_000);
    const context = "x".repeat(40);
    expect(getExcerpt(`${padding}1${padding}`, `${padding}2${padding}`)).toEqual({
      before: `…${context}`,
      changed: "1",
      after: `${context}…`,
    });
  });
});
