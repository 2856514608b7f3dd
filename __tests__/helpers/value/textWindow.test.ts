import {
  WINDOW_LENGTH,
  createWindow,
  findWindow,
  readWindow,
  replaceWindow,
} from "helpers/value/textWindow";

const FILLER = ".".repeat(WINDOW_LENGTH);

describe("text window", () => {
  it("holds all of a text of the window's length", () => {
    expect(createWindow(FILLER, 0)).toEqual({ prefixLength: 0, suffixLength: 0 });
  });

  it("never ends inside a surrogate pair", () => {
    const text = `a${"🙂".repeat(WINDOW_LENGTH)}`;
    expect(readWindow(text, createWindow(text, 0))).toBe(`a${"🙂".repeat(WINDOW_LENGTH / 2 - 1)}`);
  });

  it("keeps the text outside the window through successive edits", () => {
    const text = `start${FILLER}end`;
    const textWindow = createWindow(text, "start".length);
    expect(replaceWindow(replaceWindow(text, textWindow, ""), textWindow, "-")).toBe("start-end");
  });

  it("finds each occurrence in turn, and wraps at the end", () => {
    const text = `x1${FILLER}x2`;
    const second = findWindow(text, createWindow(text, 0), "x");
    expect([second.prefixLength, findWindow(text, second, "x").prefixLength]).toEqual([
      WINDOW_LENGTH + 2,
      0,
    ]);
  });

  it("finds no window for absent text", () => {
    expect(findWindow(FILLER, createWindow(FILLER, 0), "x")).toBeUndefined();
  });
});
